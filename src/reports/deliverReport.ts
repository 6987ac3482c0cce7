import type { ApiClient } from '../api/client';
import { fetchReportStatus, postReport } from '../api/reports';
import { formatErrorReply, RequestError } from '../api/requestError';
import type { Schemas } from '../api/types';
import type { PhotoStorage } from '../device/types';
import type { Report } from '../stores/reportRecord';

export type DeliveryOutcome =
  | { type: 'accepted'; reference: string }
  | { type: 'conflict'; review: Schemas['ReportStatus'] }
  | { type: 'rate_limited'; retryAfterMs: number | undefined }
  | { type: 'rejected'; serverMessage: string }
  | { type: 'unreachable' | 'unconfirmed' | 'photo_missing' | 'interrupted' };

interface DeliveryOptions {
  apiClient: ApiClient;
  photoStorage: PhotoStorage;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

async function uploadReport(report: Report, options: DeliveryOptions): Promise<DeliveryOutcome> {
  const { apiClient, photoStorage } = options;
  const formData = new FormData();
  formData.append('report', report.reportPart ?? '');
  for (const fileName of report.values.photos) {
    // The native upload reports a missing file as a network error.
    if (!(await photoStorage.hasPhoto(fileName))) {
      return { type: 'photo_missing' };
    }
    await photoStorage.appendPhoto(formData, 'photos', fileName);
  }
  return { type: 'accepted', reference: await postReport(apiClient, formData, options) };
}

function toFailureOutcome(error: unknown): DeliveryOutcome {
  if (error instanceof RequestError && error.kind === 'rate_limited') {
    return { type: 'rate_limited', retryAfterMs: error.retryAfterMs };
  }
  if (error instanceof RequestError && error.reply) {
    return { type: 'rejected', serverMessage: formatErrorReply(error.reply) };
  }
  return { type: 'unreachable' };
}

/** Makes one attempt, and never rejects. */
export async function deliverReport(
  report: Report,
  options: DeliveryOptions,
): Promise<DeliveryOutcome> {
  try {
    return await uploadReport(report, options);
  } catch (error) {
    if (!(error instanceof RequestError) || error.reply?.code !== 'report_conflict') {
      return toFailureOutcome(error);
    }
    // The server holds a version from before an edit, whose reply was lost.
    return fetchReportStatus(options.apiClient, report.localId).then(
      review => ({ type: 'conflict', review }),
      () => ({ type: 'unreachable' }),
    );
  }
}
