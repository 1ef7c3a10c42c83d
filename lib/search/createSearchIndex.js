import { getTableSortKey, parseTableId } from '../content/tableId.js';
import { findPendingEvents } from '../content/watchEvents.js';
import { groupBy } from '../groupBy.js';
import { createTermIndex } from './termIndex.js';

/**
 * A group is a list of terms that share a field and a path to their tables. `vocabulary` is the kind
 * of its entry, or null for running text; `parentName` is the entry that owns a synonym or a number.
 */
function createGroup(field, vocabulary, terms, tableIds, links = [], parentName = '') {
  return { field, vocabulary, terms, tableIds, links, parentName };
}

/** The path of a synonym omits the parenthesis of a label, which lists its other forms. */
function createEntryGroups(field, entries) {
  return entries.flatMap(({ label, name = label, synonyms, tableIds, links }) => [
    createGroup(field, field, [name], tableIds, links),
    createGroup('synonym', field, synonyms, tableIds, links, label?.split(' (')[0] ?? name),
  ]);
}

function createTableGroups({ id, title }, rows = []) {
  const designations = rows.flatMap((row) => [
    ...(row.section?.split('\n') ?? []),
    row.designation,
  ]);
  const works = rows.flatMap((row) => row.works);
  const listTerms = (texts) => [...new Set(texts)].map(removeEnumerator).filter(Boolean);
  return [
    createGroup('disease', null, listTerms([title, ...designations]), [id]),
    createGroup('activity', null, listTerms(works), [id]),
  ];
}

/** Removes the list markers that open `text`: "A. - ", "1°) ", "b) ", "- ", or a bare "A". */
function removeEnumerator(text) {
  return text.replace(
    /^(?:[-–—•\s]+|(?:[A-Za-z]\d?|[IVX]+|\d{1,2})(?:\s?[.°)]+(?!\d)|\s[-–]|$))+/,
    '',
  );
}

function indexGroups(groups) {
  const terms = [];
  const termGroups = [];
  groups.forEach((group) => {
    for (let index = 0; index < group.terms.length; index += 1) {
      terms.push(group.terms[index]);
      termGroups.push(group);
    }
  });
  return { ...createTermIndex(terms), termGroups };
}

function indexTableNumbers(tableIds) {
  const tableNumbers = [...new Set(tableIds)].map((id) => ({ id, ...parseTableId(id) }));
  return groupBy(tableNumbers, (tableNumber) => tableNumber.baseNumber);
}

function indexCasNumbers(substances) {
  const groupsByCasNumber = new Map();
  substances.forEach(({ casNumbers, tableIds, links, name }) => {
    const group = createGroup('cas', 'substance', casNumbers, tableIds, links, name);
    casNumbers.forEach((casNumber) => groupsByCasNumber.set(casNumber, group));
  });
  return groupsByCasNumber;
}

/** Builds the in-memory index of `bundle`. `tables` and `amendments` are searched the same way. */
export function createSearchIndex(bundle) {
  const allTables = [...bundle.tables, ...bundle.repealedTables];
  const rowsByTableId = groupBy(bundle.diseaseRows, (row) => row.tableId);
  const pendingEvents = findPendingEvents(bundle);
  const listLanguages = (record, key) => [record[key], record.translations?.en[key] ?? ''];

  return {
    tables: {
      tableNumbers: indexTableNumbers(allTables.map((table) => table.id)),
      termIndex: indexGroups([
        ...createEntryGroups('disease', bundle.diseaseTerms),
        ...createEntryGroups('activity', bundle.activities),
        ...createEntryGroups('substance', bundle.substances),
        ...bundle.exposureFamilies.map((family) =>
          createGroup('family', 'family', listLanguages(family, 'label'), family.tableIds),
        ),
        ...allTables.flatMap((table) => createTableGroups(table, rowsByTableId.get(table.id))),
      ]),
    },
    amendments: {
      tableNumbers: indexTableNumbers(pendingEvents.map((event) => event.tableId)),
      termIndex: indexGroups(
        pendingEvents.map((event) =>
          createGroup('amendment', null, listLanguages(event, 'summary'), [event.tableId]),
        ),
      ),
    },
    groupsByCasNumber: indexCasNumbers(bundle.substances),
    tableAttributes: new Map(
      allTables.map(({ id, scheme, status }) => [
        id,
        { scheme, isInForce: status === 'in_force', sortKey: getTableSortKey(id) },
      ]),
    ),
  };
}
