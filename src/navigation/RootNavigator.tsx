import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useDeviceState } from '../hooks/useRuntime';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { DocumentCheckScreen } from '../screens/checks/DocumentCheckScreen';
import { DocumentResultScreen } from '../screens/checks/DocumentResultScreen';
import { ViolationCheckScreen } from '../screens/checks/ViolationCheckScreen';
import { ViolationResultScreen } from '../screens/checks/ViolationResultScreen';
import { FaqScreen } from '../screens/faq/FaqScreen';
import { LiveViewScreen } from '../screens/liveView/LiveViewScreen';
import { ArticleScreen } from '../screens/news/ArticleScreen';
import { MediaContactsScreen } from '../screens/news/MediaContactsScreen';
import { WantedNoticeScreen } from '../screens/notices/WantedNoticeScreen';
import { WantedNoticesScreen } from '../screens/notices/WantedNoticesScreen';
import { renderRecoverableScreen } from '../screens/recovery/RecoveryScreen';
import { ReportDetailScreen } from '../screens/reports/detail/ReportDetailScreen';
import { CorruptionReportScreen } from '../screens/reports/form/CorruptionReportScreen';
import { CrimeReportScreen } from '../screens/reports/form/CrimeReportScreen';
import { FeedbackScreen } from '../screens/reports/form/FeedbackScreen';
import { MyReportsScreen } from '../screens/reports/MyReportsScreen';
import { ReportConfirmationScreen } from '../screens/reports/ReportConfirmationScreen';
import { ServiceFormScreen } from '../screens/services/ServiceFormScreen';
import { ServiceLookupResultScreen } from '../screens/services/ServiceLookupResultScreen';
import { ServiceLookupScreen } from '../screens/services/ServiceLookupScreen';
import { ServicePageScreen } from '../screens/services/ServicePageScreen';
import { ServiceUnavailableScreen } from '../screens/services/ServiceUnavailableScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SmsServicesScreen } from '../screens/sms/SmsServicesScreen';
import { UnitScreen } from '../screens/units/UnitScreen';
import { useTheme } from '../theme';
import { BackgroundTasks } from './BackgroundTasks';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const isReducedMotion = useDeviceState(state => state.isReducedMotion);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderRecoverableScreen}
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="ViolationCheck" component={ViolationCheckScreen} />
        <Stack.Screen name="ViolationResult" component={ViolationResultScreen} />
        <Stack.Screen name="DocumentCheck" component={DocumentCheckScreen} />
        <Stack.Screen name="DocumentResult" component={DocumentResultScreen} />
        <Stack.Screen name="CrimeReport" component={CrimeReportScreen} />
        <Stack.Screen name="CorruptionReport" component={CorruptionReportScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="ReportConfirmation" component={ReportConfirmationScreen} />
        <Stack.Screen name="MyReports" component={MyReportsScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
        <Stack.Screen name="ServiceLookup" component={ServiceLookupScreen} />
        <Stack.Screen name="ServiceLookupResult" component={ServiceLookupResultScreen} />
        <Stack.Screen name="ServicePage" component={ServicePageScreen} />
        <Stack.Screen name="ServiceUnavailable" component={ServiceUnavailableScreen} />
        <Stack.Screen name="SmsServices" component={SmsServicesScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="MediaContacts" component={MediaContactsScreen} />
        <Stack.Screen name="WantedNotices" component={WantedNoticesScreen} />
        <Stack.Screen name="WantedNotice" component={WantedNoticeScreen} />
        <Stack.Screen name="Faq" component={FaqScreen} />
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="Unit" component={UnitScreen} />
        <Stack.Screen name="LiveView" component={LiveViewScreen} />
      </Stack.Navigator>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
