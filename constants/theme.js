import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { FONT_FAMILIES } from './typography.js';

const LARGE_TEXT_SCALE = 1.5;

/** Creates the Paper theme. Under `isLargeText`, layouts give their text the full width. */
export function createTheme({ isDark, fontScale }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...colors,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.mutedContainer,
    },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
  };
}
