import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import type { Schemas } from './types';

type RequestErrorKind =
  'offline' | 'unreachable' | 'timeout' | 'rate_limited' | 'not_found' | 'rejected';

const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** The only error that the API client rejects with. */
export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    /** The server's error body, with `message` in the user's language. */
    readonly reply?: Schemas['Error'],
    readonly retryAfterMs?: number,
  ) {
    super(`request failed: kind=${kind} code=${reply?.code ?? 'none'}`);
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** The server's explanation of a refusal: its message, then the message of each field. */
export function formatErrorReply({ message, fields }: Schemas['Error']): string {
  return [message, ...Object.values(fields ?? {})].join(' ');
}

function isErrorReply(body: unknown): body is Schemas['Error'] {
  return isRecord(body) && typeof body.code === 'string' && typeof body.message === 'string';
}

function mapErrorResponse({ status, data, headers }: AxiosResponse<unknown>): RequestError {
  const reply = isErrorReply(data) ? data : undefined;
  if (status === 429) {
    const retryAfterMs = Number(headers['retry-after']) * 1000;
    return new RequestError('rate_limited', reply, retryAfterMs > 0 ? retryAfterMs : undefined);
  }
  if (!reply || (status >= 500 && reply.code !== 'dataset_not_imported')) {
    return new RequestError('unreachable');
  }
  return new RequestError(status === 404 ? 'not_found' : 'rejected', reply);
}

export function toRequestError(error: unknown, isOnline: boolean): RequestError {
  if (isAxiosError(error) && error.response) {
    return mapErrorResponse(error.response);
  }
  if (!isOnline) {
    return new RequestError('offline');
  }
  const isTimeout = isAxiosError(error) && TIMEOUT_CODES.includes(error.code);
  return new RequestError(isTimeout ? 'timeout' : 'unreachable');
}
