import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { usePermission } from '../../hooks/usePermission';
import { useDevice } from '../../hooks/useRuntime';

export function LocationRow() {
  const { t } = useTranslation();
  const { status, requestOrOpenSettings } = usePermission(useDevice().location);
  return (
    <ListRow
      icon="navigate"
      title={t('settings.location')}
      subtitle={t(status === 'granted' ? 'settings.locationOn' : 'settings.locationOff')}
      onPress={requestOrOpenSettings}
    />
  );
}
