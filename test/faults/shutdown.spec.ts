import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { waitUntil } from '../../dev/stack/polling';
import { expect, test } from './support/faultTest';
import {
  buildReportForm,
  buildSubmission,
  encodePhoto,
  startReportUpload,
} from './support/requests';
import { readStoredReports } from './support/storedReports';

test('finishes an upload that is running at SIGTERM', async ({ installation, server }) => {
  const form = buildReportForm(buildSubmission(), [await encodePhoto(2048, 1536)]);
  const upload = await startReportUpload(server.url, form);

  const exit = server.stop();
  await waitUntil('the server is shutting down', async () =>
    (await readFile(server.logPath, 'utf8')).includes('shutting down'),
  );
  const response = await upload.finish();
  const receipt = (await json(response)) as object;
  await exit;

  expect(response.statusCode).toBe(201);
  expect(await readStoredReports(installation)).toMatchObject([
    { ...receipt, photoSizes: ['2048x1536'] },
  ]);
});
