import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { IconButton } from '../../components/Button.js';
import { Screen } from '../../components/layout/Screen.js';
import { useAppStore } from '../../context/StoresContext.js';
import { ExportSheet } from './ExportSheet.js';
import { ResultList } from './ResultList.js';
import { SearchField } from './SearchField.js';
import { SearchHome } from './SearchHome.js';
import { useSearchResponse } from './useSearchResponse.js';

export function SearchScreen() {
  const { t } = useTranslation();
  const clearSearch = useAppStore('search', (state) => state.clearSearch);
  const response = useSearchResponse();
  const hasResponse = response !== null;
  const [isExporting, setIsExporting] = useState(false);

  // Android's back button returns from the results to the home view before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (!hasResponse || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSearch();
        return true;
      });
      return () => subscription.remove();
    }, [clearSearch, hasResponse]),
  );

  function openExportSheet() {
    Keyboard.dismiss();
    setIsExporting(true);
  }

  return (
    <Screen
      title={t('common.appName')}
      actions={
        <IconButton
          icon="export-variant"
          label={t('search.export')}
          disabled={!response?.results.length}
          onPress={openExportSheet}
        />
      }
    >
      <SearchField />
      {response ? <ResultList response={response} /> : <SearchHome />}
      {isExporting && response && (
        <ExportSheet response={response} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
