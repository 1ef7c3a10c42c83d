import { isOptionalLastWord, removeDomainStopWords } from './domainWords.js';
import { intersectMatches } from './matches.js';
import { matchWords } from './matchWords.js';
import { normalizeText } from './normalize.js';
import { getQueryWords } from './queryWords.js';
import { matchTableReferences, parseTableReferences } from './tableNumbers.js';

/** Matches a `query` made of words, table numbers or both. The result is that of matchWords. */
export function matchQuery({ termIndex, tableNumbers }, query) {
  const { references, remainder } = parseTableReferences(query);
  if (references.length === 0) return matchWords(termIndex, getQueryWords(query));

  const numberMatches = matchTableReferences(tableNumbers, references);
  const otherWords = normalizeText(remainder).words;
  const keywords = removeDomainStopWords(otherWords);
  const isNumberOnly = keywords.length <= 1 && keywords.every(isOptionalLastWord);
  const outcome = isNumberOnly ? { words: [], spans: [] } : matchWords(termIndex, otherWords);
  const matchesByTableId = isNumberOnly
    ? numberMatches
    : intersectMatches(numberMatches, outcome.matchesByTableId);
  if (isNumberOnly || references.some((reference) => reference.isExplicit)) {
    return { ...outcome, matchesByTableId };
  }

  // A bare figure beside words may also belong to them: "chrome 6", "hernie l4 l5 98".
  const textOutcome = matchWords(termIndex, getQueryWords(query));
  return {
    ...textOutcome,
    matchesByTableId: new Map([...textOutcome.matchesByTableId, ...matchesByTableId]),
  };
}
