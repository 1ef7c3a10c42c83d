import { expect, expectTableIds, test } from './support/fixtures.js';
import { SAFETY_DATA_SHEET } from './support/screenTour.js';

test.beforeEach(({ app }) => app.launch());

test('acceptance 1: a fresh install finds "benzene" offline', async ({ app, page, context }) => {
  await context.setOffline(true);
  await app.searchField.pressSequentially('benzene');
  await expect(app.results.first()).toContainText('matched on substance benzène');
  await expect(app.results.first().getByTestId('highlight')).toHaveText('benzène');
  await expect(page.getByRole('radio')).toHaveText([
    /^All \([1-9]/,
    /^General \([1-9]/,
    /^Agricultural \([1-9]/,
  ]);
});

test('acceptance 2: "71-43-2" ranks the benzene tables first, with an exact CAS reason', async ({
  app,
}) => {
  await app.search('71-43-2');
  await expectTableIds(app.results, ['RG-4', 'RG-4bis', 'RG-84', 'RA-19', 'RA-19bis', 'RA-48']);
  await expect(app.results.first()).toContainText('CAS 71-43-2 → benzène');
  await app.getButton('1 reason · 90 points').first().click();
  await expect(app.results.first()).toContainText('exact term, 90 points');
});

test('acceptance 3: a wrong check digit gives a warning and no result', async ({ app, page }) => {
  await app.search('71-43-3');
  await expect(page.getByRole('alert')).toContainText('Wrong CAS check digit');
  await expect(app.results).toHaveCount(0);
  await app.getButton('71-43-2 (benzène)').click();
  await expect(app.getByTestId('result-RG-4')).toBeVisible();
});

test('acceptance 4: the scheme filter keeps both counts', async ({ app, page }) => {
  await app.search('71-43-2');
  const expectedCounts = ['All (6)', 'General (3)', 'Agricultural (3)'];
  await expect(page.getByRole('radio')).toHaveText(expectedCounts);
  await page.getByRole('radio', { name: 'Agricultural' }).click();
  await expectTableIds(app.results, ['RA-19', 'RA-19bis', 'RA-48']);
  await expect(page.getByRole('radio')).toHaveText(expectedCounts);
  await expect(page.getByRole('radio', { name: 'Agricultural' })).toBeChecked();
});

test('acceptance 5: the toggle shows a replaced table with a link to its successor', async ({
  app,
  page,
}) => {
  await app.search('tétrachlorure de carbone');
  await page.getByRole('radio', { name: 'Agricultural' }).click();
  await expect(app.getByTestId('result-RA-21')).toBeVisible();
  await expect(app.getByTestId('result-RA-9')).toHaveCount(0);
  await page.getByRole('switch').click();
  await expect(app.getByTestId('result-RA-9').getByText('Replaced', { exact: true })).toBeVisible();
  await app.openResult('RA-9');
  await expect(app.getByText('Replaced on 7 May 2012')).toBeVisible();
  await page.getByRole('link', { name: 'Replaced by table RA 21' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Table RA 21');

  await app.restart();
  await app.search('amiante');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a pasted safety data sheet lists each number with its status', async ({ app, page }) => {
  await page.evaluate((text) => navigator.clipboard.writeText(text), SAFETY_DATA_SHEET);
  await app.searchField.press('ControlOrMeta+V');
  await expect(app.getByText(/^[\d-]+: /)).toHaveText([
    '67-64-1: found, acétone',
    '108-88-3: found, toluène',
    '7732-18-5: unknown',
    '71-43-3: invalid',
  ]);
  await expect(app.getByText('does not mean that no table applies')).toBeVisible();
  await expectTableIds(app.results, ['RG-4bis', 'RG-84', 'RA-19bis', 'RA-48']);
});

test('a query with no match gets advice and a suggestion', async ({ app }) => {
  await app.search('siatique');
  await expect(app.getByText('Check the spelling, or try a synonym')).toBeVisible();
  await app.getButton('sciatique').click();
  await expect(app.getByTestId('result-RG-97')).toBeVisible();
});

test('an overlong query is refused and stays in the field', async ({ app, page }) => {
  const query = 'amiante '.repeat(700);
  await app.search(query);
  await expect(page.getByRole('alert')).toContainText('at most 5,000 characters');
  await expect(app.searchField).toHaveValue(query);
});

test('a condition in no table leads to the committee step of the guide', async ({ app }) => {
  await app.search('burn out');
  await app.getButton('Recognition outside the tables').click();
  await expect(app.getByText('Step 5 of 5')).toBeVisible();
});

test('a change that is newer than the text is found and opens its table', async ({ app }) => {
  await app.search('lupus');
  await app.getButton(/See also a recent change: RG.25/).click();
  await app.getByTestId('event-RG-25:2026-11-06').click();
  await expect(app.getByTestId('table-body')).toContainText('Lupus');
});

test('history records a query on submit or on opening a result, once', async ({ app }) => {
  await app.searchField.pressSequentially('amiante');
  await app.searchField.press('Enter');
  await app.search('plomb');
  await app.search('bruit');
  await app.searchField.press('Enter');
  await app.openResult('RG-42');
  await app.goBack();
  await app.getButton('Clear').click();
  await expect(app.getByTestId('recent-search')).toHaveText([/bruit/, /amiante/]);
  await app.getByTestId('recent-search').last().click();
  await expect(app.getByTestId('result-RG-30')).toBeVisible();

  await app.openMenuEntry('settings');
  await app.getButton('Clear search history').click();
  await expect(app.toast).toHaveText('Search history cleared');
  await app.restart();
  await expect(app.getByTestId('recent-search')).toHaveCount(0);
});

test('tables can be browsed by family and by scheme', async ({ app, page }) => {
  await app.getButton('Noise').click();
  await expectTableIds(app.results, ['RG-42', 'RA-46']);
  await app.getButton('Clear').click();
  await app.getButton(/^Agricultural scheme/).click();
  await expect(page.getByRole('status')).toHaveText('62 tables');
  await app.search('amiante');
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
});
