import type { Notifications, PermissionStatus } from '../../../src/device/types';
import type { PreviewLog } from '../previewLog';
import { previewOptions } from '../previewOptions';
import { showBanner } from '../showBanner';

function getPermission(): Promise<PermissionStatus> {
  return Promise.resolve(previewOptions.areNotificationsDenied ? 'blocked' : 'granted');
}

export function createNotifications(log: PreviewLog): Notifications {
  const listeners = new Set<(articleId: string) => void>();
  return {
    checkPermission: getPermission,
    requestPermission: getPermission,
    showNotification(notification) {
      log.notifications.push(notification);
      showBanner(notification.title, notification.body, () =>
        listeners.forEach(listener => listener(notification.articleId)),
      );
      return Promise.resolve();
    },
    onNotificationOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
