import { expect, expectTableIds, test } from './support/fixtures.js';

test('the disclaimer shows once, and again on request', async ({ app, page }) => {
  await app.launch();
  await app.restart();
  await app.openMenuEntry('settings');
  await app.getButton('Show the disclaimer again').click();
  await expect(page.getByRole('dialog')).toContainText('not medical advice');
});

test('a storage failure offers a retry, and deletes nothing', async ({ app, page }) => {
  await app.launch();
  await app.saveFavourites(['RG-4']);
  await app.restart();
  await page.goto('/?failingSql=user_version');
  await expect(app.getByText('Your data cannot be opened')).toBeVisible();
  await app.setFailingSql(null);
  await app.getButton('Try again').click();
  await app.openTab('favourites');
  await expectTableIds(app.favourites, ['RG-4']);
});

test('a second window explains that the data is in use', async ({ app, context }) => {
  await app.launch();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('not open in another window')).toBeVisible();
});

test('the theme follows the system until one is chosen, which is saved', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch();
  await expect(app.searchField).toHaveCSS('color', 'rgb(242, 242, 242)');
  await app.openMenuEntry('settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await app.restart();
  await expect(app.searchField).toHaveCSS('color', 'rgb(22, 22, 22)');
});

test.describe('with an unsupported device language', () => {
  test.use({ locale: 'de-DE' });

  test('the app is in French', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'J’ai compris' })).toBeVisible();
  });
});
