import { EXCLUDED, foldPlural, normalizeText, TERM_SEPARATOR, WORD_BOUNDARY } from './normalize.js';

/** Shortest first word that may match from the inside of a word. */
const MIN_INFIX_LENGTH = 5;
/** Shortest single word that may cover one word and the start of the next ("bronchop"). */
const MIN_JOINED_PREFIX_LENGTH = 6;

/**
 * Indexes `terms` as one normalised string. Lookups are `indexOf` scans: they run in native code,
 * so they stay fast on an engine with no JIT, and the build creates no object per word.
 */
export function createTermIndex(terms) {
  const text = terms.map((term) => term.replaceAll(TERM_SEPARATOR, ' ')).join(TERM_SEPARATOR);
  return { terms, ...normalizeText(text), offsetsByTrigram: new Map() };
}

/** Lists the offsets of `trigram`. The scan is cached, so the next keystrokes of a word skip it. */
function getTrigramOffsets({ characters, offsetsByTrigram }, trigram) {
  let offsets = offsetsByTrigram.get(trigram);
  if (!offsets) {
    offsets = [];
    let offset = -1;
    while ((offset = characters.indexOf(trigram, offset + 1)) !== -1) offsets.push(offset);
    offsetsByTrigram.set(trigram, offsets);
  }
  return offsets;
}

/** Returns the index of the term that holds `offset`, which is `lowerBound` or later. */
function findTermNumber(termOffsets, offset, lowerBound) {
  let low = lowerBound;
  let high = termOffsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (termOffsets[middle] <= offset) low = middle;
    else high = middle;
  }
  return low;
}

function hasInnerBoundary(flags, start, end) {
  for (let offset = start + 1; offset < end; offset += 1) {
    if (flags[offset] & WORD_BOUNDARY) return true;
  }
  return false;
}

/**
 * Finds the occurrences of the phrase `words` (as returned by normalizeText) in `termIndex`.
 * Returns `{ termNumber, start, end, matchType, isWholeWords }` for each, in term order.
 */
export function findHits(termIndex, words) {
  const { characters, flags, termOffsets } = termIndex;
  const stems = words.map(foldPlural);
  const phrase = stems.join('');
  const hits = [];
  if (phrase.length < 2) return hits;

  const firstLength = stems[0].length;
  const pluralEnding = words.at(-1).slice(stems.at(-1).length);
  let termNumber = 0;
  const offsets = getTrigramOffsets(termIndex, phrase.slice(0, 3));
  for (let index = 0; index < offsets.length; index += 1) {
    const start = offsets[index];
    const startsWord = flags[start] === WORD_BOUNDARY;
    if (!startsWord && (firstLength < MIN_INFIX_LENGTH || flags[start] & EXCLUDED)) continue;
    if (!characters.startsWith(phrase, start)) continue;

    const end = start + phrase.length;
    const endsWord = (flags[end] & WORD_BOUNDARY) !== 0;
    // The folded letter of "latex" is no plural ending where the word goes on, as in "latéral".
    if (!endsWord && pluralEnding !== '' && characters[end] !== pluralEnding) continue;

    const mayJoinWords = startsWord && (endsWord || phrase.length >= MIN_JOINED_PREFIX_LENGTH);
    if (!mayJoinWords && hasInnerBoundary(flags, start, start + firstLength)) continue;

    termNumber = findTermNumber(termOffsets, start, termNumber);
    let matchType = 'substring';
    if (start === termOffsets[termNumber]) {
      matchType = characters[end] === TERM_SEPARATOR ? 'exact' : 'prefix';
    }
    hits.push({ termNumber, start, end, matchType, isWholeWords: startsWord && endsWord });
  }
  return hits;
}
