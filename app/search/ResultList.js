import { memo, useCallback, useEffect, useRef } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { layout } from '../../constants/styles.js';
import { useAppStore } from '../../context/StoresContext.js';
import { useOpenTable } from '../hooks/useOpenTable.js';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps.js';
import { NoResults } from './NoResults.js';
import { ResultCard } from './ResultCard.js';
import { SearchFilters } from './SearchFilters.js';
import { SearchNotices } from './SearchNotices.js';

export const ResultList = memo(function ResultList({ response }) {
  const { query, scheme, results } = response;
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
      data={results}
      keyExtractor={(result) => result.tableId}
      renderItem={({ item }) => <ResultCard result={item} onOpen={openResult} />}
      ListHeaderComponent={
        <>
          <SearchFilters response={response} />
          <SearchNotices response={response} />
        </>
      }
      ListEmptyComponent={<NoResults response={response} />}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={layout.listPage}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
});
