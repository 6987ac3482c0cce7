import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { createStyles, GUTTER, radius, spacing } from '../../theme';
import type { ListedUnit } from './listUnits';
import { UnitList } from './UnitList';
import { UnitMap } from './UnitMap';
import { UnitRow } from './UnitRow';

interface UnitsMapProps {
  units: ListedUnit[];
  selectedUnitId: string | undefined;
  onSelectUnit: (unitId: string) => void;
  onOpenUnit: (unit: PoliceUnit) => void;
}

/** The map half of the list/map toggle. */
export function UnitsMap({ units, selectedUnitId, onSelectUnit, onOpenUnit }: UnitsMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // With large text, a full card would cover the selected marker.
  const hasDetails = !useIsLargeText();
  const selectedUnit = units.find(unit => unit.id === selectedUnitId);
  const fallback = (
    <UnitList
      hasCoordinates
      units={selectedUnit ? [selectedUnit] : units}
      onOpenUnit={onOpenUnit}
      header={
        <Notice
          tone="warning"
          icon="map"
          title={t('units.mapUnavailable')}
          text={t('units.mapUnavailableHint')}
        />
      }
    />
  );
  return (
    <UnitMap
      units={units}
      selectedUnitId={selectedUnitId}
      onSelectUnit={onSelectUnit}
      fallback={fallback}
      style={styles.map}
    >
      <View style={styles.card}>
        {selectedUnit ? (
          <UnitRow
            hasAddress={hasDetails}
            hasCoordinates={hasDetails}
            unit={selectedUnit}
            onPress={() => onOpenUnit(selectedUnit)}
          />
        ) : (
          <AppText variant="label" color="textSecondary" align="center" style={styles.hint}>
            {t('units.mapHint')}
          </AppText>
        )}
      </View>
    </UnitMap>
  );
}

const useStyles = createStyles(colors => ({
  map: { flex: 1 },
  card: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    // Clears the map provider's logo, which its terms keep visible.
    bottom: spacing.xxl + spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.onDarkTint}, 0 4px 16px ${colors.shadow}`,
  },
  hint: { padding: spacing.md },
}));
