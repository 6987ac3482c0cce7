import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useDeviceState } from '../hooks/useRuntime';
import { renderRecoverableScreen } from '../screens/recovery/RecoveryScreen';
import { useTheme } from '../theme';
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
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderRecoverableScreen}
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {reportRoutes}
        {registryRoutes}
        {newsRoutes}
        {unitRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
