import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import * as z from 'zod';

// npm runs every script from the project root.
const CONTENT_DIRECTORY = 'content';

/** Reads the YAML file at `relativePath`, under content/, and validates it with `schema`. */
export function readDataFile(relativePath, schema = z.unknown()) {
  const filePath = path.join(CONTENT_DIRECTORY, relativePath);
  try {
    return schema.parse(parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`Invalid data file ${filePath}:\n${detail}`);
  }
}

/** Reads every file of `relativeDirectory`, under content/, in file name order. */
export function readDataDirectory(relativeDirectory, schema) {
  return readdirSync(path.join(CONTENT_DIRECTORY, relativeDirectory))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .map((fileName) => readDataFile(path.join(relativeDirectory, fileName), schema));
}
