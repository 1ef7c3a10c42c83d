import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { bundleSchema, watchEventsSchema } from '../lib/content/schema.js';

function readJsonFile(filePath, schema) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`Invalid file ${filePath}:\n${detail}`);
  }
}

/** Reads and validates every release, oldest first, and the events published without a release. */
export function loadContent({ releasesDirectory, watchEventsFile }) {
  const releases = readdirSync(releasesDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readJsonFile(path.join(releasesDirectory, fileName), bundleSchema))
    .sort((left, right) => left.meta.version - right.meta.version);
  const versions = releases.map((release) => release.meta.version);
  if (versions.length === 0) throw new Error(`No .json release in ${releasesDirectory}`);
  const duplicateVersion = versions.find((version, index) => version === versions[index + 1]);
  if (duplicateVersion) {
    throw new Error(`Two releases in ${releasesDirectory} have version ${duplicateVersion}`);
  }
  return { releases, publishedEvents: readJsonFile(watchEventsFile, watchEventsSchema) };
}
