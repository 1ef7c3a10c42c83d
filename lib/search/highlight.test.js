import { createExcerpt } from './highlight.js';

test.each([
  [
    'Leucémies aiguës myéloblastiques',
    ['leucemie', 'aigue'],
    ['', 'Leucémies aiguës', ' myéloblastiques'],
  ],
  ['Œdème de la cornée', ['cornee'], ['Œdème de la ', 'cornée', '']],
  ['cancer du poumon', ['cancer', 'pou'], ['', 'cancer du pou', 'mon']],
  ['chlorobenzène', ['benzene'], ['chloro', 'benzène', '']],
  ['71-43-2', ['71', '43'], ['', '71-43', '-2']],
])('"%s" is split around %j', (term, words, expected) => {
  expect(Object.values(createExcerpt({ term, words }))).toEqual(expected);
});

test('a long term is cut at word boundaries on both sides', () => {
  const padding = 'manipulation '.repeat(10);
  expect(createExcerpt({ term: `${padding}amiante ${padding}`, words: ['amiante'] })).toEqual({
    before: '… manipulation ',
    matched: 'amiante',
    after: ' manipulation manipulation manipulation…',
  });
});
