import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';

export const ICON_FONT = MaterialCommunityIcons.font;

const LARGE_ICON_SCALE = 1.4;

/** A decorative icon, hidden from screen readers. `color` names a theme colour. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 22 }) {
  const { colors, isLargeText } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={isLargeText ? size * LARGE_ICON_SCALE : size}
    />
  );
});
