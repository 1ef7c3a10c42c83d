import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../constants/spacing.js';

/** The base of every control: a role, a full-size touch target and a pressed state. */
export function Touchable({ role = 'button', style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, maxWidth: '100%' },
  dimmed: { opacity: 0.45 },
});
