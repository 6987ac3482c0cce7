import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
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

function getFormRoute({ kind, service, localId }: Report) {
  return kind === 'service'
    ? { name: 'ServiceForm', params: { serviceId: service?.id ?? '', localId } }
    : { name: FORM_ROUTES[kind], params: { localId } };
}

export function useReportNavigation() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const store = useReportsStore();

  /** A draft opens in its form, and any other report in its detail screen. */
  function openReport(report: Report) {
    if (report.status === 'draft') {
      // Unlike `push`, this opens no second form of the draft on a double tap.
      const { name, params } = getFormRoute(report);
      navigation.dispatch(CommonActions.navigate(name, params));
    } else {
      navigation.navigate('ReportDetail', { localId: report.localId });
    }
  }

  /** Turns a failed report into a draft, and replaces the current screen with its form. */
  function editFailedReport(report: Report) {
    void editReport(store, report.localId);
    const { name, params } = getFormRoute(report);
    navigation.dispatch(StackActions.replace(name, params));
  }

  return { navigation, openReport, editFailedReport };
}
