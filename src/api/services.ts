import * as v from 'valibot';
import type { ApiClient } from './client';
import type { ContentResource } from './content';
import { parseBody, timestampSchema } from './responseBody';
import type { Schemas } from './types';

/** Only the envelope is checked here; `parseRegistry` reads each group and service on its own. */
export const registryResource: ContentResource<{ groups: unknown[] }> = {
  path: '/services',
  schema: v.object({ groups: v.array(v.unknown()) }),
  isAlwaysRevalidated: true,
};

const lookupResultSchema = v.object({
  result_values: v.array(v.object({ label: v.string(), value: v.string() })),
  list_updated_at: timestampSchema,
});

export async function lookUpRow(
  client: ApiClient,
  serviceId: string,
  answers: Schemas['Answers'],
): Promise<Schemas['LookupResult']> {
  const path = `/services/${encodeURIComponent(serviceId)}/lookup`;
  const response = await client.post<unknown>(path, { answers });
  return parseBody(lookupResultSchema, response.data);
}
