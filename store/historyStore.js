import { createStore } from 'zustand/vanilla';

import { deleteHistory, loadHistory, saveHistoryEntry } from '../db/historyRepository.js';
import { isSearchableQuery, MAX_QUERY_LENGTH } from '../lib/search/index.js';

export async function createHistoryStore({ database, toastStore }) {
  const { showToast } = toastStore.getState();
  const entries = await loadHistory(database);

  return createStore((set) => {
    async function reloadAfterWrite(write, successMessageKey) {
      try {
        await write;
        set({ entries: await loadHistory(database) });
        if (successMessageKey) showToast(successMessageKey);
      } catch {
        showToast('toast.saveFailed');
      }
    }

    return {
      entries,

      async recordSearch(query, schemeFilter) {
        if (!isSearchableQuery(query) || query.length > MAX_QUERY_LENGTH) return;
        const entry = { query: query.trim(), schemeFilter, at: new Date().toISOString() };
        await reloadAfterWrite(saveHistoryEntry(database, entry));
      },

      clearHistory: () => reloadAfterWrite(deleteHistory(database), 'toast.historyCleared'),
    };
  });
}
