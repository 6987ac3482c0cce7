import type { Language } from './language';

/** Serbian uses a decimal comma. */
export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  const text = value.toFixed(fractionDigits);
  return language === 'english' ? text : text.replace('.', ',');
}
