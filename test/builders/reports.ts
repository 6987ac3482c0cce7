import type { Schemas } from '../../src/api/types';
import { buildReportPart, createDraft } from '../../src/reports/reportContent';
import type { Report, ReportValues } from '../../src/stores/reportRecord';
import { getReportKey } from '../../src/stores/reportStorage';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { FakeRequest, FakeServer } from '../fakes/startFakeServer';

export const REFERENCE = 'R-2027-480184';
export const REPORT_TEXT = 'The side window of a parked van was broken.';
export const POLICE_QUESTION = 'Do you know the plate number?';
export const ACCEPTED_REPLY = { status: 201, body: { reference: REFERENCE } };

type ReportOverrides = Partial<Omit<Report, 'values'>> & { values?: Partial<ReportValues> };

/** A queued crime report, unless `overrides` says otherwise. */
export function buildReport(overrides: ReportOverrides = {}): Report {
  const draft = createDraft({ kind: 'crime' });
  const values = { ...draft.values, text: REPORT_TEXT, ...overrides.values };
  const report: Report = { ...draft, status: 'queued', ...overrides, values };
  const answers = values.answers as Schemas['Answers'];
  return report.status === 'draft'
    ? report
    : { ...report, reportPart: buildReportPart(report, answers) };
}

export function buildFailedReport(overrides: ReportOverrides = {}): Report {
  const deliveryError = { reason: 'unconfirmed' } as const;
  return buildReport({ status: 'failed', wasAttempted: true, deliveryError, ...overrides });
}

export function buildSentReport(overrides: ReportOverrides = {}): Report {
  const receipt = { reference: REFERENCE, confirmedAt: Date.now(), isEarlierVersion: false };
  return buildReport({ status: 'sent', wasAttempted: true, receipt, ...overrides });
}

export function buildMessage(
  overrides: Partial<Schemas['ReportMessage']> = {},
): Schemas['ReportMessage'] {
  const created_at = new Date().toISOString();
  return { id: 'message-1', author: 'police', text: POLICE_QUESTION, created_at, ...overrides };
}

interface ReviewOptions {
  status?: Schemas['ReviewStatus'];
  changedAt?: number;
  messages?: Schemas['ReportMessage'][];
}

/** A review that reached `status` at `changedAt`. */
export function buildReview({
  status = 'in_review',
  changedAt = Date.now(),
  messages = [],
}: ReviewOptions = {}): Schemas['ReportStatus'] {
  const changed_at = new Date(changedAt).toISOString();
  const status_history = [...new Set(['received' as const, status])].map(each => ({
    status: each,
    changed_at,
  }));
  return { reference: REFERENCE, review_status: status, status_history, messages };
}

/** Puts `reports` and their photo files on the device, as an earlier launch would have. */
export function storeReports(device: FakeDevice, ...reports: Report[]): void {
  for (const report of reports) {
    device.storage.items.set(getReportKey(report.localId), JSON.stringify(report));
    for (const fileName of report.values.photos) {
      device.photoStorage.files.set(fileName, { sourceUri: '', maxEdgePx: 2048, quality: 0.8 });
    }
  }
}

export function listStoredReports(device: FakeDevice): Report[] {
  return [...device.storage.items]
    .filter(([key]) => key.startsWith(getReportKey('')))
    .map(([, json]) => JSON.parse(json) as Report);
}

export function acceptReports(server: FakeServer): void {
  server.setReply('POST /reports', ACCEPTED_REPLY);
}

export function getParts({ body }: FakeRequest, name: 'report' | 'photos'): string[] {
  return (body as { getAll: (name: string) => string[] }).getAll(name);
}

export function getSubmissions(server: FakeServer): Schemas['ReportSubmission'][] {
  return server
    .getRequests('POST /reports')
    .flatMap(request => getParts(request, 'report'))
    .map(part => JSON.parse(part) as Schemas['ReportSubmission']);
}
