import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AuthorityName } from '../../components/AuthorityName';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Outcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { UrgentCallNotice } from '../../components/UrgentCallNotice';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useReport } from '../../hooks/useReports';
import { useIsLargeText } from '../../hooks/useTextWidth';
import type { StackScreenProps } from '../../navigation/types';
import type { Report } from '../../stores/reportRecord';
import { spacing } from '../../theme';
import { FailedReportButtons } from './FailedReportButtons';
import { ReferenceCard } from './ReferenceCard';
import { ReportHeading, useReportCaption } from './ReportHeading';
import { Timeline } from './Timeline';
import { UploadProgress } from './UploadProgress';
import { useDeliveryDescription } from './useDeliveryDescription';
import { useReportNavigation } from './useReportNavigation';

function NextSteps({ confirmedAt }: { confirmedAt: number }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useDateFormatter();
  return (
    <Timeline
      steps={[
        {
          state: 'done',
          title: t('reports.status_received'),
          caption: formatRecentTime(confirmedAt),
        },
        { state: 'pending', title: t('reports.nextReview'), caption: t('reports.nextReviewHint') },
        { state: 'pending', title: t('reports.nextReply'), caption: t('reports.nextReplyHint') },
      ]}
    />
  );
}

function UnsentSummary({ report }: { report: Report }) {
  const caption = useReportCaption(report);
  return (
    <>
      <Card>
        <ReportHeading report={report} caption={caption} status={report.status} />
        {report.status === 'sending' && <UploadProgress />}
      </Card>
      {report.kind === 'crime' && report.status !== 'sending' && <UrgentCallNotice />}
    </>
  );
}

function ConfirmationButtons({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { navigation } = useReportNavigation();
  const { status, localId, receipt } = report;
  const done = { label: t('reports.done'), onPress: () => navigation.popToTop() };
  const viewReport = {
    label: t('reports.viewReport'),
    onPress: () => navigation.replace('ReportDetail', { localId }),
  };
  const viewList = { label: t('reports.myReports'), onPress: () => navigation.popTo('MyReports') };

  if (status === 'failed') {
    return (
      <>
        <FailedReportButtons report={report} />
        <Button variant="plain" {...done} />
      </>
    );
  }
  const [primary, secondary] = receipt?.isEarlierVersion
    ? [viewReport, done]
    : [done, receipt ? viewReport : viewList];
  return (
    <>
      <Button {...primary} />
      <Button variant="secondary" {...secondary} />
    </>
  );
}

function Confirmation({ report }: { report: Report }) {
  const { explanation, ...description } = useDeliveryDescription(report);
  const { receipt } = report;
  // With large text, the explanation would push the reference below the pinned buttons.
  const isReferenceFirst = useIsLargeText() && !!receipt;
  return (
    <Screen footer={<ConfirmationButtons report={report} />}>
      <ScreenScrollView>
        <View style={styles.outcome}>
          <Outcome isResult {...description} explanation={isReferenceFirst ? null : explanation} />
        </View>
        {receipt ? (
          <ReferenceCard reference={receipt.reference} />
        ) : (
          <UnsentSummary report={report} />
        )}
        {isReferenceFirst && (
          <AppText color="textSecondary" align="center">
            {explanation}
          </AppText>
        )}
        {receipt && !receipt.isEarlierVersion && <NextSteps confirmedAt={receipt.confirmedAt} />}
        <AuthorityName />
      </ScreenScrollView>
    </Screen>
  );
}

/** Follows the report from Submit onwards, so a queued report turns into a sent one in place. */
export function ReportConfirmationScreen({ route }: StackScreenProps<'ReportConfirmation'>) {
  const report = useReport(route.params.localId);
  return report && report.status !== 'draft' ? <Confirmation report={report} /> : null;
}

const styles = StyleSheet.create({
  outcome: { paddingTop: spacing.xxl },
});
