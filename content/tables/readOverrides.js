/**
 * A layout override, overrides/<table id>.yaml, states the legal structure of a table whose grid
 * does not. It contains addresses, not text. `node content/tables/printGrid.js RG-57` prints the
 * hash of an article and the address of each of its paragraphs.
 *
 * Addresses. Columns are A (designation), B (delay) and C (works), and row 1 is the header. A cell
 * is named after its first row. Several addresses are separated by spaces.
 *
 *   A5               every paragraph of a cell
 *   A5.2, A5.2-4     paragraphs of a cell, from 1; an opening enumerator ("A. - ") counts as one
 *   C3:C8            a range of cells in one column
 *   title.2, notes.1 a line above the grid; a footnote
 *
 * Top-level keys, all optional except `tableId` and `hash`.
 *
 *   hash                `hashHtml` of the article that the override describes
 *   splitBefore         for a cell, the first words of each paragraph that the reader fails to split
 *   title               the title lines (default: all of them)
 *   notes               one address per note, in addition to the footnotes and the `nota`
 *   hasClosedAgentList  for a closed list of agents that lacks the words "énumérés ci-après"
 *   rows                a list of nodes (default: inferred as for a regular table)
 *
 * A node has either `designation` (one disease row) or `rows` (nested nodes). `5` abbreviates
 * `designation: A5`, and `5-7` three such nodes. Its other keys apply to every row under it.
 *
 *   heading    one level of `section`; an enumerator that opens a designation adds the last level
 *   condition  paragraphs appended to the designation; a footnote used here is omitted from `notes`
 *   delay      the delay (default: the cell of column B beside the designation)
 *   works      the work list (default: the cell of column C beside the designation)
 *
 * The build fails if a paragraph of the article is not addressed.
 */
import { createHash } from 'node:crypto';

import * as z from 'zod';

import { TABLE_ID_PATTERN } from '../../lib/content/tableId.js';
import { readDataDirectory } from '../dataFiles.js';

const address = z.string().min(1);
const scopeShape = {
  heading: address.optional(),
  condition: address.optional(),
  delay: address.optional(),
  works: address.optional(),
};
const rowNodes = z
  .array(
    z.union([
      z.int(),
      z.string().regex(/^\d+-\d+$/),
      z.strictObject({ ...scopeShape, designation: address }),
      z.strictObject({ ...scopeShape, rows: z.lazy(() => rowNodes) }),
    ]),
  )
  .min(1);
const overrideSchema = z.strictObject({
  tableId: z.string().regex(TABLE_ID_PATTERN),
  hash: z.string().regex(/^[0-9a-f]{64}$/),
  splitBefore: z.record(z.string(), z.array(z.string().min(1))).optional(),
  title: address.optional(),
  notes: z.array(address).optional(),
  hasClosedAgentList: z.boolean().optional(),
  rows: rowNodes.optional(),
});

/** Returns the SHA-256 digest of `html`, in hexadecimal. */
export function hashHtml(html) {
  return createHash('sha256').update(html).digest('hex');
}

/** Returns the layout overrides, as a Map keyed by table identifier. */
export function readOverrides() {
  const overrides = readDataDirectory('tables/overrides', overrideSchema);
  return new Map(overrides.map((override) => [override.tableId, override]));
}
