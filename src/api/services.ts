import * as v from 'valibot';
import type { ApiClient } from './client';
import type { ContentResource } from './content';
import { requireValidBody } from './requestError';
import type { Schemas } from './types';

/** Only the envelope is checked here; `parseRegistry` reads each group and service on its own. */
export const registryResource: ContentResource<{ groups: unknown[] }> = {
  path: '/services',
  isValid: body => Array.isArray(body.groups),
  isAlwaysRevalidated: true,
};

const lookupResultSchema = v.object({
  result_values: v.array(v.object({ label: v.string(), value: v.string() })),
  list_updated_at: v.pipe(v.string(), v.isoTimestamp()),
});

export async function lookUpRow(
  client: ApiClient,
  serviceId: string,
  answers: Schemas['Answers'],
): Promise<Schemas['LookupResult']> {
  const path = `/services/${encodeURIComponent(serviceId)}/lookup`;
  const response = await client.post<unknown>(path, { answers });
  return requireValidBody(response.data, body => v.is(lookupResultSchema, body));
}
