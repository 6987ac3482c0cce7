import { HomeScreen } from '../screens/home/HomeScreen';
import { ServiceFormScreen } from '../screens/services/ServiceFormScreen';
import { ServiceLookupResultScreen } from '../screens/services/ServiceLookupResultScreen';
import { ServiceLookupScreen } from '../screens/services/ServiceLookupScreen';
import { ServicePageScreen } from '../screens/services/ServicePageScreen';
import { ServiceUnavailableScreen } from '../screens/services/ServiceUnavailableScreen';
import { SmsServicesScreen } from '../screens/sms/SmsServicesScreen';
import { Stack, Tab } from './navigators';

export const registryRoutes = (
  <>
    <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
    <Stack.Screen name="ServiceLookup" component={ServiceLookupScreen} />
    <Stack.Screen name="ServiceLookupResult" component={ServiceLookupResultScreen} />
    <Stack.Screen name="ServicePage" component={ServicePageScreen} />
    <Stack.Screen name="ServiceUnavailable" component={ServiceUnavailableScreen} />
    <Stack.Screen name="SmsServices" component={SmsServicesScreen} />
  </>
);

export const registryTab = <Tab.Screen name="Home" component={HomeScreen} />;
