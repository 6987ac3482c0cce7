import type { LocalizedText } from '../api/types';
import { toLatin } from '../utils/transliteration';

export const LANGUAGES = ['cyrillic', 'latin', 'english'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_TAGS: Record<Language, string> = {
  cyrillic: 'sr-Cyrl',
  latin: 'sr-Latn',
  english: 'en',
};

/** Picks the language for the first of the phone's `languageTags` that the app can serve. */
export function detectLanguage(languageTags: string[]): Language {
  for (const languageTag of languageTags) {
    const [language = '', ...subtags] = languageTag.toLowerCase().split('-');
    if (language === 'sr') {
      return subtags.includes('latn') ? 'latin' : 'cyrillic';
    }
    if (['bs', 'hr', 'cnr'].includes(language)) {
      return subtags.includes('cyrl') ? 'cyrillic' : 'latin';
    }
    if (language === 'en') {
      return 'english';
    }
  }
  return 'english';
}

/** English falls back to Serbian in Latin script, as it does on the server. */
export function resolveText(text: LocalizedText, language: Language): string {
  if (language === 'english' && text.en) {
    return text.en;
  }
  return language === 'cyrillic' ? text.sr : toLatin(text.sr);
}
