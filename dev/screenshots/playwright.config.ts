import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  globalSetup: '../../e2e/support/globalSetup.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  fullyParallel: true,
  workers: 2,
  timeout: 600_000,
});
