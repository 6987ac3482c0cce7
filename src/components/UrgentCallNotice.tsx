import { useTranslation } from 'react-i18next';
import { useEmergencyNumbers } from '../hooks/useEmergencyNumbers';
import { useLinks } from '../hooks/useLinks';
import { Notice } from './Notice';

/** Dials the police. `isCompact` is the one-line form above a report. */
export function UrgentCallNotice({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const { dialNumber } = useLinks();
  const [{ number }] = useEmergencyNumbers();
  return (
    <Notice
      tone="danger"
      icon="call"
      title={isCompact ? undefined : t('emergency.urgent', { number })}
      text={isCompact ? t('emergency.inDanger', { number }) : t('emergency.callsWorkOffline')}
      onPress={() => dialNumber(number)}
    />
  );
}
