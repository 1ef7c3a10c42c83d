import legiData from '@socialgouv/legi-data';

import { compareTableIds, createTableId } from '../../lib/content/tableId.js';

/** For each scheme, the LEGI identifiers of its code and of the annex that holds its tables. */
const ANNEXES = {
  general: { codeId: 'LEGITEXT000006073189', sectionId: 'LEGISCTA000006126943' },
  agricultural: { codeId: 'LEGITEXT000022197698', sectionId: 'LEGISCTA000006138457' },
};
const ARTICLE_NUMBER_PATTERN = /Tableau n° (\d+(?: (?:bis|ter|quater))?)$/i;

function listDescendants(node) {
  return (node.children ?? []).flatMap((child) => [child, ...listDescendants(child)]);
}

function parseTableNumber({ id, num }) {
  const match = ARTICLE_NUMBER_PATTERN.exec(num);
  if (!match) throw new Error(`Article ${id} has no table number in num "${num}"`);
  return match[1];
}

/**
 * Reads the table articles of both schemes from @socialgouv/legi-data. Returns the consolidation
 * date of each code, and the LEGI data of each article with its `tableId`, in table order.
 */
export function readArticles() {
  const consolidatedOn = {};
  const articles = [];
  for (const [scheme, { codeId, sectionId }] of Object.entries(ANNEXES)) {
    const code = legiData.getCode(codeId);
    const annex = listDescendants(code).find((node) => node.data.cid === sectionId);
    if (!annex) throw new Error(`Code ${codeId} has no section ${sectionId}`);
    consolidatedOn[scheme] = code.data.dateModif;
    for (const { data } of listDescendants(annex).filter((node) => node.type === 'article')) {
      articles.push({ tableId: createTableId(scheme, parseTableNumber(data)), ...data });
    }
  }
  articles.sort((left, right) => compareTableIds(left.tableId, right.tableId));
  return { consolidatedOn, articles };
}
