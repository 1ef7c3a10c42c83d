import { localizeRecord } from '../content/localizeRecord.js';
import { parseTableId } from '../content/tableId.js';
import {
  createExcerpt,
  formatMatchPath,
  listMessageCodes,
  listUnshownAmendments,
} from '../search/index.js';

/** A longer term is exported as the excerpt around its match. */
const MAX_TERM_LENGTH = 200;

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * Lists the content of an export, for any file format: `properties` as [name, value] pairs, and one
 * of the `rows` per result, whose cells follow `columns`. A cell is a text or a list of texts.
 */
export function createReport({ catalogue, response, exportedOn, t, language }) {
  const formatDay = (date) => t('format.day', { date });

  function describeMatch(match) {
    const { field, via, matchType, points } = match;
    const term =
      match.term.length > MAX_TERM_LENGTH
        ? Object.values(createExcerpt(match)).join('')
        : match.term;
    const score = t('reason.score', { matchType, points });
    return `${t(`field.${field}`)} ${collapseWhitespace(formatMatchPath({ term, via }))} (${score})`;
  }

  function describeEvent(event) {
    return `${formatDay(event.date)}, ${event.refLabel} – ${localizeRecord(event, language).summary}`;
  }

  function createRow({ tableId, score, matches }) {
    const table = catalogue.getTable(tableId);
    return [
      t(`scheme.${table.scheme}`),
      table.number,
      table.title,
      t(`status.${catalogue.getStatus(tableId)}`),
      table.status === 'in_force' ? formatDay(catalogue.getTextDate(tableId)) : '',
      matches.length > 0 ? t('format.number', { value: score }) : '',
      matches.map(describeMatch),
      catalogue.getPendingEvents(tableId).map(describeEvent),
      catalogue.getOfficialUrl(tableId) ?? '',
    ];
  }

  // The quotation marks keep the query as text in a spreadsheet: "75-09-2" would become a date.
  const quotedQuery = t('format.quote', { text: collapseWhitespace(response.query) });
  return {
    title: t('export.reportTitle'),
    properties: [
      response.browseLabel
        ? [t('export.list'), response.browseLabel]
        : [t('export.query'), quotedQuery],
      [t('export.schemeFilter'), t(`schemeFilter.${response.scheme}`)],
      [t('export.repealedFilter'), t(response.showRepealed ? 'export.included' : 'export.hidden')],
      [t('export.date'), formatDay(exportedOn)],
    ],
    columns: t('export.columns', { returnObjects: true }),
    rows: response.results.map(createRow),
    warnings: [
      ...response.casNumbers
        .filter(({ status }) => status !== 'found')
        .map((entry) => t(`cas.${entry.status}`, entry)),
      ...listMessageCodes(response).map((code) => t(`notice.${code}.message`)),
      ...listUnshownAmendments(response)
        .flatMap(catalogue.getPendingEvents)
        .map(
          (event) =>
            `${t('export.relatedChange', parseTableId(event.tableId))} ${describeEvent(event)}`,
        ),
    ],
    disclaimer: t('disclaimer.line'),
  };
}
