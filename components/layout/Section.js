import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing.js';
import { Heading } from '../AppText.js';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.sm } });
