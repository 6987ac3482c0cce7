import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { waitUntil } from '../../../dev/stack/polling';
import { createApiClient } from '../../../src/api/client';
import { saveDraft, submitDraft } from '../../../src/reports/reportActions';
import { createDraft } from '../../../src/reports/reportContent';
import { startReportQueue } from '../../../src/reports/reportQueue';
import type { DeviceState } from '../../../src/stores/deviceStateStore';
import { loadReportsStore } from '../../../src/stores/reportsStore';
import { createFakePhotoStorage } from '../../fakes/createFakePhotos';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import { encodePhoto, toBlob } from './requests';
import { hashLocalId, sortReports, type DeliveredReport } from './storedReports';

const REPORTS_PER_PHONE = 50;
const PHOTO_REPORT_INTERVAL = 5;
const MAX_BACKOFF_MS = 250;
const DELIVERY_TIMEOUT_MS = 150_000;

/** One to three photos for every fifth report. The size identifies a photo after re-encoding. */
function listPhotoSizes(reportIndex: number): string[] {
  const photoCount = reportIndex % PHOTO_REPORT_INTERVAL === 0 ? (reportIndex % 3) + 1 : 0;
  return Array.from({ length: photoCount }, (_, index) => `${reportIndex + 64}x${index + 48}`);
}

/** A photo's file name is its size, as in `64x48`. */
function createPhotoStorage() {
  return {
    ...createFakePhotoStorage(),
    async appendPhoto(formData: FormData, partName: string, fileName: string) {
      const [width, height] = fileName.split('x').map(Number);
      formData.append(partName, toBlob(await encodePhoto(width, height)));
    },
  };
}

/** The app's own store, queue and API client on in-memory storage, with reports queued offline. */
async function createPhone(apiUrl: string, firstReportIndex: number) {
  const photoStorage = createPhotoStorage();
  const reportsStore = await loadReportsStore({ storage: createFakeStorage(), photoStorage });
  for (let index = firstReportIndex; index < firstReportIndex + REPORTS_PER_PHONE; index++) {
    const draft = createDraft({ kind: 'crime' });
    const photos = listPhotoSizes(index);
    photos.forEach(name =>
      photoStorage.files.set(name, { sourceUri: '', maxEdgePx: 0, quality: 1 }),
    );
    const text = `The window of parked van number ${index} was broken.`;
    await saveDraft(reportsStore, draft, { ...draft.values, text, photos });
    await submitDraft(reportsStore, draft);
  }

  const settings = { language: 'english', installId: randomUUID() } as const;
  const apiClient = createApiClient({
    apiUrl,
    getSettings: () => settings,
    isOnline: () => Promise.resolve(true),
  });
  apiClient.defaults.proxy = false;
  const deviceStateStore = createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    isReducedMotion: false,
    position: null,
  }));
  return { reportsStore, deviceStateStore, apiClient, photoStorage };
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

function listPhoneReports({ reportsStore }: Phone) {
  return Object.values(reportsStore.getState().reports);
}

/** Stands in for the passing of time, since the real backoff grows to five minutes. */
function expireBackoffDelays(phone: Phone) {
  const { updateReport } = phone.reportsStore.getState();
  listPhoneReports(phone)
    .filter(({ status, nextAttemptAt }) => status === 'queued' && nextAttemptAt > 0)
    .forEach(({ localId }) => void updateReport(localId, () => ({ nextAttemptAt: 0 })));
}

/** Starts sending `reportCount` reports to `apiUrl`, from one phone per 50 reports. */
export async function startPhones(apiUrl: string, reportCount: number) {
  const phones = await Promise.all(
    Array.from({ length: reportCount / REPORTS_PER_PHONE }, (_, index) =>
      createPhone(apiUrl, index * REPORTS_PER_PHONE),
    ),
  );
  const stopFunctions = phones.map(startReportQueue);
  const backoffTimer = setInterval(() => phones.forEach(expireBackoffDelays), MAX_BACKOFF_MS);
  const listReports = () => phones.flatMap(listPhoneReports);

  /** The reports that the phones show as sent, in the format of `readStoredReports`. */
  function listSentReports(): DeliveredReport[] {
    return sortReports(
      listReports().flatMap(({ localId, receipt, values: { text, photos } }) =>
        receipt
          ? {
              reference: receipt.reference,
              localIdHash: hashLocalId(localId),
              text,
              photoSizes: photos,
            }
          : [],
      ),
    );
  }

  function countSentReports(): number {
    const failedReport = listReports().find(({ status }) => status === 'failed');
    if (failedReport) {
      throw new Error(`A report failed with ${JSON.stringify(failedReport.deliveryError)}.`);
    }
    return listReports().filter(({ status }) => status === 'sent').length;
  }

  return {
    listReports,
    listSentReports,
    waitUntilSent: (sentCount: number) =>
      waitUntil(
        `${sentCount} reports are sent`,
        () => countSentReports() >= sentCount,
        DELIVERY_TIMEOUT_MS,
      ),
    stop: () => {
      clearInterval(backoffTimer);
      stopFunctions.forEach(stopQueue => stopQueue());
    },
  };
}
