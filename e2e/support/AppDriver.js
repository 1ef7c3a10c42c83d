import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import en from '../../assets/i18n/en.json' with { type: 'json' };
import fr from '../../assets/i18n/fr.json' with { type: 'json' };

const DRAG_STEP_COUNT = 12;

/** The user's actions on the app in `page`, whose interface is in `language`. */
export class AppDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.strings = { en, fr }[language];
    this.searchField = page.getByRole('searchbox');
    this.results = this.getByTestId(/^result-R/);
    this.favourites = this.getByTestId(/^favourite-R/);
    this.toast = this.getByTestId('toast');
  }

  /** Screens that are not focused stay in the document, under `aria-hidden` or `inert`. */
  filterFocused(locator) {
    return locator
      .and(this.page.locator(':not([aria-hidden="true"] *, [inert] *)'))
      .filter({ visible: true });
  }

  getByTestId(testId) {
    return this.filterFocused(this.page.getByTestId(testId));
  }

  getByText(text) {
    return this.filterFocused(this.page.getByText(text));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  /** Opens a fresh installation with the dev `parameters`, and accepts the disclaimer. */
  async launch(parameters) {
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.acceptDisclaimer();
  }

  async acceptDisclaimer() {
    await this.getButton(this.strings.disclaimer.accept).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Reloads the page once the writes in progress have reached the database. */
  async restart() {
    await this.page.waitForFunction(() => window.devControls.faults.pendingCallCount === 0);
    await this.page.reload();
    await expect(this.searchField).toBeVisible();
  }

  /** Switches the fake server to `name`, after the checks that the app makes at launch. */
  async setScenario(name) {
    await this.page.waitForFunction(() => window.devControls.server.requests.length >= 2);
    await this.page.evaluate((value) => window.devControls.server.setScenario(value), name);
  }

  async setFailingSql(text) {
    await this.page.evaluate((value) => (window.devControls.faults.failingSql = value), text);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name: this.strings.tab[name] }).click();
  }

  async openMenuEntry(key) {
    await this.openTab('more');
    await this.getButton(new RegExp(`^${this.strings[key].title}`)).click();
  }

  async goBack() {
    await this.getButton(this.strings.common.back).click();
  }

  async search(query) {
    await this.searchField.fill(query);
    await expect(this.getByTestId('result-list')).toBeVisible();
  }

  async openResult(tableId) {
    await this.getByTestId(`result-${tableId}`).getByRole('button').first().click();
    await expect(this.getByTestId('table-body')).toBeVisible();
  }

  async openTable(tableId) {
    await this.search(tableId);
    await this.openResult(tableId);
  }

  async saveFavourites(tableIds) {
    for (const tableId of tableIds) {
      await this.search(tableId);
      await this.getByTestId(`result-${tableId}`).getByRole('checkbox').click();
    }
  }

  async checkForUpdate() {
    await this.openMenuEntry('settings');
    await this.getButton(this.strings.settings.checkForUpdate).click();
  }

  /** Sends the results by mail in the format `formatName`, and returns the attachment. */
  async exportResults(formatName) {
    await this.getButton(this.strings.search.export).click();
    await this.page.getByRole('radio', { name: this.strings.export[formatName] }).click();
    const downloadPromise = this.page.waitForEvent('download');
    await this.getButton(this.strings.export.send).click();
    const download = await downloadPromise;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Drags a finger from the point `start` by `delta`, with real touch events. */
  async dragTouch(start, delta) {
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [start]);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const progress = step / DRAG_STEP_COUNT;
      await sendTouch('touchMove', [
        { x: start.x + delta.x * progress, y: start.y + delta.y * progress },
      ]);
    }
    await sendTouch('touchEnd', []);
  }

  async swipeLeft(locator, distance = 240) {
    const { x, y, width, height } = await locator.boundingBox();
    await this.dragTouch({ x: x + width - 60, y: y + height / 2 }, { x: -distance, y: 0 });
  }

  pullToRefresh() {
    return this.dragTouch({ x: 200, y: 90 }, { x: 0, y: 220 });
  }
}
