import bundle from '../../assets/content/bundle.json';
import { checkVocabulary } from './checkVocabulary.js';

const TABLES = [
  {
    id: 'RG-84',
    title: 'Solvants',
    notes: [],
    rows: [{ designation: 'Dermites', works: ['Emploi de cétones'] }],
  },
];
const ACETONE = {
  id: 'acetone',
  name: 'acétone',
  casNumbers: ['67-64-1'],
  links: [{ tableId: 'RG-84', sourceExcerpt: 'Cetones' }],
};
const VOCABULARY = {
  substances: [ACETONE],
  diseaseTerms: [],
  activities: [],
  exposureFamilies: [{ tableIds: ['RG-84'] }],
};

const replaceLinks = (...links) => ({ substances: [{ ...ACETONE, links }] });

test('an excerpt may differ from its table in case and accents', () => {
  expect(() => checkVocabulary(VOCABULARY, TABLES)).not.toThrow();
});

test.each([
  [
    replaceLinks({ tableId: 'RG-84', sourceExcerpt: 'alcools' }),
    /RG-84 does not contain the excerpt "alcools"/,
  ],
  [replaceLinks({ tableId: 'RG-84', sourceExcerpt: 'céton' }), /does not contain/],
  [replaceLinks({ tableId: 'RG-1', sourceExcerpt: 'cétones' }), /RG-1 does not contain/],
  [replaceLinks(), /has no link/],
  [{ substances: [ACETONE, ACETONE] }, /CAS 67-64-1 belongs to both/],
  [{ exposureFamilies: [] }, /RG-84 is in no exposure family/],
])('invalid vocabulary %# stops the build', (changes, expectedError) => {
  expect(() => checkVocabulary({ ...VOCABULARY, ...changes }, TABLES)).toThrow(expectedError);
});

test.each(['diseaseTerms', 'activities'])('the shipped %s reach all 182 tables', (key) => {
  expect(new Set(bundle[key].flatMap((entry) => entry.tableIds)).size).toBe(182);
});
