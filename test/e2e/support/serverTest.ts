import type { AxiosInstance } from 'axios';
import type { Client } from 'pg';
import type { TestAccountName } from '../../../dev/fixtures/accounts';
import { signIn } from '../../../dev/seed/apiClient';
import { connectToDatabase } from '../../../dev/stack/database';
import {
  startServer,
  type Installation,
  type ServerProcess,
  type ServerSettings,
} from '../../../dev/stack/serverProcess';
import { buildBackOffice } from '../../../dev/stack/webBuilds';
import { appTest } from './appTest';
import { createBackOfficeDriver, type BackOfficeDriver } from './backOfficeDriver';
import { guardConsole } from './consoleGuard';
import { PREPARATION_TIMEOUT_MS, prepareOnce } from './runResources';
import { copyTemplate, prepareTemplate, removeInstallation } from './seededInstallation';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

interface TestFixtures {
  /** Set with `test.use({ serverSettings: { CHECKS_PER_HOUR: '1' } })`. */
  serverSettings: ServerSettings;
  installation: Installation;
  server: ServerProcess;
  database: Client;
  dataDirectory: string;
  /** Signs in, and returns a client for the paths under `/v1/staff`. */
  staffApi: (name: TestAccountName) => Promise<AxiosInstance>;
  backOffice: BackOfficeDriver;
}

interface WorkerFixtures {
  binaryPath: string;
  backOfficeDirectory: string;
}

/** Runs the app on the Go server. Each test has its own process and copy of the seeded data. */
export const serverTest = appTest.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { option: true }],

  binaryPath: [
    async ({}, use) => use(await prepareTemplate()),
    { scope: 'worker', timeout: PREPARATION_TIMEOUT_MS },
  ],

  backOfficeDirectory: [
    async ({}, use) => use(await prepareOnce('backoffice', buildBackOffice)),
    { scope: 'worker', timeout: PREPARATION_TIMEOUT_MS },
  ],

  installation: async ({ binaryPath }, use) => {
    const installation = await copyTemplate(binaryPath);
    await use(installation);
    await removeInstallation(installation);
  },

  server: async ({ installation, serverSettings }, use, testInfo) => {
    const server = await startServer(installation, serverSettings);
    await use(server);
    await server.kill();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server-log', { path: server.logPath });
    }
  },

  apiUrl: ({ server }, use) => use(server.url),

  dataDirectory: ({ installation }, use) => use(installation.dataDirectory),

  database: async ({ installation }, use) => {
    const client = await connectToDatabase(installation.databaseUrl);
    await use(client);
    await client.end();
  },

  staffApi: ({ server }, use) => use(name => signIn(server.url, name)),

  // The Go server serves the built back office, as it does in production.
  backOffice: async ({ backOfficeDirectory, server, browser }, use) => {
    await server.restart({ BACKOFFICE_DIR: backOfficeDirectory });
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT, hasTouch: false });
    const driver = createBackOfficeDriver(await context.newPage(), server.url);
    await guardConsole(context, () => use(driver));
    await context.close();
  },
});
