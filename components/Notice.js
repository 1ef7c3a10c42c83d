import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/spacing.js';
import { layout } from '../constants/styles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { useAnnouncement } from './useAnnouncement.js';

const TONE_ICONS = {
  muted: 'information-outline',
  warning: 'alert-outline',
  primary: 'alert-circle-outline',
};

/** A message in a tinted box. With `isAlert`, the screen reader speaks it when it appears. */
export function Notice({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  title,
  message,
  isAlert,
  children,
}) {
  const { colors, isLargeText } = useTheme();
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {!isLargeText && <Icon name={icon} color={tone} size={20} />}
      <View style={[layout.fill, layout.tightStack]}>
        {title && (
          <AppText variant="label" color={tone === 'muted' ? 'text' : tone}>
            {title}
          </AppText>
        )}
        {message && <AppText variant="small">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
});
