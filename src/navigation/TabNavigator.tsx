import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { renderRecoverableScreen } from '../screens/recovery/RecoveryScreen';
import { UnitsScreen } from '../screens/units/UnitsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderRecoverableScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Units" component={UnitsScreen} />
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
    </Tab.Navigator>
  );
}
