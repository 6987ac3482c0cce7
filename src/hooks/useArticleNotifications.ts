import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ARTICLES_PATH } from '../api/articles';
import { useRuntime } from './useRuntime';

/** Shows each push message as a notification, and reports a tap on one to `onOpen`. */
export function useArticleNotifications(onOpen: (articleId: string) => void): void {
  const { pushService, device, i18n } = useRuntime();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      pushService.onMessage(({ topic, articleId, title }) => {
        void queryClient.invalidateQueries({ queryKey: [ARTICLES_PATH] });
        device.notifications
          .showNotification({
            articleId,
            title: i18n.t(`news.category_${topic}`),
            body: title,
            channelName: i18n.t('settings.notificationChannel'),
          })
          // The article is in its list whether or not the phone shows the notification.
          .catch(() => undefined);
      }),
    [pushService, device, i18n, queryClient],
  );

  useEffect(() => device.notifications.onNotificationOpened(onOpen), [device, onOpen]);
}
