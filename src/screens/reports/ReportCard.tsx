import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { useReportsStore } from '../../hooks/useReports';
import { retryReport } from '../../reports/reportActions';
import { formatTypedContent } from '../../reports/reportContent';
import type { Report } from '../../stores/reportRecord';
import { createStyles, radius, spacing } from '../../theme';
import { normalizeText, spellOut } from '../../utils/text';
import { DeleteReportDialog } from './DeleteReportDialog';
import { ReportHeading, useReportCaption } from './ReportHeading';
import { describeKind, getDisplayStatus } from './reportPresentation';
import { UploadProgress } from './UploadProgress';
import { useDeliveryDescription } from './useDeliveryDescription';
import { useReportNavigation } from './useReportNavigation';

const MAX_EXCERPT_LENGTH = 160;

function CardActions({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useReportsStore();
  const { openReport } = useReportNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mainAction =
    report.status === 'draft'
      ? { label: t('reportForm.continueDraft'), onPress: () => openReport(report) }
      : {
          icon: 'refresh' as const,
          label: t('common.retry'),
          onPress: () => void retryReport(store, report.localId),
        };
  return (
    <View style={styles.actions}>
      <Button isCompact variant="secondary" style={styles.action} {...mainAction} />
      <Button
        isCompact
        variant="destructive"
        label={t('reports.delete')}
        onPress={() => setIsConfirming(true)}
        style={styles.action}
      />
      {isConfirming && (
        <DeleteReportDialog report={report} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openReport } = useReportNavigation();
  const caption = useReportCaption(report);
  const delivery = useDeliveryDescription(report);
  const status = getDisplayStatus(report);
  const { receipt, deliveryError, values } = report;
  const content = report.service ? formatTypedContent(report) : normalizeText(values.text);
  const excerpt = [...content].slice(0, MAX_EXCERPT_LENGTH).join('');
  const hasProblem =
    status === 'failed' || (status === 'queued' && deliveryError?.reason === 'rate_limited');
  const spokenParts = [
    describeKind(report, t).title,
    t(`reports.status_${status}`),
    receipt ? spellOut(receipt.reference) : caption,
    hasProblem && delivery.title,
    excerpt,
  ];

  return (
    <View style={styles.card}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => openReport(report)}
        style={styles.summary}
      >
        <ReportHeading report={report} caption={caption} status={status} />
        {!!excerpt && (
          <AppText color="textSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
        {hasProblem && (
          <View>
            <AppText variant="labelStrong" color={delivery.tone}>
              {delivery.title}
            </AppText>
            <AppText variant="caption" color={delivery.tone}>
              {delivery.explanation}
            </AppText>
          </View>
        )}
        {status === 'sending' && <UploadProgress />}
      </Touchable>
      {(status === 'failed' || status === 'draft') && (
        // The list recycles cards, and an open dialog must not pass to another report.
        <CardActions key={report.localId} report={report} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { marginBottom: spacing.md, borderRadius: radius.card, backgroundColor: colors.surface },
  summary: { gap: spacing.md - 2, padding: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '45%' },
}));
