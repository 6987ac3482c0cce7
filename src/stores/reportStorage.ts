import type { Device } from '../device/types';
import { listPhotoFiles, reportSchema, type Report } from './reportRecord';
import { readRecord } from './storedRecord';

const KEY_PREFIX = 'report:';

export type ReportStorageDevice = Pick<Device, 'storage' | 'photoStorage'>;

export function getReportKey(localId: string): string {
  return KEY_PREFIX + localId;
}

/** An unreadable record is only counted, and stays in storage for a version that can read it. */
async function readReports({ storage }: ReportStorageDevice) {
  const keys = await storage.getAllKeys().catch(() => null);
  const records = await Promise.all(
    (keys ?? [])
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => readRecord(storage, key, reportSchema)),
  );
  const reports = records.filter(record => record !== null);
  return { reports, hasUnreadableReports: !keys || reports.length < records.length };
}

/** One storage key per report. A photo file lasts as long as the stored record that needs it. */
export async function openReportStorage(device: ReportStorageDevice) {
  const { storage, photoStorage } = device;
  const { reports, hasUnreadableReports } = await readReports(device);
  const storedReports = new Map<string, Report | undefined>(
    reports.map(report => [report.localId, report]),
  );

  /** A file that cannot be deleted now is an orphan, which the next launch deletes. */
  async function deletePhotosExcept(fileNames: string[], neededFileNames: string[]) {
    const unneeded = fileNames.filter(fileName => !neededFileNames.includes(fileName));
    await Promise.allSettled(unneeded.map(fileName => photoStorage.deletePhoto(fileName)));
  }

  /** Removes the record when `report` is undefined. Calls for one `localId` must not overlap. */
  async function writeReport(localId: string, report: Report | undefined): Promise<void> {
    const previous = storedReports.get(localId);
    if (report === previous) {
      return;
    }
    const key = getReportKey(localId);
    await (report ? storage.setItem(key, JSON.stringify(report)) : storage.removeItem(key));
    storedReports.set(localId, report);
    await deletePhotosExcept(listPhotoFiles(previous), listPhotoFiles(report));
  }

  // Any file could belong to an unreadable record.
  if (!hasUnreadableReports) {
    const fileNames = await photoStorage.listPhotos().catch(() => []);
    await deletePhotosExcept(fileNames, reports.flatMap(listPhotoFiles));
  }
  return { reports, hasUnreadableReports, writeReport };
}
