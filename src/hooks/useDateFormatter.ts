import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter } from '../i18n/createDateFormatter';
import { useSettings } from './useRuntime';

export function useDateFormatter() {
  const { t } = useTranslation();
  const language = useSettings(settings => settings.language);
  return useMemo(() => createDateFormatter(language, t), [language, t]);
}
