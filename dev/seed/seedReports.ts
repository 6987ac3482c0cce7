import { createHash } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import type { Schemas } from '../../src/api/types';
import { reports, type DemoReport } from '../fixtures/reports';
import { createApiClient, readAsset } from './apiClient';

/** A UUID v4 that depends only on `key`, so that a repeated seed repeats its idempotency keys. */
function deriveUuid(key: string): string {
  const hex = createHash('sha256').update(key).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

async function seedReport(
  serverUrl: string,
  staffApi: AxiosInstance,
  { submission, photos = [], note, policeMessage, citizenMessage, reviewStatus }: DemoReport,
) {
  const localId = deriveUuid(JSON.stringify(submission));
  const buildMessage = (text: string) => ({ id: deriveUuid(localId + text), text });
  const citizenApi = createApiClient(`${serverUrl}/v1`, {
    'X-Install-Id': localId,
    Authorization: `Bearer ${localId}`,
  });

  const form = new FormData();
  form.append('report', JSON.stringify({ ...submission, local_id: localId }));
  for (const fileName of photos) form.append('photos', await readAsset(fileName));
  const { data } = await citizenApi.post<Schemas['ReportReceipt']>('/reports', form);

  const path = `/reports/${data.reference}`;
  if (note) await staffApi.post(`${path}/notes`, buildMessage(note));
  if (policeMessage) await staffApi.post(`${path}/messages`, buildMessage(policeMessage));
  if (citizenMessage) await citizenApi.post('/report-messages', buildMessage(citizenMessage));
  if (reviewStatus) {
    await staffApi.patch(path, { review_status: reviewStatus, assigned_to_me: true });
  }
}

export async function seedReports(serverUrl: string, staffApi: AxiosInstance): Promise<void> {
  for (const report of reports) await seedReport(serverUrl, staffApi, report);
}
