import bundle from '../../assets/content/bundle.json';
import { createChangedRelease, createTestEvent } from '../../dev/fakeServer/testReleases.js';
import { createCatalogue } from './catalogue.js';

test.each([
  ['RG-4', 'in_force'],
  ['RG-30ter', 'in_force'],
  ['RG-57', 'older_text'],
  ['RA-9', 'replaced'],
  ['RG-25bis', 'repealed'],
  ['RG-25ter', 'missing'],
])('%s has the status %s', (tableId, expected) => {
  expect(createCatalogue(bundle).getStatus(tableId)).toBe(expected);
});

test('the 55 tables amended after the packaged text do not read as current', () => {
  const { tableIds, getStatus } = createCatalogue(bundle);
  expect(tableIds.filter((tableId) => getStatus(tableId) === 'older_text')).toHaveLength(55);
});

test.each([
  ['amended', 'older_text'],
  ['repealed', 'repealed'],
])('a refreshed "%s" event gives the status %s and its own link', (kind, expected) => {
  const url = 'https://example.invalid/new';
  const catalogue = createCatalogue(bundle, [createTestEvent('RG-4', { kind, url })]);
  expect(catalogue.getStatus('RG-4')).toBe(expected);
  expect(catalogue.getOfficialUrl('RG-4')).toBe(url);
});

test('newer text clears the mark of its own table only', () => {
  const { getStatus, getTextDate } = createCatalogue(createChangedRelease(bundle));
  expect([getStatus('RG-57'), getTextDate('RG-57')]).toEqual(['in_force', '2099-01-15']);
  expect([getStatus('RG-30'), getTextDate('RG-30')]).toEqual(['older_text', '2026-03-14']);
});
