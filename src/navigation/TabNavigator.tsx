import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { renderRecoverableScreen } from '../screens/recovery/RecoveryScreen';
import { Tab } from './navigators';
import { newsTab } from './newsRoutes';
import { registryTab } from './registryRoutes';
import { TabBar } from './TabBar';
import { unitTab } from './unitRoutes';

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderRecoverableScreen}
      screenOptions={{ headerShown: false }}
    >
      {registryTab}
      {newsTab}
      {unitTab}
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
    </Tab.Navigator>
  );
}
