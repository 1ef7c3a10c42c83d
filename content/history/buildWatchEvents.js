import { compareWatchEvents } from '../../lib/content/watchEvents.js';
import { getStartDate, listLegalVersions } from './articleVersions.js';
import { createArticleUrl } from './legifrance.js';

/** Lists the disagreements between the versions of `article` and the recorded `changes`. */
function findVersionErrors(article, { changes, editorialArticleIds }, trackingStartDate) {
  const { tableId } = article;
  const versions = listLegalVersions(article, editorialArticleIds);
  const changeDates = changes
    .filter((change) => change.tableId === tableId)
    .map((change) => change.date);
  const versionsWithoutChange = versions.filter(
    ({ date }) => date >= trackingStartDate && !changeDates.includes(date),
  );
  const datesWithoutVersion = changeDates.filter(
    (date) => date <= getStartDate(article) && !versions.some((version) => version.date === date),
  );
  return [
    ...versionsWithoutChange.map(
      ({ articleId, date }) =>
        `${tableId}: version ${articleId} of ${date} has no summary in history/amendments ` +
        'and is not listed in history/editorialVersions.yaml',
    ),
    ...datesWithoutVersion.map(
      (date) => `${tableId}: no article version starts on effectiveOn ${date}`,
    ),
  ];
}

/**
 * Returns the watch events since `trackingStartDate`, newest first, including those that postdate
 * `articles`. Throws if a version has no summary, or a summary matches no version.
 */
export function buildWatchEvents(articles, historyData, trackingStartDate) {
  const errors = articles.flatMap((article) =>
    findVersionErrors(article, historyData, trackingStartDate),
  );
  if (errors.length > 0) throw new Error(`Invalid table history:\n${errors.join('\n')}`);

  return historyData.changes
    .filter(({ date }) => date >= trackingStartDate)
    .map(({ tableId, articleId, date, kind, decree, summary }) => ({
      id: `${tableId}:${date}`,
      tableId,
      date,
      kind,
      summary: summary.fr,
      refLabel: decree.label,
      url: createArticleUrl(articleId),
      translations: { en: { summary: summary.en } },
    }))
    .sort(compareWatchEvents);
}
