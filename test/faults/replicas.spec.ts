import { seedAccounts } from '../../dev/seed/seedAccounts';
import { queryDatabase } from '../../dev/stack/database';
import { waitUntil } from '../../dev/stack/polling';
import { expect, test } from './support/faultTest';
import { startMailServer } from './support/mailServer';
import { buildSubmission, createClient, encodePhoto, postReport } from './support/requests';
import { listOrphanFiles, readStoredReports } from './support/storedReports';

/** The response cache expires after 5 s. The rest is a margin for a busy machine. */
const CACHE_EXPIRY_TIMEOUT_MS = 10_000;

test('migrates an empty database from four replicas at once', async ({
  installation,
  startReplica,
}) => {
  const replicas = await Promise.all(Array.from({ length: 4 }, () => startReplica(installation)));

  const responses = await Promise.all(replicas.map(({ url }) => fetch(`${url}/readyz`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test('stores one report for 50 concurrent requests with one local_id', async ({
  installation,
  replicas,
}) => {
  const submission = buildSubmission();
  const photos = [await encodePhoto(2048, 1536)];

  const responses = await Promise.all(
    replicas.flatMap(({ url }) =>
      Array.from({ length: 25 }, () => postReport(createClient(url), submission, photos)),
    ),
  );

  const references = new Set(responses.map(({ data }) => data.reference));
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(49).fill(200), 201]);
  expect(await readStoredReports(installation)).toMatchObject(
    [...references].map(reference => ({ reference, photoSizes: ['2048x1536'] })),
  );
  expect(await listOrphanFiles(installation)).toEqual([]);
});

test('shows a staff write on the other replica once its cache expires', async ({
  installation,
  replicas: [writer, reader],
}) => {
  const staffApi = await seedAccounts(installation, writer.url);
  const listFaqItems = async () => (await createClient(reader.url).get('/faq')).data.items;
  await listFaqItems();

  await staffApi.post('/faq', {
    topic: { sr: 'Документи' },
    question: { sr: 'Гдје се подиже пасош?' },
    answer_html: { sr: '<p>На шалтеру.</p>' },
  });

  await expect
    .poll(listFaqItems, { timeout: CACHE_EXPIRY_TIMEOUT_MS, intervals: [250] })
    .toMatchObject([{ question: 'Гдје се подиже пасош?' }]);
});

test('sends each mail once from two replicas', async ({
  installation,
  startReplica,
  addCleanup,
}) => {
  const mailServer = await startMailServer();
  addCleanup(mailServer.stop);
  const settings = {
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'server@pozornik.example',
    TRIAGE_EMAIL: 'triage@pozornik.example',
  };
  const replicas = await Promise.all([1, 2].map(() => startReplica(installation, settings)));

  const responses = await Promise.all(
    replicas.flatMap(({ url }) =>
      Array.from({ length: 20 }, () => postReport(createClient(url), buildSubmission())),
    ),
  );
  await waitUntil('the outbox is empty', async () => {
    return (await queryDatabase(installation.databaseUrl, 'SELECT FROM mail_outbox')).length === 0;
  });
  await Promise.all(replicas.map(replica => replica.stop()));

  const mailedReferences = mailServer.messages.map(mail => /^Report (\S+)/m.exec(mail)?.[1]);
  expect(mailedReferences.sort()).toEqual(responses.map(({ data }) => data.reference).sort());
});
