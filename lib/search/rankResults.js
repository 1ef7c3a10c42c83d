import { createResult } from './scoring.js';

function isExactNumberMatch({ field, matchType }) {
  return field === 'tableNumber' && matchType === 'exact';
}

/** Scores, counts, filters and sorts the tables of `matchesByTableId`. */
export function rankResults({ tableAttributes }, matchesByTableId, options = {}) {
  const { scheme = 'all', showRepealed = false } = options;
  const schemeCounts = { all: 0, general: 0, agricultural: 0 };
  const rankedEntries = [];
  let hiddenRepealedCount = 0;
  matchesByTableId.forEach((matches, tableId) => {
    const table = tableAttributes.get(tableId);
    if (!table.isInForce && !showRepealed && !matches.some(isExactNumberMatch)) {
      hiddenRepealedCount += 1;
      return;
    }
    schemeCounts.all += 1;
    schemeCounts[table.scheme] += 1;
    if (scheme === 'all' || scheme === table.scheme) {
      rankedEntries.push({ result: createResult(tableId, matches), sortKey: table.sortKey });
    }
  });
  const results = rankedEntries
    .sort((left, right) => right.result.score - left.result.score || left.sortKey - right.sortKey)
    .map((entry) => entry.result);
  return { results, schemeCounts, hiddenRepealedCount };
}
