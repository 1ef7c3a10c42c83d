import * as z from 'zod';

import { readDataFile } from '../dataFiles.js';
import { buildTable } from './buildTable.js';
import { checkWords } from './checkWords.js';
import { hashHtml, readOverrides } from './readOverrides.js';

const spellingsSchema = z.strictObject({
  headings: z.array(z.string()),
  titles: z.record(z.string(), z.string()),
});

/**
 * Converts the `articles` of `readArticles` to `{ id, title, notes, hasClosedAgentList, rows }`.
 * Throws one error that lists every table whose override is stale or whose conversion fails.
 */
export function buildTables(articles) {
  const overrides = readOverrides();
  const spellings = readDataFile('tables/spellings.yaml', spellingsSchema);
  const tables = [];
  const errors = [];
  for (const article of articles) {
    try {
      const override = overrides.get(article.tableId);
      if (override && override.hash !== hashHtml(article.texteHtml)) {
        throw new Error('Stale override: its hash does not match the article HTML');
      }
      const table = buildTable(article, spellings, override);
      checkWords(article, table);
      tables.push(table);
    } catch (error) {
      errors.push(`${article.tableId}: ${error.message}`);
    }
  }
  if (errors.length > 0) {
    throw new Error(
      `Invalid tables (inspect with node content/tables/printGrid.js <id>):\n${errors.join('\n')}`,
    );
  }
  return tables;
}
