/** Converts `text` to lower case, removes its accents, and spells out ligatures and Greek locants. */
export function foldCharacters(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replaceAll('α', 'alpha')
    .replaceAll('β', 'beta')
    .replaceAll('γ', 'gamma');
}

/** Reduces `text` to its folded words, separated by single spaces. No word is dropped. */
export function foldText(text) {
  return foldCharacters(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Tests whether `foldedText` contains `foldedExcerpt` as whole words. */
export function containsWords(foldedText, foldedExcerpt) {
  return ` ${foldedText} `.includes(` ${foldedExcerpt} `);
}
