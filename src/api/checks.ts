import { fromByteArray } from 'base64-js';
import * as v from 'valibot';
import type { ApiClient } from './client';
import { dateSchema, parseBody, timestampSchema } from './responseBody';
import type { Schemas } from './types';

const PHOTO_TIMEOUT_MS = 120_000;

const photoTypeSchema = v.picklist(['image/jpeg', 'image/png']);

const violationSchema = v.object({
  ref: v.string(),
  plate: v.string(),
  occurred_at: timestampSchema,
  location_text: v.string(),
  speed_kmh: v.number(),
  limit_kmh: v.number(),
  photo_url: v.nullable(v.string()),
  fine_amount: v.nullish(v.number()),
  penalty_points: v.nullish(v.number()),
});

const documentResultSchema = v.pipe(
  v.object({
    doc_type: v.picklist(['id_card', 'passport', 'driving_licence', 'vehicle_registration']),
    doc_number: v.string(),
    invalid: v.boolean(),
    invalid_since: v.nullable(dateSchema),
    list_updated_at: timestampSchema,
  }),
  v.check(result => !result.invalid || result.invalid_since !== null),
);

export async function checkViolation(
  client: ApiClient,
  request: Schemas['ViolationCheckRequest'],
): Promise<Schemas['Violation']> {
  const { data } = await client.post<unknown>('/checks/violation', request);
  return parseBody(violationSchema, data);
}

/**
 * Resolves with a `data:` URI. Given the URL itself, Android's `Image` would write the photo to its
 * disk cache despite `Cache-Control: no-store`.
 */
export async function fetchViolationPhoto(client: ApiClient, url: string): Promise<string> {
  const { data, headers } = await client.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS,
  });
  const contentType = parseBody(photoTypeSchema, headers['content-type']);
  return `data:${contentType};base64,${fromByteArray(new Uint8Array(data))}`;
}

export async function checkDocument(
  client: ApiClient,
  request: Schemas['DocumentCheckRequest'],
): Promise<Schemas['DocumentCheckResult']> {
  const { data } = await client.post<unknown>('/checks/document', request);
  return parseBody(documentResultSchema, data);
}
