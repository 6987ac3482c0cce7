import type { ApiClient } from '../api/client';
import { fetchReportStatus } from '../api/reports';
import type { Schemas } from '../api/types';
import type { Unsubscribe } from '../device/types';
import type { DeviceStateStore } from '../stores/deviceStateStore';
import type { Report } from '../stores/reportRecord';
import type { ReportsStore } from '../stores/reportsStore';

const DAY_MS = 24 * 60 * 60 * 1000;
/** How long after its last activity a report is still refreshed without being opened. */
const REFRESH_WINDOW_MS = { closed: 30 * DAY_MS, open: 365 * DAY_MS };
const MAX_REFRESHED_REPORT_COUNT = 20;

export interface ReviewDependencies {
  reportsStore: ReportsStore;
  apiClient: ApiClient;
}

/** The last known review. Until the first refresh, the receipt stands in for it. */
export function getReview({ review, receipt }: Report): Schemas['ReportStatus'] | null {
  if (review || !receipt) {
    return review;
  }
  const changed_at = new Date(receipt.confirmedAt).toISOString();
  return {
    reference: receipt.reference,
    review_status: 'received',
    status_history: [{ status: 'received', changed_at }],
    messages: [],
  };
}

function countPoliceMessages({ review }: Report): number {
  return review?.messages.filter(message => message.author === 'police').length ?? 0;
}

export function hasNewReply(report: Report): boolean {
  return countPoliceMessages(report) > report.readPoliceMessageCount;
}

export function markRepliesRead(store: ReportsStore, localId: string): void {
  void store
    .getState()
    .updateReport(localId, report => ({ readPoliceMessageCount: countPoliceMessages(report) }));
}

function getLastActivityAt({ review, receipt }: Report): number {
  return Math.max(
    receipt?.confirmedAt ?? 0,
    ...(review?.status_history ?? []).map(change => Date.parse(change.changed_at)),
    ...(review?.messages ?? []).map(message => Date.parse(message.created_at)),
  );
}

export function isRecentlyActive(report: Report): boolean {
  const windowMs = REFRESH_WINDOW_MS[report.review?.review_status === 'closed' ? 'closed' : 'open'];
  return report.status === 'sent' && Date.now() - getLastActivityAt(report) < windowMs;
}

/** Keeps known messages that `review` lacks: it may have been read before a reply was accepted. */
export function mergeReview(report: Report, review: Schemas['ReportStatus']): Partial<Report> {
  const isAbsent = ({ id }: { id: string }) => !review.messages.some(message => message.id === id);
  const laterMessages = report.review?.messages.filter(isAbsent) ?? [];
  return {
    review: { ...review, messages: [...review.messages, ...laterMessages] },
    unsentReplies: report.unsentReplies.filter(isAbsent),
  };
}

/** Rejects with a `RequestError`, and then leaves the stored review as it is. */
export async function refreshReview(
  { reportsStore, apiClient }: ReviewDependencies,
  localId: string,
): Promise<void> {
  const review = await fetchReportStatus(apiClient, localId);
  await reportsStore.getState().updateReport(localId, report => mergeReview(report, review));
}

/** Resolves with whether every request succeeded. */
export async function refreshActiveReviews(dependencies: ReviewDependencies): Promise<boolean> {
  const results = await Promise.allSettled(
    Object.values(dependencies.reportsStore.getState().reports)
      .filter(isRecentlyActive)
      .sort((first, second) => getLastActivityAt(second) - getLastActivityAt(first))
      .slice(0, MAX_REFRESHED_REPORT_COUNT)
      .map(report => refreshReview(dependencies, report.localId)),
  );
  return results.every(result => result.status === 'fulfilled');
}

/** Refreshes at launch, at foreground and at reconnect. */
export function syncReviews(
  dependencies: ReviewDependencies & { deviceStateStore: DeviceStateStore },
): Unsubscribe {
  let wasConnected = false;
  function refreshOnceConnected() {
    const { isOnline, isForeground } = dependencies.deviceStateStore.getState();
    const isConnected = isOnline && isForeground;
    if (isConnected && !wasConnected) {
      void refreshActiveReviews(dependencies);
    }
    wasConnected = isConnected;
  }
  refreshOnceConnected();
  return dependencies.deviceStateStore.subscribe(refreshOnceConnected);
}
