import { useSyncExternalStore } from 'react';
import type { Schemas } from '../../../src/api/types';

// sessionStorage, so that closing the tab on a shared computer ends the session.
const STORAGE_KEY = 'pozornik.session';

type Session = Schemas['Session'];

interface SessionState {
  session: Session | null;
  /** The server refused the token, and requests are waiting for a new one. */
  isExpired: boolean;
}

function readStoredSession(): Session | null {
  try {
    return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as Session | null;
  } catch {
    return null;
  }
}

let state: SessionState = { session: readStoredSession(), isExpired: false };
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function setState(nextState: SessionState) {
  state = nextState;
  listeners.forEach(listener => listener());
}

export function getSession(): Session | null {
  return state.session;
}

export function setSession(session: Session | null) {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  setState({ session, isExpired: false });
}

/** Marks the session as expired, and resolves at the next sign-in or sign-out. */
export function waitForSessionRenewal(): Promise<void> {
  setState({ ...state, isExpired: true });
  return new Promise(resolve => {
    const unsubscribe = subscribe(() => {
      if (!state.isExpired) {
        unsubscribe();
        resolve();
      }
    });
  });
}

export function useSession() {
  const { session, isExpired } = useSyncExternalStore(subscribe, () => state);
  return { account: session?.account, roles: session?.account.roles ?? [], isExpired };
}
