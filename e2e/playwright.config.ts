import { defineConfig } from '@playwright/test';
import { launchOptions, NO_ADDRESS_BAR_POPUPS } from './support/browser.ts';

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  // Each test has a server of its own, and several browser profiles that keep a core busy.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  // Call tests measure real audio in real time, which a stall on a shared runner spoils. A test that
  // needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: launchOptions([NO_ADDRESS_BAR_POPUPS]),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
