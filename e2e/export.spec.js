import Papa from 'papaparse';

import { expect, test } from './support/fixtures.js';

test('acceptance 8: the CSV has one row per result with its reasons, and ends with the disclaimer', async ({
  app,
}) => {
  await app.launch();
  await app.search('71-43-2');
  const { name, text } = await app.exportResults('csv');
  const lines = Papa.parse(text, { delimiter: ',' }).data;
  const [columns, ...rows] = lines.filter((line) => line.length > 2);
  expect(name).toMatch(/^repere-mp-[\d-]+\.csv$/);
  expect(rows.map((row) => row[columns.indexOf('Table')])).toEqual([
    '4',
    '4 bis',
    '84',
    '19',
    '19 bis',
    '48',
  ]);
  for (const row of rows)
    expect(row[columns.indexOf('Reasons')]).toContain('CAS 71-43-2 → benzène');
  expect(lines.at(-1)).toEqual([app.strings.disclaimer.line]);
});

test('with no mail account, the sheet offers to copy', async ({ app, page }) => {
  await app.launch({ mail: 'none' });
  await app.search('amiante');
  await app.getButton('Export').click();
  await expect(app.getByText('No mail account')).toBeVisible();
  await expect(app.getButton('Send by email')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Plain text' }).click();
  await app.getButton('Copy').click();
  await expect(app.toast).toHaveText('Export copied');
  expect(await app.readClipboard()).toMatch(/Query: “amiante”.*Table: 30 bis.*Indicative only/s);
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('the CSV starts with a byte order mark and uses semicolons', async ({ app }) => {
    await app.launch();
    await app.search('amiante');
    expect((await app.exportResults('csv')).text).toMatch(
      /^\ufeffRepère MP.*\r\nRégime;Tableau;Titre;/s,
    );
  });
});
