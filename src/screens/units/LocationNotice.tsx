import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { usePosition } from '../../hooks/usePosition';

/** Says why no distance is shown, and offers the permission. */
export function LocationNotice({ location }: { location: ReturnType<typeof usePosition> }) {
  const { t } = useTranslation();
  const { status, requestOrOpenSettings } = location.permission;
  if (location.isUnavailable) {
    return <Notice tone="warning" icon="navigate" text={t('units.positionUnavailable')} />;
  }
  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="navigate"
      title={t('units.nearestFirst')}
      text={t(status === 'blocked' ? 'units.locationBlockedHint' : 'units.nearestFirstHint')}
      action={{ label: t('units.enable'), onPress: requestOrOpenSettings }}
    />
  );
}
