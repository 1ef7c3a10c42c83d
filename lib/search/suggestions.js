import { splitAtMatch } from './highlight.js';
import { matchQuery } from './matchQuery.js';
import { foldPlural, normalizeText } from './normalize.js';
import { countTypingErrors, findSimilarWords } from './spelling.js';
import { findHits } from './termIndex.js';

const MAX_SUGGESTION_COUNT = 5;
const MAX_CORRECTION_COUNT = 3;
const MAX_MISSPELT_WORD_COUNT = 3;

/** Replaces `word` in `query` with `correction`, accented as the content writes it. */
function replaceWord(termIndex, query, word, correction) {
  const hit = findHits(termIndex, [correction]).find(({ isWholeWords }) => isWholeWords);
  if (!hit) return query;
  const { before, after } = splitAtMatch(query, [word]);
  return before + splitAtMatch(termIndex.terms[hit.termNumber], [correction]).matched + after;
}

/** Lists respellings of `query` that match something, by correcting the words that match nothing. */
function listCorrections(tables, query, { words, spans }) {
  const { termIndex } = tables;
  const matchedMask = spans.reduce((mask, span) => mask | span.wordMask, 0);
  const misspeltWords = words.filter((word, index) => !(matchedMask & (1 << index)));
  if (misspeltWords.length > MAX_MISSPELT_WORD_COUNT) return [];

  let queries = [query];
  for (const word of misspeltWords) {
    const corrections = [...new Set(findSimilarWords(termIndex, word).map(foldPlural))];
    queries = corrections
      .slice(0, MAX_CORRECTION_COUNT)
      .flatMap((correction) =>
        queries.map((text) => replaceWord(termIndex, text, word, correction)),
      )
      .slice(0, MAX_SUGGESTION_COUNT);
  }
  return queries.filter((text) => {
    if (text === query) return false;
    const outcome = matchQuery(tables, text);
    return outcome.matchesByTableId.size > 0 || outcome.spans[0]?.isUnlistedCondition;
  });
}

/** Lists the longest parts of `query` that match, or the unlisted condition that a part begins. */
function listMatchingParts({ terms, termGroups }, query, spans) {
  const isInLongerSpan = (span) =>
    spans.some((other) => other !== span && (span.wordMask & ~other.wordMask) === 0);
  return spans
    .filter((span) => !isInLongerSpan(span))
    .sort((left, right) => right.isTerm - left.isTerm)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ words, hits }) =>
      hits.some((hit) => termGroups[hit.termNumber].tableIds.length > 0)
        ? splitAtMatch(query, words).matched
        : terms[hits[0].termNumber],
    );
}

/** Suggests other queries for `query`, whose `outcome` (from matchQuery) has no table. */
export function suggestQueries(tables, query, outcome) {
  const queries = [
    ...listCorrections(tables, query, outcome),
    ...listMatchingParts(tables.termIndex, query, outcome.spans),
  ].filter((text) => /[a-z]/i.test(text));
  const keys = queries.map((text) => normalizeText(text).characters);
  return queries
    .filter((text, index) => keys.indexOf(keys[index]) === index)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((text) => ({ query: text, label: text }));
}

/**
 * Suggests the catalogue numbers that are one typing error away from an invalid one of `casNumbers`.
 * The suggested query keeps the other numbers.
 */
export function suggestCasNumbers(groupsByCasNumber, casNumbers) {
  const listSuggestions = (invalidEntry) =>
    [...groupsByCasNumber.keys()]
      .filter((casNumber) => countTypingErrors(invalidEntry.casNumber, casNumber) === 1)
      .map((casNumber) => ({
        query: casNumbers
          .map((entry) => (entry === invalidEntry ? casNumber : entry.casNumber))
          .join(', '),
        label: `${casNumber} (${groupsByCasNumber.get(casNumber).parentName})`,
      }));
  return casNumbers
    .filter(({ status }) => status === 'invalid')
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap(listSuggestions)
    .slice(0, MAX_SUGGESTION_COUNT);
}
