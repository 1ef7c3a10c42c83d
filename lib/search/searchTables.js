import { matchCasNumbers } from './matchCasNumbers.js';
import { matchQuery } from './matchQuery.js';
import { rankResults } from './rankResults.js';
import { suggestCasNumbers, suggestQueries } from './suggestions.js';

export const MAX_QUERY_LENGTH = 5000;

/** A percentage or a range of percentages: "37%", "10 - < 25 %". */
const CONCENTRATION_PATTERN = /(?:\d[\d.,]{0,5}[ %]{0,3}[<>=≤≥àa-][ <>=≤≥]{0,4})?\d[\d.,]{0,5} ?%/g;

const CAS_NOTICE_CODES = { invalid: 'invalid_cas_check_digit', unknown: 'unknown_cas' };

/** Replaces the typographic variants that pasted text carries: digits, footnote marks, dashes, spaces. */
function cleanQuery(query) {
  return query
    .replace(/[`´ʼ‘]/g, "'")
    .replace(/(?<=\d)[¹²³⁰⁴-⁹]+/g, ' ')
    .normalize('NFKC')
    .replace(/[\u058a\u05be\u2010-\u2015\u2043\u2212\u2e3a\u2e3b]|(?<=\d)\u00ad(?=\d)/g, '-')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function createResponse(searchIndex, matchesByTableId, options, details) {
  const ranking = rankResults(searchIndex, matchesByTableId, options);
  return { ...ranking, notices: [], suggestions: [], casNumbers: [], ...details };
}

function explainCasOutcome({ groupsByCasNumber, tables }, outcome) {
  const { casNumbers, matchesByTableId, remainder } = outcome;
  const notices = casNumbers
    .filter(({ status }) => status !== 'found')
    .map(({ casNumber, status }) => ({ code: CAS_NOTICE_CODES[status], casNumber }));
  let suggestions = suggestCasNumbers(groupsByCasNumber, casNumbers);
  if (suggestions.length === 0 && matchesByTableId.size === 0) {
    suggestions = suggestQueries(tables, remainder, matchQuery(tables, remainder));
  }
  return { casNumbers, notices, suggestions };
}

function explainTextOutcome({ tables }, outcome, query) {
  const { matchesByTableId, spans } = outcome;
  const hasMatches = matchesByTableId.size > 0;
  // Beside other words, an unlisted condition is reported only where it explains an empty result.
  const isUnlisted =
    spans.some((span) => span.isUnlistedCondition) && (!hasMatches || spans.length === 1);
  const isFullyExplained = isUnlisted && spans[0].words.length === outcome.words.length;
  return {
    notices: isUnlisted ? [{ code: 'no_table' }] : [],
    suggestions: hasMatches || isFullyExplained ? [] : suggestQueries(tables, query, outcome),
  };
}

/**
 * Lists the tables whose pending events match `query`. A table that is not installed has no
 * vocabulary, so it is also listed when its base table matches: silica gives "25 ter".
 */
function findPendingTableIds({ amendments, tableAttributes }, query, matchesByTableId) {
  const tableIds = new Set(matchQuery(amendments, query).matchesByTableId.keys());
  const isSubjectMatch = ({ field }) => field !== 'tableNumber';
  amendments.tableNumbers.forEach((tableNumbers) => {
    for (const { id, schemeCode, baseNumber } of tableNumbers) {
      if (tableAttributes.has(id)) continue;
      if (matchesByTableId.get(`${schemeCode}-${baseNumber}`)?.some(isSubjectMatch))
        tableIds.add(id);
    }
  });
  return [...tableIds];
}

/** Searches `rawQuery`. docs/search.md describes `options`, the rules and the response. */
export function searchTables(searchIndex, rawQuery, options) {
  if (rawQuery.length > MAX_QUERY_LENGTH) {
    return createResponse(searchIndex, new Map(), options, {
      notices: [{ code: 'query_too_long' }],
    });
  }
  const plainQuery = cleanQuery(rawQuery);
  const casOutcome = /\d/.test(plainQuery) ? matchCasNumbers(searchIndex, plainQuery) : null;
  const query = casOutcome ? '' : plainQuery.replace(CONCENTRATION_PATTERN, ' ').trim();
  const outcome = casOutcome ?? matchQuery(searchIndex.tables, query);
  const details = casOutcome
    ? explainCasOutcome(searchIndex, outcome)
    : explainTextOutcome(searchIndex, outcome, query);
  for (const tableId of findPendingTableIds(searchIndex, query, outcome.matchesByTableId)) {
    details.notices.push({ code: 'pending_amendment', tableId });
  }
  return createResponse(searchIndex, outcome.matchesByTableId, options, details);
}

/** Lists `tableIds` in table order, with the filters and the response shape of searchTables. */
export function browseTables(searchIndex, tableIds, options) {
  return createResponse(searchIndex, new Map(tableIds.map((tableId) => [tableId, []])), options);
}

/** Tests whether `query` is long enough to search: two characters, or a table number. */
export function isSearchableQuery(query) {
  return query.trim().length >= 2 || /[1-9]/.test(query);
}
