import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing.js';
import { AppText } from './AppText.js';

export function BulletItem(props) {
  return (
    <View style={styles.item}>
      <AppText aria-hidden color="muted" style={styles.marker}>
        –
      </AppText>
      <AppText {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.sm },
  marker: { flexShrink: 0 },
});
