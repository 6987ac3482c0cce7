import type { AppLifecycle } from '../../../src/device/types';

const isForeground = () => document.visibilityState === 'visible';

export const lifecycle: AppLifecycle = {
  isForeground,
  subscribe(listener) {
    const notifyListener = () => listener(isForeground());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
