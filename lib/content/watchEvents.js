import { compareTableIds } from './tableId.js';

export const WATCH_EVENT_KINDS = ['created', 'amended', 'repealed', 'replaced'];

/** Orders events newest first, then by table. */
export function compareWatchEvents(left, right) {
  if (left.date === right.date) return compareTableIds(left.tableId, right.tableId);
  return left.date < right.date ? 1 : -1;
}

/** Merges two event lists by id, newest first. `refreshedEvents` wins over `bundledEvents`. */
export function mergeWatchEvents(bundledEvents, refreshedEvents) {
  const eventsById = new Map(
    [...bundledEvents, ...refreshedEvents].map((event) => [event.id, event]),
  );
  return [...eventsById.values()].sort(compareWatchEvents);
}

/** Lists the events of `bundle` that its text does not reflect, those of absent tables included. */
export function findPendingEvents({ tables, repealedTables, watchEvents }) {
  const textDates = new Map(
    [...tables, ...repealedTables].map((table) => [
      table.id,
      table.repealedOn ?? table.lastAmendedOn ?? table.createdOn,
    ]),
  );
  return watchEvents.filter((event) => event.date > (textDates.get(event.tableId) ?? ''));
}
