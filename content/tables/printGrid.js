// Usage: node content/tables/printGrid.js <table id>...
// Prints the hash and the paragraph addresses needed to write a layout override.
import { applySplits } from './applySplits.js';
import { readArticles } from './readArticles.js';
import { readGrid } from './readGrid.js';
import { hashHtml, readOverrides } from './readOverrides.js';

const { articles } = readArticles();
const overrides = readOverrides();

for (const tableId of process.argv.slice(2)) {
  const article = articles.find((candidate) => candidate.tableId === tableId);
  if (!article) throw new Error(`Unknown table id "${tableId}"`);
  const hash = hashHtml(article.texteHtml);
  const override = overrides.get(tableId);
  const splitBefore = override?.hash === hash ? override.splitBefore : undefined;
  console.log(`tableId: ${tableId}\nhash: ${hash}`);
  for (const cell of applySplits(readGrid(article.texteHtml).cells, splitBefore)) {
    const span = cell.lastRow > cell.firstRow ? ` (to row ${cell.lastRow})` : '';
    for (const [index, text] of cell.paragraphs.entries()) {
      console.log(`${cell.name}.${index + 1}${span}\t${text}`);
    }
  }
}
