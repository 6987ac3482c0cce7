import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { getDatasetPath } from '../../dev/fixtures/datasets';
import { sampleInputs } from '../../dev/fixtures/sampleInputs';
import { ASSETS_DIRECTORY } from '../../dev/paths';
import { seedAccounts } from '../../dev/seed/seedAccounts';
import { runCommand } from '../../dev/stack/commands';
import { queryDatabase } from '../../dev/stack/database';
import { runServerCommand, type Installation } from '../../dev/stack/serverProcess';
import { expect, test } from './support/faultTest';
import { readFiles } from './support/files';
import type { NginxProcess } from './support/nginxProcess';
import {
  buildReportForm,
  buildSubmission,
  createClient,
  encodePhoto,
  MEBIBYTE,
  postReport,
  startReportUpload,
} from './support/requests';

const CLIENT_ADDRESS = '127.83.41.207';
const INSTALL_ID = 'c0a8f3e1-7b52-4d96-a1e4-5f20b9d7c683';
const REPORT_WORD = 'Zelenkovac';
const REPORT_TEXT = `A kiosk in ${REPORT_WORD} was broken into at night.`;
const CONTACT_PHONE = '065987123';
const { violation, invalidDocument } = sampleInputs;

test.use({ serverSettings: { CHECKS_PER_HOUR: '5' } });

/** Returns the values that `content` holds in any letter case, without dashes, or as `bytea`. */
function findValues(content: string, values: string[]): string[] {
  const foldedContent = content.toLowerCase();
  return values.filter(value =>
    [value, value.replaceAll('-', ''), Buffer.from(value).toString('hex')].some(spelling =>
      foldedContent.includes(spelling.toLowerCase()),
    ),
  );
}

async function requireStatus(expected: number, request: Promise<AxiosResponse>) {
  const response = await request;
  expect(response.status, response.config.url).toBe(expected);
  return response;
}

async function importDatasets(installation: Installation) {
  for (const name of ['violations', 'invalid-documents'] as const) {
    const options = name === 'violations' ? ['--photos', ASSETS_DIRECTORY] : [];
    await runServerCommand(installation, ['import', ...options, name, getDatasetPath(name)]);
  }
}

async function sendAcceptedRequests(client: AxiosInstance, staffAuthorization: unknown) {
  const submission = { ...buildSubmission(REPORT_TEXT), contact: { phone: CONTACT_PHONE } };
  const { data } = await requireStatus(201, postReport(client, submission, [await encodePhoto()]));
  const author = { headers: { Authorization: `Bearer ${submission.local_id}` } };
  const staff = { headers: { Authorization: String(staffAuthorization) } };
  const message = { id: randomUUID(), text: REPORT_TEXT };
  await requireStatus(200, client.get('/report-status', author));
  await requireStatus(201, client.post('/report-messages', message, author));
  await requireStatus(200, client.post('/checks/violation', violation));
  await requireStatus(200, client.post('/checks/document', invalidDocument));
  await requireStatus(200, client.get(`/staff/reports?q=${REPORT_WORD}`, staff));
  await requireStatus(200, client.get(`/staff/reports/${data.reference}`, staff));
  return { reference: data.reference, localId: submission.local_id };
}

async function sendRefusedRequests(client: AxiosInstance) {
  const oversizedPhoto = Buffer.concat([await encodePhoto()], 10 * MEBIBYTE + 1);
  const oversizedHeader = { headers: { Cookie: REPORT_TEXT.repeat(200) } };
  const oversizedCheck = { ...violation, padding: ' '.repeat(MEBIBYTE) };
  await requireStatus(422, postReport(client, buildSubmission(REPORT_WORD)));
  await requireStatus(400, postReport(client, { ...buildSubmission(), lat: REPORT_TEXT }));
  await requireStatus(413, postReport(client, buildSubmission(REPORT_TEXT), [oversizedPhoto]));
  await requireStatus(413, client.post(`/checks/violation?q=${REPORT_WORD}`, oversizedCheck));
  await requireStatus(400, client.get(`/faq?q=${REPORT_WORD}`, oversizedHeader));
  await requireStatus(404, client.post('/checks/violation', { ...violation, ref: 'RK000000' }));
  await requireStatus(404, client.get(`/${violation.plate}`));
}

async function sendBrokenConnections(client: AxiosInstance, nginx: NginxProcess) {
  const form = buildReportForm(buildSubmission(REPORT_TEXT), [await encodePhoto(2048, 1536)]);
  const agent = nginx.createAgent(CLIENT_ADDRESS);
  (await startReportUpload(nginx.url, form, { agent, installId: INSTALL_ID })).abort();

  const untrustingAgent = new HttpsAgent({ localAddress: CLIENT_ADDRESS });
  await expect(client.get('/faq', { httpsAgent: untrustingAgent })).rejects.toThrow('self-signed');

  const httpAgent = new HttpAgent({ localAddress: CLIENT_ADDRESS });
  await requireStatus(400, client.get(nginx.url.replace('https:', 'http:'), { httpAgent }));
}

/** PostgreSQL's error for a failed check constraint quotes the whole row. */
async function sendRequestsToBrokenDatabase(client: AxiosInstance, { databaseUrl }: Installation) {
  await queryDatabase(
    databaseUrl,
    `ALTER TABLE reports ADD CHECK (false) NOT VALID;
     ALTER TABLE violations RENAME TO renamed_violations;
     ALTER TABLE invalid_documents RENAME TO renamed_documents`,
  );
  await requireStatus(500, postReport(client, buildSubmission(REPORT_TEXT)));
  await requireStatus(500, client.post('/checks/violation', violation));
  await requireStatus(500, client.post('/checks/document', invalidDocument));
}

test('leaves no identifier in storage and no personal data in a log', async ({
  installation,
  replicas,
  nginx,
}) => {
  const staffApi = await seedAccounts(installation, replicas[0].url);
  await importDatasets(installation);
  const agent = nginx.createAgent(CLIENT_ADDRESS);
  const client = createClient(nginx.url, { agent, installId: INSTALL_ID });

  const report = await sendAcceptedRequests(client, staffApi.defaults.headers.Authorization);
  await sendRefusedRequests(client);
  await sendBrokenConnections(client, nginx);
  await sendRequestsToBrokenDatabase(client, installation);
  await requireStatus(429, client.post('/checks/document', invalidDocument));
  await Promise.all(replicas.map(replica => replica.stop()));
  await requireStatus(502, client.get(`/staff/reports/${report.reference}?q=${REPORT_WORD}`));
  await nginx.stop();

  const identifiers = [CLIENT_ADDRESS, INSTALL_ID, report.localId];
  const content = [REPORT_WORD, CONTACT_PHONE, report.reference, invalidDocument.doc_number];
  const personalData = [...identifiers, ...content, violation.plate, violation.ref];
  const dump = await runCommand('pg_dump', [installation.databaseUrl]);
  const serverLog = await readFile(replicas[0].logPath, 'utf8');
  const proxyLogs = await readFiles(nginx.logDirectory);
  // These three show that each source was read and that findValues can match.
  expect(findValues(dump, content)).toEqual(content);
  expect(serverLog).toContain('"status":500');
  expect(proxyLogs).toContain('"status":"502"');

  expect(findValues(dump, identifiers)).toEqual([]);
  expect(findValues(await readFiles(installation.dataDirectory), identifiers)).toEqual([]);
  expect(findValues(serverLog, personalData)).toEqual([]);
  expect(findValues(proxyLogs, personalData)).toEqual([]);
});
