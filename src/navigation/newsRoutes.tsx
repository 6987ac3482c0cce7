import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { FaqScreen } from '../screens/faq/FaqScreen';
import { ArticleScreen } from '../screens/news/ArticleScreen';
import { MediaContactsScreen } from '../screens/news/MediaContactsScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { WantedNoticeScreen } from '../screens/notices/WantedNoticeScreen';
import { WantedNoticesScreen } from '../screens/notices/WantedNoticesScreen';
import { Stack, Tab } from './navigators';

export const newsRoutes = (
  <>
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="MediaContacts" component={MediaContactsScreen} />
    <Stack.Screen name="WantedNotices" component={WantedNoticesScreen} />
    <Stack.Screen name="WantedNotice" component={WantedNoticeScreen} />
    <Stack.Screen name="Faq" component={FaqScreen} />
    <Stack.Screen name="Browser" component={BrowserScreen} />
  </>
);

export const newsTab = <Tab.Screen name="News" component={NewsScreen} />;
