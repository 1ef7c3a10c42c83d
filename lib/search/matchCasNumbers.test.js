import { catalogue, findResult, findTableIds, runSearch } from '../../dev/testing/shippedSearch.js';
import { createSearchIndex, formatMatchPath, searchTables } from './index.js';

test('a CAS number scores 90, with its path to the table', () => {
  expect(findResult('71-43-2', 'RG-4')).toMatchObject({
    score: 90,
    matches: [{ field: 'cas', term: '71-43-2', via: 'benzène', matchType: 'exact', points: 90 }],
  });
  expect(formatMatchPath(findResult('67-64-1', 'RG-84').matches[0])).toBe(
    '67-64-1 → acétone → cétones',
  );
});

test.each([
  '71–43–2',
  '71\u201143\u20112',
  '71−43−2',
  '71\u00ad43\u00ad2',
  '７１－４３－２',
  ' 71 - 43 - 2 ',
  '71\u00a0-\u00a043-\n2',
  '0000071-43-2',
  'CAS 71-43-2',
  'CAS71-43-2',
  'n° CAS : 71-43-2',
  '[71-43-2].',
  '71-43-2¹',
  '71-43-2,25%',
  'CAS 71-43-2 % en poids 25',
  '71432',
  'CAS n° 71432',
  '71 43 2',
])('%j is the number of benzene', (query) => {
  expect(runSearch(query)).toEqual(runSearch('71-43-2'));
});

test('every catalogue number finds exactly the tables of its substance', () => {
  for (const { casNumbers, tableIds } of catalogue.substances) {
    for (const casNumber of casNumbers) expect(findTableIds(casNumber)).toEqual(tableIds);
  }
});

test('a well-formed number matches whole or not at all', () => {
  expect(findTableIds('13150-00-0')).not.toContain('RG-43');
});

test('an unfinished number is a prefix of CAS numbers only', () => {
  expect(findResult('71-43', 'RG-4').matches).toMatchObject([
    { field: 'cas', matchType: 'prefix', points: 54 },
  ]);
});

test.each(['71433', 'lot 71432'])('"%s" is not read as a number with no hyphens', (query) => {
  expect(runSearch(query)).toMatchObject({ results: [], casNumbers: [] });
});

test('a wrong check digit gives a warning and suggests the nearest number', () => {
  expect(runSearch('71-43-3')).toMatchObject({
    results: [],
    notices: [{ code: 'invalid_cas_check_digit', casNumber: '71-43-3' }],
    suggestions: [{ query: '71-43-2', label: '71-43-2 (benzène)' }],
  });
});

test('a number with a wrong check digit is still searched as an exact string', () => {
  const titles = ['Produit 71-43-3 de test', 'Produit 171-43-3', 'Produit 71 43 3'];
  const tables = catalogue.tables.map((table, index) => ({
    ...table,
    title: titles[index] ?? table.title,
  }));
  expect(searchTables(createSearchIndex({ ...catalogue, tables }), '71-43-3')).toMatchObject({
    results: [{ tableId: 'RG-1', score: 18 }],
    notices: [{ code: 'invalid_cas_check_digit' }],
  });
});

test('a valid number that the catalogue lacks gives a notice', () => {
  expect(runSearch('7732-18-5').notices).toEqual([{ code: 'unknown_cas', casNumber: '7732-18-5' }]);
});

test('other text narrows one number if some table matches it', () => {
  expect(findTableIds('leucémie 71-43-2')).toEqual(['RG-4', 'RA-19']);
});

test.each(['Toluène 108-88-3 - 25 %', '108-88-3 4 %', '4 108-88-3', 'Diluant XK9 108-88-3'])(
  'the other text of "%s" hides no table',
  (query) => {
    expect(findTableIds(query)).toEqual(findTableIds('108-88-3'));
  },
);

test('a pasted sheet gives the union of its CAS numbers, and ignores other identifiers', () => {
  const { results, casNumbers, suggestions } = runSearch(
    `Révision 2024-03-02 (12-03-2024)\r\nBenzène\t71-43-2\t200-753-7\t601-020-00-8\t601 - 020 - 00 - 8
     01-2119447106-44\t10-20-5 %\nFormol 50-00-0,7732-18-5;67-64-2 et encore 71-43-2`,
  );
  expect(casNumbers.map(({ casNumber, status }) => `${casNumber} ${status}`)).toEqual([
    '71-43-2 found',
    '50-00-0 found',
    '7732-18-5 unknown',
    '67-64-2 invalid',
  ]);
  expect(new Set(results.map((result) => result.tableId))).toEqual(
    new Set([...findTableIds('71-43-2'), ...findTableIds('50-00-0')]),
  );
  expect(suggestions).toContainEqual({
    query: '71-43-2, 50-00-0, 7732-18-5, 67-64-1',
    label: '67-64-1 (acétone)',
  });
});

test('two numbers of one table are two reasons, and score once', () => {
  const { score, matches } = findResult('67-64-1 108-88-3', 'RG-84');
  expect([score, matches.map((match) => match.term)]).toEqual([90, ['67-64-1', '108-88-3']]);
});
