import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { parse } from 'yaml';
import { articles, wantedNotices } from '../fixtures/content';
import { sampleInputs } from '../fixtures/sampleInputs';
import { OPENAPI_PATH } from '../paths';
import { startStubServer, type StubServer } from './stubServer';

const LOCAL_ID = '3f0c6d1e-5b7a-4c52-9d38-71e2a4b6c890';
const REPORT = { local_id: LOCAL_ID, kind: 'crime', text: 'A bicycle was stolen from the cellar.' };
const PHOTO_NAME = 'violation-RK2027004518.jpg';

const openApi = parse(readFileSync(OPENAPI_PATH, 'utf8')) as { paths: Record<string, object> };
const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'openapi');

let stub: StubServer;
let client: AxiosInstance;

beforeEach(async () => {
  stub = await startStubServer('http://127.0.0.1:8082/camera.jpg');
  client = axios.create({
    baseURL: stub.url,
    headers: { Authorization: `Bearer ${LOCAL_ID}` },
    proxy: false,
    validateStatus: null,
  });
});

afterEach(() => stub.stop());

function sendReport(report: object = REPORT) {
  return client.postForm('/v1/reports', { report: JSON.stringify(report) });
}

function listSchemaErrors(path: string, { config, status, data }: AxiosResponse) {
  const operation = `${encodeURIComponent(path.replaceAll('/', '~1'))}/${config.method}`;
  const content = `responses/${status}/content/application~1json`;
  ajv.validate(`openapi#/paths/${operation}/${content}/schema`, data);
  return ajv.errors ?? [];
}

describe('contract', () => {
  const articleId = articles.find(article => article.status === 'published')?.id;
  const noticeId = wantedNotices.find(notice => notice.status === 'active')?.id;
  const plainReadPaths = [
    '/healthz',
    '/readyz',
    '/v1/services',
    '/v1/sms-services',
    '/v1/articles',
    '/v1/wanted-notices',
    '/v1/media-contacts',
    '/v1/faq',
    '/v1/units',
    '/v1/live-views',
    '/v1/emergency-numbers',
    '/v1/report-status',
  ];
  const jsonRequests: Record<string, () => Promise<AxiosResponse>> = {
    ...Object.fromEntries(plainReadPaths.map(path => [path, () => client.get(path)])),
    '/v1/articles/{id}': () => client.get(`/v1/articles/${articleId}`),
    '/v1/wanted-notices/{id}': () => client.get(`/v1/wanted-notices/${noticeId}`),
    '/v1/checks/violation': () => client.post('/v1/checks/violation', sampleInputs.violation),
    '/v1/checks/document': () => client.post('/v1/checks/document', sampleInputs.invalidDocument),
    '/v1/services/{id}/lookup': () =>
      client.post('/v1/services/document-ready/lookup', {
        answers: sampleInputs.documentApplication,
      }),
    '/v1/reports': () => sendReport({ ...REPORT, local_id: randomUUID() }),
    '/v1/report-messages': () =>
      client.post('/v1/report-messages', { id: randomUUID(), text: 'At nine.' }),
  };
  const filePaths = ['/v1/files/{name}', '/v1/violation-photos/{name}'];

  it('covers every citizen path of openapi.yaml', () => {
    const expected = Object.keys(openApi.paths).filter(path => !path.startsWith('/v1/staff/'));

    expect([...Object.keys(jsonRequests), ...filePaths].sort()).toEqual(expected.sort());
  });

  it.each(Object.entries(jsonRequests))('replies to %s as specified', async (path, sendRequest) => {
    await sendReport();

    expect(listSchemaErrors(path, await sendRequest())).toEqual([]);
  });

  it.each(filePaths)('serves an image from %s', async path => {
    const response = await client.get(path.replace('{name}', PHOTO_NAME));

    expect(response.headers['content-type']).toBe('image/jpeg');
  });

  it('replies to an unknown violation with an Error', async () => {
    const { status, data } = await client.post('/v1/checks/violation', { ref: 'X', plate: 'Y' });

    expect([status, ajv.validate('openapi#/components/schemas/Error', data)]).toEqual([404, true]);
  });
});

describe('content', () => {
  it.each([
    ['sr', 'cyrillic', 'Статус документа'],
    ['sr', 'latin', 'Status dokumenta'],
    ['en', 'latin', 'Document status'],
  ])('resolves text for language %s and script %s', async (language, script, expected) => {
    const response = await client.get(`/v1/sms-services?script=${script}`, {
      headers: { 'Accept-Language': language },
    });

    expect(response.data.items[0].title).toBe(expected);
  });

  it('replies 304 to a matching ETag', async () => {
    const { headers } = await client.get('/v1/units');

    const response = await client.get('/v1/units', { headers: { 'If-None-Match': headers.etag } });

    expect(response.status).toBe(304);
  });
});

describe('reports', () => {
  it('returns the same reference for a repeated local_id', async () => {
    const first = await sendReport();
    const second = await sendReport();

    expect([first.status, second.status, second.data]).toEqual([201, 200, first.data]);
  });

  it('refuses a repeated local_id with different content', async () => {
    await sendReport();

    expect((await sendReport({ ...REPORT, text: 'A different text.' })).status).toBe(409);
  });
});

describe('faults', () => {
  it('applies a posted fault to `count` matching requests', async () => {
    await client.post('/stub/faults', { path: '/v1/faq', status: 500, count: 1 });

    const responses = [
      await client.get('/v1/units'),
      await client.get('/v1/faq'),
      await client.get('/v1/faq'),
    ];

    expect(responses.map(response => response.status)).toEqual([200, 500, 200]);
  });

  it('sends Retry-After with a 429', async () => {
    stub.addFault({ path: '/v1/reports', status: 429, retry_after_s: 7 });

    expect((await sendReport()).headers['retry-after']).toBe('7');
  });

  it('withholds a delayed reply', async () => {
    stub.addFault({ path: '/v1/faq', delay_ms: 600_000 });

    await expect(client.get('/v1/faq', { timeout: 50 })).rejects.toThrow('timeout');
  });

  it.each([
    ['before', 0],
    ['after', 1],
  ] as const)('drops the connection %s storing the report', async (drop, expectedCount) => {
    stub.addFault({ path: '/v1/reports', drop });

    await expect(sendReport()).rejects.toThrow();

    expect(stub.listReports()).toHaveLength(expectedCount);
  });

  it('clears the faults', async () => {
    stub.addFault({ path: '/', status: 500 });

    await client.delete('/stub/faults');

    expect((await client.get('/v1/faq')).status).toBe(200);
  });

  it('names the invalid property of a posted fault', async () => {
    const response = await client.post('/stub/faults', { path: '/v1', drop: 'during' });

    expect(response.data.message).toContain('fault/drop');
  });
});
