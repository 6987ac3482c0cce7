import { Platform } from 'react-native';
import type {
  ArticleNotification,
  Coordinates,
  Device,
  PermissionStatus,
} from '../../src/device/types';
import { createEmitter } from './createEmitter';
import { createFakePhotoPicker, createFakePhotoStorage } from './createFakePhotos';
import { createFakeStorage } from './createFakeStorage';
import { FakeDatePicker, FakeMapView, FakeWebView } from './fakeComponents';

/** `status` is the current permission; `answer` is what the user chooses in the prompt. */
function createFakePermission() {
  const state = {
    status: 'denied' as PermissionStatus,
    answer: 'granted' as PermissionStatus,
    requestCount: 0,
  };
  return {
    permission: state,
    checkPermission: () => Promise.resolve(state.status),
    requestPermission: () => {
      state.requestCount++;
      state.status = state.status === 'denied' ? state.answer : state.status;
      return Promise.resolve(state.status);
    },
  };
}

function createFakeLocation() {
  const positions = createEmitter<Coordinates>();
  let position: Coordinates | null = { lat: 44.7722, lon: 17.191 };
  return {
    ...createFakePermission(),
    countWatches: positions.countListeners,
    /** Null makes the position unavailable. */
    setPosition: (nextPosition: Coordinates | null) => {
      position = nextPosition;
      if (nextPosition) {
        positions.emit(nextPosition);
      }
    },
    getPosition: () =>
      position ? Promise.resolve(position) : Promise.reject(new Error('position unavailable')),
    watchPosition: (onPosition: (position: Coordinates) => void, onError: () => void) => {
      void Promise.resolve().then(() => (position ? onPosition(position) : onError()));
      return positions.subscribe(onPosition);
    },
  };
}

function createFakeFlag() {
  const changes = createEmitter<boolean>();
  let value = true;
  return {
    getValue: () => value,
    setValue: (nextValue: boolean) => changes.emit((value = nextValue)),
    subscribe: changes.subscribe,
  };
}

function createFakeLinks() {
  const links = {
    openedUrls: [] as string[],
    /** URLs that match reject, as they do when no app handles them. */
    unsupportedUrls: null as RegExp | null,
    openUrl: (url: string) =>
      links.unsupportedUrls?.test(url)
        ? Promise.reject(new Error(`open ${url}: no app handles it`))
        : Promise.resolve(void links.openedUrls.push(url)),
    openAppSettings: () => links.openUrl('app-settings:'),
  };
  return links;
}

/** An in-memory phone: online, in the foreground, in English, with no permission granted. */
export function createFakeDevice({ languageTag = 'en-GB', fontScale = 1 } = {}) {
  const online = createFakeFlag();
  const foreground = createFakeFlag();
  const notificationTaps = createEmitter<string>();
  const copiedTexts: string[] = [];
  const sharedTexts: { title: string; message: string }[] = [];
  const shownNotifications: ArticleNotification[] = [];

  const device = {
    platform: Platform.OS === 'ios' ? ('ios' as const) : ('android' as const),
    storage: createFakeStorage(),
    network: {
      isOnline: () => Promise.resolve(online.getValue()),
      subscribe: online.subscribe,
      setOnline: online.setValue,
    },
    lifecycle: {
      isForeground: foreground.getValue,
      subscribe: foreground.subscribe,
      setForeground: foreground.setValue,
    },
    location: createFakeLocation(),
    photoPicker: createFakePhotoPicker(),
    photoStorage: createFakePhotoStorage(),
    links: createFakeLinks(),
    clipboard: { copiedTexts, copyText: (text: string) => void copiedTexts.push(text) },
    share: {
      sharedTexts,
      shareText: (content: (typeof sharedTexts)[number]) =>
        Promise.resolve(void sharedTexts.push(content)),
    },
    notifications: {
      ...createFakePermission(),
      shownNotifications,
      showNotification: (notification: ArticleNotification) =>
        Promise.resolve(void shownNotifications.push(notification)),
      onNotificationOpened: notificationTaps.subscribe,
      tapNotification: notificationTaps.emit,
    },
    locale: { getLanguageTags: () => [languageTag] },
    display: { getFontScale: () => fontScale, isReducedMotionEnabled: () => Promise.resolve(true) },
    MapView: FakeMapView,
    WebView: FakeWebView,
    DatePicker: FakeDatePicker,
  };
  return device satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
