import type { Page } from '@playwright/test';
import type { PreviewLog } from '../../../dev/preview/previewLog';
import type { Language } from '../../../src/i18n/language';

const LOCALES: Record<Language, string> = {
  cyrillic: 'sr-Cyrl-BA',
  latin: 'sr-Latn-BA',
  english: 'en-GB',
};

export interface OpenOptions {
  /** The device's language, which the app follows until one is chosen in Settings. */
  language?: Language;
  colorScheme?: 'light' | 'dark';
  /** The preview's URL parameters, listed in dev/preview/previewOptions.ts. */
  parameters?: Record<string, string>;
}

export interface AppDriver {
  page: Page;
  /** Launches the app on Home. Calling it again is a relaunch: storage is kept. */
  open: (options?: OpenOptions) => Promise<void>;
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Grants the location permission and moves the device. */
  setPosition: (position: { latitude: number; longitude: number }) => Promise<void>;
  /** What the app has handed to the operating system since its launch. */
  readPreviewLog: () => Promise<PreviewLog>;
}

function overrideLocale(locale: string): void {
  Object.defineProperties(navigator, {
    language: { value: locale, configurable: true },
    languages: { value: [locale], configurable: true },
  });
}

export function createAppDriver(page: Page, previewUrl: string): AppDriver {
  const context = page.context();
  return {
    page,
    async open({ language, colorScheme, parameters } = {}) {
      if (language) await page.addInitScript(overrideLocale, LOCALES[language]);
      if (colorScheme) await page.emulateMedia({ colorScheme });
      await page.goto(`${previewUrl}/?${new URLSearchParams(parameters).toString()}`);
    },
    setOffline: isOffline => context.setOffline(isOffline),
    async setPosition(position) {
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation(position);
    },
    readPreviewLog: () => page.evaluate(() => window.preview),
  };
}
