import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from '../constants/theme.js';
import { useServices } from './ServicesContext.js';

/** Provides the theme for `mode`: 'system', 'light' or 'dark'. */
export function ThemeProvider({ mode, children }) {
  const { textSize } = useServices();
  const fontScale = useSyncExternalStore(textSize.subscribe, textSize.getFontScale);
  const systemMode = useColorScheme();
  const isDark = (mode === 'system' ? systemMode : mode) === 'dark';
  const theme = useMemo(() => createTheme({ isDark, fontScale }), [isDark, fontScale]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
