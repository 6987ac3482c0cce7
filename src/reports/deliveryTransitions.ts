import type { Report } from '../stores/reportRecord';
import type { DeliveryOutcome } from './deliverReport';
import { formatTypedContent } from './reportContent';

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;
const DEFAULT_RETRY_AFTER_MS = 60 * 1000;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

function buildSentChanges(reference: string, isEarlierVersion: boolean): Partial<Report> {
  const receipt = { reference, confirmedAt: Date.now(), isEarlierVersion };
  return { status: 'sent', receipt, deliveryError: null };
}

/** The changes that `outcome` makes to a report that is `sending`. */
export function getOutcomeChanges(report: Report, outcome: DeliveryOutcome): Partial<Report> {
  switch (outcome.type) {
    case 'accepted':
      return buildSentChanges(outcome.reference, false);
    case 'conflict':
      return {
        ...buildSentChanges(outcome.review.reference, true),
        review: outcome.review,
        replyDraft: formatTypedContent(report),
      };
    case 'unreachable':
      return {
        status: 'queued',
        deliveryError: { reason: 'unreachable' },
        retryCount: report.retryCount + 1,
        nextAttemptAt:
          Date.now() + Math.min(FIRST_BACKOFF_MS * 2 ** report.retryCount, MAX_BACKOFF_MS),
      };
    case 'rate_limited':
      return {
        status: 'queued',
        deliveryError: { reason: 'rate_limited' },
        nextAttemptAt:
          Date.now() + Math.min(outcome.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS, MAX_RETRY_AFTER_MS),
      };
    case 'interrupted':
      return { status: 'queued', nextAttemptAt: 0 };
    case 'rejected':
      return {
        status: 'failed',
        deliveryError: { reason: 'rejected', serverMessage: outcome.serverMessage },
      };
    case 'unconfirmed':
    case 'photo_missing':
      return { status: 'failed', deliveryError: { reason: outcome.type } };
  }
}

/** A delay longer than any that is assigned means that the clock was set back, and is ignored. */
export function getRemainingDelayMs({ nextAttemptAt, deliveryError }: Report): number {
  const maxDelayMs = deliveryError?.reason === 'rate_limited' ? MAX_RETRY_AFTER_MS : MAX_BACKOFF_MS;
  const delayMs = nextAttemptAt - Date.now();
  return delayMs > maxDelayMs ? 0 : Math.max(delayMs, 0);
}
