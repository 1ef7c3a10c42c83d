import { catalogue, findResult } from '../../dev/testing/shippedSearch.js';
import { findMatchedRowIds } from './matchedRows.js';

function findMatchedRows(query, tableId) {
  const rows = catalogue.getRows(tableId);
  const rowIds = findMatchedRowIds(rows, findResult(query, tableId).matches);
  return rows.filter((row) => rowIds.includes(row.id));
}

test.each([
  ['canal carpien', 'RG-57', /canal carpien/],
  ['tennis elbow', 'RG-57', /épicondyliens/],
  ['tendinite épaule', 'RG-57', /^A\. Épaule/],
  ['57 C', 'RG-57', /^C\. Poignet/],
  ['hépatite A', 'RG-45', /virus A/],
  ['hépatite D', 'RG-45', /virus D/],
  ['mésothéliome amiante', 'RG-30', /Mésothéliome/],
])('"%s" marks only the rows of %s that match %s', (query, tableId, expected) => {
  const rows = findMatchedRows(query, tableId);
  expect(rows).not.toEqual([]);
  for (const { section, designation } of rows)
    expect(`${section} ${designation}`).toMatch(expected);
});

test.each([
  ['benzene', 'RG-4'],
  ['amiante', 'RG-30'],
  ['plomb', 'RG-1'],
  ['57', 'RG-57'],
  ['latex', 'RG-95'],
  ['arsenic', 'RG-20'],
  ['ciment', 'RG-8'],
  ['goudron', 'RG-16bis'],
])('"%s" concerns the whole of %s, and marks no row', (query, tableId) => {
  expect(findMatchedRows(query, tableId)).toEqual([]);
});
