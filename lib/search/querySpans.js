import { isOptionalLastWord, removeDomainStopWords } from './domainWords.js';
import { findHits } from './termIndex.js';

/** Words past this count are ignored. It keeps a span's `wordMask` within a small integer. */
const MAX_WORD_COUNT = 30;
/** Shortest term that, as a whole query, is sought inside longer words: "benzène" is, "tique" is not. */
const MIN_ROOT_LENGTH = 6;
/** After other words, a last word shorter than this is taken as unfinished even if it is a term. */
const MIN_FINISHED_LENGTH = 4;

/** Looks up the words of `queryWords` from index `start` up to index `end`. */
function createSpan(termIndex, queryWords, start = 0, end = queryWords.length) {
  const words = queryWords.slice(start, end);
  const isUnfinished =
    start > 0 && start === queryWords.length - 1 && words[0].length < MIN_FINISHED_LENGTH;
  const getGroup = (hit) => termIndex.termGroups[hit.termNumber];
  let hits = findHits(termIndex, words);
  const equalGroups = hits
    .filter((hit) => hit.matchType === 'exact')
    .map(getGroup)
    .filter((group) => group.vocabulary);
  const isTerm = equalGroups.length > 0 && !isUnfinished;
  if (isTerm) {
    const isRoot = words.length === queryWords.length && words.at(-1).length >= MIN_ROOT_LENGTH;
    const vocabularies = isRoot ? equalGroups.map((group) => group.vocabulary) : [];
    hits = hits.filter(
      (hit) => hit.isWholeWords || vocabularies.includes(getGroup(hit).vocabulary),
    );
  }
  return {
    words,
    wordMask: (2 ** words.length - 1) << start,
    equalTableIds: new Set(equalGroups.flatMap((group) => group.tableIds)),
    hits,
    isTerm,
    isUnlistedCondition: isTerm && equalGroups.every((group) => group.tableIds.length === 0),
  };
}

function findAllSpans(termIndex, words) {
  const spans = [];
  for (let first = 0; first < words.length; first += 1) {
    for (let last = first; last < words.length; last += 1) {
      const span = createSpan(termIndex, words, first, last + 1);
      if (span.hits.length > 0) spans.push(span);
      else if (last > first || words[first].length > 1) break;
    }
  }
  return spans.sort((left, right) => right.words.length - left.words.length);
}

function selectTermSpan(span) {
  return { words: span.words, spans: [span], requiredMask: span.wordMask, isTerm: true };
}

/**
 * Returns the `words` of `queryWords` to search, their `spans` that match a term, longest first,
 * and `requiredMask`, which has a bit for each word that a table must match. With `isTerm`, the
 * query equals a vocabulary term and is not split.
 */
export function findQuerySpans(termIndex, queryWords) {
  const keywords = removeDomainStopWords(queryWords);
  const words = (keywords.length > 0 ? keywords : queryWords).slice(0, MAX_WORD_COUNT);
  const literalSpan =
    words.length < queryWords.length
      ? createSpan(termIndex, queryWords.slice(0, MAX_WORD_COUNT))
      : null;
  if (literalSpan?.isTerm) return selectTermSpan(literalSpan);

  const spans = findAllSpans(termIndex, words);
  const fullMask = 2 ** words.length - 1;
  if (spans[0]?.wordMask === fullMask && spans[0].isTerm) return selectTermSpan(spans[0]);
  // Official text pasted as it is matches with its stop words.
  if (literalSpan?.hits.length > 0) spans.push({ ...literalSpan, wordMask: fullMask });
  const isLastOptional =
    words.length > 1 && words.at(-1) === queryWords.at(-1) && isOptionalLastWord(words.at(-1));
  return { words, spans, requiredMask: isLastOptional ? fullMask >> 1 : fullMask, isTerm: false };
}
