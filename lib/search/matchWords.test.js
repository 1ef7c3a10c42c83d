import { findResult, findTableIds } from '../../dev/testing/shippedSearch.js';

test.each([
  ['benzene', ['RG-4', 'RG-4bis', 'RA-19', 'RA-19bis']],
  ['asthme', ['RG-66', 'RA-45']],
  ['eczéma', ['RG-65', 'RA-44']],
  ['surdité', ['RG-42', 'RA-46']],
  ['amiante', ['RG-30', 'RA-47']],
  ['éthanol', ['RG-84', 'RA-48']],
  ['chlorure de vinyle', ['RG-52', 'RG-52bis']],
  ['1,3-butadiène', ['RG-99']],
  ['cancer poumon', ['RG-30bis']],
])('"%s" ranks %j first', (query, expected) => {
  expect(findTableIds(query).slice(0, expected.length)).toEqual(expected);
});

test.each([
  ['hépatite A', ['RG-45', 'RA-33']],
  ['hépatite D', ['RG-45', 'RA-33']],
  ['rage', ['RG-56', 'RA-30']],
  ['leucémie benzène', ['RG-4', 'RA-19']],
  ['tendinite épaule', ['RG-57', 'RA-39']],
  ["je suis maçon et j'ai mal à l'épaule", ['RG-57', 'RA-39']],
  ['lymphome de hodgkin', []],
  ['hépatite alcoolique', []],
  ['calcifiante', []],
  ['b', []],
])('"%s" finds exactly %j', (query, expected) => {
  expect(findTableIds(query)).toEqual(expected);
});

test.each([
  ['acouphènes', ['RG-42']],
  ['leucemie aigue', ['RG-4', 'RA-19']],
  ['bronchopulmonaire', ['RG-30', 'RG-30bis']],
  ['asthme boulanger', ['RG-66', 'RG-63']],
  ['cancer amiante', ['RG-30', 'RG-30bis']],
])('"%s" includes %j', (query, expected) => {
  expect(findTableIds(query)).toEqual(expect.arrayContaining(expected));
});

test.each([
  ['gale', 'RG-1'],
  ['ail', 'RG-57'],
  ['latex', 'RG-1'],
  ['tréponématoses', 'RG-19'],
  ['plomb', 'RG-57'],
  ['plomb', 'RG-4'],
])('"%s" does not match a longer or negated word in %s', (query, tableId) => {
  expect(findTableIds(query)).not.toContain(tableId);
});

test('a substance also matches inside other substance names, for fewer points', () => {
  expect(findResult('benzene', 'RG-9').matches[0]).toMatchObject({
    field: 'substance',
    matchType: 'substring',
    points: 15,
  });
});

test('the table devoted to a disease earns its lead through a visible reason', () => {
  expect(findResult('asthme', 'RG-66')).toMatchObject({
    score: 95,
    matches: [
      { field: 'disease', term: 'asthme', points: 60 },
      { field: 'synonym', term: 'asthme', points: 35 },
    ],
  });
});

test.each([
  ['asthme professionnel', 'asthme'],
  ['exposition amiante', 'amiante'],
  ['canal carpien gauche', 'canal carpien'],
  ['formol 37%', 'formol'],
  ['Toluène 10 - < 25 %', 'toluène'],
  ['apprenti boulanger', 'boulanger'],
  ['\ufeff« AMIANTE »\u200b\r\n', 'amiante'],
])('"%s" finds the same tables as "%s"', (query, cleanQuery) => {
  expect(findTableIds(query)).toEqual(findTableIds(cleanQuery));
});

test.each([
  ['surdité', 'RG-42'],
  ["cancer de l'ethmoïde", 'RG-47'],
  ['cancer de la vessie', 'RG-15ter'],
  ['canal carpien gauche', 'RA-39'],
  ['asthme professionnel', 'RG-66'],
  ['asthme coiffeuse', 'RG-66'],
  ['tendinite épaule', 'RG-57'],
  ['57 tendinite', 'RG-57'],
  ['30 bis', 'RG-30bis'],
])('typing "%s" never loses %s', (query, tableId) => {
  const prefixes = [...query].map((_, index) => query.slice(0, index + 1)).slice(1);
  expect(prefixes.filter((prefix) => !findTableIds(prefix).includes(tableId))).toEqual([]);
});
