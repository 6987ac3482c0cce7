import { getDatabaseName, queryCluster } from '../../dev/stack/database';
import { DROP_POINTS, startDroppingProxy } from './support/droppingProxy';
import { expect, test } from './support/faultTest';
import { startPhones } from './support/phones';
import { listOrphanFiles, readStoredReports, runOrphanCleanup } from './support/storedReports';

const PROXY_SEED = 2027;

/** Returns the number of connections that it cut. Other databases are not affected. */
async function terminateConnections(databaseUrl: string): Promise<number> {
  const rows = await queryCluster(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user AND backend_type = 'client backend'`,
    [getDatabaseName(databaseUrl)],
  );
  return rows.length;
}

test('stores each of 1,000 reports once through dropped connections and server crashes', async ({
  installation,
  server,
  addCleanup,
}) => {
  const proxy = await startDroppingProxy(server.url, PROXY_SEED);
  addCleanup(proxy.stop);
  const phones = await startPhones(proxy.url, 1000);
  addCleanup(phones.stop);

  for (let sentCount = 100; sentCount < 1000; sentCount += 100) {
    await phones.waitUntilSent(sentCount);
    await server.kill();
    await server.restart();
  }
  await phones.waitUntilSent(1000);
  await runOrphanCleanup(installation, server);

  expect(proxy.usedDropPoints).toEqual(new Set(DROP_POINTS));
  expect(await readStoredReports(installation)).toEqual(phones.listSentReports());
  expect(await listOrphanFiles(installation)).toEqual([]);
});

test('stores each report once while PostgreSQL connections are cut', async ({
  installation,
  server,
  addCleanup,
}) => {
  const phones = await startPhones(server.url, 500);
  addCleanup(phones.stop);
  let terminatedCount = 0;

  for (let sentCount = 20; sentCount < 500; sentCount += 20) {
    await phones.waitUntilSent(sentCount);
    terminatedCount += await terminateConnections(installation.databaseUrl);
  }
  await phones.waitUntilSent(500);
  await runOrphanCleanup(installation, server);

  expect(terminatedCount).toBeGreaterThan(0);
  expect(await readStoredReports(installation)).toEqual(phones.listSentReports());
  expect(await listOrphanFiles(installation)).toEqual([]);
});
