import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import type { Coordinates, LocationProvider } from '../../../device/types';
import { useLinks } from '../../../hooks/useLinks';
import { useDevice } from '../../../hooks/useRuntime';
import { formatCoordinates } from '../../../utils/distance';
import type { ReportFieldsProps } from './fieldProps';
import { useAsyncField } from './useAsyncField';

type LocationError = 'denied' | 'blocked' | 'unavailable';

async function readPosition(location: LocationProvider): Promise<Coordinates | LocationError> {
  try {
    const permission = await location.requestPermission();
    return permission === 'granted' ? await location.getPosition() : permission;
  } catch {
    return 'unavailable';
  }
}

/** The position is read once, when the switch is turned on, and is erased when it is turned off. */
export function LocationField({ form }: ReportFieldsProps) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { openAppSettings } = useLinks();
  const field = useAsyncField(form, 'position', t('reportForm.locationPending'));
  const [error, setError] = useState<LocationError | null>(null);

  function toggleLocation(isOn: boolean) {
    setError(null);
    if (isOn) {
      void field.runTask(
        () => readPosition(location),
        result => (typeof result === 'string' ? setError(result) : field.setValue(result)),
      );
    } else {
      field.endTask();
      field.setValue(null);
    }
  }

  const emptyHint = t(field.isPending ? 'reportForm.locating' : 'reportForm.locationOff');
  const settingsAction = { label: t('common.openSettings'), onPress: openAppSettings };
  return (
    <FieldFrame ref={field.frameRef} errorMessage={field.errorMessage}>
      <SwitchRow
        label={t('reportForm.useLocation')}
        hint={
          field.value
            ? t('reportForm.locationOn', { position: formatCoordinates(field.value) })
            : emptyHint
        }
        value={field.isPending || !!field.value}
        onChange={toggleLocation}
      />
      {error && (
        <Notice isAlert tone="warning" icon="location" text={t(`reportForm.location_${error}`)} />
      )}
      {error === 'blocked' && <Button isCompact variant="secondary" {...settingsAction} />}
    </FieldFrame>
  );
}
