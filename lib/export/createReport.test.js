import Papa from 'papaparse';

import { catalogue, runSearch } from '../../dev/testing/shippedSearch.js';
import { createI18n } from '../../i18n/index.js';
import { createReport } from './createReport.js';
import { FILE_FORMATS } from './fileFormats.js';

function exportSearch(query, formatName, language = 'fr') {
  const response = { query, scheme: 'all', showRepealed: false, ...runSearch(query) };
  const { t } = createI18n(language);
  const report = createReport({ catalogue, response, exportedOn: '2027-01-01', t, language });
  return FILE_FORMATS[formatName].formatReport(report, language);
}

const parseFrenchCsv = (query) => Papa.parse(exportSearch(query, 'csv'), { delimiter: ';' }).data;

test('the French CSV has the query, filters, dates, every reason and the disclaimer', () => {
  const lines = parseFrenchCsv('benzene');
  expect(lines.slice(1, 5).map(([, value]) => value)).toEqual([
    '«\u00a0benzene\u00a0»',
    'Tous',
    'masqués',
    '1er janvier 2027',
  ]);
  expect(lines[7].slice(0, 6)).toEqual([
    'Régime général',
    '4',
    catalogue.getTable('RG-4').title,
    'En vigueur',
    '14 mars 2026',
    '77',
  ]);
  expect(lines[7][6].split(' | ')).toHaveLength(3);
  expect(lines[7][6]).toContain('substance benzène (terme exact, 50 points)');
  expect(lines.at(-1)).toEqual([expect.stringMatching(/^À titre indicatif/)]);
});

test.each(['=amiante', '+amiante', '-amiante', '@amiante', '75-09-2', 'amiante";\n=amiante'])(
  'the query %j stays text in a spreadsheet',
  (query) => {
    const lines = parseFrenchCsv(query);
    expect(lines[1]).toEqual(['Recherche', `«\u00a0${query.replace('\n', ' ')}\u00a0»`]);
    expect(lines.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  },
);

test('a table with older text is exported with what changed', () => {
  const text = exportSearch('RG 57', 'text', 'en');
  expect(text).toContain('Status: Older text\nText as of: 14 March 2026');
  expect(text).toMatch(/30 September 2026, Décret n° 2026-901.*MRI/);
  expect(text.split('\n').at(-1)).toMatch(/^Indicative only/);
});

test('an export reports unknown numbers, and a new table that is not installed', () => {
  const text = exportSearch('14808-60-7 7732-18-5', 'text', 'en');
  expect(text).toContain('7732-18-5: unknown');
  expect(text).toContain('table RG 25 ter');
});
