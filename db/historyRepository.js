import { foldText } from '../lib/content/foldText.js';

const MAX_HISTORY_LENGTH = 20;

export function loadHistory(database) {
  return database.selectRows(
    'SELECT query, scheme_filter AS schemeFilter, at FROM search_history ORDER BY id DESC',
  );
}

/** Records a search. It replaces an earlier one that differs only in case, accents or punctuation. */
export function saveHistoryEntry(database, { query, schemeFilter, at }) {
  return database.runTransaction(async (connection) => {
    await connection.runAsync(
      'INSERT OR REPLACE INTO search_history (query_key, query, scheme_filter, at) VALUES (?, ?, ?, ?)',
      [foldText(query), query, schemeFilter, at],
    );
    await connection.runAsync(
      'DELETE FROM search_history WHERE id NOT IN (SELECT id FROM search_history ORDER BY id DESC LIMIT ?)',
      [MAX_HISTORY_LENGTH],
    );
  });
}

export function deleteHistory(database) {
  return database.runStatement('DELETE FROM search_history');
}
