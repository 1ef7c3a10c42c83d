import * as fc from 'fast-check';

import { parseTableId } from '../content/tableId.js';
import { createSearchIndex, searchTables } from './index.js';

const TABLE_IDS = ['RG-2', 'RG-10', 'RG-10bis', 'RG-10ter', 'RA-1', 'RA-10'];

// Words that overlap no other word, so that a match is plain string comparison.
const wordArbitrary = fc.constantFrom('alpha', 'bravo', 'kilowatt', 'tungsten');
const termArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const entriesArbitrary = fc.array(
  fc.record({
    label: termArbitrary,
    synonyms: fc.array(termArbitrary, { maxLength: 2 }),
    tableIds: fc.subarray(TABLE_IDS, { minLength: 1 }),
    links: fc.constant([]),
  }),
  { maxLength: 3 },
);
const contentArbitrary = fc.record({
  diseaseTerms: entriesArbitrary,
  substances: entriesArbitrary,
  activities: entriesArbitrary,
  exposureFamilies: entriesArbitrary,
  diseaseRows: fc.array(
    fc.record({
      tableId: fc.constantFrom(...TABLE_IDS),
      designation: termArbitrary,
      works: fc.array(termArbitrary, { maxLength: 2 }),
    }),
    { maxLength: 4 },
  ),
});

function createBundle(content) {
  return {
    ...content,
    tables: TABLE_IDS.toReversed().map((id) => ({
      id,
      ...parseTableId(id),
      title: 'x',
      status: 'in_force',
    })),
    substances: content.substances.map(({ label, ...entry }) => ({
      ...entry,
      name: label,
      casNumbers: [],
    })),
    repealedTables: [],
    watchEvents: [],
  };
}

/** Scores a table by a direct reading of the scoring rules. */
function getReferenceScore(content, tableId, query) {
  const getEntries = (key) => content[key].filter((entry) => entry.tableIds.includes(tableId));
  const getLabels = (key) => getEntries(key).map((entry) => entry.label);
  const rows = content.diseaseRows.filter((row) => row.tableId === tableId);
  const getPercentage = (term) => {
    if (term === query) return 100;
    if (term.startsWith(query)) return 60;
    return term.includes(query) ? 30 : 0;
  };
  return [
    [60, [...getLabels('diseaseTerms'), ...rows.map((row) => row.designation)]],
    [50, getLabels('substances')],
    [
      35,
      ['diseaseTerms', 'substances', 'activities']
        .flatMap(getEntries)
        .flatMap((entry) => entry.synonyms),
    ],
    [30, [...getLabels('activities'), ...rows.flatMap((row) => row.works)]],
    [20, getLabels('exposureFamilies')],
  ].reduce(
    (sum, [points, terms]) => sum + (points * Math.max(0, ...terms.map(getPercentage))) / 100,
    0,
  );
}

test('scores, order and scheme counts equal those of a reference implementation', () => {
  const queries = fc
    .tuple(wordArbitrary, fc.integer({ min: 2, max: 10 }))
    .map(([word, length]) => word.slice(0, length));
  fc.assert(
    fc.property(
      contentArbitrary,
      queries,
      fc.constantFrom('all', 'general', 'agricultural'),
      (content, query, scheme) => {
        const expected = TABLE_IDS.map((tableId) => ({
          tableId,
          score: getReferenceScore(content, tableId, query),
        }))
          .filter(({ score }) => score > 0)
          .sort((left, right) => right.score - left.score);
        const expectedByScheme = {
          all: expected,
          general: expected.filter(({ tableId }) => tableId.startsWith('RG')),
          agricultural: expected.filter(({ tableId }) => tableId.startsWith('RA')),
        };
        const { results, schemeCounts } = searchTables(
          createSearchIndex(createBundle(content)),
          query,
          { scheme },
        );
        expect(results).toMatchObject(expectedByScheme[scheme]);
        expect(Object.values(schemeCounts)).toEqual(
          Object.values(expectedByScheme).map((list) => list.length),
        );
      },
    ),
    { numRuns: 300 },
  );
});
