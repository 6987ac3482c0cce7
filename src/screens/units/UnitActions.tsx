import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLinks } from '../../hooks/useLinks';
import { useDevice } from '../../hooks/useRuntime';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { createStyles, radius, spacing } from '../../theme';
import { formatCoordinates } from '../../utils/distance';
import { buildRouteUrls } from '../../utils/links';

interface ActionProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function Action({ icon, label, isPrimary, onPress }: ActionProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, isLargeText && styles.fullWidth, isPrimary && styles.primary]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="labelStrong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function UnitActions({ unit }: { unit: PoliceUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { platform } = useDevice();
  const { dialNumber, openOrOfferCopy } = useLinks();

  function openRoute() {
    openOrOfferCopy(buildRouteUrls(platform, unit), {
      title: t('units.noNavigationApp'),
      explanation: t('units.noNavigationAppHint'),
      values: [{ text: formatCoordinates(unit), copyLabel: t('units.copyCoordinates') }],
    });
  }

  function showOnMap() {
    const params = { type: unit.type, isMap: true, mapUnitId: unit.id };
    navigation.navigate('Tabs', { screen: 'Units', params }, { pop: true });
  }

  return (
    <View style={styles.actions}>
      <Action
        isPrimary
        icon="call"
        label={t('units.call')}
        onPress={() => dialNumber(unit.phone)}
      />
      <Action icon="navigate" label={t('units.route')} onPress={openRoute} />
      <Action icon="map" label={t('units.showOnMap')} onPress={showOnMap} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  action: {
    flexGrow: 1,
    flexBasis: '25%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
  fullWidth: { flexBasis: '100%', flexDirection: 'row', gap: spacing.sm },
  primary: { backgroundColor: colors.primary },
}));
