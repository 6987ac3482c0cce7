import type { DeviceComponents } from './componentTypes';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkState {
  /** Reads the state afresh. An unknown state counts as online, so that a request is tried. */
  isOnline(): Promise<boolean>;
  /** No event arrives while the app is in the background. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permission {
  /** Never shows a prompt. Android reports a blocked permission as `denied` here. */
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationProvider extends Permission {
  /** Rejects when no position is available before the adapter's timeout. */
  getPosition(): Promise<Coordinates>;
  /** Reports the first position as soon as it is known, then each change. */
  watchPosition(onPosition: (position: Coordinates) => void, onError: () => void): Unsubscribe;
}

export interface PickedPhoto {
  uri: string;
  sizeBytes: number;
}

export type PhotoPickResult =
  { outcome: 'picked'; photos: PickedPhoto[] } | { outcome: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** `maxCount` is at least 1. The caller must not call again before the promise settles. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Deletes the picker's temporary copies, which still hold EXIF metadata. */
  discardPhotos(photos: PickedPhoto[]): Promise<void>;
}

export interface ResizeOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

/** Photos in durable app storage, addressed by file name because the directory can move. */
export interface PhotoStorage {
  /** Stores `sourceUri` as a JPEG without metadata and resolves with its random file name. */
  savePhoto(sourceUri: string, options: ResizeOptions): Promise<string>;
  hasPhoto(fileName: string): Promise<boolean>;
  /** Resolves with a URI that `Image` can display. */
  getPhotoUri(fileName: string): Promise<string>;
  listPhotos(): Promise<string[]>;
  /** Resolves as well when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
  appendPhoto(formData: FormData, partName: string, fileName: string): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface ShareSheet {
  /** Resolves as well when the user cancels. */
  shareText(content: { title: string; message: string }): Promise<void>;
}

export interface ArticleNotification {
  articleId: string;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface Notifications extends Permission {
  showNotification(notification: ArticleNotification): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationOpened(listener: (articleId: string) => void): Unsubscribe;
}

export interface LocaleProvider {
  /** BCP 47 tags in the user's order of preference, such as `sr-Latn-BA`. */
  getLanguageTags(): string[];
}

export interface DisplaySettings {
  /** The system's text size as a multiple of the default. */
  getFontScale(): number;
  isReducedMotionEnabled(): Promise<boolean>;
}

export type PhonePlatform = 'android' | 'ios';

/** Everything that reaches the phone. An entry point hands one implementation to `App`. */
export interface Device extends DeviceComponents {
  platform: PhonePlatform;
  storage: KeyValueStorage;
  network: NetworkState;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  links: LinkOpener;
  clipboard: Clipboard;
  share: ShareSheet;
  notifications: Notifications;
  locale: LocaleProvider;
  display: DisplaySettings;
}
