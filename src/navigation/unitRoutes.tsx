import { LiveViewScreen } from '../screens/liveView/LiveViewScreen';
import { UnitScreen } from '../screens/units/UnitScreen';
import { UnitsScreen } from '../screens/units/UnitsScreen';
import { Stack, Tab } from './navigators';

export const unitRoutes = (
  <>
    <Stack.Screen name="Unit" component={UnitScreen} />
    <Stack.Screen name="LiveView" component={LiveViewScreen} />
  </>
);

export const unitTab = <Tab.Screen name="Units" component={UnitsScreen} />;
