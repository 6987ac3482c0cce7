import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/types';
import type { Runtime } from '../runtime';
import type { DeviceState } from '../stores/deviceStateStore';
import type { OverlayState } from '../stores/overlayStore';
import type { SettingsState } from '../stores/settingsStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export function useSettings<Value>(select: (state: SettingsState) => Value): Value {
  return useStore(useRuntime().settingsStore, select);
}

export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
  return useStore(useRuntime().deviceStateStore, select);
}

export function useOverlay<Value>(select: (state: OverlayState) => Value): Value {
  return useStore(useRuntime().overlayStore, select);
}
