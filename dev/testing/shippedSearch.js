import bundle from '../../assets/content/bundle.json';
import { createCatalogue } from '../../lib/content/catalogue.js';
import { searchTables } from '../../lib/search/index.js';

export const catalogue = createCatalogue(bundle);

export function runSearch(query, options) {
  return searchTables(catalogue.getSearchIndex(), query, options);
}

export function findTableIds(query, options) {
  return runSearch(query, options).results.map((result) => result.tableId);
}

export function findResult(query, tableId) {
  return runSearch(query).results.find((result) => result.tableId === tableId);
}
