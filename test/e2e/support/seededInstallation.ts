import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { seedInstallation } from '../../../dev/seed/seedInstallation';
import {
  createDatabase,
  dropDatabase,
  getTestDatabaseUrl,
  queryCluster,
} from '../../../dev/stack/database';
import { checkGo, checkPostgres, throwWithPostgresRemedy } from '../../../dev/stack/prerequisites';
import {
  buildServerBinary,
  getBinaryPath,
  type Installation,
} from '../../../dev/stack/serverProcess';
import { getCameraUrl, prepareOnce, RUN_DIRECTORY, RUN_PREFIX } from './runResources';

const TEMPLATE_DATABASE = `${RUN_PREFIX}_template`;
const TEMPLATE_DATA_DIRECTORY = path.join(RUN_DIRECTORY, 'template-data');

/** Exists once the run has used PostgreSQL; a run of stub-backed tests never does. */
const DATABASE_MARKER_PATH = path.join(RUN_DIRECTORY, 'uses-database');

/** Builds the server and seeds the template that each test copies. Returns the binary's path. */
export async function prepareTemplate(): Promise<string> {
  const binaryDirectory = await prepareOnce('server', async directory => {
    const databaseUrl = getTestDatabaseUrl(TEMPLATE_DATABASE);
    await checkGo();
    await checkPostgres(databaseUrl);
    await writeFile(DATABASE_MARKER_PATH, '');
    await createDatabase(databaseUrl).catch(throwWithPostgresRemedy);
    const template = {
      binaryPath: await buildServerBinary(directory),
      databaseUrl,
      dataDirectory: TEMPLATE_DATA_DIRECTORY,
    };
    await seedInstallation(template, getCameraUrl());
  });
  return getBinaryPath(binaryDirectory);
}

export async function copyTemplate(binaryPath: string): Promise<Installation> {
  const suffix = randomBytes(4).toString('hex');
  const dataDirectory = path.join(RUN_DIRECTORY, `data-${suffix}`);
  await cp(TEMPLATE_DATA_DIRECTORY, dataDirectory, { recursive: true });
  const databaseUrl = getTestDatabaseUrl(`${RUN_PREFIX}_${suffix}`);
  await createDatabase(databaseUrl, TEMPLATE_DATABASE);
  return { binaryPath, databaseUrl, dataDirectory };
}

export async function removeInstallation(installation: Installation): Promise<void> {
  await dropDatabase(installation.databaseUrl);
  await rm(installation.dataDirectory, { recursive: true, force: true });
}

/** Drops the template, and any copy that an interrupted test left behind. */
export async function dropRunDatabases(): Promise<void> {
  if (!existsSync(DATABASE_MARKER_PATH)) return;
  const databases = await queryCluster<{ datname: string }>(
    getTestDatabaseUrl(TEMPLATE_DATABASE),
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [`${RUN_PREFIX}_`],
  );
  for (const { datname } of databases) await dropDatabase(getTestDatabaseUrl(datname));
}
