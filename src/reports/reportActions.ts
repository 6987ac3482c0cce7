import type { Schemas } from '../api/types';
import type { Report, ReportValues } from '../stores/reportRecord';
import type { ReportsStore } from '../stores/reportsStore';
import { buildReportPart, hasContent } from './reportContent';

// The citizen's transitions. Each resolves with false when the report's status does not allow it or
// the change could not be stored.

const QUEUED = { status: 'queued', retryCount: 0, nextAttemptAt: 0, deliveryError: null } as const;

/** Stores `values`, creating the record from `draft` if needed. An emptied draft is removed. */
export async function saveDraft(
  store: ReportsStore,
  draft: Report,
  values: ReportValues,
): Promise<boolean> {
  const { reports, saveReport, removeReport } = store.getState();
  const report = reports[draft.localId] ?? draft;
  if (report.status !== 'draft') {
    return false;
  }
  if (!hasContent(values) && !report.wasAttempted) {
    return removeReport(report.localId);
  }
  // The form mutates its values, so the store takes a copy.
  const copy = { ...values, photos: [...values.photos], answers: { ...values.answers } };
  return saveReport({ ...report, values: copy, editedAt: Date.now() });
}

/** The queue sees the report only once it is stored. `answers` are a service form's final values. */
export async function submitDraft(
  store: ReportsStore,
  draft: Report,
  answers?: Schemas['Answers'],
): Promise<boolean> {
  const { reports, commitReport } = store.getState();
  const report = reports[draft.localId] ?? draft;
  return (
    report.status === 'draft' &&
    commitReport({ ...report, ...QUEUED, reportPart: buildReportPart(report, answers) })
  );
}

async function updateFailedReport(store: ReportsStore, localId: string, changes: Partial<Report>) {
  const { reports, updateReport } = store.getState();
  return reports[localId]?.status === 'failed' && updateReport(localId, () => changes);
}

export function retryReport(store: ReportsStore, localId: string): Promise<boolean> {
  return updateFailedReport(store, localId, QUEUED);
}

/** The draft keeps `deliveryError`, so that the form can show what to correct. */
export function editReport(store: ReportsStore, localId: string): Promise<boolean> {
  return updateFailedReport(store, localId, { status: 'draft', reportPart: null });
}

export async function deleteReport(store: ReportsStore, localId: string): Promise<boolean> {
  const { reports, removeReport } = store.getState();
  return reports[localId]?.status !== 'sending' && removeReport(localId);
}
