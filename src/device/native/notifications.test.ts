import notifee, {
  AuthorizationStatus,
  EventType,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

const library = jest.mocked(notifee);
const ARTICLE = { articleId: 'a1', title: 'Road closed', body: 'Until noon', channelName: 'News' };
const notification = { data: { articleId: 'a1' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification } };

const buildSettings = (authorizationStatus: AuthorizationStatus) =>
  ({ authorizationStatus }) as NotificationSettings;

async function subscribeToTaps(notifications = createNotifications()) {
  const listener = jest.fn();
  notifications.onNotificationOpened(listener);
  await library.getInitialNotification.mock.results[0]?.value;
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'denied'],
  [AuthorizationStatus.DENIED, Platform.select({ ios: 'blocked', android: 'denied' })],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps authorizationStatus %d to %s', async (status, expected) => {
  library.getNotificationSettings.mockResolvedValue(buildSettings(status));

  expect(await createNotifications().checkPermission()).toBe(expected);
});

it('reports a refused request as blocked', async () => {
  library.requestPermission.mockResolvedValue(buildSettings(AuthorizationStatus.DENIED));

  expect(await createNotifications().requestPermission()).toBe('blocked');
});

it('reports a failed request as denied', async () => {
  library.requestPermission.mockRejectedValue(new Error('no activity'));

  expect(await createNotifications().requestPermission()).toBe('denied');
});

it('shows a notification that opens the app, in a named channel', async () => {
  await createNotifications().showNotification(ARTICLE);

  expect(library.createChannel).toHaveBeenCalledWith({ id: 'articles', name: 'News' });
  expect(library.displayNotification.mock.lastCall?.[0]).toMatchObject({
    data: { articleId: 'a1' },
    android: {
      channelId: 'articles',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it('keeps markup in a title as text', async () => {
  await createNotifications().showNotification({ ...ARTICLE, title: '<b> & co' });

  expect(library.displayNotification.mock.lastCall?.[0].title).toBe(
    Platform.select({ android: '&lt;b> &amp; co', ios: '<b> & co' }),
  );
});

it('holds a tap until a listener subscribes', async () => {
  const notifications = createNotifications();
  await library.onBackgroundEvent.mock.lastCall?.[0](PRESS_EVENT);

  const listener = await subscribeToTaps(notifications);

  expect(listener.mock.calls).toEqual([['a1']]);
});

it('reports the launching tap once when it arrives twice', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification,
  } as unknown as InitialNotification);
  const listener = await subscribeToTaps();

  library.onForegroundEvent.mock.lastCall?.[0](PRESS_EVENT);

  expect(listener.mock.calls).toEqual([['a1']]);
});

it('ignores a dismissal', async () => {
  const listener = await subscribeToTaps();

  library.onForegroundEvent.mock.lastCall?.[0]({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});
