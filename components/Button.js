import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/spacing.js';
import { layout } from '../constants/styles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `mode` is 'contained', 'tonal', 'outlined' or 'text'. Paper's Button would cut `label` to one line. */
export function Button({
  label,
  icon,
  mode = 'outlined',
  color = 'primary',
  isFrench,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const contentColor = mode === 'contained' ? 'onPrimary' : color;
  const modeStyles = {
    contained: [styles.boxed, { backgroundColor: colors.primary, borderColor: colors.primary }],
    tonal: [
      styles.boxed,
      { backgroundColor: colors.primaryContainer, borderColor: colors.primary, borderWidth: 2 },
    ],
    outlined: [styles.boxed, { backgroundColor: colors.background, borderColor: colors.border }],
    text: styles.text,
  };
  return (
    <Touchable style={[layout.row, modeStyles[mode], style]} {...props}>
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <AppText variant="label" color={contentColor} isFrench={isFrench}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, color = 'text', ...props }) {
  return (
    <Touchable aria-label={label} style={styles.icon} {...props}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  boxed: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { alignSelf: 'flex-start', paddingVertical: SPACING.xs },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
