import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useReportsStore } from '../../hooks/useReports';
import { retryReport } from '../../reports/reportActions';
import type { Report } from '../../stores/reportRecord';
import { useReportNavigation } from './useReportNavigation';

/** Retry leads when nothing is known to be wrong with the report, and Edit otherwise. */
export function FailedReportButtons({ report }: { report: Report }) {
  const { t } = useTranslation();
  const store = useReportsStore();
  const { editFailedReport } = useReportNavigation();
  const buttons = [
    {
      icon: 'refresh' as const,
      label: t('common.retry'),
      onPress: () => void retryReport(store, report.localId),
    },
    {
      icon: 'create-outline' as const,
      label: t('reports.edit'),
      onPress: () => editFailedReport(report),
    },
  ];
  if (report.deliveryError?.reason !== 'unconfirmed') {
    buttons.reverse();
  }
  return buttons.map((button, index) => (
    <Button key={button.icon} variant={index === 0 ? 'primary' : 'secondary'} {...button} />
  ));
}
