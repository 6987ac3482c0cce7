import { resolveText } from '../i18n/language';
import { useRuntime, useSettings } from './useRuntime';

export function useAuthorityName(): string {
  const language = useSettings(settings => settings.language);
  return resolveText(useRuntime().config.authorityName, language);
}
