import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import type { LocalizedText } from '../../../src/api/types';
import { detectLanguage, LANGUAGE_TAGS, resolveText } from '../../../src/i18n/language';
import { strings, type StringKey } from './strings';
import { serbianMessages } from './strings/reactAdmin';

const STORAGE_KEY = 'pozornik.language';

const preferredLanguage =
  localStorage.getItem(STORAGE_KEY) ?? detectLanguage([...navigator.languages]);

/** Constant for the life of the page. */
export const language = preferredLanguage === 'english' ? 'english' : 'latin';
export const languageTag = LANGUAGE_TAGS[language];

/**
 * Reloads the page, so the browser asks before unsaved input is lost. react-admin's own switch
 * remounts every form without asking.
 */
export function toggleLanguage() {
  localStorage.setItem(STORAGE_KEY, language === 'english' ? 'latin' : 'english');
  location.reload();
}

export function localizeText(text: Partial<LocalizedText> | null | undefined): string {
  return resolveText({ sr: text?.sr ?? '', en: text?.en }, language);
}

const messages = {
  ra: language === 'english' ? englishMessages.ra : serbianMessages,
  ...Object.fromEntries(Object.entries(strings).map(([key, text]) => [key, localizeText(text)])),
};

export const i18nProvider = polyglotI18nProvider(
  () => messages as typeof englishMessages,
  languageTag,
);

export function t(key: StringKey, parameters?: Record<string, string | number>): string {
  return i18nProvider.translate(key, parameters);
}

/** Turns a table of enumLabels.ts into the `choices` of a react-admin input. */
export function toChoices(labels: Record<string, LocalizedText>) {
  return Object.entries(labels).map(([id, label]) => ({ id, name: localizeText(label) }));
}
