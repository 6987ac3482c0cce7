import { buildReport, storeReports } from './builders/reports';
import type { FakeServer } from './fakes/startFakeServer';
import { createEnvironment } from './renderApp';
import { startReportRuntime } from './startReportRuntime';

export const ROUTE = 'POST /reports';
export const PHOTOS = ['a.jpg', 'b.jpg'];

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Launches the queue with `report` in storage, and a server that answers with `reply`. */
export async function startQueue(
  reply: Parameters<FakeServer['setReply']>[1],
  report = buildReport({ values: { photos: PHOTOS } }),
  environment = createEnvironment(),
) {
  storeReports(environment.device, report);
  environment.server.setReply(ROUTE, reply);
  const runtime = await startReportRuntime(environment);
  return {
    ...environment,
    runtime,
    report,
    store: runtime.reportsStore,
    getReport: () => runtime.getReport(report.localId),
    countRequests: () => environment.server.getRequests(ROUTE).length,
  };
}

export function createOfflineEnvironment() {
  const environment = createEnvironment();
  environment.device.network.setOnline(false);
  return environment;
}
