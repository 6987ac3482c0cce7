import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications, PermissionStatus } from '../types';

const CHANNEL_ID = 'articles';

/** Notifee parses the title and the body as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toPermissionStatus(
  { authorizationStatus }: NotificationSettings,
  refusedStatus: PermissionStatus,
): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'denied';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? refusedStatus : 'granted';
}

export function createNotifications(): Notifications {
  const listeners = new Set<(articleId: string) => void>();
  // The tap that launches the app can arrive both as an event and as the initial notification.
  const openedArticleIds = new Set<string>();
  let pendingArticleId: string | undefined;

  function deliverPendingTap() {
    const articleId = pendingArticleId;
    if (articleId !== undefined && listeners.size > 0) {
      pendingArticleId = undefined;
      listeners.forEach(listener => listener(articleId));
    }
  }

  function handleTap(notification: Notification | undefined) {
    const articleId = notification?.data?.articleId;
    if (typeof articleId === 'string' && !openedArticleIds.has(articleId)) {
      openedArticleIds.add(articleId);
      pendingArticleId = articleId;
      deliverPendingTap();
    }
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    // Android also reports DENIED before the first prompt.
    checkPermission: () =>
      notifee.getNotificationSettings().then(
        settings => toPermissionStatus(settings, Platform.OS === 'ios' ? 'blocked' : 'denied'),
        () => 'denied',
      ),
    requestPermission: () =>
      notifee.requestPermission().then(
        settings => toPermissionStatus(settings, 'blocked'),
        () => 'denied',
      ),
    async showNotification({ articleId, title, body, channelName }) {
      openedArticleIds.delete(articleId);
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
      await notifee.displayNotification({
        id: `article-${articleId}`,
        title: formatText(title),
        body: formatText(body),
        data: { articleId },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
    onNotificationOpened(listener) {
      listeners.add(listener);
      deliverPendingTap();
      notifee.getInitialNotification().then(
        initial => handleTap(initial?.notification),
        () => undefined,
      );
      return () => listeners.delete(listener);
    },
  };
}
