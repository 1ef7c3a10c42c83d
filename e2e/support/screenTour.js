import { expect } from '@playwright/test';

export const SAFETY_DATA_SHEET = `RUBRIQUE 3 : Composition (révision 2024-03-02)
Acétone  N° CAS : 67‑64‑1  N° CE : 200-662-2  Index : 606-001-00-8  25 - 50 %
Toluène  CAS 108-88-3  REACH 01-2119447106-44  10 - 25 %
Eau  7732-18-5
Benzène  71-43-3  < 0,1 %`;

/** Opens every screen and state of a fresh installation, and calls `inspectScreen(name)` on each. */
export async function visitAllScreens(app, parameters, inspectScreen) {
  const { page, strings } = app;
  const inspect = async (name, readyLocator) => {
    // A trial click waits until the element has stopped moving.
    await readyLocator?.first().click({ trial: true });
    await inspectScreen(name);
  };
  const inspectSearch = async (name, query) => {
    await app.search(query);
    await inspect(name);
  };

  await page.goto(`/?${new URLSearchParams({ ...parameters, failingSql: 'user_version' })}`);
  await inspect('storage-failure', app.getButton(strings.common.retry));
  await app.setFailingSql(null);
  await app.getButton(strings.common.retry).click();
  await inspect('disclaimer', app.getByText(strings.disclaimer.title));
  await app.acceptDisclaimer();
  await inspect('home');
  await app.openTab('favourites');
  await inspect('favourites-empty');
  await app.openTab('search');

  await inspectSearch('results', 'benzene');
  await app.getButton(strings.search.export).click();
  await inspect('export', app.getButton(strings.common.close));
  await app.getButton(strings.common.close).click();
  await app.search('coiffeuse');
  await app.results.first().locator('[aria-expanded]').click();
  await inspect('reasons');
  await inspectSearch('safety-data-sheet', SAFETY_DATA_SHEET);
  await inspectSearch('misspelling', 'siatique');
  await inspectSearch('no-table', 'burn out');
  await inspectSearch('pending-amendment', '25 ter');
  await app.search('canal carpien');
  await app.openResult('RG-57');
  await inspect('table-matched-row');
  await app.goBack();

  await app.saveFavourites(['RG-4', 'RG-57', 'RA-9']);
  await app.openResult('RA-9');
  await inspect('table-replaced');
  await app.goBack();
  await app.openTable('RG-30');
  await inspect('table');
  await page.route(/^https:/, (route) => route.abort(), { times: 1 });
  await app.getButton(strings.officialText.open).click();
  await inspect('official-text-failure', app.getButton(strings.common.retry));
  await app.goBack();
  await app.goBack();
  await app.getButton(strings.search.clear).click();
  await inspect('home-with-history');

  await app.setScenario('newEvent');
  await app.openTab('watch');
  await inspect('watch');
  await app.getButton(strings.watch.refresh).click();
  await expect(app.getByTestId('event-test:RG-4')).toBeVisible();
  await page.context().setOffline(true);
  await app.getButton(strings.watch.refresh).click();
  await inspect('watch-offline', page.getByRole('alert'));
  await page.context().setOffline(false);
  await app.openTab('favourites');
  await inspect('favourites');
  await app.getByTestId('favourite-RG-4').getByRole('button').nth(1).click();
  await expect(app.toast).toHaveCSS('opacity', '1');
  await inspect('favourites-undo');
  await app.getButton(strings.favourites.undo).click();

  await app.openTab('guide');
  await inspect('guide');
  await app.openTab('more');
  await inspect('more');
  await app.openMenuEntry('actors');
  await inspect('actors');
  await app.getButton(/CPAM/).click();
  await inspect('actor');
  await app.openMenuEntry('contacts');
  await inspect('regions');
  await app.getButton('Bretagne').click();
  await inspect('contacts');
  await app.openMenuEntry('history');
  await inspect('timeline');
  await page.getByRole('radio', { name: strings.history.statistics }).click();
  await inspect('statistics');
  await app.openMenuEntry('sources');
  await inspect('sources');
  await app.openMenuEntry('settings');
  await inspect('settings');
}
