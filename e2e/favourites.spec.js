import { expect, expectTableIds, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.launch());

test('acceptance 6: a starred table is listed, and a swipe removes it', async ({ app, page }) => {
  await app.openTable('RG-4');
  await page.getByRole('checkbox').tap();
  await app.openTab('favourites');
  await expect(app.favourites).toHaveText([
    /Table 4General schemeIn forceHémopathies.*Saved on \d/,
  ]);
  await app.swipeLeft(app.favourites);
  await expect(app.getByText('Tap the star on a table')).toBeVisible();
  await app.openTab('search');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('undo restores the order after several removals, and a restart keeps it', async ({ app }) => {
  const tableIds = ['RG-57', 'RG-4', 'RA-39'];
  await app.saveFavourites(tableIds);
  await app.openTab('favourites');
  await app.swipeLeft(app.getByTestId('favourite-RG-4'));
  await expectTableIds(app.favourites, ['RG-57', 'RA-39']);
  await app.getButton('Remove table RG 57').click();
  for (const name of ['RG 57', 'RG 4']) {
    await expect(app.toast).toContainText(`${name} removed`);
    await app.getButton('Undo').click();
  }
  await expectTableIds(app.favourites, tableIds);
  await app.restart();
  await app.openTab('favourites');
  await expectTableIds(app.favourites, tableIds);
});

test('a new event marks a favourite and the tab until the table is opened', async ({
  app,
  page,
}) => {
  await app.saveFavourites(['RG-4', 'RG-57']);
  await app.setScenario('newEvent');
  await app.openTab('watch');
  await app.getButton('Refresh the watch').click();
  await page.getByRole('tab', { name: 'Favourites, 1 table changed' }).click();
  await expectTableIds(app.favourites.filter({ hasText: 'Amended' }), ['RG-4']);
  await app.getByTestId('favourite-RG-4').click();
  await app.goBack();
  await expect(page.getByRole('tab', { name: 'Favourites', exact: true })).toBeVisible();
  await expect(app.getByTestId('favourite-RG-4')).not.toContainText('Amended');
  await expect(app.getByTestId('favourite-RG-4')).toContainText('Older text');
});

test('a replaced favourite offers its successor, and all references copy at once', async ({
  app,
}) => {
  await app.saveFavourites(['RA-9']);
  await app.openTab('favourites');
  await app.getButton('Save RA 21 to favourites').click();
  await expectTableIds(app.favourites, ['RA-9', 'RA-21']);
  await app.getButton('Copy all references').click();
  await expect(app.toast).toHaveText('References copied');
  expect(await app.readClipboard()).toMatch(
    /^Agricultural scheme, table 9: .*\(Replaced\)\nAgricultural scheme, table 21: .*\n\nIndicative only.*$/,
  );
});

test('a favourite outlives its table, and works again when the table returns', async ({ app }) => {
  await app.saveFavourites(['RG-58']);
  await app.setScenario('update');
  await app.checkForUpdate();
  await app.openTab('favourites');
  await expect(app.favourites).toHaveText([/Table 58.*No longer in content.*haute température/]);

  await app.setScenario('updateReverted');
  await app.openTab('more');
  await app.getButton('Check for an update').click();
  await app.openTab('favourites');
  await expect(app.favourites).not.toContainText('No longer in content');
  await app.favourites.click();
  await expect(app.getByTestId('disease-row')).toContainText('Crampes');
});

test('a failed write puts the star back and says so', async ({ app, page }) => {
  await app.openTable('RG-4');
  await app.setFailingSql('INTO favourites');
  await page.getByRole('checkbox').click();
  await expect(app.toast).toContainText('Saving failed');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('a swipe in the other direction removes nothing, and the card still opens', async ({
  app,
}) => {
  await app.saveFavourites(['RG-4']);
  await app.openTab('favourites');
  await app.dragTouch({ x: 60, y: 140 }, { x: 200, y: 0 });
  await expect(async () => {
    await app.favourites.tap();
    await expect(app.getByTestId('table-body')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 15_000 });
});
