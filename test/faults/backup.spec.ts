import { existsSync } from 'node:fs';
import path from 'node:path';
import { signIn } from '../../dev/seed/apiClient';
import { seedAccounts } from '../../dev/seed/seedAccounts';
import { runCommand } from '../../dev/stack/commands';
import { dropDatabase } from '../../dev/stack/database';
import { getRequiredSettings, type Installation } from '../../dev/stack/serverProcess';
import { expect, test } from './support/faultTest';
import { listFiles } from './support/files';
import { startPhones } from './support/phones';
import { buildSubmission, createClient, encodePhoto, postReport } from './support/requests';
import { DEPLOY_DIRECTORY } from './support/runResources';
import { readStoredReports } from './support/storedReports';

function getBackupDirectory({ dataDirectory }: Installation): string {
  return `${dataDirectory}-backup`;
}

function runScript(name: string, installation: Installation, backupDirectory: string) {
  const env = { ...process.env, ...getRequiredSettings(installation) };
  return runCommand(path.join(DEPLOY_DIRECTORY, name), [backupDirectory], { env });
}

function createBackup(source: Installation) {
  return runScript('backup.sh', source, getBackupDirectory(source));
}

function restoreBackup(source: Installation, target: Installation) {
  return runScript('restore.sh', target, getBackupDirectory(source));
}

function addPoolParameter(installation: Installation): Installation {
  const separator = installation.databaseUrl.includes('?') ? '&' : '?';
  const databaseUrl = `${installation.databaseUrl}${separator}pool_max_conns=4`;
  return { ...installation, databaseUrl };
}

test('restores every report that was acknowledged before a backup under load', async ({
  installation,
  server,
  createInstallation,
  addCleanup,
}) => {
  const phones = await startPhones(server.url, 1000);
  addCleanup(phones.stop);
  await phones.waitUntilSent(100);
  const expected = phones.listSentReports();
  await createBackup(installation);
  phones.stop();
  const target = await createInstallation();

  await restoreBackup(installation, target);

  // Reading also decodes the photos of the reports that arrived during the backup.
  expect(await readStoredReports(target)).toEqual(expect.arrayContaining(expected));
});

test('serves staff and citizens from a restored installation', async ({
  installation,
  server,
  createInstallation,
  startReplica,
}) => {
  await seedAccounts(installation, server.url);
  const submission = buildSubmission();
  const { data } = await postReport(createClient(server.url), submission, [await encodePhoto()]);
  await createBackup(addPoolParameter(installation));
  const target = await createInstallation();

  await restoreBackup(installation, addPoolParameter(target));
  const { url } = await startReplica(target);

  const triageApi = await signIn(url, 'triage');
  expect((await triageApi.get(`/reports/${data.reference}/photos/0`)).status).toBe(200);
  expect(await postReport(createClient(url), submission)).toMatchObject({ status: 200, data });
  expect((await postReport(createClient(url), buildSubmission())).status).toBe(201);
});

test('leaves no directory after a failed backup', async ({ installation, server }) => {
  await server.stop();
  await dropDatabase(installation.databaseUrl);

  await expect(createBackup(installation)).rejects.toThrow('pg_dump');

  expect(existsSync(getBackupDirectory(installation))).toBe(false);
});

test('refuses to restore into a DATA_DIR that holds files', async ({ installation, server }) => {
  await postReport(createClient(server.url), buildSubmission(), [await encodePhoto()]);
  await createBackup(installation);

  await expect(restoreBackup(installation, installation)).rejects.toThrow('is not empty');
});

test('refuses to restore into a database that has tables', async ({ installation, server }) => {
  await postReport(createClient(server.url), buildSubmission(), [await encodePhoto()]);
  await createBackup(installation);
  const target = { ...installation, dataDirectory: `${installation.dataDirectory}-restored` };

  await expect(restoreBackup(installation, target)).rejects.toThrow('already exists');

  expect(await listFiles(target.dataDirectory)).toEqual([]);
});
