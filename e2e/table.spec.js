import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.launch());

test('acceptance 7: "copy reference" copies the scheme, number and title', async ({ app }) => {
  await app.openTable('RG-4');
  await app.getButton('Copy reference').click();
  await expect(app.toast).toHaveText('Reference copied');
  expect(await app.readClipboard()).toBe(
    'General scheme, table 4: Hémopathies provoquées par le benzène et tous les produits en renfermant',
  );
});

test('acceptance 9: offline, the official text shows a message and opens nothing', async ({
  app,
  page,
  context,
}) => {
  await app.openTable('RG-4');
  await context.setOffline(true);
  await app.getButton('Open official text').click();
  await expect(app.toast).toContainText('The official text needs a connection');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Table RG 4');
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('online, the official text has loading and error states, and a retry', async ({
  app,
  page,
}) => {
  await app.openTable('RG-4');
  const heldRoutes = [];
  await page.route(/^https:/, (route) => heldRoutes.push(route), { times: 1 });
  await app.getButton('Open official text').click();
  await expect(app.getByText('Loading the page')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();
  await app.getButton('Try again').click();
  await expect(page.locator('iframe')).toHaveAttribute(
    'src',
    /^https:.*legifrance.*LEGIARTI000020101420/,
  );
  await expect(app.getByText('Loading the page')).toHaveCount(0);
});

test('a table shows its criteria, one shared work list, substances, dates and the disclaimer', async ({
  app,
}) => {
  await app.openTable('RG-4');
  await expect(app.getByTestId('disease-row')).toHaveText([
    /^Hypoplasies/,
    /^Syndromes myélodysplasiques.*Coverage delay3 ans(?!Minimum)/,
    /^Leucémies aiguës.*Coverage delay20 ansMinimum exposure6 mois/,
    /^Syndromes myéloprolifératifs/,
  ]);
  await expect(app.getByTestId('work-list')).toContainText(
    'Shared by the 4 rows above. Indicative',
  );
  for (const text of [
    'Text in force as of 14 March 2026',
    'not a deadline for filing',
    'CAS 71-43-2',
    'Created on 4 January 1931',
    'Décret n° 2009-56',
    'Indicative only',
  ]) {
    await expect(app.getByTestId('table-body')).toContainText(text);
  }
});

test('a result opens on its row, with the older-text warning still in view', async ({ app }) => {
  await app.search('canal carpien');
  await expect(app.getByTestId('result-RG-57')).toContainText('Older text');
  await app.openResult('RG-57');
  await expect(app.getByTestId('matched-row')).toContainText(/canal carpien.*30 jours/);
  await expect(app.getByTestId('matched-row')).toBeInViewport({ ratio: 1 });
  await app.getButton('Older text: see what changed').click();
  await expect(app.getByText('no longer requires an MRI')).toBeInViewport();
});

test('cross-references and equivalents are links', async ({ app, page }) => {
  await app.openTable('RA-12');
  await page.getByRole('link', { name: 'See table RA 44' }).click();
  await page.getByRole('link', { name: 'General scheme, table 65' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Table RG 65');
  await expect(app.getByText('The list of agents is closed')).toBeVisible();
});

test('a long title and a long substance list expand', async ({ app, page }) => {
  await app.openTable('RG-12');
  const title = page.getByRole('heading', { name: /^Affections professionnelles/ });
  await expect(title).toHaveText(/…$/);
  await app.getButton('Read the full title').click();
  await expect(title).toHaveText(/fluoroéthane$/);
  await expect(app.getByTestId('substance')).toHaveCount(6);
  await app.getButton(/^Show more/).click();
  await expect(app.getByTestId('substance').nth(25)).toBeVisible();
});
