import { useLocales } from 'expo-localization';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { layout } from '../constants/styles.js';
import { ServicesContext } from '../context/ServicesContext.js';
import { StoresContext } from '../context/StoresContext.js';
import { createI18n, selectLanguage } from '../i18n/index.js';
import { AppShell } from './shell/AppShell.js';
import { ErrorBoundary } from './shell/ErrorBoundary.js';
import { FailureScreen } from './shell/FailureScreen.js';
import { useStartup } from './shell/useStartup.js';

preventAutoHideAsync();

export function App({ services }) {
  const language = selectLanguage(useLocales());
  const i18n = useMemo(() => createI18n(language), [language]);
  const { stores, error, retryStartup } = useStartup(services);

  const isSettled = Boolean(stores || error);
  useEffect(() => {
    if (isSettled) hideAsync();
  }, [isSettled]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={layout.fill}>
          <SafeAreaProvider>
            {error && <FailureScreen kind="storage" error={error} onRetry={retryStartup} />}
            {stores && (
              <StoresContext value={stores}>
                <ErrorBoundary onReset={stores.search.getState().clearSearch}>
                  <AppShell />
                </ErrorBoundary>
              </StoresContext>
            )}
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
