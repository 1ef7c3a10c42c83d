import { groupBy } from '../groupBy.js';
import { createSearchIndex } from '../search/index.js';
import { findPendingEvents, mergeWatchEvents } from './watchEvents.js';

const NO_ITEMS = Object.freeze([]);

function indexByTableId(records) {
  const recordsByTableId = groupBy(records, (record) => record.tableId);
  return (tableId) => recordsByTableId.get(tableId) ?? NO_ITEMS;
}

/** Returns the content in use, immutable: `bundle` with `refreshedEvents` merged in, and lookups. */
export function createCatalogue(bundle, refreshedEvents = []) {
  const content = { ...bundle, watchEvents: mergeWatchEvents(bundle.watchEvents, refreshedEvents) };
  const tablesById = new Map(
    [...bundle.tables, ...bundle.repealedTables].map((table) => [table.id, table]),
  );
  const getPendingEvents = indexByTableId(findPendingEvents(content));
  let searchIndex;

  return {
    ...content,
    tableIds: [...tablesById.keys()],
    getTable: (tableId) => tablesById.get(tableId),
    getRows: indexByTableId(bundle.diseaseRows),
    getEvents: indexByTableId(content.watchEvents),
    getPendingEvents,
    getSearchIndex: () => (searchIndex ??= createSearchIndex(content)),

    /** Returns 'in_force', 'older_text', 'repealed', 'replaced' or 'missing'. */
    getStatus(tableId) {
      const table = tablesById.get(tableId);
      const [latestEvent] = getPendingEvents(tableId);
      if (!table) return 'missing';
      if (!latestEvent) return table.status;
      return ['repealed', 'replaced'].includes(latestEvent.kind) ? latestEvent.kind : 'older_text';
    },

    /** Returns the address of the newest known official text of `tableId`, or null. */
    getOfficialUrl: (tableId) =>
      getPendingEvents(tableId).find((event) => event.url)?.url ??
      tablesById.get(tableId)?.sourceUrl ??
      null,

    /** Returns the date as of which the installed text of `tableId` is the law. */
    getTextDate(tableId) {
      const { scheme, createdOn, lastAmendedOn } = tablesById.get(tableId);
      const dates = [bundle.meta.consolidatedOn[scheme], createdOn, lastAmendedOn];
      return dates.filter(Boolean).sort().at(-1);
    },
  };
}
