import { createTableId } from './tableId.js';

/**
 * Lists the duplicate identifiers and unresolved references of a structurally valid `bundle`.
 * A watch event may name a table that the bundle lacks, so `watchEvents[].tableId` is unchecked.
 */
export function findIntegrityErrors(bundle) {
  const errors = [];

  function collectIds(records) {
    const ids = new Set();
    for (const { id } of records) {
      if (ids.has(id)) errors.push(`Duplicate id "${id}"`);
      ids.add(id);
    }
    return ids;
  }

  function checkReferences(record, referencedIds, knownIds) {
    for (const id of referencedIds) {
      if (id !== null && !knownIds.has(id)) {
        errors.push(`Record "${record.id}" references unknown id "${id}"`);
      }
    }
  }

  const allTables = [...bundle.tables, ...bundle.repealedTables];
  const tableIds = collectIds(allTables);
  const familyIds = collectIds(bundle.exposureFamilies);
  const actorIds = collectIds(bundle.actors);
  const vocabularies = [bundle.substances, bundle.activities, bundle.diseaseTerms];
  [bundle.diseaseRows, bundle.watchEvents, bundle.regionalContacts, bundle.guideSteps]
    .concat(vocabularies)
    .forEach(collectIds);

  for (const table of allTables) {
    const { id, scheme, number, replacedById, relatedTableId, equivalentTableIds } = table;
    checkReferences(table, [replacedById, relatedTableId, ...equivalentTableIds], tableIds);
    if (id !== createTableId(scheme, number)) {
      errors.push(`Table "${id}" does not match scheme "${scheme}" and number "${number}"`);
    }
  }
  const tableIdsWithRows = new Set(bundle.diseaseRows.map((row) => row.tableId));
  for (const { id, status } of allTables) {
    if (status === 'in_force' && !tableIdsWithRows.has(id)) {
      errors.push(`Table "${id}" is in force and has no disease row`);
    }
  }
  for (const row of bundle.diseaseRows) checkReferences(row, [row.tableId], tableIds);
  for (const family of bundle.exposureFamilies) checkReferences(family, family.tableIds, tableIds);
  for (const entry of vocabularies.flat()) {
    checkReferences(
      entry,
      [...entry.tableIds, ...entry.links.map((link) => link.tableId)],
      tableIds,
    );
  }
  for (const entry of bundle.substances) checkReferences(entry, entry.familyIds, familyIds);
  for (const step of bundle.guideSteps) {
    checkReferences(step, [step.actorId, step.agriculturalActorId], actorIds);
  }
  return errors;
}
