import * as v from 'valibot';
import type { ApiClient } from './client';
import { parseBody, timestampSchema } from './responseBody';
import type { Schemas } from './types';

const referenceSchema = v.pipe(v.string(), v.regex(/^R-\d{4}-\d{6}$/));
const receiptSchema = v.object({ reference: referenceSchema });
const reviewStatusSchema = v.picklist(['received', 'in_review', 'closed']);

const messageSchema = v.object({
  id: v.string(),
  author: v.picklist(['police', 'citizen']),
  text: v.string(),
  created_at: timestampSchema,
});

export const reportStatusSchema = v.object({
  reference: referenceSchema,
  review_status: reviewStatusSchema,
  status_history: v.array(v.object({ status: reviewStatusSchema, changed_at: timestampSchema })),
  messages: v.array(messageSchema),
}) satisfies v.GenericSchema<Schemas['ReportStatus']>;

function buildAuthorization(localId: string) {
  return { headers: { Authorization: `Bearer ${localId}` } };
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Resolves with the reference. It has no timeout of its own: the caller aborts a stalled upload. */
export async function postReport(
  client: ApiClient,
  formData: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const { data } = await client.post<unknown>('/reports', formData, {
    signal,
    timeout: 0,
    validateStatus: status => status === 200 || status === 201,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return parseBody(receiptSchema, data).reference;
}

export async function fetchReportStatus(
  client: ApiClient,
  localId: string,
): Promise<Schemas['ReportStatus']> {
  const { data } = await client.get<unknown>('/report-status', buildAuthorization(localId));
  return parseBody(reportStatusSchema, data);
}

export async function postReportMessage(
  client: ApiClient,
  localId: string,
  message: Schemas['MessageInput'],
): Promise<Schemas['ReportStatus']> {
  const { data } = await client.post<unknown>(
    '/report-messages',
    message,
    buildAuthorization(localId),
  );
  return parseBody(reportStatusSchema, data);
}
