import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '../assets/i18n/en.json';
import fr from '../assets/i18n/fr.json';
import { createI18n, selectLanguage } from './index.js';

/** Maps each key of `strings` to the sorted placeholders of its text. */
function listPlaceholders(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/{{.*?}}/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(fr));
});

test('every key that the source names exists', () => {
  const keyPattern = new RegExp(`(?<=')(${Object.keys(fr).join('|')})\\.[\\w.]+(?=')`, 'g');
  const keys = ['app', 'components', 'lib', 'store']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /(?<!\.test)\.js$/.test(filePath))
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(keyPattern) ?? []);
  const i18n = createI18n('fr');
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !i18n.exists(key, { count: 1 }))).toEqual([]);
});

test.each([
  [['en'], 'en'],
  [['de', 'en'], 'en'],
  [['de'], 'fr'],
  [[null], 'fr'],
])('the device languages %j select "%s"', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
});
