import { load } from 'cheerio';

import { foldText } from '../../lib/content/foldText.js';
import { NUMBER_PREFIX } from './formatText.js';
import { EXPOSURE_FORMULA } from './splitDelay.js';

const DATE_STATEMENT = /(?:Date de création|Dernière mise à jour) :(?: \d+(?:er)? \p{L}+ \d{4})?/gu;
// The source repeats a section letter ("A", "A1") in each column, and a table needs it once.
const SECTION_LETTER = /^[a-h]\d?$/;

/** Extracts the text of `article` independently of readGrid.js, whose output is under check. */
function extractSourceText(article) {
  const $ = load(article.texteHtml);
  $('tr').first().remove();
  $('body :not(a, b, em, font, i, strong, sup)').before(' ').after(' ');
  const text = $.root().text().replace(/\s+/g, ' ').trim();
  return [
    text.replace(NUMBER_PREFIX, '').replace(DATE_STATEMENT, '').replace(EXPOSURE_FORMULA, ''),
    article.nota,
  ].join(' ');
}

function extractTableText({ title, notes, rows }) {
  const rowTexts = rows.flatMap((row) => [
    row.section,
    row.designation,
    row.coverageDelay,
    row.minExposure,
    ...row.works,
  ]);
  return [title, ...notes, ...rowTexts].join(' ');
}

function countWords(text) {
  const counts = new Map();
  for (const word of foldText(text).split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

/**
 * Throws if `table` has fewer occurrences of a word than `article`, or a word that `article` lacks.
 * Column headers, date lines, EXPOSURE_FORMULA and NUMBER_PREFIX are not part of the comparison.
 */
export function checkWords(article, table) {
  const sourceCounts = countWords(extractSourceText(article));
  const tableCounts = countWords(extractTableText(table));
  const missingWords = [...sourceCounts]
    .filter(
      ([word, count]) => (tableCounts.get(word) ?? 0) < (SECTION_LETTER.test(word) ? 1 : count),
    )
    .map(([word]) => word);
  const extraWords = [...tableCounts.keys()].filter((word) => !sourceCounts.has(word));
  const errors = [
    missingWords.length > 0 && `Source words missing from the table: ${missingWords.join(', ')}`,
    extraWords.length > 0 && `Table words absent from the source: ${extraWords.join(', ')}`,
  ].filter(Boolean);
  if (errors.length > 0) throw new Error(errors.join('. '));
}
