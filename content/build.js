import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildBundle } from './buildBundle.js';

const BUNDLE_PATH = 'assets/content/bundle.json';

/** Serialises `bundle` with one record per line, so that a content change has a readable diff. */
function serializeBundle(bundle) {
  const members = Object.entries(bundle).map(([key, value]) => {
    const json = Array.isArray(value)
      ? `[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `"${key}":${json}`;
  });
  return `{\n${members.join(',\n')}\n}\n`;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const bundleText = serializeBundle(buildBundle());

if (!options.check) {
  writeFileSync(BUNDLE_PATH, bundleText);
  console.log(`Wrote ${BUNDLE_PATH}.`);
} else if (readFileSync(BUNDLE_PATH, 'utf8') === bundleText) {
  console.log(`${BUNDLE_PATH} is up to date.`);
} else {
  console.error(`${BUNDLE_PATH} is stale: run "npm run content:build".`);
  process.exitCode = 1;
}
