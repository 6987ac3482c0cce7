import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { formatCoordinates } from '../../utils/distance';
import { spellOut } from '../../utils/text';

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  spokenValue?: string;
  note?: string;
  isLink?: boolean;
}

function Fact({ icon, label, value, spokenValue, note, isLink }: FactProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyMedium" selectable={!isLink} aria-label={spokenValue}>
          {value}
        </AppText>
        {!!note && (
          <AppText selectable variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {isLink && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </View>
  );
}

export function UnitFacts({ unit, parent }: { unit: PoliceUnit; parent: PoliceUnit | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parentLabel = t('units.parentDirectorate');
  return (
    <RowCard>
      <Fact
        icon="location-outline"
        label={t('units.address')}
        value={unit.address}
        note={formatCoordinates(unit)}
      />
      <Fact
        icon="call-outline"
        label={t('units.phone')}
        value={unit.phone}
        spokenValue={spellOut(unit.phone)}
      />
      {!!unit.hours && <Fact icon="time-outline" label={t('units.hours')} value={unit.hours} />}
      {parent && (
        <Touchable
          label={`${parentLabel}, ${parent.name}`}
          onPress={() => navigation.dispatch(StackActions.push('Unit', { unitId: parent.id }))}
        >
          <Fact isLink icon="business-outline" label={parentLabel} value={parent.name} />
        </Touchable>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
