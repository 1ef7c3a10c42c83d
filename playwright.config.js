import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    baseURL: process.env.APP_URL,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
  },
});
