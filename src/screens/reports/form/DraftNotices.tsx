import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useReports, useReportsStore } from '../../../hooks/useReports';
import { useTextWidth } from '../../../hooks/useTextWidth';
import type { Report } from '../../../stores/reportRecord';
import { spacing } from '../../../theme';
import { describeFailure } from '../reportPresentation';
import { useReportNavigation } from '../useReportNavigation';

const MIN_LABELLED_WIDTH = 380;

/** Its space is reserved, so that the first keystroke does not reflow the title. */
export function DraftSavedMark({ localId }: { localId: string }) {
  const { t } = useTranslation();
  const hasLabel = useTextWidth() >= MIN_LABELLED_WIDTH;
  const isSaved = useReports(state => localId in state.reports && !state.writeFailures[localId]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reportForm.draftSaved')}
      aria-hidden={!isSaved}
      style={[styles.mark, !isSaved && styles.hidden]}
    >
      <Icon name="checkmark" size={16} color="textSecondary" />
      {hasLabel && (
        <AppText variant="caption" color="textSecondary">
          {t('reportForm.draftSaved')}
        </AppText>
      )}
    </View>
  );
}

/** The latest stored draft of the same form, unless `report` is a stored draft itself. */
function findEarlierDraft(reports: Record<string, Report>, report: Report): Report | undefined {
  const { localId, kind, service, values } = report;
  return Object.values(localId in reports ? {} : reports)
    .filter(other => other.status === 'draft' && other.kind === kind)
    .filter(other => other.service?.id === service?.id)
    .filter(
      other => !values.linkedNoticeId || other.values.linkedNoticeId === values.linkedNoticeId,
    )
    .sort((first, second) => second.editedAt - first.editedAt)[0];
}

export function EarlierDraftNotice({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { navigation } = useReportNavigation();
  const { formatRecentTime } = useDateFormatter();
  const store = useReportsStore();
  const [draft] = useState(() => findEarlierDraft(store.getState().reports, report));
  return (
    !!draft && (
      <Notice
        tone="primary"
        icon="create"
        title={t('reportForm.earlierDraft')}
        text={formatRecentTime(draft.editedAt)}
        action={{
          label: t('reportForm.continueDraft'),
          onPress: () => navigation.setParams({ localId: draft.localId }),
        }}
      />
    )
  );
}

/** Tells the editor of a failed report what went wrong with the last attempt. */
export function LastAttemptNotice({ report: { deliveryError } }: { report: Report }) {
  const { t } = useTranslation();
  if (!deliveryError) {
    return null;
  }
  const { title, explanation } = describeFailure(deliveryError, t);
  const text =
    deliveryError.reason === 'unconfirmed' ? t('reportForm.mayBeDelivered') : explanation;
  return <Notice tone="warning" icon="alert-circle" title={title} text={text} />;
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.sm + 2,
  },
  hidden: { opacity: 0 },
});
