// Invented content for test scenarios. None of it is law.

const TEST_DATE = '2099-01-15';

export function createTestEvent(tableId, overrides) {
  return {
    id: `test:${tableId}`,
    tableId,
    date: TEST_DATE,
    kind: 'amended',
    summary: 'Événement de test : la zorglose est ajoutée.',
    refLabel: 'Décret de test',
    url: null,
    ...overrides,
  };
}

/** Returns `bundle` with its version raised by `increment`. */
export function raiseVersion(bundle, increment = 1) {
  return { ...bundle, meta: { ...bundle.meta, version: bundle.meta.version + increment } };
}

/** Returns `bundle` without `tableId` and without any reference to it. */
function removeTable(bundle, tableId) {
  const omitId = (ids) => ids.filter((id) => id !== tableId);
  const omitRecords = (records) => records.filter((record) => record.tableId !== tableId);
  const unlinkEntries = (entries) =>
    entries.map((entry) => ({
      ...entry,
      tableIds: omitId(entry.tableIds),
      links: entry.links && omitRecords(entry.links),
    }));
  return {
    ...bundle,
    tables: bundle.tables
      .filter((table) => table.id !== tableId)
      .map((table) => ({ ...table, equivalentTableIds: omitId(table.equivalentTableIds) })),
    diseaseRows: omitRecords(bundle.diseaseRows),
    watchEvents: omitRecords(bundle.watchEvents),
    substances: unlinkEntries(bundle.substances),
    activities: unlinkEntries(bundle.activities),
    diseaseTerms: unlinkEntries(bundle.diseaseTerms),
    exposureFamilies: unlinkEntries(bundle.exposureFamilies),
  };
}

/** Returns the release after `bundle`, with RG-999 added, RG-57 amended and RG-58 removed. */
export function createChangedRelease(bundle) {
  const release = removeTable(raiseVersion(bundle), 'RG-58');
  const amendTable = (table) =>
    table.id === 'RG-57' ? { ...table, lastAmendedOn: TEST_DATE } : table;
  const addedTable = {
    ...release.tables[0],
    id: 'RG-999',
    number: '999',
    title: 'Affections de test dues au zorglium',
    notes: [],
    equivalentTableIds: [],
  };
  const addedRow = { ...release.diseaseRows[0], id: 'RG-999:1', tableId: addedTable.id };
  return {
    ...release,
    tables: [...release.tables.map(amendTable), addedTable],
    diseaseRows: [...release.diseaseRows, addedRow],
  };
}
