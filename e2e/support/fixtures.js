import { test as baseTest, expect } from '@playwright/test';

import { createChangedRelease } from '../../dev/fakeServer/testReleases.js';
import { AppDriver } from './AppDriver.js';
import { startBackend } from './backend.js';
import { readShippedBundle } from './shippedBundle.js';

export { expect };

export const test = baseTest.extend({
  /** The real server, with a release that is newer than the shipped one. */
  backend: async ({ page }, provideFixture) => {
    const backend = await startBackend(createChangedRelease(readShippedBundle()));
    await provideFixture(backend);
    await page.close();
    backend.close();
  },

  /** The driver of the app. An uncaught error in the page fails the test. */
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // Every https address is a page outside the app, and is answered here.
    await page.context().route(/^https:/, (route) =>
      route.fulfill({
        contentType: 'text/html',
        body: '<html lang="en"><title>Page</title><h1>Test page</h1>',
      }),
    );
    await provideFixture(new AppDriver(page, locale.startsWith('en') ? 'en' : 'fr'));
    expect(pageErrors).toEqual([]);
  },
});

/** Asserts the table ids, in order, of the cards that `locator` matches. */
export async function expectTableIds(locator, expectedIds) {
  const getTableIds = () =>
    locator.evaluateAll((cards) => cards.map((card) => card.dataset.testid.replace(/^\w+-/, '')));
  await expect.poll(getTableIds).toEqual(expectedIds);
}
