import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { layout } from '../../constants/styles.js';
import { useAppStore } from '../../context/StoresContext.js';
import { truncateText } from '../../lib/truncateText.js';
import { useOpenTable } from '../hooks/useOpenTable.js';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps.js';
import { NoResults } from './NoResults.js';
import { ResultCard } from './ResultCard.js';
import { SearchFilters } from './SearchFilters.js';
import { SearchNotices } from './SearchNotices.js';
import { useIsTyping } from './useIsTyping.js';

/** The cards that fill a phone screen. The others are rendered once typing pauses. */
const FIRST_PAGE_SIZE = 4;

export const ResultList = memo(function ResultList({ response }) {
  const { query, scheme, results } = response;
  const { t } = useTranslation();
  const isTyping = useIsTyping(query);
  const listRef = useRef(null);
  const openTable = useOpenTable();
  const recordSearch = useAppStore('history', (state) => state.recordSearch);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openResult = useCallback(
    ({ tableId, matches }) => {
      Keyboard.dismiss();
      openTable(tableId, matches);
      recordSearch(query, scheme);
    },
    [openTable, query, recordSearch, scheme],
  );

  return (
    <FlatList
      ref={listRef}
      testID="result-list"
      role="region"
      aria-label={response.browseLabel ?? t('search.resultsFor', { query: truncateText(query) })}
      data={isTyping ? results.slice(0, FIRST_PAGE_SIZE) : results}
      // Keys by rank let a keystroke update the mounted cards instead of replacing them.
      keyExtractor={(result, index) => String(index)}
      renderItem={({ item }) => <ResultCard result={item} onOpen={openResult} />}
      ListHeaderComponent={
        <>
          <SearchFilters response={response} />
          <SearchNotices response={response} />
        </>
      }
      ListEmptyComponent={<NoResults response={response} />}
      initialNumToRender={FIRST_PAGE_SIZE}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={layout.listPage}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
});
