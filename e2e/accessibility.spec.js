import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures.js';
import { findClippedTexts, findSmallTargets } from './support/layoutChecks.js';
import { visitAllScreens } from './support/screenTour.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ timeout: 240_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a WCAG 2 AA violation or a small target in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await visitAllScreens(app, {}, async (screenName) => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .setLegacyMode()
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screenName,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(findSmallTargets), screenName).toEqual([]);
    });
  });
}

for (const [fontScale, width] of [
  [1.4, 320],
  [2, 320],
  [3, 390],
]) {
  test.describe(`at text scale ${fontScale} and ${width} points wide`, () => {
    test.use({ locale: 'fr-FR', viewport: { width, height: 740 } });

    test('no screen clips or overlaps text', async ({ app, page }) => {
      await visitAllScreens(app, { fontScale }, async (screenName) => {
        expect.soft(await page.evaluate(findClippedTexts), screenName).toEqual([]);
      });
    });
  });
}

test('acceptance 12: at the largest text size, the longest tables are not clipped', async ({
  app,
  page,
}) => {
  await app.launch({ fontScale: 3 });
  for (const tableId of ['RG-57', 'RG-30', 'RG-25', 'RG-12', 'RG-76', 'RG-45']) {
    await app.openTable(tableId);
    await expect(app.getByTestId('disease-row').locator('[lang="fr"]').first()).toHaveCSS(
      'font-size',
      '48px',
    );
    expect(await page.evaluate(findClippedTexts), tableId).toEqual([]);
    await app.goBack();
  }
});

test('the clipping check fails on a row of fixed height', async ({ app, page }) => {
  await app.launch({ fontScale: 3 });
  await app.openTable('RG-57');
  await page.addStyleTag({
    content: '[data-testid="disease-row"] { height: 160px; overflow: hidden }',
  });
  expect(await page.evaluate(findClippedTexts)).toContainEqual(
    expect.stringContaining('Tendinopathie'),
  );
});

test('at the largest text size, the disclaimer scrolls by touch to its button', async ({
  app,
  page,
}) => {
  await page.goto('/?fontScale=3');
  await app.getByText('Before you start').click({ trial: true });
  await expect(async () => {
    await app.dragTouch({ x: 200, y: 780 }, { x: 0, y: -700 });
    await expect(app.getButton('I understand')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000 });
});
