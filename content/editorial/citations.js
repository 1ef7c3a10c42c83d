import * as z from 'zod';

import { readDataFile } from '../dataFiles.js';
import { createArticleUrl } from '../history/legifrance.js';

const codeSchema = z.strictObject({
  title: z.string(),
  articles: z.record(
    z.string(),
    z.strictObject({ id: z.string().regex(/^LEGIARTI\d{12}$/), date: z.iso.date() }),
  ),
});
const documentSchema = z.strictObject({
  label: z.string(),
  url: z.url().nullable().default(null),
  date: z.iso.date().nullable().default(null),
});

/** Returns a schema that resolves a key of documents.yaml or codeArticles.yaml to its citation. */
export function createCitationSchema() {
  const citations = readDataFile('editorial/documents.yaml', z.record(z.string(), documentSchema));
  const codes = readDataFile('editorial/codeArticles.yaml', z.record(z.string(), codeSchema));
  for (const [abbreviation, { title, articles }] of Object.entries(codes)) {
    for (const [number, { id, date }] of Object.entries(articles)) {
      citations[`${abbreviation} ${number}`] = {
        label: `${title}, article ${number}`,
        url: createArticleUrl(id),
        date,
      };
    }
  }
  return z
    .enum(Object.keys(citations), { error: ({ input }) => `Unknown citation key "${input}"` })
    .transform((key) => citations[key]);
}
