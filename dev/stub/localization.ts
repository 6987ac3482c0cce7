import type { Request, Response } from 'express';
import type { LocalizedText } from '../../src/api/types';
import { resolveText, type Language } from '../../src/i18n/language';

/** The type of a reply before localization: any of its strings may still be a `LocalizedText`. */
export type Unlocalized<T> = T extends string
  ? string extends T
    ? string | LocalizedText
    : T
  : T extends object
    ? { [Key in keyof T]: Unlocalized<T[Key]> }
    : T;

function isLocalizedText(value: unknown): value is LocalizedText {
  return typeof value === 'object' && value !== null && 'sr' in value;
}

function getScript(request: Request): Language {
  return request.query.script === 'latin' ? 'latin' : 'cyrillic';
}

/** Sends `body` as JSON, each `LocalizedText` resolved by `Accept-Language` and `script`. */
export function sendLocalized<T>(response: Response, body: Unlocalized<T>): void {
  const prefersEnglish = response.req.acceptsLanguages('sr', 'en') === 'en';
  const script = getScript(response.req);
  const json = JSON.stringify(body, (_key, value: unknown) =>
    isLocalizedText(value)
      ? resolveText(value, prefersEnglish && value.en ? 'english' : script)
      : value,
  );
  response.vary('Accept-Language').type('json').send(json);
}
