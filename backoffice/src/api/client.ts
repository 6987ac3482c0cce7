import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Schemas } from '../../../src/api/types';
import { languageTag, t } from '../i18n';
import { ApiError } from './ApiError';
import { getSession, waitForSessionRenewal } from './session';

const DEFAULT_TIMEOUT_MS = 40_000;

const client = axios.create({
  baseURL: '/v1/staff',
  timeout: DEFAULT_TIMEOUT_MS,
  params: { script: 'latin' },
  headers: { 'Accept-Language': languageTag },
});

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<Schemas['ImportError']> | null>(error)
    ? error.response
    : undefined;
  if (response?.data?.code && response.data.message) {
    return new ApiError({
      ...response.data,
      code: response.data.code,
      message: response.data.message,
    });
  }
  // A proxy's own replies are not JSON.
  return response?.status === 413
    ? new ApiError({ code: 'too_large', message: t('error.too_large') })
    : new ApiError({ code: 'unreachable', message: t('error.unreachable') });
}

export async function sendPublicRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    return (await client.request<Body>(config)).data;
  } catch (error) {
    throw toApiError(error);
  }
}

/**
 * Sends a request with the session's token. After a 401 it waits until the same account signs in
 * again and then repeats the request, so that an expired session loses no input.
 */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const session = getSession();
  try {
    const headers = { ...config.headers, Authorization: `Bearer ${session?.token}` };
    return (await client.request<Body>({ ...config, headers })).data;
  } catch (error) {
    if (session && isAxiosError(error) && error.response?.status === 401) {
      if (getSession()?.token === session.token) {
        await waitForSessionRenewal();
      }
      if (getSession()?.account.id === session.account.id) {
        return sendRequest(config);
      }
    }
    throw toApiError(error);
  }
}
