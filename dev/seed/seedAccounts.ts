import type { AxiosInstance } from 'axios';
import type { Schemas } from '../../src/api/types';
import { TEST_PASSWORD, testAccounts } from '../fixtures/accounts';
import { runServerCommand, type Installation } from '../stack/serverProcess';
import { ignoreStatus, signIn } from './apiClient';

async function createFirstAccount(installation: Installation, serverUrl: string) {
  const { email, roles } = testAccounts.all;
  const args = ['create-account', '--email', email, '--roles', roles.join(',')];
  await runServerCommand(installation, args, `${TEST_PASSWORD}\n`);
  return signIn(serverUrl, 'all');
}

/** Creates the missing test logins, and returns a client signed in with every role. */
export async function seedAccounts(
  installation: Installation,
  serverUrl: string,
): Promise<AxiosInstance> {
  const staffApi =
    (await ignoreStatus(401, signIn(serverUrl, 'all'))) ??
    (await createFirstAccount(installation, serverUrl));
  const { data } = await staffApi.get<{ items: Schemas['StaffAccount'][] }>('/accounts?size=500');
  const existingEmails = new Set(data.items.map(({ email }) => email));
  await Promise.all(
    Object.values(testAccounts)
      .filter(({ email }) => !existingEmails.has(email))
      .map(account => staffApi.post('/accounts', { ...account, password: TEST_PASSWORD })),
  );
  return staffApi;
}
