import { useEffect } from 'react';
import { setSession } from '../api/session';

export const SIGN_OUT_PATH = '/sign-out';

/**
 * Signing out is a navigation, so a form with unsaved input asks before the session ends. The
 * reload then drops every report from memory.
 */
export function SignOutPage() {
  useEffect(() => {
    setSession(null);
    location.replace(import.meta.env.BASE_URL);
  }, []);
  return null;
}
