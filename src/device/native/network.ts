import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkState } from '../types';

const isOnlineState = ({ isConnected }: NetInfoState) => isConnected !== false;

export function createNetworkState(): NetworkState {
  // The default reachability probe contacts a third-party host. `configure` drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: () => NetInfo.refresh().then(isOnlineState, () => true),
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnlineState(state))),
  };
}
