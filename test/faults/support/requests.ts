import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as requestHttp, type ClientRequest, type IncomingMessage } from 'node:http';
import { request as requestHttps, type Agent } from 'node:https';
import axios, { type AxiosInstance } from 'axios';
import sharp from 'sharp';
import type { Schemas } from '../../../src/api/types';

export const MEBIBYTE = 1024 * 1024;

interface ClientOptions {
  agent?: Agent;
  installId?: string;
}

/** A client for the paths under `/v1` that resolves with every status. */
export function createClient(
  serverUrl: string,
  { agent, installId = randomUUID() }: ClientOptions = {},
): AxiosInstance {
  return axios.create({
    baseURL: `${serverUrl}/v1`,
    headers: { 'Accept-Language': 'en', 'X-Install-Id': installId },
    httpsAgent: agent,
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });
}

export function buildSubmission(text = 'The window of a parked van was broken.') {
  return { local_id: randomUUID(), kind: 'crime', text } satisfies Schemas['ReportSubmission'];
}

export function encodePhoto(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

export function toBlob(content: Buffer): Blob {
  return new Blob([new Uint8Array(content)]);
}

export function buildReportForm(submission: object, photos: Buffer[] = []): FormData {
  const form = new FormData();
  form.append('report', JSON.stringify(submission));
  photos.forEach(photo => form.append('photos', toBlob(photo)));
  return form;
}

export function postReport(client: AxiosInstance, submission: object, photos?: Buffer[]) {
  return client.post<Schemas['ReportReceipt']>('/reports', buildReportForm(submission, photos));
}

interface UploadOptions {
  method?: string;
  headers?: Record<string, string>;
  agent?: Agent;
}

/** Sends only the headers. The request emits `continue` when the receiver starts to read a body. */
export function announceUpload(
  url: string,
  byteCount: number,
  { method = 'POST', headers, agent }: UploadOptions = {},
): ClientRequest {
  const request = (url.startsWith('https:') ? requestHttps : requestHttp)(url, {
    method,
    agent,
    headers: { ...headers, 'Content-Length': byteCount, Expect: '100-continue' },
  });
  // Destroying an unfinished request emits an error, which `once` still reports to its caller.
  return request.on('error', () => undefined);
}

export async function waitForResponse(request: ClientRequest): Promise<IncomingMessage> {
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return response;
}

/** Sends half of `form` to `POST /v1/reports`, once the receiver has started to read it. */
export async function startReportUpload(
  serverUrl: string,
  form: FormData,
  { agent, installId = randomUUID() }: ClientOptions = {},
) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = { ...Object.fromEntries(encoded.headers), 'X-Install-Id': installId };
  const request = announceUpload(`${serverUrl}/v1/reports`, body.length, { headers, agent });
  await once(request, 'continue');
  const middleIndex = Math.floor(body.length / 2);
  await new Promise(resolve => request.write(body.subarray(0, middleIndex), resolve));
  return {
    finish: () => waitForResponse(request.end(body.subarray(middleIndex))),
    abort: () => request.destroy(),
  };
}
