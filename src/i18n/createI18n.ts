import { createInstance, type i18n } from 'i18next';
import type { LocalizedText } from '../api/types';
import { LANGUAGE_TAGS, LANGUAGES, resolveText, type Language } from './language';
import { strings } from './strings';

type Translation = {
  [Subject in keyof typeof strings]: Record<keyof (typeof strings)[Subject], string>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function buildTranslation(language: Language) {
  const subjects: Record<string, Record<string, LocalizedText>> = strings;
  return Object.fromEntries(
    Object.entries(subjects).map(([subject, entries]) => [
      subject,
      Object.fromEntries(
        Object.entries(entries).map(([key, text]) => [key, resolveText(text, language)]),
      ),
    ]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: LANGUAGE_TAGS[language],
    resources: Object.fromEntries(
      LANGUAGES.map(each => [LANGUAGE_TAGS[each], { translation: buildTranslation(each) }]),
    ),
    initAsync: false,
    // Strings are rendered by Text, which interprets no markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
