import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

export const ICON_FONT = MaterialCommunityIcons.font;

/** A decorative icon, hidden from screen readers. `color` names a theme colour. */
export function Icon({ name, color = 'muted', size = 22 }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
