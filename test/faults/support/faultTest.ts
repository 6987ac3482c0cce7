import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { test as base } from '@playwright/test';
import { createDatabase, dropDatabase, getTestDatabaseUrl } from '../../../dev/stack/database';
import { throwWithPostgresRemedy } from '../../../dev/stack/prerequisites';
import {
  getBinaryPath,
  startServer,
  type Installation,
  type ServerProcess,
  type ServerSettings,
} from '../../../dev/stack/serverProcess';
import { startNginx, type NginxProcess } from './nginxProcess';
import { RUN_DIRECTORY, RUN_PREFIX } from './runResources';

export { expect } from '@playwright/test';

type Cleanup = () => unknown;
type Replicas = [ServerProcess, ServerProcess];

interface Fixtures {
  /** Runs `cleanup` after the test, in the reverse order of registration. */
  addCleanup: (cleanup: Cleanup) => void;
  /** Creates an empty database, and names a data directory that does not exist yet. */
  createInstallation: () => Promise<Installation>;
  installation: Installation;
  /** Set with `test.use({ serverSettings: { CHECKS_PER_HOUR: '1' } })`. */
  serverSettings: ServerSettings;
  startReplica: (installation: Installation, settings?: ServerSettings) => Promise<ServerProcess>;
  server: ServerProcess;
  /** Started at the same time on `installation`. They append to one log. */
  replicas: Replicas;
  /** The shipped configuration, in front of `replicas`. */
  nginx: NginxProcess;
}

export const test = base.extend<Fixtures>({
  serverSettings: [{ REPORTS_PER_HOUR: '1000' }, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  addCleanup: async ({}, use) => {
    const cleanups: Cleanup[] = [];
    await use(cleanup => cleanups.unshift(cleanup));
    for (const cleanup of cleanups) await cleanup();
  },

  createInstallation: ({ addCleanup }, use) =>
    use(async () => {
      const suffix = randomBytes(4).toString('hex');
      const databaseUrl = getTestDatabaseUrl(`${RUN_PREFIX}_${suffix}`);
      await createDatabase(databaseUrl).catch(throwWithPostgresRemedy);
      addCleanup(() => dropDatabase(databaseUrl));
      const dataDirectory = path.join(RUN_DIRECTORY, `data-${suffix}`);
      return { binaryPath: getBinaryPath(RUN_DIRECTORY), databaseUrl, dataDirectory };
    }),

  installation: async ({ createInstallation }, use) => use(await createInstallation()),

  startReplica: ({ addCleanup, serverSettings }, use, testInfo) =>
    use(async (installation, settings) => {
      const server = await startServer(installation, { ...serverSettings, ...settings });
      addCleanup(async () => {
        await server.kill();
        if (testInfo.status !== testInfo.expectedStatus) {
          await testInfo.attach('server-log', { path: server.logPath });
        }
      });
      return server;
    }),

  server: async ({ installation, startReplica }, use) => use(await startReplica(installation)),

  replicas: async ({ installation, startReplica }, use) =>
    use(await Promise.all([startReplica(installation), startReplica(installation)])),

  nginx: async ({ installation, replicas }, use) => {
    const directory = `${installation.dataDirectory}-nginx`;
    await mkdir(directory);
    const nginx = await startNginx(directory, replicas[0].url, replicas[1].url);
    await use(nginx);
    await nginx.stop();
  },
});
