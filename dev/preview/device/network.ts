import type { NetworkState } from '../../../src/device/types';

export const network: NetworkState = {
  isOnline: () => Promise.resolve(navigator.onLine),
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
