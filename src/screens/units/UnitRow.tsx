import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useLinks } from '../../hooks/useLinks';
import { useSettings } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { formatCoordinates, formatDistance } from '../../utils/distance';
import type { ListedUnit } from './listUnits';

interface UnitRowProps {
  unit: ListedUnit;
  hasAddress?: boolean;
  hasCoordinates?: boolean;
  onPress: () => void;
}

export function UnitRow({ unit, hasAddress = true, hasCoordinates, onPress }: UnitRowProps) {
  const { t } = useTranslation();
  const { dialNumber } = useLinks();
  const language = useSettings(settings => settings.language);
  const distance = unit.distanceKm === undefined ? null : formatDistance(unit.distanceKm, language);
  return (
    <View style={styles.row}>
      <Touchable
        label={[unit.name, unit.address, distance].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.details}
      >
        <AppText variant="bodyStrong">{unit.name}</AppText>
        {hasAddress && (
          <AppText variant="caption" color="textSecondary">
            {unit.address}
          </AppText>
        )}
        {hasCoordinates && (
          <AppText variant="caption" color="textSecondary">
            {formatCoordinates(unit)}
          </AppText>
        )}
        {distance !== null && (
          <View style={styles.distance}>
            <Icon name="navigate" size={12} color="primary" />
            <AppText variant="tile" color="primary">
              {distance}
            </AppText>
          </View>
        )}
      </Touchable>
      <IconButton
        icon="call"
        color="success"
        background="successTint"
        label={t('units.callUnit', { name: unit.name })}
        onPress={() => dialNumber(unit.phone)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
  details: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md + 2 },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
