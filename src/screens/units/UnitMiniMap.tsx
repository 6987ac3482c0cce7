import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStyles, radius, spacing } from '../../theme';
import { UnitMap } from './UnitMap';

export const MINI_MAP_HEIGHT = 200;

export function UnitMiniMap({ unit }: { unit: PoliceUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fallback = (
    <View style={styles.fallback}>
      <Icon name="map" size={32} color="textSecondary" />
      <AppText variant="label" color="textSecondary" align="center">
        {t('units.mapUnavailable')}
      </AppText>
    </View>
  );
  return <UnitMap units={[unit]} selectedUnitId={unit.id} fallback={fallback} style={styles.map} />;
}

const useStyles = createStyles(colors => ({
  // The map ignores touches, so that dragging over it scrolls the screen.
  map: { height: MINI_MAP_HEIGHT, borderRadius: radius.card, pointerEvents: 'none' },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.divider,
  },
}));
