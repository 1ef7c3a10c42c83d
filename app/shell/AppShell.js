import { useAppStore } from '../../context/StoresContext.js';
import { ThemeProvider } from '../../context/ThemeProvider.js';
import { RootNavigator } from '../navigation/RootNavigator.js';
import { DisclaimerSheet } from './DisclaimerSheet.js';
import { useBackgroundTasks } from './useBackgroundTasks.js';

export function AppShell() {
  const themeMode = useAppStore('settings', (state) => state.theme);
  useBackgroundTasks();
  return (
    <ThemeProvider mode={themeMode}>
      <RootNavigator />
      <DisclaimerSheet />
    </ThemeProvider>
  );
}
