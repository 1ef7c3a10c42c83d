import { foldCharacters } from '../content/foldText.js';
import { foldPlural, TOKEN_PATTERN } from './normalize.js';
import { createTermIndex, findHits } from './termIndex.js';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_TAIL_LENGTH = 44;

/** For each character of the normalised `text`, gives its `[start, end]` range in `text`. */
function mapCharacterRanges(text, keptWords) {
  let foldedText = '';
  const textOffsets = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    const character = text[offset];
    foldedText += character < '\u0080' ? character.toLowerCase() : foldCharacters(character);
    while (textOffsets.length < foldedText.length) textOffsets.push(offset);
  }
  textOffsets.push(text.length);

  const ranges = [];
  let wordIndex = 0;
  for (const { 0: token, index } of foldedText.matchAll(TOKEN_PATTERN)) {
    if (token !== keptWords[wordIndex]) continue;
    wordIndex += 1;
    const stemLength = foldPlural(token).length;
    for (let length = 1; length <= stemLength; length += 1) {
      const end = index + (length === stemLength ? token.length : length);
      ranges.push([textOffsets[index + length - 1], textOffsets[end]]);
    }
  }
  return ranges;
}

/** Splits `text` around the phrase `words`. `matched` is empty if `text` lacks the phrase. */
export function splitAtMatch(text, words) {
  const termIndex = createTermIndex([text]);
  const hits = findHits(termIndex, words);
  const hit = hits.find(({ isWholeWords }) => isWholeWords) ?? hits[0];
  const ranges = hit ? mapCharacterRanges(text, termIndex.words).slice(hit.start, hit.end) : [];
  const start = ranges[0]?.[0] ?? 0;
  const end = ranges.at(-1)?.[1] ?? 0;
  return { before: text.slice(0, start), matched: text.slice(start, end), after: text.slice(end) };
}

/** Returns the matched words of `match.term` with a few whole words on each side, on one line. */
export function createExcerpt({ term, words, field, matchType }) {
  if (matchType === 'exact' || field === 'tableNumber')
    return { before: '', matched: term, after: '' };
  let { before, matched, after } = splitAtMatch(term, words);
  if (before.length > EXCERPT_LEAD_LENGTH * 1.5) {
    before = `… ${before.slice(-EXCERPT_LEAD_LENGTH).replace(/^\S*\s/, '')}`;
  }
  if (after.length > EXCERPT_TAIL_LENGTH * 1.25) {
    after = `${after.slice(0, EXCERPT_TAIL_LENGTH).replace(/[\s,;:.]+\S*$/, '')}…`;
  }
  [before, matched, after] = [before, matched, after].map((part) => part.replaceAll('\n', ' '));
  return { before, matched, after };
}
