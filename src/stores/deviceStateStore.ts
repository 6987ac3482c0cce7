import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinates, Device, Unsubscribe } from '../device/types';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  isReducedMotion: boolean;
  /** The position that distances are computed from. It is never stored or sent. */
  position: Coordinates | null;
}

export type DeviceStateStore = StoreApi<DeviceState>;

async function readDeviceState({ network, display, lifecycle }: Device) {
  const [isOnline, isReducedMotion] = await Promise.all([
    network.isOnline().catch(() => true),
    display.isReducedMotionEnabled().catch(() => false),
  ]);
  return { isOnline, isReducedMotion, isForeground: lifecycle.isForeground() };
}

export async function loadDeviceStateStore(device: Device): Promise<DeviceStateStore> {
  const state = await readDeviceState(device);
  return createStore<DeviceState>(() => ({ ...state, position: null }));
}

/** Keeps `store` current. No network event arrives in the background, so foreground reads afresh. */
export function watchDeviceState(device: Device, store: DeviceStateStore): Unsubscribe {
  const unsubscribeNetwork = device.network.subscribe(isOnline => store.setState({ isOnline }));
  const unsubscribeLifecycle = device.lifecycle.subscribe(isForeground => {
    if (isForeground) {
      void readDeviceState(device).then(store.setState);
    } else {
      store.setState({ isForeground });
    }
  });
  // The app can become active between `loadDeviceStateStore` and this subscription.
  store.setState({ isForeground: device.lifecycle.isForeground() });
  return () => {
    unsubscribeNetwork();
    unsubscribeLifecycle();
  };
}
