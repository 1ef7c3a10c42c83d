import { expect, expectTableIds, test } from './support/fixtures.js';

test('acceptance 11: a corrupt bundle keeps the content, and a toast reports it', async ({
  app,
}) => {
  await app.launch({ scenario: 'corruptBundle' });
  await expect(app.toast).toHaveText(
    'The update failed. The data received is invalid. The current content is kept.',
  );
  await app.openTable('RG-4');
  await expect(app.getByTestId('disease-row')).toHaveCount(4);
});

test('a manual check while offline shows the offline notice', async ({ app, context }) => {
  await app.launch();
  await context.setOffline(true);
  await app.checkForUpdate();
  await expect(app.toast).toHaveText('You are offline. Updates need a connection.');
});

test('a failure in mid-transaction keeps the installed content', async ({ app }) => {
  await app.launch();
  await app.setScenario('update');
  await app.checkForUpdate();
  await expect(app.toast).toHaveText('The tables have been updated');
  await app.setScenario('updateReverted');
  await app.setFailingSql('INSERT INTO installed_content');
  await app.getButton('Check for an update').click();
  await expect(app.toast).toContainText('Saving on the device failed');
  await app.restart();
  await app.search('zorglium');
  await expectTableIds(app.results, ['RG-999']);
});

test('a release from the real backend adds, amends and removes a table', async ({
  app,
  backend,
  page,
}) => {
  await page.route('**/content/manifest', (route) => route.abort(), { times: 1 });
  await app.launch({ api: backend.url });
  await expect(app.toast).toContainText('The server cannot be reached');
  await app.saveFavourites(['RG-58', 'RG-57']);
  await expect(app.getByTestId('result-RG-57')).toContainText('Older text');
  await app.search('zorglium');
  await expect(app.results).toHaveCount(0);

  await app.checkForUpdate();
  await expect(app.toast).toHaveText('The tables have been updated');
  await app.openTab('search');
  await expectTableIds(app.results, ['RG-999']);
  await app.restart();
  await app.openTab('favourites');
  await expect(app.favourites).toHaveText([/Table 58.*No longer in content/, /Table 57.*In force/]);
});
