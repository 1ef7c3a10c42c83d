/** Lists the distinct notice codes of `response` that have a message of their own. */
export function listMessageCodes({ notices }) {
  return [...new Set(notices.map(({ code }) => code))].filter(
    (code) => code !== 'pending_amendment',
  );
}

/** Lists the tables with a matching pending event, except those that the results already mark. */
export function listUnshownAmendments({ notices, results }) {
  return notices
    .filter(({ code }) => code === 'pending_amendment')
    .map(({ tableId }) => tableId)
    .filter((tableId) => !results.some((result) => result.tableId === tableId));
}
