import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../types';

/** iOS reports `inactive` under a permission prompt or Control Center, where the app still runs. */
const isForegroundState = (state: AppStateStatus) => state !== 'background';

export const lifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
