import { useCallback, useEffect, useState } from 'react';
import type { Permission, PermissionStatus } from '../device/types';
import { useIsScreenActive } from './useIsScreenActive';
import { useLinks } from './useLinks';

/** Tracks `permission` without prompting. `status` is null until the first check has finished. */
export function usePermission(permission: Permission) {
  const isScreenActive = useIsScreenActive();
  const { openAppSettings } = useLinks();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    permission.checkPermission().then(
      // Android's check reports a blocked permission as denied; only a request can tell.
      checked =>
        setStatus(known => (known === 'blocked' && checked === 'denied' ? known : checked)),
      () => setStatus('denied'),
    );
  }, [permission, isScreenActive]);

  const requestPermission = useCallback(async () => {
    const result = await permission.requestPermission().catch(() => 'denied' as const);
    setStatus(result);
    return result;
  }, [permission]);

  /** Prompts while the system still allows that; otherwise only its settings can change the status. */
  function requestOrOpenSettings() {
    if (status === 'granted' || status === 'blocked') {
      openAppSettings();
    } else {
      void requestPermission();
    }
  }

  return { status, requestPermission, requestOrOpenSettings };
}
