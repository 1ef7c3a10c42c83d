import { isOptionalLastWord, removeDomainStopWords } from './domainWords.js';
import { intersectMatches } from './matches.js';
import { matchWords } from './matchWords.js';
import { normalizeText } from './normalize.js';
import { getQueryWords } from './queryWords.js';
import { matchTableReferences, parseTableReferences } from './tableNumbers.js';

/** Matches a `query` made of words, table numbers or both. The result is that of matchWords. */
export function matchQuery({ termIndex, tableNumbers }, query) {
  const textOutcome = matchWords(termIndex, getQueryWords(query));
  const { references, remainder } = parseTableReferences(query);
  if (references.length === 0 || textOutcome.isTerm) return textOutcome;

  const numberMatches = matchTableReferences(tableNumbers, references);
  const otherWords = normalizeText(remainder).words;
  const keywords = removeDomainStopWords(otherWords);
  if (keywords.length <= 1 && keywords.every(isOptionalLastWord)) {
    return { matchesByTableId: numberMatches, words: [], spans: [] };
  }

  const otherOutcome = matchWords(termIndex, otherWords);
  const commonMatches = intersectMatches(numberMatches, otherOutcome.matchesByTableId);
  if (references.some((reference) => reference.isExplicit)) {
    return {
      ...otherOutcome,
      matchesByTableId: commonMatches.size > 0 ? commonMatches : numberMatches,
    };
  }
  // A bare figure beside words may also belong to them: "covid 19 soignant".
  return {
    ...textOutcome,
    matchesByTableId: new Map([...textOutcome.matchesByTableId, ...commonMatches]),
  };
}
