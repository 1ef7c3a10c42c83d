import { load } from 'cheerio';

import {
  splitDelayCell,
  splitDesignationCell,
  splitNotes,
  splitWorksCell,
} from './splitParagraphs.js';

const COLUMN_SPLITTERS = { A: splitDesignationCell, B: splitDelayCell, C: splitWorksCell };
const COLUMNS = Object.keys(COLUMN_SPLITTERS);
const DATE_LINE = /^(?:Date de création|Dernière mise à jour) :/;
// Private-use code points, which mark the HTML structure through whitespace collapsing.
const LINE_BREAK = '\ue000';
const BLOCK_BREAK = '\ue001';
const TABLE_POSITION = '\ue002';

/** Repairs spacing, dash markers and unmatched closing guillemets. No word changes. */
function normalizePunctuation(line) {
  return line
    .replace(/\s+/g, ' ')
    .replace(/(?<!«.*) ?»/g, '')
    .replace(/ \.(?!\.)/g, '.')
    .replace(/(?<=\p{Ll}),(?=\p{Ll})/gu, ', ')
    .trim()
    .replace(/^[-–]+ ?/, '- ');
}

function splitBlocks(markedText) {
  return markedText
    .split(BLOCK_BREAK)
    .map((block) => block.split(LINE_BREAK).map(normalizePunctuation).filter(Boolean));
}

/** Returns the cell of `column` that starts on or spans `rowNumber`, or undefined. */
export function findCoveringCell(cells, column, rowNumber) {
  return cells.find(
    (cell) => cell.column === column && cell.firstRow <= rowNumber && rowNumber <= cell.lastRow,
  );
}

/**
 * Reads the HTML of an article. Returns the text of its column `headers`, and its `cells`, each
 * with a `name` and `paragraphs`. A body cell is named as in a spreadsheet ("A2" is the first
 * designation) and has `column`, `firstRow` and `lastRow`. The cell "title" holds the lines above
 * the table, date lines aside; "notes" holds the full-width rows and the text below the table.
 */
export function readGrid(html) {
  const $ = load(html);
  if ($('table').length !== 1) throw new Error(`Expected 1 <table>, found ${$('table').length}`);
  $('sup').text((_, text) => ({ 2: '²', 3: '³' })[text] ?? text);
  $('br').replaceWith(LINE_BREAK);
  $('p, div').prepend(BLOCK_BREAK).append(BLOCK_BREAK);

  const [headerRow, ...bodyRows] = $('tr')
    .toArray()
    .map((row) => $(row).children().toArray());
  const cells = [];
  const noteTexts = [];
  for (const [index, elements] of bodyRows.entries()) {
    const firstRow = index + 2;
    for (const element of elements) {
      const { colspan = 1, rowspan = 1 } = element.attribs;
      if (Number(colspan) === COLUMNS.length) {
        noteTexts.push($(element).text());
        continue;
      }
      const column = COLUMNS.find((candidate) => !findCoveringCell(cells, candidate, firstRow));
      if (!column || Number(colspan) !== 1) {
        throw new Error(`Grid row ${firstRow} does not fit ${COLUMNS.length} columns`);
      }
      cells.push({
        name: `${column}${firstRow}`,
        column,
        firstRow,
        lastRow: firstRow + Number(rowspan) - 1,
        paragraphs: COLUMN_SPLITTERS[column](splitBlocks($(element).text())),
      });
    }
  }

  $('table').replaceWith(TABLE_POSITION);
  const [textAbove, textBelow] = $.root().text().split(TABLE_POSITION);
  const linesAbove = splitBlocks(textAbove).flat();
  return {
    headers: headerRow.map((element) => splitBlocks($(element).text()).flat().join(' ')),
    cells: [
      { name: 'title', paragraphs: linesAbove.filter((line) => !DATE_LINE.test(line)) },
      ...cells,
      { name: 'notes', paragraphs: splitNotes([...noteTexts, textBelow].flatMap(splitBlocks)) },
    ],
  };
}
