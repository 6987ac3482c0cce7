import { buildErrorReply } from '../../test/fakes/startFakeServer';
import { createEnvironment } from '../../test/renderApp';
import { createApiClient } from './client';

function createClient(language = 'english') {
  const { device, server } = createEnvironment();
  const client = createApiClient({
    apiUrl: 'https://api.example',
    getSettings: () => ({ language, installId: 'install-1' }),
    isOnline: device.network.isOnline,
  });
  return { client, device, server };
}

it.each([
  ['a dropped connection', 'drop', 'unreachable'],
  ['a 500', buildErrorReply(500, 'internal'), 'unreachable'],
  ["a proxy's HTML 404", { status: 404, body: '<html>' }, 'unreachable'],
  ['a 404', buildErrorReply(404, 'not_found'), 'not_found'],
  ['a 422', buildErrorReply(422, 'validation_failed'), 'rejected'],
  ['a list that was never imported', buildErrorReply(503, 'dataset_not_imported'), 'rejected'],
  ["a proxy's HTML 429", { status: 429, body: '<html>' }, 'rate_limited'],
])('maps %s', async (_name, reply, kind) => {
  const { client, server } = createClient();
  server.setReply('GET /faq', reply);

  await expect(client.get('/faq')).rejects.toMatchObject({ kind });
});

it('maps a failure without a network to offline', async () => {
  const { client, device } = createClient();
  device.network.setOnline(false);

  await expect(client.get('/faq')).rejects.toMatchObject({ kind: 'offline' });
});

it('maps a request without a reply to timeout', async () => {
  const { client, server } = createClient();
  server.setReply('GET /faq', 'hang');

  const failure = client.get('/faq').catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});

it.each([
  ['cyrillic', 'cyrillic', 'sr'],
  ['latin', 'latin', 'sr'],
  ['english', 'latin', 'en'],
])('asks for %s content', async (language, script, acceptLanguage) => {
  const { client, server } = createClient(language);
  server.setReply('GET /faq', {});

  await client.get('/faq');

  expect(server.requests).toMatchObject([
    { params: { script }, headers: { 'Accept-Language': acceptLanguage } },
  ]);
});

it.each([
  ['POST', '/checks/document', 'install-1'],
  ['POST', '/reports', 'install-1'],
  ['POST', '/services/document-ready/lookup', 'install-1'],
  ['POST', '/report-messages', undefined],
  ['GET', '/report-status', undefined],
  ['GET', '/articles', undefined],
])('sends the install id only where it limits the rate: %s %s', async (method, url, expected) => {
  const { client, server } = createClient();
  server.setReply(`${method} ${url}`, {});

  await client.request({ method, url });

  expect(server.requests[0].headers['X-Install-Id']).toBe(expected);
});
