import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: `../../test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: ['../e2e/support/globalSetup.ts', './globalSetup.ts'],
  timeout: 300_000,
});
