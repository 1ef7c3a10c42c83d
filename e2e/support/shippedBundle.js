import { readFileSync } from 'node:fs';

const BUNDLE_PATH = 'assets/content/bundle.json';

export function readShippedBundle() {
  return JSON.parse(readFileSync(BUNDLE_PATH, 'utf8'));
}
