import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useRuntime';

/** Returns the rejection handler for a settings store setter. */
export function useSaveFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useOverlay(overlay => overlay.showToast);
  return () => showToast({ text: t('settings.notSaved'), isError: true });
}
