import { isOptionalLastWord, removeDomainStopWords } from './domainWords.js';
import { createMatch } from './matches.js';
import { getPoints } from './scoring.js';
import { findHits } from './termIndex.js';

/** Words past this count are ignored. It keeps a span's `wordMask` within a small integer. */
const MAX_WORD_COUNT = 30;

/** Looks up the consecutive `words` that start at `firstIndex` in the query. */
function createSpan(termIndex, words, firstIndex = 0) {
  const getGroup = (hit) => termIndex.termGroups[hit.termNumber];
  let hits = findHits(termIndex, words);
  const equalGroups = hits
    .filter((hit) => hit.matchType === 'exact')
    .map(getGroup)
    .filter((group) => group.origin === 'vocabulary');
  const isTerm = equalGroups.length > 0;
  if (isTerm) {
    hits = hits.filter((hit) => {
      const { origin } = getGroup(hit);
      return hit.isWholeWords || (origin !== 'title' && origin !== 'works');
    });
  }
  return {
    words,
    wordMask: (2 ** words.length - 1) << firstIndex,
    hits,
    isTerm,
    isUnlistedCondition: isTerm && equalGroups.every((group) => group.tableIds.length === 0),
  };
}

function findAllSpans(termIndex, words) {
  const spans = [];
  for (let first = 0; first < words.length; first += 1) {
    for (let last = first; last < words.length; last += 1) {
      const span = createSpan(termIndex, words.slice(first, last + 1), first);
      if (span.hits.length > 0) spans.push(span);
      else if (last > first || words[first].length > 1) break;
    }
  }
  return spans.sort((left, right) => right.words.length - left.words.length);
}

/** Returns the spans to match, longest first, and the mask of the words that a table must cover. */
function planQuery(termIndex, queryWords) {
  const keywords = removeDomainStopWords(queryWords);
  const words = (keywords.length > 0 ? keywords : queryWords).slice(0, MAX_WORD_COUNT);
  if (words.length < queryWords.length && queryWords.length <= MAX_WORD_COUNT) {
    const span = createSpan(termIndex, queryWords);
    if (span.isTerm) return { words: queryWords, spans: [span], requiredMask: span.wordMask };
  }
  const spans = findAllSpans(termIndex, words);
  const fullMask = 2 ** words.length - 1;
  if (spans[0]?.wordMask === fullMask && spans[0].isTerm) {
    return { words, spans: [spans[0]], requiredMask: fullMask };
  }
  const isLastOptional =
    words.length > 1 && words.at(-1) === queryWords.at(-1) && isOptionalLastWord(words.at(-1));
  return { words, spans, requiredMask: isLastOptional ? fullMask >> 1 : fullMask };
}

/** Adds to `candidatesByTableId` the best hit of `span` for each table and field. */
function collectCandidates({ terms, termGroups }, { hits, words, wordMask }, candidatesByTableId) {
  const bestByField = {};
  hits.forEach(({ termNumber, matchType }) => {
    const group = termGroups[termNumber];
    const { field, tableIds } = group;
    const term = terms[termNumber];
    const points = getPoints(field, matchType);
    const candidate = { group, term, matchType, points, words, wordMask };
    const bestByTableId = (bestByField[field] ??= new Map());
    for (let index = 0; index < tableIds.length; index += 1) {
      const best = bestByTableId.get(tableIds[index]);
      if (!best || (points - best.points || best.term.length - term.length) > 0) {
        bestByTableId.set(tableIds[index], candidate);
      }
    }
  });
  for (const bestByTableId of Object.values(bestByField)) {
    bestByTableId.forEach((candidate, tableId) => {
      const candidates = candidatesByTableId.get(tableId);
      if (!candidates) candidatesByTableId.set(tableId, [candidate]);
      else if (!candidates.some((other) => isRedundant(candidate, other)))
        candidates.push(candidate);
    });
  }
}

/** Tests whether `other` covers the words of `candidate` in the same field, for as many points. */
function isRedundant(candidate, other) {
  return (
    other.group.field === candidate.group.field &&
    other.points >= candidate.points &&
    (candidate.wordMask & ~other.wordMask) === 0
  );
}

/**
 * Finds the tables in which every required word of `queryWords` lies in a span that matches.
 * Also returns the `words` that were searched and their `spans`, for notices and suggestions.
 */
export function matchWords(termIndex, queryWords) {
  const { words, spans, requiredMask } = planQuery(termIndex, queryWords);
  const candidatesByTableId = new Map();
  for (const span of spans) collectCandidates(termIndex, span, candidatesByTableId);

  const matchesByTableId = new Map();
  candidatesByTableId.forEach((candidates, tableId) => {
    const coveredMask = candidates.reduce((mask, candidate) => mask | candidate.wordMask, 0);
    if ((coveredMask & requiredMask) !== requiredMask) return;
    matchesByTableId.set(
      tableId,
      candidates.map((candidate) => createMatch(candidate, tableId)),
    );
  });
  return { matchesByTableId, words, spans };
}
