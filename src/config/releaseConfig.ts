import { version } from '../../package.json';
import type { AppConfig } from './appConfig';

/** The settings of release builds. docs/phone-builds.md describes each one. */
export const releaseConfig: AppConfig = {
  apiUrl: 'https://api.pozornik.example',
  appVersion: version,
  authorityName: {
    sr: 'Регионално министарство унутрашњих послова',
    en: 'Regional Ministry of the Interior',
  },
  currencyLabel: 'KM',
  mapApiKey: null,
  storeUrls: {
    android: 'https://play.google.com/store/apps/details?id=ba.pozornik.app',
    ios: null,
  },
};
