import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { seedAccounts } from '../../dev/seed/seedAccounts';
import { expect, test } from './support/faultTest';
import type { NginxProcess } from './support/nginxProcess';
import {
  announceUpload,
  buildSubmission,
  createClient,
  encodePhoto,
  MEBIBYTE,
  postReport,
  toBlob,
  waitForResponse,
} from './support/requests';
import { readStoredReports } from './support/storedReports';

const KIBIBYTE = 1024;

/** So many that hashing them all to one replica has a probability of about 2 ** -31. */
const CLIENT_ADDRESSES = Array.from({ length: 32 }, (_, index) => `127.31.${index}.9`);

const BODY_LIMITS = [
  { method: 'POST', route: '/checks/document', maxBytes: 64 * KIBIBYTE },
  { method: 'POST', route: '/reports', maxBytes: 30 * MEBIBYTE + 128 * KIBIBYTE },
  { method: 'POST', route: '/staff/articles', maxBytes: MEBIBYTE },
  { method: 'POST', route: '/staff/files', maxBytes: 25 * MEBIBYTE + 64 * KIBIBYTE },
  { method: 'PUT', route: '/staff/violations/RK0001/photo', maxBytes: 10 * MEBIBYTE },
  { method: 'POST', route: '/staff/datasets/violations/imports', maxBytes: 256 * MEBIBYTE },
];

/** Each call has a new install id, so only the address's quota can refuse it. */
async function sendReportFrom(nginx: NginxProcess, clientAddress: string, forwardedFor?: string) {
  const client = createClient(nginx.url, { agent: nginx.createAgent(clientAddress) });
  client.defaults.headers['X-Forwarded-For'] = forwardedFor ?? null;
  return (await postReport(client, buildSubmission())).status;
}

async function sendReportFromEachAddress(nginx: NginxProcess): Promise<Set<number>> {
  const statuses = new Set<number>();
  for (const address of CLIENT_ADDRESSES) statuses.add(await sendReportFrom(nginx, address));
  return statuses;
}

test('passes three 10 MB photos without a temporary file', async ({ installation, nginx }) => {
  const photo = Buffer.concat([await encodePhoto(2048, 1536)], 10 * MEBIBYTE);
  const client = createClient(nginx.url, { agent: nginx.createAgent() });

  const { status, data } = await postReport(client, buildSubmission(), [photo, photo, photo]);

  expect(status).toBe(201);
  expect(await readStoredReports(installation)).toMatchObject([
    { reference: data.reference, photoSizes: Array(3).fill('2048x1536') },
  ]);
});

test('passes a 25 MB attachment both ways without a temporary file', async ({
  installation,
  replicas,
  nginx,
}) => {
  const staffApi = await seedAccounts(installation, replicas[0].url);
  const options = { baseURL: `${nginx.url}/v1/staff`, httpsAgent: nginx.createAgent() };
  const expected = Buffer.concat([Buffer.from('%PDF-1.7\n')], 25 * MEBIBYTE);
  const form = new FormData();
  form.append('file', toBlob(expected));

  const { data: file } = await staffApi.post('/files', form, options);
  const { data: actual } = await staffApi.get(`/files/${path.basename(file.url)}`, {
    ...options,
    responseType: 'arraybuffer',
  });

  expect(expected.equals(actual)).toBe(true);
});

test('passes on a refusal that the server sends before the upload ends', async ({ nginx }) => {
  const client = createClient(nginx.url, { agent: nginx.createAgent() });

  const { status } = await client.post(
    '/staff/datasets/violations/imports',
    Buffer.alloc(50 * MEBIBYTE),
  );

  expect(status).toBe(401);
});

for (const { method, route, maxBytes } of BODY_LIMITS) {
  test(`limits ${method} ${route} to ${maxBytes} bytes`, async ({ nginx }) => {
    const announceSize = (byteCount: number) =>
      announceUpload(`${nginx.url}/v1${route}`, byteCount, { method, agent: nginx.createAgent() });

    const [inside] = await once(announceSize(maxBytes), 'information');
    const outside = await waitForResponse(announceSize(maxBytes + 1));

    expect([inside.statusCode, outside.statusCode]).toEqual([100, 413]);
  });
}

test("refuses an oversized body in the API's error format and the caller's language", async ({
  nginx,
}) => {
  for (const [language, script, message] of [
    ['en', 'latin', 'The content is too large.'],
    ['sr', 'latin', 'Sadržaj je prevelik.'],
    ['sr', 'cyrillic', 'Садржај је превелик.'],
  ]) {
    const request = announceUpload(`${nginx.url}/v1/reports?script=${script}`, 31 * MEBIBYTE, {
      headers: { 'Accept-Language': language },
      agent: nginx.createAgent(),
    });

    expect(await json(await waitForResponse(request))).toEqual({ code: 'too_large', message });
  }
});

test('spreads client addresses over both replicas', async ({ nginx, replicas }) => {
  await sendReportFromEachAddress(nginx);

  const accessLog = await readFile(path.join(nginx.logDirectory, 'pozornik.log'), 'utf8');
  expect(accessLog).toContain(new URL(replicas[0].url).host);
  expect(accessLog).toContain(new URL(replicas[1].url).host);
});

test('accepts reports from every address while one replica is stopped', async ({
  nginx,
  replicas,
}) => {
  await sendReportFromEachAddress(nginx);

  await replicas[0].stop();

  expect(await sendReportFromEachAddress(nginx)).toEqual(new Set([201]));
});

test.describe('with a quota of one report per address', () => {
  test.use({ serverSettings: { REPORTS_PER_HOUR: '1', ADDRESS_LIMIT_FACTOR: '1' } });

  test('counts each address on one replica', async ({ nginx }) => {
    const firstStatuses = await sendReportFromEachAddress(nginx);
    // An odd request count, so that round-robin routing would now choose the other replica.
    await sendReportFrom(nginx, '127.32.0.9');
    const secondStatuses = await sendReportFromEachAddress(nginx);

    expect([firstStatuses, secondStatuses]).toEqual([new Set([201]), new Set([429])]);
  });

  test("ignores the client's X-Forwarded-For", async ({ nginx }) => {
    await sendReportFrom(nginx, '127.32.0.9', '192.0.2.1');

    expect(await sendReportFrom(nginx, '127.32.0.9', '192.0.2.2')).toBe(429);
  });
});
