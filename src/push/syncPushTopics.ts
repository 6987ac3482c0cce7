import { ARTICLE_CATEGORIES } from '../api/articles';
import type { Unsubscribe } from '../device/types';
import type { DeviceStateStore } from '../stores/deviceStateStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { PushService } from './pushService';

export const SYNC_RETRY_MS = 60_000;

/** Applies the saved topic choices to `pushService`, and again later while it is unavailable. */
export function syncPushTopics(
  pushService: PushService,
  settingsStore: SettingsStore,
  deviceStateStore: DeviceStateStore,
): Unsubscribe {
  let hasUnappliedChoice = false;
  // Runs are chained, so that a slow subscribe cannot finish after a later unsubscribe.
  let lastRun = Promise.resolve();

  async function applyTopics() {
    const { pushTopics } = settingsStore.getState();
    const results = await Promise.allSettled(
      ARTICLE_CATEGORIES.map(topic =>
        pushTopics.includes(topic) ? pushService.subscribe(topic) : pushService.unsubscribe(topic),
      ),
    );
    hasUnappliedChoice = results.some(result => result.status === 'rejected');
  }

  function scheduleRun() {
    lastRun = lastRun.then(applyTopics);
  }

  scheduleRun();
  const retryInterval = setInterval(() => hasUnappliedChoice && scheduleRun(), SYNC_RETRY_MS);
  const unsubscribeSettings = settingsStore.subscribe(scheduleRun);
  const unsubscribeDeviceState = deviceStateStore.subscribe(scheduleRun);
  return () => {
    clearInterval(retryInterval);
    unsubscribeSettings();
    unsubscribeDeviceState();
  };
}
