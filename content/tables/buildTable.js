import { applySplits } from './applySplits.js';
import { createAddressReader } from './createAddressReader.js';
import { flattenRowNodes } from './flattenRowNodes.js';
import { formatDesignation, formatHeading, formatTitle } from './formatText.js';
import { inferRowNodes } from './inferRowNodes.js';
import { parseHeaders } from './parseHeaders.js';
import { readGrid } from './readGrid.js';
import { findTitleExposure, splitDelay } from './splitDelay.js';
import { isEnumerator } from './splitParagraphs.js';

const CLOSED_ENUMERATION = /limitativement énumérés|énumérés ci-après/;

function readRowText(addresses, readParagraphs, headingSpellings) {
  const headings = addresses.headings.map(readParagraphs);
  const paragraphs = readParagraphs(addresses.designation);
  if (isEnumerator(paragraphs[0])) headings.push([paragraphs.shift()]);
  const conditions = addresses.conditions.flatMap(readParagraphs);
  return {
    section: headings.map((heading) => formatHeading(heading, headingSpellings)).join('\n') || null,
    designation: [formatDesignation(paragraphs), ...conditions].join('\n'),
    ...splitDelay(readParagraphs(addresses.delay)),
    works: readParagraphs(addresses.works),
  };
}

/** Converts one `article` to a table, with its layout `override` if it has one. */
export function buildTable(article, spellings, override = {}) {
  const { tableId } = article;
  const grid = readGrid(article.texteHtml);
  const { worksListType } = parseHeaders(grid.headers);
  const cells = applySplits(grid.cells, override.splitBefore);
  const { readParagraphs, listUnreadAddresses } = createAddressReader(cells);

  const title = formatTitle(readParagraphs(override.title ?? 'title'), spellings.titles[tableId]);
  const rowAddresses = flattenRowNodes(override.rows ?? inferRowNodes(cells), cells);
  const rows = rowAddresses.map((addresses, index) => {
    const rowText = readRowText(addresses, readParagraphs, spellings.headings);
    const minExposure = rowText.minExposure ?? findTitleExposure(title);
    return { id: `${tableId}:${index + 1}`, tableId, ...rowText, minExposure, worksListType };
  });
  const footnoteAddresses = listUnreadAddresses().filter((address) => address.startsWith('notes.'));
  const notes = [
    ...(override.notes ?? []).map((address) => readParagraphs(address).join('\n')),
    ...footnoteAddresses.flatMap(readParagraphs),
    article.nota?.trim(),
  ].filter(Boolean);

  const unreadAddresses = listUnreadAddresses();
  if (unreadAddresses.length > 0) {
    throw new Error(`The layout omits paragraphs ${unreadAddresses.join(' ')}`);
  }
  const hasClosedAgentList =
    override.hasClosedAgentList ??
    (worksListType === 'indicative' &&
      [title, ...rows.flatMap((row) => row.works)].some((text) => CLOSED_ENUMERATION.test(text)));
  return { id: tableId, title, notes, hasClosedAgentList, rows };
}
