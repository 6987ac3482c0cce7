import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useReportsStore } from '../../hooks/useReports';
import type { StackParamList } from '../../navigation/types';
import { editReport } from '../../reports/reportActions';
import type { Report } from '../../stores/reportRecord';

const FORM_ROUTES = {
  crime: 'CrimeReport',
  corruption: 'CorruptionReport',
  feedback: 'Feedback',
} as const;

export function useReportNavigation() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const store = useReportsStore();

  function openForm({ kind, service, localId }: Report, method: 'push' | 'replace') {
    if (kind === 'service') {
      navigation[method]('ServiceForm', { serviceId: service?.id ?? '', localId });
    } else {
      navigation[method](FORM_ROUTES[kind], { localId });
    }
  }

  /** A draft opens in its form, and any other report in its detail screen. */
  function openReport(report: Report) {
    if (report.status === 'draft') {
      openForm(report, 'push');
    } else {
      navigation.navigate('ReportDetail', { localId: report.localId });
    }
  }

  /** Turns a failed report into a draft, and replaces the current screen with its form. */
  function editFailedReport(report: Report) {
    void editReport(store, report.localId);
    openForm(report, 'replace');
  }

  return { navigation, openReport, editFailedReport };
}
