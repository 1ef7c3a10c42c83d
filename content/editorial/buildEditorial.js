import * as z from 'zod';

import { bundleSchema } from '../../lib/content/schema.js';
import { readDataFile } from '../dataFiles.js';
import { buildRegionalContacts } from './buildRegionalContacts.js';
import { createCitationSchema } from './citations.js';
import { splitTranslations } from './splitTranslations.js';

function readGuideSteps(citationSchema) {
  const stepSchema = z.looseObject({
    paragraphs: z.array(z.strictObject({ fr: z.string(), en: z.string() })),
    references: z.array(citationSchema),
  });
  const { lawAsOf, steps } = readDataFile(
    'editorial/guide.yaml',
    z.strictObject({ lawAsOf: z.iso.date(), steps: z.array(stepSchema) }),
  );
  return steps.map(({ paragraphs, ...step }, index) => ({
    ...step,
    order: index + 1,
    lawAsOf,
    body: {
      fr: paragraphs.map(({ fr }) => fr).join('\n'),
      en: paragraphs.map(({ en }) => en).join('\n'),
    },
  }));
}

function readStatFigures(figuresSchema) {
  return readDataFile(
    'editorial/statistics.yaml',
    z.array(z.looseObject({ figures: figuresSchema })),
  ).flatMap(({ figures, ...series }) => figures.map((figure) => ({ ...series, ...figure })));
}

/** Returns the editorial collections of the bundle, each validated against the bundle schema. */
export function buildEditorial() {
  const citationSchema = createCitationSchema();
  const citedRecordsSchema = z.array(z.looseObject({ source: citationSchema }));
  const collections = {
    actors: readDataFile('editorial/actors.yaml', citedRecordsSchema).map(splitTranslations),
    regionalContacts: buildRegionalContacts(citationSchema),
    guideSteps: readGuideSteps(citationSchema).map(splitTranslations),
    historyItems: readDataFile('editorial/milestones.yaml', citedRecordsSchema).map(
      splitTranslations,
    ),
    statFigures: readStatFigures(citedRecordsSchema).map(splitTranslations),
    sources: readDataFile('editorial/sources.yaml').map(splitTranslations),
  };
  const shape = Object.keys(collections).map((name) => [name, bundleSchema.shape[name]]);
  return z.object(Object.fromEntries(shape)).parse(collections);
}
