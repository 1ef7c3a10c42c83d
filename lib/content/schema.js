import * as z from 'zod';

import { isValidCasNumber } from './casNumber.js';
import { findIntegrityErrors } from './integrity.js';
import { SCHEMES, TABLE_ID_PATTERN } from './tableId.js';
import { WATCH_EVENT_KINDS } from './watchEvents.js';

/** Format version of the content bundle. */
export const SCHEMA_VERSION = 1;

const text = z.string().min(1);
const texts = z.array(text);
const date = z.iso.date();
const httpsUrl = z.url({ protocol: /^https$/ });
const tableId = z.string().regex(TABLE_ID_PATTERN);
const tableIds = z.array(tableId);
const schemeScope = z.enum([...SCHEMES, 'both']);
const actorKind = z.enum(['fund', 'committee', 'administration', 'prevention']);
const citation = z.object({ label: text, url: httpsUrl.nullable(), date: date.nullable() });

/** Returns the French fields of `shape`, plus the same fields under `translations.en`. */
function addTranslations(shape) {
  return { ...shape, translations: z.object({ en: z.object(shape) }) };
}

const table = z.object({
  id: tableId,
  scheme: z.enum(SCHEMES),
  number: text,
  title: text,
  status: z.enum(['in_force', 'repealed', 'replaced']),
  replacedById: tableId.nullable(),
  // A table in force on the subject of a repealed one. It is not a legal successor.
  relatedTableId: tableId.nullable().default(null),
  createdOn: date.nullable(),
  lastAmendedOn: date.nullable(),
  repealedOn: date.nullable(),
  references: z.array(
    z.object({ label: text, textId: text.nullable(), date, url: httpsUrl.nullable() }),
  ),
  sourceUrl: httpsUrl.nullable(),
  notes: texts,
  // Our own warning about a defect of the official source.
  caveat: z.object(addTranslations({ text })).nullable().default(null),
  hasClosedAgentList: z.boolean().default(false),
  equivalentTableIds: tableIds,
});

const diseaseRow = z.object({
  id: text,
  tableId,
  section: text.nullable(),
  designation: text,
  coverageDelay: text.nullable(),
  minExposure: text.nullable(),
  works: texts,
  worksListType: z.enum(['limitative', 'indicative']).nullable(),
});

const vocabularyFields = {
  id: text,
  synonyms: texts,
  tableIds,
  links: z.array(z.object({ tableId, sourceExcerpt: text, className: text.optional() })),
};

const substance = z.object({
  ...vocabularyFields,
  name: text,
  casNumbers: z.array(z.string().refine(isValidCasNumber, 'Invalid CAS number')),
  familyIds: texts,
});

const labelledTerm = z.object({ ...vocabularyFields, label: text });

const watchEvent = z.object({
  id: text,
  tableId,
  date,
  kind: z.enum(WATCH_EVENT_KINDS),
  summary: text,
  refLabel: text,
  url: httpsUrl.nullable().default(null),
  translations: z.object({ en: z.object({ summary: text }) }).optional(),
});

const actor = z.object({
  id: text,
  kind: actorKind,
  scheme: schemeScope,
  url: httpsUrl.nullable(),
  source: citation,
  ...addTranslations({ name: text, role: text }),
});

const regionalContact = z.object({
  id: text,
  region: text,
  actorKind,
  scheme: schemeScope,
  label: text,
  phone: z
    .string()
    .regex(/^\+?[\d ]+$/)
    .nullable(),
  web: httpsUrl.nullable(),
  source: citation,
});

const guideStep = z.object({
  id: text,
  order: z.int().positive(),
  actorId: text.nullable(),
  agriculturalActorId: text.nullable(),
  lawAsOf: date,
  references: z.array(citation),
  ...addTranslations({
    title: text,
    body: text,
    documents: texts,
    timeLimits: z.array(z.object({ scheme: schemeScope, duration: text, description: text })),
  }),
});

const historyItem = z.object({ year: z.int(), source: citation, ...addTranslations({ text }) });

const statFigure = z.object({
  seriesId: text,
  year: z.int(),
  value: z.number(),
  source: citation,
  ...addTranslations({ label: text, unit: text, note: text.nullable() }),
});

const source = z.object({
  id: text,
  kind: z.enum(['law', 'vocabulary', 'documentation']),
  publisher: text,
  url: httpsUrl.nullable(),
  date: date.nullable(),
  ...addTranslations({ title: text, usage: text, licence: text.nullable() }),
});

export const watchEventsSchema = z.array(watchEvent);

export const manifestSchema = z.object({
  version: z.int().positive(),
  tableCount: z.int().positive(),
  bundleUrl: text,
});

/** The content bundle, with referential integrity. The build, the server and the app share it. */
export const bundleSchema = z
  .object({
    meta: z.object({
      schemaVersion: z.literal(SCHEMA_VERSION),
      version: z.int().positive(),
      bundledAt: z.iso.datetime(),
      trackingStartDate: date,
      consolidatedOn: z.object({ general: date, agricultural: date }),
    }),
    tables: z.array(table).min(1),
    repealedTables: z.array(table),
    diseaseRows: z.array(diseaseRow),
    substances: z.array(substance),
    exposureFamilies: z.array(
      z.object({ id: text, tableIds, ...addTranslations({ label: text }) }),
    ),
    activities: z.array(labelledTerm),
    diseaseTerms: z.array(labelledTerm),
    watchEvents: watchEventsSchema,
    actors: z.array(actor),
    regionalContacts: z.array(regionalContact),
    guideSteps: z.array(guideStep).min(1),
    historyItems: z.array(historyItem),
    statFigures: z.array(statFigure),
    sources: z.array(source),
  })
  .superRefine((bundle, context) => {
    for (const message of findIntegrityErrors(bundle))
      context.addIssue({ code: 'custom', message });
  });
