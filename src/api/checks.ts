import type { ApiClient } from './client';
import { requireValidBody } from './requestError';
import type { Schemas } from './types';

export async function checkViolation(
  client: ApiClient,
  request: Schemas['ViolationCheckRequest'],
): Promise<Schemas['Violation']> {
  const { data } = await client.post<unknown>('/checks/violation', request);
  return requireValidBody(data, body => typeof body.occurred_at === 'string');
}

export async function checkDocument(
  client: ApiClient,
  request: Schemas['DocumentCheckRequest'],
): Promise<Schemas['DocumentCheckResult']> {
  const { data } = await client.post<unknown>('/checks/document', request);
  return requireValidBody(data, body => typeof body.invalid === 'boolean');
}
