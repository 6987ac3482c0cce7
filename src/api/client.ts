import axios, { type AxiosInstance } from 'axios';
import type { Language } from '../i18n/language';
import { toRequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The routes that are rate-limited per install. No other request identifies the phone. */
const RATE_LIMITED_PATH = /^\/(checks\/.+|reports|services\/.+\/lookup)$/;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  apiUrl: string;
  getSettings: () => { language: Language; installId: string };
  isOnline: () => Promise<boolean>;
}

export function createApiClient({ apiUrl, getSettings, isOnline }: ApiClientOptions): ApiClient {
  const client = axios.create({ baseURL: `${apiUrl}/v1`, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use(request => {
    const { language, installId } = getSettings();
    const script = language === 'cyrillic' ? 'cyrillic' : 'latin';
    request.params = { ...(request.params as object | undefined), script };
    request.headers.set('Accept-Language', language === 'english' ? 'en' : 'sr');
    if (RATE_LIMITED_PATH.test(request.url ?? '')) {
      request.headers.set('X-Install-Id', installId);
    }
    return request;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    throw toRequestError(error, await isOnline());
  });

  return client;
}
