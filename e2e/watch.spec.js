import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openTab('watch');
  await expect(app.getByText('Last synced on')).toBeVisible();
});

test('acceptance 10: pulling to refresh shows the new event and the sync date', async ({
  app,
  page,
}) => {
  await expect(app.getByText('Tracking since 1 January 2021')).toBeVisible();
  await app.setScenario('newEvent');
  await page.clock.setFixedTime('2099-02-03T16:05:00Z');
  await app.pullToRefresh();
  await expect(app.getByTestId(/^event-/).first()).toContainText('Amended on 15 January 2099');
  await expect(app.getByText('Last synced on 3 February 2099 at 12:05')).toBeVisible();
  await app
    .getByTestId(/^event-/)
    .first()
    .click();
  await expect(app.getByTestId('table-body')).toContainText(
    /has changed since the text shown.*zorglose/,
  );
});

test('offline, a refresh keeps the list and the last synced date', async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true);
  await app.pullToRefresh();
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await expect(app.getByText('Last synced on')).toBeVisible();
  await expect(app.getByTestId('event-RG-25:2026-11-06')).toBeVisible();
});

test('a decree that amends many tables starts collapsed', async ({ app }) => {
  const events = app.getByTestId(/^event-RG.*:2026-09-30/);
  await expect(events).toHaveCount(0);
  await app.getButton('Show the 41 changes').click();
  await expect(events.first()).toContainText('Décret n° 2026-901');
});

test('the event of a table that is not installed opens the official text', async ({
  app,
  page,
}) => {
  await app.getByTestId('event-RG-25ter:2026-11-06').click();
  await expect(page.locator('iframe')).toHaveAttribute('src', /legifrance.*LEGIARTI/);
});
