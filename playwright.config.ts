import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_VIEWPORT } from './dev/stack/browser';

// Workers inherit the variable. Playwright empties outputDir, so concurrent runs need their own.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: CHROMIUM_OPTIONS,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
