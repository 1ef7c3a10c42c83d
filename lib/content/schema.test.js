import bundle from '../../assets/content/bundle.json';
import { bundleSchema, watchEventsSchema } from './schema.js';

function changeFirstRecord(key, changes) {
  return { ...bundle, [key]: bundle[key].with(0, { ...bundle[key][0], ...changes }) };
}

test('the shipped bundle is valid, with 182 tables', () => {
  expect(bundleSchema.parse(bundle).tables).toHaveLength(182);
});

test.each([
  ['tables', { id: 'RG-2', number: '2' }, /Duplicate id/],
  ['tables', { scheme: 'agricultural' }, /does not match scheme/],
  ['tables', { id: 'RG-998', number: '998' }, /has no disease row/],
  ['tables', { sourceUrl: 'http://example.invalid/' }, /Invalid URL/],
  ['diseaseRows', { tableId: 'RG-998' }, /unknown id/],
  ['activities', { tableIds: ['RG-998'] }, /unknown id/],
  ['substances', { casNumbers: ['71-43-3'] }, /Invalid CAS number/],
  ['guideSteps', { actorId: 'absent' }, /unknown id/],
])('%s with %j is rejected', (key, changes, expectedError) => {
  expect(bundleSchema.safeParse(changeFirstRecord(key, changes)).error.message).toMatch(
    expectedError,
  );
});

test('a watch event needs neither a link nor a translation', () => {
  const event = {
    id: 'w1',
    tableId: 'RG-1',
    date: '2024-03-02',
    kind: 'amended',
    summary: 'a',
    refLabel: 'b',
  };
  expect(watchEventsSchema.parse([event])).toEqual([{ ...event, url: null }]);
});
