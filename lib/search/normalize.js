import { foldCharacters } from '../content/foldText.js';

/** Separates the terms of a text that holds several. */
export const TERM_SEPARATOR = '\f';

/** Bits of `flags`, which has one byte per character of `characters`. */
export const WORD_BOUNDARY = 1;
export const EXCLUDED = 2;

/** An elided article, a word, the end of a clause, or TERM_SEPARATOR. */
export const TOKEN_PATTERN = /[dl]['’]|[a-z0-9]+|[.;)\n\f]/g;

const MIN_PLURAL_LENGTH = 5;

const TOKEN_KINDS = new Map(
  Object.entries({
    stopWord:
      "le la les l l' l’ un une des du de d' d’ au aux en par pour sur dans avec chez vers et ou",
    letter: 'a d',
    negation: 'non sans',
    exclusion: 'exclusion exception exclus exclues elimination',
    clauseEnd: '. ; ) \n',
    termEnd: TERM_SEPARATOR,
  }).flatMap(([kind, tokens]) => tokens.split(' ').map((token) => [token, kind])),
);

export const GRAMMAR_STOP_WORDS = [...TOKEN_KINDS.keys()].filter(
  (token) => TOKEN_KINDS.get(token) === 'stopWord',
);

/** Tells "hépatite A" and "2,4-D" from the prepositions in "machine à bois" and "hépatite à virus". */
function isMeaningfulLetter(previousToken = '', nextToken = '') {
  return (
    /^(hepatites?|hepatitis|virales?|virus|vitamine|bisphenol|grippe|\d+)$/.test(previousToken) &&
    !/^(virus|la|l['’]?)$/.test(nextToken)
  );
}

export function foldPlural(word) {
  if (word.length < MIN_PLURAL_LENGTH) return word;
  const lastLetter = word[word.length - 1];
  return lastLetter === 's' || lastLetter === 'x' ? word.slice(0, -1) : word;
}

/**
 * Normalises a query, or any number of terms joined by TERM_SEPARATOR, in one pass.
 *
 * - `words`: the folded words that are kept, with their plural endings.
 * - `characters`: those words with plurals folded, concatenated; TERM_SEPARATOR ends each term.
 * - `flags`: WORD_BOUNDARY where a word starts or a term ends, EXCLUDED where no match may start.
 * - `termOffsets`: the offset of each term in `characters`, then the total length.
 */
export function normalizeText(text) {
  const foldedText = foldCharacters(text) + TERM_SEPARATOR;
  const tokens = foldedText.match(TOKEN_PATTERN);
  const flags = new Uint8Array(foldedText.length);
  const words = [];
  const stems = [];
  const termOffsets = [0];
  let offset = 0;
  let isInExclusionClause = false;
  let negatedTokenIndex = -1;

  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const kind = TOKEN_KINDS.get(token);
    if (kind !== undefined) {
      if (kind === 'stopWord') continue;
      if (kind === 'termEnd') {
        flags[offset] = WORD_BOUNDARY;
        offset += 1;
        stems.push(token);
        termOffsets.push(offset);
      }
      if (kind === 'termEnd' || kind === 'clauseEnd') {
        isInExclusionClause = false;
        continue;
      }
      const previousToken = tokens[index - 1];
      if (kind === 'letter' && !isMeaningfulLetter(previousToken, tokens[index + 1])) continue;
      if (kind === 'negation' && previousToken !== 'ou') negatedTokenIndex = index + 1;
      if (kind === 'exclusion' && (token !== 'elimination' || previousToken === 'apres')) {
        isInExclusionClause = true;
      }
    }
    const stem = foldPlural(token);
    if (isInExclusionClause || index === negatedTokenIndex) {
      flags.fill(EXCLUDED, offset, offset + stem.length);
    }
    flags[offset] |= WORD_BOUNDARY;
    offset += stem.length;
    words.push(token);
    stems.push(stem);
  }
  return { words, characters: stems.join(''), flags, termOffsets };
}
