import { createApiClient } from '../src/api/client';
import { startReportQueue } from '../src/reports/reportQueue';
import { syncReviews } from '../src/reports/reportReview';
import { loadDeviceStateStore, watchDeviceState } from '../src/stores/deviceStateStore';
import { loadReportsStore } from '../src/stores/reportsStore';
import type { TestEnvironment } from './renderApp';

/** Runs the report store, queue and review sync without React. `stop` kills them. */
export async function startReportRuntime({ device }: TestEnvironment) {
  const reportsStore = await loadReportsStore(device);
  const deviceStateStore = await loadDeviceStateStore(device);
  const apiClient = createApiClient({
    apiUrl: 'https://api.example',
    getSettings: () => ({ language: 'english', installId: 'install-id' }),
    isOnline: device.network.isOnline,
  });
  const { photoStorage } = device;
  const dependencies = { reportsStore, deviceStateStore, apiClient, photoStorage };
  const stopFunctions = [
    watchDeviceState(device, deviceStateStore),
    startReportQueue(dependencies),
    syncReviews(dependencies),
  ];
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...dependencies,
    getReport: (localId: string) => reportsStore.getState().reports[localId],
    stop: () => stopFunctions.forEach(stop => stop()),
  };
}
