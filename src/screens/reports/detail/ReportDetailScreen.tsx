import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionTitle } from '../../../components/SectionTitle';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useLinks } from '../../../hooks/useLinks';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useReport, useReportsStore } from '../../../hooks/useReports';
import { useReviewRefresh } from '../../../hooks/useReviewRefresh';
import type { StackScreenProps } from '../../../navigation/types';
import { getReview, hasNewReply, markRepliesRead } from '../../../reports/reportReview';
import type { Report } from '../../../stores/reportRecord';
import { spellOut } from '../../../utils/text';
import { DeleteReportDialog } from '../DeleteReportDialog';
import { FailedReportButtons } from '../FailedReportButtons';
import { useDeliveryDescription } from '../useDeliveryDescription';
import { useReportNavigation } from '../useReportNavigation';
import { WriteFailureNotice } from '../WriteFailureNotice';
import { MessageThread } from './MessageThread';
import { ReplyComposer } from './ReplyComposer';
import { ReportSummary } from './ReportSummary';
import { ReviewTimeline } from './ReviewTimeline';

interface DetailLayoutProps {
  report: Report;
  footer: ReactNode;
  children: ReactNode;
}

function CopyReferenceButton({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const { copyText } = useLinks();
  const label = `${t('reports.copyReference')}, ${spellOut(reference)}`;
  return <IconButton icon="copy-outline" label={label} onPress={() => copyText(reference)} />;
}

function DetailLayout({ report, footer, children }: DetailLayoutProps) {
  const { t } = useTranslation();
  const { navigation } = useReportNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteButton = report.status !== 'sending' && (
    <IconButton
      icon="trash-outline"
      label={t('reports.delete')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen
      title={report.receipt?.reference ?? t('reports.unsentReport')}
      headerAction={
        <>
          {report.receipt && <CopyReferenceButton reference={report.receipt.reference} />}
          {deleteButton}
        </>
      }
      footer={footer}
    >
      {children}
      {isConfirming && (
        <DeleteReportDialog
          report={report}
          onClose={() => setIsConfirming(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

function DeliveryNotice({ report }: { report: Report }) {
  const { explanation, ...description } = useDeliveryDescription(report);
  return <Notice {...description} isAlert={report.status === 'failed'} text={explanation} />;
}

function UnsentReportDetail({ report }: { report: Report }) {
  return (
    <DetailLayout
      report={report}
      footer={report.status === 'failed' && <FailedReportButtons report={report} />}
    >
      <ScreenScrollView>
        <WriteFailureNotice localId={report.localId} />
        <DeliveryNotice report={report} />
        <ReportSummary report={report} />
      </ScreenScrollView>
    </DetailLayout>
  );
}

function SentReportDetail({ report, review }: { report: Report; review: Schemas['ReportStatus'] }) {
  const { t } = useTranslation();
  const store = useReportsStore();
  const { refresh, error } = useReviewRefresh(report);
  const pullToRefresh = usePullToRefresh(refresh);
  const isReadingNewReply = useIsScreenActive() && hasNewReply(report);

  useEffect(() => {
    if (isReadingNewReply) {
      markRepliesRead(store, report.localId);
    }
  }, [store, report.localId, isReadingNewReply]);

  const footer = (
    <>
      <WriteFailureNotice localId={report.localId} />
      <ReplyComposer report={report} />
    </>
  );
  return (
    <DetailLayout report={report} footer={footer}>
      <ScreenScrollView pullToRefresh={pullToRefresh}>
        {error && (
          <Notice
            tone="warning"
            icon="cloud-offline"
            text={t(error.kind === 'not_found' ? 'reports.reviewNotFound' : 'reports.reviewStale')}
          />
        )}
        {report.receipt?.isEarlierVersion && <DeliveryNotice report={report} />}
        <ReportSummary report={report} />
        <SectionTitle title={t('reports.progress')} />
        <ReviewTimeline review={review} />
        <SectionTitle title={t('reports.messages')} />
        <MessageThread report={report} messages={review.messages} />
      </ScreenScrollView>
    </DetailLayout>
  );
}

export function ReportDetailScreen({ route }: StackScreenProps<'ReportDetail'>) {
  const report = useReport(route.params.localId);
  // After Delete or Edit, the screen is on its way out.
  if (!report || report.status === 'draft') {
    return null;
  }
  const review = getReview(report);
  return review ? (
    <SentReportDetail report={report} review={review} />
  ) : (
    <UnsentReportDetail report={report} />
  );
}
