import { HomeScreen } from '../screens/home/HomeScreen';
import { Tab } from './navigators';

export const registryRoutes = <></>;

export const registryTab = <Tab.Screen name="Home" component={HomeScreen} />;
