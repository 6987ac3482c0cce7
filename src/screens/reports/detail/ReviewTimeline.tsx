import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { Timeline, type TimelineStep } from '../Timeline';

const REVIEW_STATUSES = ['received', 'in_review', 'closed'] as const;

/** Every change so far, a reopening included, and then the steps that remain. */
export function ReviewTimeline({ review }: { review: Schemas['ReportStatus'] }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useDateFormatter();
  const history = review.status_history;
  const pastSteps = history.map<TimelineStep>(({ status, changed_at }, index) => ({
    state: status === 'in_review' && index === history.length - 1 ? 'current' : 'done',
    title: t(`reports.status_${status}`),
    caption: formatRecentTime(changed_at),
  }));
  const remainingSteps = REVIEW_STATUSES.slice(
    REVIEW_STATUSES.indexOf(review.review_status) + 1,
  ).map<TimelineStep>(status => ({ state: 'pending', title: t(`reports.status_${status}`) }));
  return <Timeline steps={[...pastSteps, ...remainingSteps]} />;
}
