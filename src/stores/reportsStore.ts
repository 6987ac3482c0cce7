import { createStore } from 'zustand/vanilla';
import type { RequestError } from '../api/requestError';
import type { Report } from './reportRecord';
import { openReportStorage, type ReportStorageDevice } from './reportStorage';

/** Each action resolves with whether its change reached storage, and never rejects. */
export interface ReportsState {
  reports: Record<string, Report>;
  hasUnreadableReports: boolean;
  /** By `localId`: true while the report's last write has failed. */
  writeFailures: Record<string, boolean>;
  /** From 0 to 1, for the one report that is `sending`. */
  uploadFraction: number;
  /** By reply id: the request in flight, or the error of the last one. */
  replyAttempts: Record<string, 'sending' | RequestError>;
  /** Applies the change at once, and keeps it in memory when the write fails. */
  saveReport: (report: Report) => Promise<boolean>;
  /** `saveReport` with the changes to the current report. A deleted report stays deleted. */
  updateReport: (
    localId: string,
    getChanges: (report: Report) => Partial<Report>,
  ) => Promise<boolean>;
  /** Applies the change only after it has been stored. */
  commitReport: (report: Report) => Promise<boolean>;
  /** Puts the report back when its record cannot be removed. */
  removeReport: (localId: string) => Promise<boolean>;
}

export async function loadReportsStore(device: ReportStorageDevice) {
  const { reports, hasUnreadableReports, writeReport } = await openReportStorage(device);
  const lastWrites = new Map<string, Promise<boolean>>();

  return createStore<ReportsState>((set, get) => {
    function setReport(report: Report) {
      set({ reports: { ...get().reports, [report.localId]: report } });
    }

    /** Runs `write` after the earlier writes of the same report, and records its outcome. */
    function enqueueWrite(localId: string, write: () => Promise<void>): Promise<boolean> {
      const result = Promise.resolve(lastWrites.get(localId))
        .then(write)
        .then(
          () => true,
          () => false,
        )
        .then(isStored => {
          set({ writeFailures: { ...get().writeFailures, [localId]: !isStored } });
          return isStored;
        });
      lastWrites.set(localId, result);
      return result;
    }

    /** Reads the report when the write starts, so a burst of edits costs one write. */
    function storeCurrentState(localId: string): Promise<boolean> {
      return enqueueWrite(localId, () => writeReport(localId, get().reports[localId]));
    }

    return {
      reports: Object.fromEntries(reports.map(report => [report.localId, report])),
      hasUnreadableReports,
      writeFailures: {},
      uploadFraction: 0,
      replyAttempts: {},
      saveReport: report => {
        setReport(report);
        return storeCurrentState(report.localId);
      },
      updateReport: async (localId, getChanges) => {
        const report = get().reports[localId];
        return report ? get().saveReport({ ...report, ...getChanges(report) }) : false;
      },
      commitReport: report =>
        enqueueWrite(report.localId, async () => {
          await writeReport(report.localId, report);
          setReport(report);
        }),
      removeReport: async localId => {
        const { [localId]: removed, ...remaining } = get().reports;
        set({ reports: remaining });
        const isRemoved = await storeCurrentState(localId);
        if (!isRemoved && removed && !get().reports[localId]) {
          setReport(removed);
        }
        return isRemoved;
      },
    };
  });
}

export type ReportsStore = Awaited<ReturnType<typeof loadReportsStore>>;
