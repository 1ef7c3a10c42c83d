export { createSearchIndex } from './createSearchIndex.js';
export { createExcerpt } from './highlight.js';
export { findMatchedRowIds } from './matchedRows.js';
export { formatMatchPath } from './matches.js';
export { browseTables, isSearchableQuery, MAX_QUERY_LENGTH, searchTables } from './searchTables.js';
export { listMessageCodes, listUnshownAmendments } from './responseNotices.js';
