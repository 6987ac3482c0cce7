import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { ARTICLE_CATEGORIES, type ArticleCategory } from '../api/articles';
import type { Device } from '../device/types';
import { detectLanguage, LANGUAGES, type Language } from '../i18n/language';
import { readRecord } from './storedRecord';

const STORAGE_KEY = 'settings';
const FORMAT_VERSION = 1;

const storedSettingsSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  installId: v.pipe(v.string(), v.uuid()),
  /** Null until the user chooses, so that the app follows the phone's language. */
  chosenLanguage: v.nullable(v.picklist(LANGUAGES)),
  pushTopics: v.array(v.picklist(ARTICLE_CATEGORIES)),
});

type StoredSettings = v.InferOutput<typeof storedSettingsSchema>;

/** Each setter applies its change at once, and rejects when the change could not be stored. */
export interface SettingsState extends StoredSettings {
  language: Language;
  setLanguage: (language: Language) => Promise<void>;
  setPushTopics: (pushTopics: ArticleCategory[]) => Promise<void>;
}

export async function loadSettingsStore({ storage, locale }: Pick<Device, 'storage' | 'locale'>) {
  const writeSettings = (settings: StoredSettings) =>
    storage.setItem(STORAGE_KEY, JSON.stringify(v.parse(storedSettingsSchema, settings)));

  const storedSettings = await readRecord(storage, STORAGE_KEY, storedSettingsSchema);
  const settings = storedSettings ?? {
    formatVersion: FORMAT_VERSION,
    installId: createUuid(),
    chosenLanguage: null,
    pushTopics: [],
  };
  if (!storedSettings) {
    // Full storage must not stop the launch; the defaults are written with the next change.
    await writeSettings(settings).catch(() => undefined);
  }

  return createStore<SettingsState>((set, get) => ({
    ...settings,
    language: settings.chosenLanguage ?? detectLanguage(locale.getLanguageTags()),
    setLanguage: language => {
      set({ language, chosenLanguage: language });
      return writeSettings(get());
    },
    setPushTopics: pushTopics => {
      set({ pushTopics });
      return writeSettings(get());
    },
  }));
}

export type SettingsStore = Awaited<ReturnType<typeof loadSettingsStore>>;
