import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../components/Notice';
import { useReports } from '../../hooks/useReports';
import type { ReportsState } from '../../stores/reportsStore';
import { getDisplayStatus, STATUS_APPEARANCES } from './reportPresentation';
import { useReportNavigation } from './useReportNavigation';

const STATUSES_BY_PRIORITY = ['failed', 'new_reply', 'queued', 'unsent_reply', 'draft'] as const;

function selectMostUrgent({ reports }: ReportsState) {
  for (const status of STATUSES_BY_PRIORITY) {
    const matches = Object.values(reports).filter(
      report => (report.status === 'sending' ? 'queued' : getDisplayStatus(report)) === status,
    );
    if (matches.length > 0) {
      return { status, onlyReport: matches.length === 1 ? matches[0] : undefined };
    }
  }
  return null;
}

/** Points to the reports that need the citizen most, or renders nothing. */
export function ReportsHomeNotice() {
  const { t } = useTranslation();
  const { navigation, openReport } = useReportNavigation();
  const mostUrgent = useReports(useShallow(selectMostUrgent));
  if (!mostUrgent) {
    return null;
  }
  const { status, onlyReport } = mostUrgent;
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`reports.home_${status}`)}
      text={t(`reports.home_${status}Hint`)}
      onPress={() => (onlyReport ? openReport(onlyReport) : navigation.navigate('MyReports'))}
    />
  );
}
