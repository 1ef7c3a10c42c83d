import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/spacing.js';
import { AppText } from './AppText.js';

/** `tone` names a theme colour that has a container colour. */
export const Badge = memo(function Badge({ label, tone = 'muted' }) {
  const { colors } = useTheme();
  return (
    <AppText
      variant="overline"
      color={tone}
      style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {label}
    </AppText>
  );
});

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.badge },
});
