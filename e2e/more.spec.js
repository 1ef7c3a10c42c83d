import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.launch());

test('a regional contact opens the dialler or the browser', async ({ app, page }) => {
  await page.evaluate(() => {
    window.openedUrls = [];
    window.open = (url) => window.openedUrls.push(url);
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.openedUrls.push(event.destination.url);
    });
  });
  await app.openMenuEntry('contacts');
  await expect(app.getByTestId('region')).toHaveCount(18);
  await app.getButton('Bretagne').click();
  await page.getByRole('link', { name: 'Call 3646' }).click();
  await page.getByRole('link', { name: 'Website, MSA Armorique' }).click();
  await expect
    .poll(() => page.evaluate(() => window.openedUrls))
    .toEqual(['tel:3646', expect.stringMatching(/^https:.*msa\.fr/)]);
});

test('the actors cover the four kinds, each with a detail page', async ({ app, page }) => {
  await app.openMenuEntry('actors');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Funds',
    'Committees',
    'Government',
    'Prevention',
  ]);
  await app.getButton(/MSA/).click();
  await expect(app.getByText(/^Agricultural scheme$/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Website' })).toBeVisible();
});

test('the sources give the licence, and say how the vocabulary was made', async ({ app }) => {
  await app.openMenuEntry('sources');
  await expect(app.getByText('Licence: Open Licence').first()).toBeVisible();
  await expect(app.getByText('are model-labelled').first()).toBeVisible();
});
