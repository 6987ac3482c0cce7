import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { Stack } from './navigators';

export const newsRoutes = (
  <>
    <Stack.Screen name="Browser" component={BrowserScreen} />
  </>
);

export const newsTab = <></>;
