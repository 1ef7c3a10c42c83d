import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing.js';
import { AppText, Heading } from './AppText.js';
import { Icon } from './Icon.js';

/** Explains why there is nothing to show. `children` are the actions that lead on. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={44} />
      <Heading style={styles.text}>{title}</Heading>
      <AppText color="muted" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  text: { textAlign: 'center', maxWidth: '100%' },
});
