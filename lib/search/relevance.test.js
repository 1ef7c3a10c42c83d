import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { findTableIds, runSearch } from '../../dev/testing/shippedSearch.js';
import { SCHEMES } from '../content/tableId.js';

const casesByCategory = parse(readFileSync('lib/search/relevanceCases.yaml', 'utf8'));

const outcomes = Object.entries(casesByCategory).flatMap(([category, cases]) =>
  cases.map((searchCase) => {
    const [suggestion] = category === 'misspelling' ? runSearch(searchCase.query).suggestions : [];
    const { query } = suggestion ?? searchCase;
    const leadingIds = SCHEMES.flatMap((scheme) => findTableIds(query, { scheme }).slice(0, 10));
    return { ...searchCase, leadingIds };
  }),
);

test('every expected table is among the first 10 of its scheme, except in the known failures', () => {
  const failures = outcomes.filter(({ expected, leadingIds }) =>
    expected.length > 0 ? expected.some((id) => !leadingIds.includes(id)) : leadingIds.length > 0,
  );
  expect(failures.map(({ query }) => query)).toEqual([
    '1390-65-4',
    'perforation de la cloison nasale',
    'maladie de lime',
  ]);
});

test('the main table comes first in at least 95 % of the cases that have one', () => {
  const rankedOutcomes = outcomes.filter(({ first }) => first);
  const successCount = rankedOutcomes.filter(
    ({ first, leadingIds }) => leadingIds[0] === first,
  ).length;
  expect(successCount / rankedOutcomes.length).toBeGreaterThanOrEqual(0.95);
});
