import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { waitUntil } from '../../dev/stack/polling';
import { runServerCommand } from '../../dev/stack/serverProcess';
import { expect, test } from './support/faultTest';
import { replaceDirectoryWithFile } from './support/files';
import { startPhones } from './support/phones';
import { listOrphanFiles, readStoredReports } from './support/storedReports';

test('refuses to start with an unwritable DATA_DIR', async ({ installation }) => {
  await replaceDirectoryWithFile(installation.dataDirectory);

  await expect(runServerCommand(installation, ['serve'])).rejects.toThrow(
    `DATA_DIR "${installation.dataDirectory}"`,
  );
});

test('is not ready while DATA_DIR is unwritable', async ({ installation, server }) => {
  await replaceDirectoryWithFile(installation.dataDirectory);

  expect((await fetch(`${server.url}/readyz`)).status).toBe(503);
});

for (const area of ['tmp', 'report-photos']) {
  test(`keeps photo reports queued until DATA_DIR/${area} is writable again`, async ({
    installation,
    server,
    addCleanup,
  }) => {
    const directory = path.join(installation.dataDirectory, area);
    await replaceDirectoryWithFile(directory);
    const phones = await startPhones(server.url, 50);
    addCleanup(phones.stop);
    await waitUntil('each report is sent or has been refused', () =>
      phones.listReports().every(({ status, retryCount }) => status === 'sent' || retryCount > 0),
    );
    const photosSentDuringFault = phones.listSentReports().flatMap(report => report.photoSizes);

    await rm(directory);
    await mkdir(directory, { recursive: true });
    await phones.waitUntilSent(50);

    expect(photosSentDuringFault).toEqual([]);
    expect(await readStoredReports(installation)).toEqual(phones.listSentReports());
    expect(await listOrphanFiles(installation)).toEqual([]);
  });
}
