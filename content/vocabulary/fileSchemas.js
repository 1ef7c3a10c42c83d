import * as z from 'zod';

import { isValidCasNumber } from '../../lib/content/casNumber.js';

/** The public lists that a CAS number can be attributed to. docs/content.md credits them. */
const CAS_LISTS = ['c3po', 'canada', 'clp', 'ephy', 'labour_code', 'pubchem', 'sandre', 'tsca'];

const text = z.string().min(1);
const texts = z.array(text).default([]);

/** Maps a table id to the excerpt, or excerpts, of that table which justify the link. */
const links = z.record(text, z.union([text, z.array(text).min(1)])).default({});

/** A set of links declared once, which entries join through their `classes`. */
const classes = z.array(z.strictObject({ id: text, label: text, links })).default([]);

const entryFields = { synonyms: texts, classes: texts, links };

export const substanceFileSchema = z.strictObject({
  families: z.array(text).min(1),
  classes,
  entries: z.array(
    z.strictObject({
      ...entryFields,
      name: text,
      cas: z.record(z.string().refine(isValidCasNumber), z.enum(CAS_LISTS)).default({}),
    }),
  ),
});

export const termFileSchema = z.strictObject({
  classes,
  entries: z
    .array(
      z.strictObject({
        ...entryFields,
        label: text,
        main: z
          .strictObject({
            label: text.default('expositions principales'),
            tables: z.array(text).min(1),
          })
          .optional(),
      }),
    )
    .default([]),
});

export const familyFileSchema = z.array(
  z.strictObject({ id: text, label: text, english: text, tables: z.array(text).min(1) }),
);
