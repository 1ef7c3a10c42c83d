import { parseTableId } from '../content/tableId.js';

/** Prints the scheme, number and title of a table, with its status unless its text is current. */
export function formatReference({ tableId, title }, catalogue, t) {
  const { scheme, number } = parseTableId(tableId);
  const status = catalogue.getStatus(tableId);
  const reference = t('table.reference', {
    scheme,
    number,
    title: catalogue.getTable(tableId)?.title ?? title,
  });
  if (status === 'in_force') return reference;
  const remark =
    status === 'older_text'
      ? t('event.amended', { date: catalogue.getPendingEvents(tableId)[0].date })
      : t(`status.${status}`);
  return `${reference} (${remark})`;
}
