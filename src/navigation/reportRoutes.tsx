import { ReportDetailScreen } from '../screens/reports/detail/ReportDetailScreen';
import { CorruptionReportScreen } from '../screens/reports/form/CorruptionReportScreen';
import { CrimeReportScreen } from '../screens/reports/form/CrimeReportScreen';
import { FeedbackScreen } from '../screens/reports/form/FeedbackScreen';
import { MyReportsScreen } from '../screens/reports/MyReportsScreen';
import { ReportConfirmationScreen } from '../screens/reports/ReportConfirmationScreen';
import { Stack } from './navigators';

export const reportRoutes = (
  <>
    <Stack.Screen name="CrimeReport" component={CrimeReportScreen} />
    <Stack.Screen name="CorruptionReport" component={CorruptionReportScreen} />
    <Stack.Screen name="Feedback" component={FeedbackScreen} />
    <Stack.Screen name="ReportConfirmation" component={ReportConfirmationScreen} />
    <Stack.Screen name="MyReports" component={MyReportsScreen} />
    <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
  </>
);
