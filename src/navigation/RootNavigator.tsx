import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState } from 'react';
import { useDeviceState } from '../hooks/useRuntime';
import { DocumentCheckScreen } from '../screens/checks/DocumentCheckScreen';
import { DocumentResultScreen } from '../screens/checks/DocumentResultScreen';
import { ViolationCheckScreen } from '../screens/checks/ViolationCheckScreen';
import { ViolationResultScreen } from '../screens/checks/ViolationResultScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderRecoverableScreen } from '../screens/recovery/RecoveryScreen';
import { useTheme } from '../theme';
import { BackgroundTasks } from './BackgroundTasks';
import { Stack } from './navigators';
import { newsRoutes } from './newsRoutes';
import { registryRoutes } from './registryRoutes';
import { reportRoutes } from './reportRoutes';
import { TabNavigator } from './TabNavigator';
import { unitRoutes } from './unitRoutes';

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
        {reportRoutes}
        {registryRoutes}
        {newsRoutes}
        {unitRoutes}
      </Stack.Navigator>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
