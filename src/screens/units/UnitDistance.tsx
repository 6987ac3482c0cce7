import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { usePosition } from '../../hooks/usePosition';
import { useSettings } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { calculateDistanceKm, formatDistance } from '../../utils/distance';

function DistanceText({ text }: { text: string }) {
  return (
    <View style={styles.row}>
      <Icon name="navigate" size={14} color="primary" />
      <AppText variant="bodyMedium" color="primary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The distance from the phone, or the offer to allow location. */
export function UnitDistance({ unit }: { unit: PoliceUnit }) {
  const { t } = useTranslation();
  const language = useSettings(settings => settings.language);
  const { position, permission } = usePosition();
  if (position) {
    const distance = formatDistance(calculateDistanceKm(position, unit), language);
    return <DistanceText text={t('units.distanceFromYou', { distance })} />;
  }
  if (permission.status === null || permission.status === 'granted') {
    return null;
  }
  const label = t('units.showDistance');
  return (
    <Touchable label={label} onPress={permission.requestOrOpenSettings} style={styles.button}>
      <DistanceText text={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  button: { justifyContent: 'center', marginVertical: -spacing.sm },
});
