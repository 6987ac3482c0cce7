import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/stack/chromium';

// Workers load this file too and inherit the value. It keeps concurrent runs apart.
process.env.E2E_RUN_ID ??= `${Date.now()}_${process.pid}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Sarajevo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
