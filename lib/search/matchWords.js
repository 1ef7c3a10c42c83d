import { createMatch } from './matches.js';
import { findQuerySpans } from './querySpans.js';
import { getPoints } from './scoring.js';

/** Maps each table that a span hits to its best candidate match in each field. */
function selectBestCandidates({ terms, termGroups }, { words, wordMask, hits, equalTableIds }) {
  const candidatesByTableId = new Map();
  hits.forEach(({ termNumber, matchType, isWholeWords }) => {
    const group = termGroups[termNumber];
    const { field, tableIds } = group;
    const term = terms[termNumber];
    const points = getPoints(field, matchType);
    const candidate = { group, field, term, matchType, points, words, wordMask };
    for (let index = 0; index < tableIds.length; index += 1) {
      // "méthylbenzène" adds nothing to a table of the term "benzène".
      if (!isWholeWords && equalTableIds.has(tableIds[index])) continue;
      let bestByField = candidatesByTableId.get(tableIds[index]);
      if (!bestByField) candidatesByTableId.set(tableIds[index], (bestByField = {}));
      const best = bestByField[field];
      if (!best || (points - best.points || best.term.length - term.length) > 0) {
        bestByField[field] = candidate;
      }
    }
  });
  return candidatesByTableId;
}

/** Tests whether `other` covers the words of `candidate` in the same field, for as many points. */
function isRedundant(candidate, other) {
  return (
    other.field === candidate.field &&
    other.points >= candidate.points &&
    (candidate.wordMask & ~other.wordMask) === 0
  );
}

/**
 * Finds the tables in which every required word of `queryWords` lies in a span that matches.
 * Also returns the `words`, `spans` and `isTerm` of findQuerySpans.
 */
export function matchWords(termIndex, queryWords) {
  const { words, spans, requiredMask, isTerm } = findQuerySpans(termIndex, queryWords);
  const spanCandidates = spans.map((span) => selectBestCandidates(termIndex, span));
  const coveredMasks = new Map();
  spanCandidates.forEach((candidatesByTableId, spanIndex) => {
    candidatesByTableId.forEach((bestByField, tableId) => {
      coveredMasks.set(tableId, (coveredMasks.get(tableId) ?? 0) | spans[spanIndex].wordMask);
    });
  });

  const matchesByTableId = new Map();
  coveredMasks.forEach((coveredMask, tableId) => {
    if ((coveredMask & requiredMask) !== requiredMask) return;
    const candidates = [];
    for (const candidatesByTableId of spanCandidates) {
      for (const candidate of Object.values(candidatesByTableId.get(tableId) ?? {})) {
        if (!candidates.some((other) => isRedundant(candidate, other))) candidates.push(candidate);
      }
    }
    matchesByTableId.set(
      tableId,
      candidates.map((candidate) => createMatch(candidate, tableId)),
    );
  });
  return { matchesByTableId, words, spans, isTerm };
}
