import { readFile } from 'node:fs/promises';
import path from 'node:path';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { Schemas } from '../../src/api/types';
import { TEST_PASSWORD, testAccounts, type TestAccountName } from '../fixtures/accounts';
import { ASSETS_DIRECTORY } from '../paths';

/** A client whose errors name the request and hold the server's reply. */
export function createApiClient(baseURL: string, headers?: Record<string, string>): AxiosInstance {
  const client = axios.create({
    baseURL,
    headers: { 'Accept-Language': 'en', ...headers },
    proxy: false,
  });
  client.interceptors.response.use(undefined, (error: Error) => {
    if (isAxiosError(error) && error.response) {
      const { config, status } = error.response;
      const reply = JSON.stringify(error.response.data);
      error.message = `${config.method?.toUpperCase()} ${config.url} returned ${status}: ${reply}`;
    }
    throw error;
  });
  return client;
}

/** Returns a client for the paths under `/v1/staff`. */
export async function signIn(serverUrl: string, name: TestAccountName): Promise<AxiosInstance> {
  const baseUrl = `${serverUrl}/v1/staff`;
  const { data } = await createApiClient(baseUrl).post<Schemas['Session']>('/sessions', {
    email: testAccounts[name].email,
    password: TEST_PASSWORD,
  });
  return createApiClient(baseUrl, { Authorization: `Bearer ${data.token}` });
}

/** Resolves with `undefined` when `request` fails with `status`. */
export async function ignoreStatus<T>(status: number, request: Promise<T>): Promise<T | undefined> {
  try {
    return await request;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === status) return undefined;
    throw error;
  }
}

export async function readAsset(fileName: string): Promise<File> {
  return new File([await readFile(path.join(ASSETS_DIRECTORY, fileName))], fileName);
}
