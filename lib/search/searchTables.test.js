import * as fc from 'fast-check';

import { catalogue, findTableIds, runSearch } from '../../dev/testing/shippedSearch.js';
import { browseTables, createExcerpt, MAX_QUERY_LENGTH } from './index.js';

test.each([
  ['siatique', 'sciatique'],
  ['epicondilite', 'épicondylite'],
  ['exema', 'eczéma'],
  ['amainte', 'amiante'],
  ['tendinite epaulle', 'tendinite épaule'],
  ['calcifiante', 'tendinopathie calcifiante'],
])('"%s" is not corrected silently, and suggests "%s"', (query, expected) => {
  const { results, suggestions } = runSearch(query);
  expect(results).toEqual([]);
  expect(suggestions[0]).toEqual({ query: expected, label: expected });
});

test('tolidine is not toluidine', () => {
  const terms = runSearch('tolidine').results.flatMap(({ matches }) =>
    matches.map(({ term }) => term),
  );
  expect(terms).not.toEqual([]);
  expect(terms.filter((term) => !/tolidine/i.test(term))).toEqual([]);
});

test('if no table matches every word, the parts that match are suggested', () => {
  expect(runSearch('amiante canal carpien').suggestions.map(({ query }) => query)).toEqual([
    'canal carpien',
    'amiante',
  ]);
});

test.each(['burn out', 'fibromyalgie', 'stress', 'burn-out infirmière'])(
  '"%s" is in no table',
  (query) => {
    expect(runSearch(query)).toMatchObject({ results: [], notices: [{ code: 'no_table' }] });
  },
);

test.each([
  ['lupus', 'RG-25'],
  ['25 ter', 'RG-25ter'],
  ['cancer du poumon silice', 'RG-25ter'],
  ['14808-60-7', 'RG-25ter'],
  ['cancer poumon sableur', 'RG-25ter'],
])('"%s" points to the pending change of %s, which scores nothing', (query, tableId) => {
  expect(runSearch(query).notices).toContainEqual({ code: 'pending_amendment', tableId });
  expect(findTableIds(query)).not.toContain(tableId);
});

test('the counts follow the repealed toggle', () => {
  const [hidden, shown] = [false, true].map((showRepealed) =>
    runSearch('tétrachlorure de carbone', { showRepealed }),
  );
  expect(hidden.hiddenRepealedCount).toBe(1);
  expect(shown.schemeCounts.agricultural).toBe(hidden.schemeCounts.agricultural + 1);
});

test('browsing lists the tables in order, with their counts', () => {
  const { results, schemeCounts } = browseTables(catalogue.getSearchIndex(), catalogue.tableIds);
  expect(schemeCounts).toEqual({ all: 182, general: 120, agricultural: 62 });
  expect(results.slice(3, 6).map((result) => result.tableId)).toEqual(['RG-4', 'RG-4bis', 'RG-5']);
});

test('a query is searched up to the length limit, and refused past it', () => {
  const prose = catalogue.diseaseRows.map((row) => row.designation).join(' ');
  expect(findTableIds(prose.slice(0, MAX_QUERY_LENGTH))).toContain('RG-1');
  expect(runSearch(prose.slice(0, MAX_QUERY_LENGTH + 1))).toMatchObject({
    results: [],
    notices: [{ code: 'query_too_long' }],
  });
});

test('every title and designation, pasted whole, finds its table', () => {
  const texts = [
    ...catalogue.tables.map(({ id, title }) => [id, title]),
    // A designation that cites another table is a query for that table.
    ...catalogue.diseaseRows
      .filter((row) => !/tableau \d/.test(row.designation))
      .map((row) => [row.tableId, row.designation]),
  ];
  expect(texts.filter(([tableId, text]) => !findTableIds(text).includes(tableId))).toEqual([]);
});

test('any string gives a well-formed response', () => {
  const fragments = [
    '__proto__',
    'constructor',
    '.*',
    '(',
    '[',
    '\\',
    '$&',
    '😷',
    '\ud83d',
    '\f',
    '\0',
    'İ',
    'ﬃ',
  ].concat([
    '71-43-2',
    '71-',
    '30',
    'bis',
    'RG',
    'cas',
    'non',
    'amiante',
    'siatique',
    "l'",
    ' ',
    ' ',
    '-',
  ]);
  const queries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...fragments)).map((parts) => parts.join('')),
    fc
      .constantFrom(...fragments, '0', '1 ', 'n ', '1-')
      .map((fragment) => ''.padEnd(MAX_QUERY_LENGTH, fragment)),
  );
  fc.assert(
    fc.property(queries, (query) => {
      const { results, schemeCounts, suggestions } = runSearch(query);
      expect(results).toHaveLength(schemeCounts.general + schemeCounts.agricultural);
      expect(suggestions.length).toBeLessThanOrEqual(5);
      for (const { matches } of results.slice(0, 3))
        expect(createExcerpt(matches[0]).matched).not.toBe('');
    }),
    { numRuns: 400 },
  );
});
