import type { Device } from '../../../src/device/types';
import { DatePicker } from '../components/DatePicker';
import { MapView } from '../components/MapView';
import { WebView } from '../components/WebView';
import { createPreviewLog } from '../previewLog';
import { previewOptions } from '../previewOptions';
import { display } from './display';
import { lifecycle } from './lifecycle';
import { createLinkOpener } from './links';
import { locationProvider } from './location';
import { network } from './network';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { photoStorage } from './photoStorage';
import { createShareSheet } from './share';
import { storage } from './storage';

export function createBrowserDevice(): Device {
  const log = createPreviewLog();
  return {
    platform: previewOptions.platform,
    storage,
    network,
    lifecycle,
    display,
    location: locationProvider,
    photoPicker,
    photoStorage,
    links: createLinkOpener(log),
    share: createShareSheet(log),
    notifications: createNotifications(log),
    clipboard: {
      // The browser refuses a write from an unfocused page; a phone never does.
      copyText: text => void navigator.clipboard.writeText(text).catch(() => undefined),
    },
    locale: { getLanguageTags: () => [...navigator.languages] },
    MapView,
    WebView,
    DatePicker,
  };
}
