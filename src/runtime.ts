import { focusManager, onlineManager } from '@tanstack/react-query';
import { createApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { createPersistOptions } from './api/queryPersister';
import type { AppConfig } from './config/appConfig';
import type { Device, Unsubscribe } from './device/types';
import { createI18n } from './i18n/createI18n';
import { LANGUAGE_TAGS } from './i18n/language';
import type { PushServiceFactory } from './push/pushService';
import { syncPushTopics } from './push/syncPushTopics';
import { startReportQueue } from './reports/reportQueue';
import { syncReviews } from './reports/reportReview';
import { loadDeviceStateStore, watchDeviceState } from './stores/deviceStateStore';
import { createOverlayStore } from './stores/overlayStore';
import { loadReportsStore } from './stores/reportsStore';
import { loadSettingsStore } from './stores/settingsStore';

/** What an entry point hands to `App`. */
export interface AppDependencies {
  device: Device;
  config: AppConfig;
  createPushService: PushServiceFactory;
}

/** Builds the clients and stores from the phone's storage. It makes no request. */
export async function loadRuntime({ device, config, createPushService }: AppDependencies) {
  const [settingsStore, deviceStateStore, reportsStore] = await Promise.all([
    loadSettingsStore(device),
    loadDeviceStateStore(device),
    loadReportsStore(device),
  ]);
  const apiClient = createApiClient({
    apiUrl: config.apiUrl,
    getSettings: settingsStore.getState,
    isOnline: () => device.network.isOnline(),
  });
  return {
    device,
    config,
    apiClient,
    settingsStore,
    deviceStateStore,
    reportsStore,
    overlayStore: createOverlayStore(),
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(device.storage),
    i18n: createI18n(settingsStore.getState().language),
    pushService: createPushService({ apiClient, device }),
  };
}

export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;

function syncLanguage({ settingsStore, i18n, queryClient }: Runtime): Unsubscribe {
  return settingsStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void i18n.changeLanguage(LANGUAGE_TAGS[language]);
      // Query keys hold no language, so the old content stays visible until the new one arrives.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    }
  });
}

function syncQueryTriggers({ deviceStateStore }: Runtime): Unsubscribe {
  function applyDeviceState() {
    const { isOnline, isForeground } = deviceStateStore.getState();
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
  }
  applyDeviceState();
  return deviceStateStore.subscribe(applyDeviceState);
}

/** Starts the listeners and timers that run for as long as the app is mounted. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const stopFunctions = [
    watchDeviceState(runtime.device, runtime.deviceStateStore),
    syncLanguage(runtime),
    syncQueryTriggers(runtime),
    startReportQueue({ ...runtime, photoStorage: runtime.device.photoStorage }),
    syncReviews(runtime),
    syncPushTopics(runtime.pushService, runtime.settingsStore, runtime.deviceStateStore),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
