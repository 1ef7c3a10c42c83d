import { createTableId, parseTableId } from './tableId.js';

const NUMBER = '\\d{1,3}(?: ?(?:bis|ter)\\b)?';
const REFERENCE_PATTERN = new RegExp(
  `tableaux? (?:n° ?)?${NUMBER}(?:(?:,| et) (?:n° ?)?${NUMBER})*`,
  'gi',
);

/** Lists the other tables of its scheme that `text`, from `tableId`, cites: "Cf. tableau 44". */
export function findCrossReferences(text, tableId) {
  const { scheme } = parseTableId(tableId);
  const citedIds = (text.match(REFERENCE_PATTERN) ?? [])
    .flatMap((reference) => reference.match(new RegExp(NUMBER, 'gi')))
    .map((number) => createTableId(scheme, number));
  return [...new Set(citedIds)].filter((citedId) => citedId !== tableId);
}

/** Returns the id of the table to read instead of the repealed `table`, or null. */
export function getSuccessorId(table) {
  return table.replacedById ?? table.relatedTableId;
}
