import { defineConfig } from '@playwright/test';

// Workers load this file too and inherit the value. It keeps concurrent runs apart.
process.env.FAULTS_RUN_ID ??= `${Date.now()}_${process.pid}`;

/** These tests use Playwright's runner and fixtures, and no browser. */
export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../../test-results/faults_${process.env.FAULTS_RUN_ID}`,
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  // Two tests with two replicas each stay within PostgreSQL's default of 100 connections.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
});
