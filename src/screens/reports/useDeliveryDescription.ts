import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { getContact } from '../../reports/reportContent';
import type { Report } from '../../stores/reportRecord';
import type { Tone } from '../../theme';
import { describeFailure, STATUS_APPEARANCES } from './reportPresentation';

interface DeliveryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  explanation: string;
}

/** A service form can ask for a name in any field, and an earlier version may have held one. */
export function isAnonymous({ kind, values, receipt }: Report): boolean {
  return kind !== 'service' && !receipt?.isEarlierVersion && !getContact(values);
}

/** Says where a submitted report is, and claims no more than the server has confirmed. */
export function useDeliveryDescription(report: Report): DeliveryDescription {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { status, receipt, deliveryError, wasAttempted, nextAttemptAt } = report;
  const buildDescription = (title: string, explanation: string) => ({
    ...STATUS_APPEARANCES[status],
    title,
    explanation,
  });

  if (receipt?.isEarlierVersion) {
    const text = buildDescription(
      t('reports.earlierVersionTitle'),
      t('reports.earlierVersionHint'),
    );
    return { ...text, icon: 'information-circle', tone: 'primary' };
  }
  if (status === 'sent') {
    const hint = t(isAnonymous(report) ? 'reports.sentAnonymouslyHint' : 'reports.sentHint');
    return buildDescription(t('reports.sentTitle'), hint);
  }
  if (status === 'sending') {
    return buildDescription(t('reports.sendingTitle'), t('reports.sendingHint'));
  }
  if (status === 'failed') {
    const { title, explanation } = describeFailure(deliveryError, t);
    return buildDescription(title, explanation);
  }
  if (deliveryError?.reason === 'rate_limited') {
    const hint = t('reports.rateLimitedHint', { time: formatTime(nextAttemptAt) });
    return { ...buildDescription(t('common.rateLimitedTitle'), hint), icon: 'hourglass' };
  }
  const hint = t(wasAttempted ? 'reports.queuedUnconfirmedHint' : 'reports.queuedHint');
  return buildDescription(t('reports.queuedTitle'), hint);
}
