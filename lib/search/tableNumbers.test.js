import { catalogue, findTableIds, runSearch } from '../../dev/testing/shippedSearch.js';

function getScores(query) {
  return Object.fromEntries(runSearch(query).results.map(({ tableId, score }) => [tableId, score]));
}

test.each([
  ['30', { 'RG-30': 100, 'RA-30': 100, 'RG-30bis': 60, 'RG-30ter': 60 }],
  ['3', { 'RG-3': 100 }],
  ['30bis', { 'RG-30bis': 100 }],
  ['30 BIS', { 'RG-30bis': 100 }],
  ['30 ter', { 'RG-30ter': 100 }],
  ['30 bi', { 'RG-30bis': 60 }],
  ['030B', { 'RG-30': 100, 'RA-30': 100, 'RG-30bis': 60 }],
  ['MP N°30 Bis RG', { 'RG-30bis': 100 }],
  ['RG10', { 'RG-10': 100, 'RG-10bis': 60, 'RG-10ter': 60 }],
  ['TRA 54', { 'RA-54': 100 }],
  ['tableau 58 MSA', { 'RA-58': 100 }],
  ['tableau 39 du régime agricole', { 'RA-39': 100 }],
  ['tableau n° 57', { 'RG-57': 100, 'RA-57': 100, 'RA-57bis': 60 }],
  ['tableau des maladies professionnelles nº 98', { 'RG-98': 100 }],
  ['tableaux 97 et 98', { 'RG-97': 100, 'RG-98': 100 }],
  ['T57A', { 'RG-57': 100, 'RA-57': 100 }],
  ['057A', { 'RG-57': 100, 'RA-57': 100 }],
  ['57 A', { 'RG-57': 100, 'RA-57': 100 }],
  ['RG 57, RA 39', { 'RG-57': 100, 'RA-39': 100 }],
  ['25 A2', { 'RG-25': 100, 'RA-25': 100 }],
  ['57AB', { 'RG-57': 100, 'RA-57': 100 }],
  ['tableau 98 indemnisation', { 'RG-98': 100 }],
  ['RG n° 57', { 'RG-57': 100 }],
  ['régime agricole, tableau 57', { 'RA-57': 100, 'RA-57bis': 60 }],
  ['tableau 98 25 %', { 'RG-98': 100 }],
  ['300', {}],
])('"%s" scores %j', (query, expected) => {
  expect(getScores(query)).toEqual(expected);
});

test('every table, repealed or not, comes first for its own identifier', () => {
  expect(catalogue.tableIds.map((tableId) => findTableIds(tableId)[0])).toEqual(catalogue.tableIds);
});

test('a number beside words is a table number or part of the words', () => {
  expect(findTableIds('57 épaule')).toEqual(['RG-57']);
  expect(findTableIds('Pigment Yellow 34')).not.toContain('RA-34');
  expect(findTableIds('covid 19 soignant')).toEqual(['RG-100', 'RA-60']);
});

test('an exact number returns and counts a repealed table, but a prefix does not', () => {
  const { results, schemeCounts } = runSearch('9', { scheme: 'general' });
  expect(results.map((result) => result.tableId)).toEqual(['RG-9']);
  expect(schemeCounts).toEqual({ all: 2, general: 1, agricultural: 1 });
  expect(findTableIds('RG 25')).toEqual(['RG-25']);
  expect(findTableIds('RG 25', { showRepealed: true })).toEqual(['RG-25', 'RG-25bis']);
});
