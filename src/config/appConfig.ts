import type { LocalizedText } from '../api/types';
import type { PhonePlatform } from '../device/types';

export interface AppConfig {
  /** Scheme, host and optional path prefix of the server, without a trailing slash. */
  apiUrl: string;
  /** `MAJOR.MINOR.PATCH`; compared with a service's `min_app_version`. */
  appVersion: string;
  authorityName: LocalizedText;
  /** Shown after a fine's amount. */
  currencyLabel: string;
  /** Yandex MapKit key. Without one, addresses and coordinates are shown in place of the map. */
  mapApiKey: string | null;
  /** The app's page in each store, which "Update the app" opens. Null until the page exists. */
  storeUrls: Record<PhonePlatform, string | null>;
}
