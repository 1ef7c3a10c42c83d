import * as fc from 'fast-check';

import { normalizeText } from './normalize.js';

const getKey = (text) => normalizeText(text).characters;
const wordLists = fc.array(fc.stringMatching(/^[a-zéèêàçœ]{3,9}$/), { minLength: 1, maxLength: 5 });

test.each([
  ['leucemie aigue', 'Leucémies aiguës'],
  ['cancer poumon', 'cancer du poumon'],
  ['1,3-butadiène', '1.3 butadiène'],
  ['bronchopulmonaire', 'broncho-pulmonaire'],
  ['oedeme', 'Œdème'],
  ['agent d entretien', 'agent d’entretien'],
  ['machine a bois', 'machines à bois'],
  ['beta-naphtylamine', 'β-naphtylamine'],
])('"%s" equals "%s"', (query, term) => {
  expect(getKey(query)).toBe(getKey(term));
});

test.each([
  ['hépatite A', ['hepatite', 'a']],
  ['hépatite D', ['hepatite', 'd']],
  ['hépatite à virus E', ['hepatite', 'virus', 'e']],
  ["hépatite d'origine toxique", ['hepatite', 'origine', 'toxique']],
])('"%s" keeps only the letters that carry meaning', (text, expected) => {
  expect(normalizeText(text).words).toEqual(expected);
});

test('case, Unicode form and separators change nothing', () => {
  const separators = fc.constantFrom('  ', '-', '\u00a0', '–', ', ', '\t', '’', '\r\n');
  fc.assert(
    fc.property(wordLists, separators, (words, separator) => {
      const variant = ` ${words.join(separator).toUpperCase().normalize('NFD')}.`;
      expect(getKey(variant)).toBe(getKey(words.join(' ')));
    }),
  );
});

test('normalisation is idempotent', () => {
  fc.assert(
    fc.property(wordLists, (rawWords) => {
      const { words } = normalizeText(rawWords.join(' '));
      expect(normalizeText(words.join(' ')).words).toEqual(words);
    }),
  );
});
