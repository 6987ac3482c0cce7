import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { TEST_PASSWORD, testAccounts } from '../fixtures/accounts';
import { REPOSITORY_DIRECTORY } from '../paths';
import { seedInstallation } from '../seed/seedInstallation';
import { startCameraServer } from '../stack/cameraServer';
import { createDatabase, getDatabaseName, queryCluster, queryDatabase } from '../stack/database';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../stack/httpServer';
import { checkGo, checkNode, checkPostgres, throwWithPostgresRemedy } from '../stack/prerequisites';
import {
  buildServerBinary,
  getRequiredSettings,
  runServerCommand,
  type Installation,
} from '../stack/serverProcess';
import { BACK_OFFICE_VITE_CONFIG } from '../stack/webBuilds';
import {
  API_URL,
  appAddresses,
  appProcesses,
  defineViteProcess,
  runDevProcesses,
  sampleInputSummary,
} from './devProcesses';
import { checkPortsAreFree, PORTS } from './ports';
import { runScript } from './runScript';

const DATABASE_URL = process.env.DATABASE_URL || 'postgres:///pozornik_dev';
const STATE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/.data');
const BACK_OFFICE_URL = `${formatLoopbackUrl(PORTS.backOffice)}/backoffice/`;

/** A database that is dropped and created again under the same name gets a new OID. */
async function findDatabaseOid(name: string): Promise<number | undefined> {
  const sql = 'SELECT oid FROM pg_database WHERE datname = $1';
  const [row] = await queryCluster<{ oid: number }>(DATABASE_URL, sql, [name]);
  return row?.oid;
}

/** True for a database that someone else set up, which must not receive published passwords. */
async function hasOnlyOtherAccounts(installation: Installation): Promise<boolean> {
  await runServerCommand(installation, ['migrate']);
  const [row] = await queryDatabase<{ result: boolean | null }>(
    installation.databaseUrl,
    'SELECT bool_and(email <> $1) AS result FROM accounts',
    [testAccounts.all.email],
  );
  return row?.result === true;
}

async function seedOnce(installation: Installation, databaseName: string, cameraUrl: string) {
  const markerPath = path.join(STATE_DIRECTORY, `seeded-${await findDatabaseOid(databaseName)}`);
  if (existsSync(markerPath)) return;
  if (await hasOnlyOtherAccounts(installation)) {
    console.log(
      `${databaseName} has staff accounts of its own: no demo data or test login is added.`,
    );
    return;
  }
  console.log(`Loading demo data into ${databaseName}...`);
  await seedInstallation(installation, cameraUrl);
  await writeFile(markerPath, '');
}

runScript(async () => {
  const databaseName = getDatabaseName(DATABASE_URL);
  checkNode();
  await checkGo();
  await checkPostgres(DATABASE_URL);
  await checkPortsAreFree(Object.values(PORTS));
  if ((await findDatabaseOid(databaseName)) === undefined) {
    await createDatabase(DATABASE_URL).catch(throwWithPostgresRemedy);
  }

  console.log('Building the server...');
  const installation: Installation = {
    binaryPath: await buildServerBinary(STATE_DIRECTORY),
    databaseUrl: DATABASE_URL,
    dataDirectory: path.join(STATE_DIRECTORY, 'server'),
  };
  const camera = await startCameraServer(PORTS.camera);
  await seedOnce(installation, databaseName, camera.url);

  const serverProcess = {
    name: 'server',
    command: `${path.relative(REPOSITORY_DIRECTORY, installation.binaryPath)} serve`,
    env: { ...getRequiredSettings(installation), HTTP_ADDR: `${LOOPBACK_HOST}:${PORTS.api}` },
    readinessUrl: `${API_URL}/readyz`,
  };
  const backOfficeProcess = defineViteProcess(
    'backoffice',
    BACK_OFFICE_VITE_CONFIG,
    BACK_OFFICE_URL,
  );
  await runDevProcesses([serverProcess, backOfficeProcess, ...appProcesses], {
    Addresses: {
      ...appAddresses,
      'Back office': BACK_OFFICE_URL,
      API: API_URL,
      'Demo camera': camera.url,
    },
    'Sample inputs': sampleInputSummary,
    [`Back-office test logins (password ${TEST_PASSWORD})`]: Object.fromEntries(
      Object.entries(testAccounts).map(([name, { email }]) => [name, email]),
    ),
  });
});
