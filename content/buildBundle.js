import * as z from 'zod';

import { bundleSchema, SCHEMA_VERSION } from '../lib/content/schema.js';
import { compareTableIds, parseTableId } from '../lib/content/tableId.js';
import { readDataFile } from './dataFiles.js';
import { buildEditorial } from './editorial/buildEditorial.js';
import { buildHistory } from './history/buildHistory.js';
import { buildTables } from './tables/buildTables.js';
import { readArticles } from './tables/readArticles.js';
import { buildVocabulary } from './vocabulary/buildVocabulary.js';
import { checkVocabulary } from './vocabulary/checkVocabulary.js';

/** `equivalents` maps each agricultural table to general ones; the relation holds both ways. */
function findEquivalentTableIds(equivalents, tableId) {
  const reverseIds = Object.keys(equivalents).filter((id) => equivalents[id].includes(tableId));
  return [...(equivalents[tableId] ?? []), ...reverseIds].sort(compareTableIds);
}

function findCaveat(caveats, tableId) {
  const caveat = caveats.find(({ tables }) => tables.includes(tableId));
  return caveat && { text: caveat.text, translations: { en: { text: caveat.english } } };
}

/** Builds and validates the content bundle from the official text and the data files. */
export function buildBundle() {
  const release = readDataFile('release.yaml');
  const equivalents = readDataFile('equivalents.yaml', z.record(z.string(), z.array(z.string())));
  const caveats = readDataFile('caveats.yaml');
  const { articles, consolidatedOn } = readArticles();
  const parsedTables = buildTables(articles);
  const history = buildHistory(articles, release.trackingStartDate);
  const vocabulary = buildVocabulary();
  checkVocabulary(vocabulary, parsedTables);

  const { data: bundle, error } = bundleSchema.safeParse({
    meta: { ...release, schemaVersion: SCHEMA_VERSION, consolidatedOn },
    tables: parsedTables.map((table) => ({
      ...table,
      ...parseTableId(table.id),
      ...history.detailsByTableId.get(table.id),
      status: 'in_force',
      replacedById: null,
      repealedOn: null,
      caveat: findCaveat(caveats, table.id),
      equivalentTableIds: findEquivalentTableIds(equivalents, table.id),
    })),
    repealedTables: history.repealedTables,
    diseaseRows: parsedTables.flatMap((table) => table.rows),
    watchEvents: history.watchEvents,
    ...vocabulary,
    ...buildEditorial(),
  });
  if (error) throw new Error(`The bundle is invalid:\n${z.prettifyError(error)}`);
  return bundle;
}
