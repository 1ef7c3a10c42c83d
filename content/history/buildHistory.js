import { parseTableId } from '../../lib/content/tableId.js';
import { buildTableDetails } from './buildTableDetails.js';
import { buildWatchEvents } from './buildWatchEvents.js';
import { readHistoryData } from './readHistoryData.js';

function buildRepealedTable({ repealDecree, ...table }) {
  const { scheme, number } = parseTableId(table.id);
  return {
    ...table,
    scheme,
    number,
    status: table.replacedById ? 'replaced' : 'repealed',
    lastAmendedOn: null,
    references: repealDecree ? [repealDecree] : [],
    sourceUrl: repealDecree?.url ?? null,
    notes: [],
    caveat: null,
    hasClosedAgentList: false,
    equivalentTableIds: [],
  };
}

/**
 * Returns the dates and references of each of `articles` (from readArticles), the tables that the
 * codes no longer print, and the watch events since the ISO date `trackingStartDate`.
 */
export function buildHistory(articles, trackingStartDate) {
  const historyData = readHistoryData();
  return {
    detailsByTableId: new Map(
      articles.map((article) => [article.tableId, buildTableDetails(article, historyData)]),
    ),
    repealedTables: historyData.repealedTables.map(buildRepealedTable),
    watchEvents: buildWatchEvents(articles, historyData, trackingStartDate),
  };
}
