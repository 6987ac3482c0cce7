import type { TFunction } from 'i18next';
import { toIconName, type IconName } from '../../components/Icon';
import { hasNewReply } from '../../reports/reportReview';
import type { DeliveryError, Report } from '../../stores/reportRecord';
import { toTone, type Tone } from '../../theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const KIND_APPEARANCES = {
  crime: { icon: 'megaphone', tone: 'danger' },
  corruption: { icon: 'eye-off', tone: 'violet' },
  feedback: { icon: 'chatbubbles', tone: 'success' },
  service: { icon: 'document-text', tone: 'primary' },
} satisfies Record<Report['kind'], Appearance>;

export const STATUS_APPEARANCES = {
  draft: { icon: 'create', tone: 'neutral' },
  queued: { icon: 'time', tone: 'warning' },
  sending: { icon: 'cloud-upload', tone: 'primary' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  sent: { icon: 'checkmark-circle', tone: 'success' },
  in_review: { icon: 'eye', tone: 'primary' },
  closed: { icon: 'checkmark-done', tone: 'neutral' },
  new_reply: { icon: 'chatbubble', tone: 'primary' },
  unsent_reply: { icon: 'alert-circle', tone: 'warning' },
} satisfies Record<string, Appearance>;

export type DisplayStatus = keyof typeof STATUS_APPEARANCES;

/** The delivery status, and after delivery the police's. */
export function getProgressStatus({ status, review }: Report): DisplayStatus {
  return !review || review.review_status === 'received' ? status : review.review_status;
}

/** `getProgressStatus`, unless a message needs the citizen's attention. */
export function getDisplayStatus(report: Report): DisplayStatus {
  if (hasNewReply(report)) {
    return 'new_reply';
  }
  const hasUnsentEdit = report.receipt?.isEarlierVersion && report.replyDraft !== '';
  return hasUnsentEdit || report.unsentReplies.length > 0
    ? 'unsent_reply'
    : getProgressStatus(report);
}

export function describeKind(
  { kind, service, values }: Report,
  t: TFunction,
): Appearance & { title: string } {
  if (service) {
    return { icon: toIconName(service.icon), tone: toTone(service.color), title: service.title };
  }
  const title =
    kind === 'feedback' && values.subkind
      ? t(`reports.subkind_${values.subkind}`)
      : t(`reports.kind_${kind}`);
  return { ...KIND_APPEARANCES[kind], title };
}

export function describeFailure(error: DeliveryError | null, t: TFunction) {
  switch (error?.reason) {
    case 'rejected':
      return { title: t('reports.rejectedTitle'), explanation: error.serverMessage ?? '' };
    case 'photo_missing':
      return { title: t('reports.photoMissingTitle'), explanation: t('reports.photoMissingHint') };
    default:
      return { title: t('reports.unconfirmedTitle'), explanation: t('reports.unconfirmedHint') };
  }
}
