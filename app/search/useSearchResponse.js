import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { browseTables, isSearchableQuery, searchTables } from '../../lib/search/index.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';

/**
 * Returns the response to the current query or browse target, with the request that it answers,
 * or null if there is nothing to search. It lags behind the field, so that typing never waits.
 */
export function useSearchResponse() {
  const { t } = useTranslation();
  const { getSearchIndex, tableIds } = useCatalogue();
  const families = useLocalizedRecords('exposureFamilies');
  const { query, scheme, browseTarget } = useDeferredValue(useAppStore('search'));
  const showRepealed = useAppStore('settings', (state) => state.showRepealed);

  return useMemo(() => {
    const request = { query, scheme, showRepealed };
    if (browseTarget) {
      const family = families.find(({ id }) => id === browseTarget.familyId);
      return {
        ...request,
        ...browseTables(getSearchIndex(), family?.tableIds ?? tableIds, request),
        browseLabel: family?.label ?? t('search.allTables'),
      };
    }
    if (!isSearchableQuery(query)) return null;
    return { ...request, ...searchTables(getSearchIndex(), query, request) };
  }, [browseTarget, families, getSearchIndex, query, scheme, showRepealed, t, tableIds]);
}
