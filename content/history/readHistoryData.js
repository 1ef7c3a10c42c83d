import * as z from 'zod';

import { TABLE_ID_PATTERN } from '../../lib/content/tableId.js';
import { WATCH_EVENT_KINDS } from '../../lib/content/watchEvents.js';
import { readDataDirectory, readDataFile } from '../dataFiles.js';
import { createDecreeReference } from './legifrance.js';

const text = z.string().min(1);
const date = z.iso.date();
const tableId = z.string().regex(TABLE_ID_PATTERN);
const articleId = z.string().regex(/^LEGIARTI\d{12}$/);
const textId = z.string().regex(/^JORFTEXT\d{12}$/);
const defaultToNull = (schema) => schema.nullable().default(null);

/** Returns a schema that resolves a decree number of decrees.yaml to its regulatory reference. */
function createDecreeSchema() {
  const decrees = readDataFile(
    'history/decrees.yaml',
    z.record(text, z.strictObject({ signedOn: date, textId: defaultToNull(textId) })),
  );
  return z
    .enum(Object.keys(decrees), {
      error: ({ input }) => `Decree "${input}" is missing from history/decrees.yaml`,
    })
    .transform((number) => createDecreeReference({ number, ...decrees[number] }));
}

/** Returns one record per table and decree of amendments/. */
function readChanges(decreeSchema) {
  const fileSchema = z.strictObject({
    decree: decreeSchema,
    effectiveOn: date,
    // The decree's transitional rule, appended to each of its summaries.
    applicability: z.strictObject({ fr: text, en: text }).optional(),
    changes: z.array(
      z.strictObject({
        kind: z.enum(WATCH_EVENT_KINDS),
        articleIds: z.record(tableId, articleId),
        fr: text,
        en: text,
      }),
    ),
  });
  return readDataDirectory('history/amendments', fileSchema).flatMap(
    ({ decree, effectiveOn, applicability, changes }) =>
      changes.flatMap(({ kind, articleIds, fr, en }) =>
        Object.keys(articleIds).map((id) => ({
          tableId: id,
          articleId: articleIds[id],
          date: effectiveOn,
          kind,
          decree,
          summary: applicability
            ? { fr: `${fr} ${applicability.fr}`, en: `${en} ${applicability.en}` }
            : { fr, en },
        })),
      ),
  );
}

/** Reads and validates the data files of content/history, with decree numbers resolved. */
export function readHistoryData() {
  const decreeSchema = createDecreeSchema();
  const earlierHistorySchema = z.strictObject({
    createdOn: date.optional(),
    decrees: z.array(decreeSchema).optional(),
    otherReferences: z.array(z.strictObject({ label: text, date })).optional(),
  });
  const repealedTableSchema = z.strictObject({
    id: tableId,
    title: text,
    createdOn: defaultToNull(date),
    repealedOn: defaultToNull(date),
    repealDecree: decreeSchema.optional(),
    replacedById: defaultToNull(tableId),
    relatedTableId: defaultToNull(tableId),
  });
  return {
    changes: readChanges(decreeSchema),
    earlierHistory: readDataFile(
      'history/earlierHistory.yaml',
      z.record(tableId, earlierHistorySchema),
    ),
    editorialArticleIds: readDataFile('history/editorialVersions.yaml', z.array(articleId)),
    repealedTables: readDataFile('history/repealedTables.yaml', z.array(repealedTableSchema)),
  };
}
