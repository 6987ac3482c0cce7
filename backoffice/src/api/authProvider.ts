import type { AuthProvider } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { canAccessResource } from './access';
import { sendPublicRequest, sendRequest } from './client';
import { getSession, setSession } from './session';

export async function signIn(credentials: Schemas['Credentials']) {
  setSession(await sendPublicRequest({ method: 'POST', url: '/sessions', data: credentials }));
}

/** Reads the account again, since an admin may have changed its roles. */
export async function refreshAccount(): Promise<Schemas['StaffAccount']> {
  const account = await sendRequest<Schemas['StaffAccount']>({ url: '/me' });
  const session = getSession();
  if (session?.account.id === account.id && session.account.revision !== account.revision) {
    setSession({ ...session, account });
  }
  return account;
}

export const authProvider: AuthProvider = {
  login: signIn,
  logout: () => Promise.resolve(setSession(null)),
  checkAuth: () =>
    getSession()
      ? Promise.resolve()
      : // react-admin shows no notification for `message: false`.
        Promise.reject(Object.assign(new Error(), { message: false })),
  // sendRequest handles a 401 without leaving the page.
  checkError: () => Promise.resolve(),
  canAccess: ({ resource }) =>
    Promise.resolve(canAccessResource(getSession()?.account.roles ?? [], resource)),
};
