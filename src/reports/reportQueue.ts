import type { ApiClient } from '../api/client';
import type { PhotoStorage, Unsubscribe } from '../device/types';
import type { DeviceState, DeviceStateStore } from '../stores/deviceStateStore';
import type { Report } from '../stores/reportRecord';
import type { ReportsStore } from '../stores/reportsStore';
import { createTimer } from './createTimer';
import { deliverReport, type DeliveryOutcome } from './deliverReport';
import { getOutcomeChanges, getRemainingDelayMs } from './deliveryTransitions';

/** Counted from the last upload progress, since three photos can take minutes on a slow link. */
const STALL_TIMEOUT_MS = 30_000;

interface ReportQueueDependencies {
  reportsStore: ReportsStore;
  deviceStateStore: DeviceStateStore;
  apiClient: ApiClient;
  photoStorage: PhotoStorage;
}

interface Attempt {
  localId: string;
  controller: AbortController;
}

/** Sends queued reports one at a time, oldest first, while the app is online and in the foreground. */
export function startReportQueue(dependencies: ReportQueueDependencies): Unsubscribe {
  const { reportsStore, deviceStateStore, apiClient, photoStorage } = dependencies;
  const { updateReport } = reportsStore.getState();
  let activeAttempt: Attempt | null = null;
  const stallTimer = createTimer();
  const backoffTimer = createTimer();

  function listReports(status: Report['status']): Report[] {
    return Object.values(reportsStore.getState().reports)
      .filter(report => report.status === status)
      .sort((first, second) => first.editedAt - second.editedAt);
  }

  function applyOutcome(localId: string, outcome: DeliveryOutcome) {
    void updateReport(localId, report => getOutcomeChanges(report, outcome));
  }

  function abortActiveAttempt() {
    stallTimer.cancel();
    activeAttempt?.controller.abort();
    activeAttempt = null;
  }

  /** Only the first outcome of an attempt counts. */
  function finishAttempt(attempt: Attempt | null, outcome: DeliveryOutcome) {
    if (attempt && attempt === activeAttempt) {
      abortActiveAttempt();
      applyOutcome(attempt.localId, outcome);
      sendNextReport();
    }
  }

  function restartStallTimer(attempt: Attempt) {
    if (deviceStateStore.getState().isForeground) {
      stallTimer.start(STALL_TIMEOUT_MS, () => finishAttempt(attempt, { type: 'unconfirmed' }));
    }
  }

  async function sendReport(report: Report) {
    const attempt = { localId: report.localId, controller: new AbortController() };
    activeAttempt = attempt;
    restartStallTimer(attempt);
    reportsStore.setState({ uploadFraction: 0 });
    // A failed write does not stop the attempt: the stored record already holds the report part.
    await updateReport(report.localId, () => ({ status: 'sending', wasAttempted: true }));
    const outcome = await deliverReport(report, {
      apiClient,
      photoStorage,
      signal: attempt.controller.signal,
      onProgress: uploadFraction => {
        if (attempt === activeAttempt) {
          restartStallTimer(attempt);
          reportsStore.setState({ uploadFraction });
        }
      },
    });
    finishAttempt(attempt, outcome);
  }

  function sendNextReport() {
    backoffTimer.cancel();
    const { isOnline, isForeground } = deviceStateStore.getState();
    if (activeAttempt || !isOnline || !isForeground) {
      return;
    }
    const queuedReports = listReports('queued');
    const dueReport = queuedReports.find(report => getRemainingDelayMs(report) === 0);
    if (dueReport) {
      void sendReport(dueReport);
    } else if (queuedReports.length > 0) {
      backoffTimer.start(Math.min(...queuedReports.map(getRemainingDelayMs)), sendNextReport);
    }
  }

  function handleDeviceState({ isOnline, isForeground }: DeviceState, previous: DeviceState) {
    if (isForeground && !previous.isForeground) {
      finishAttempt(activeAttempt, { type: 'interrupted' });
    } else if (!isOnline) {
      finishAttempt(activeAttempt, { type: 'unreachable' });
    } else if (!isForeground) {
      // The request may still finish in the background, but that time is not a stall.
      stallTimer.cancel();
    }
    sendNextReport();
  }

  listReports('sending').forEach(({ localId }) => applyOutcome(localId, { type: 'interrupted' }));
  const unsubscribeReports = reportsStore.subscribe(sendNextReport);
  const unsubscribeDeviceState = deviceStateStore.subscribe(handleDeviceState);
  sendNextReport();

  return () => {
    unsubscribeReports();
    unsubscribeDeviceState();
    backoffTimer.cancel();
    abortActiveAttempt();
  };
}
