import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FullOutcome } from '../../components/Outcome';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useUnits } from '../../hooks/useUnits';
import type { StackScreenProps } from '../../navigation/types';
import { radius, spacing } from '../../theme';
import { UnitActions } from './UnitActions';
import { UnitDistance } from './UnitDistance';
import { UnitFacts } from './UnitFacts';
import { MINI_MAP_HEIGHT, UnitMiniMap } from './UnitMiniMap';

export function UnitScreen({ route }: StackScreenProps<'Unit'>) {
  const { t } = useTranslation();
  const unitsQuery = useUnits();
  const units = unitsQuery.data?.items ?? [];
  const unit = units.find(({ id }) => id === route.params.unitId);

  const skeleton = (
    <>
      <Skeleton height={MINI_MAP_HEIGHT} borderRadius={radius.card} />
      <SkeletonRows rowCount={3} />
    </>
  );
  return (
    <Screen title={t(unit ? `units.${unit.type}` : 'units.title')}>
      <QueryContent query={unitsQuery} skeleton={skeleton}>
        {() =>
          unit ? (
            <ScreenScrollView>
              <UnitMiniMap unit={unit} />
              <View style={styles.heading}>
                <AppText role="heading" variant="title">
                  {unit.name}
                </AppText>
                <UnitDistance unit={unit} />
              </View>
              <UnitActions unit={unit} />
              <UnitFacts unit={unit} parent={units.find(({ id }) => id === unit.parent_id)} />
            </ScreenScrollView>
          ) : (
            <FullOutcome
              icon="business"
              title={t('common.notFoundTitle')}
              explanation={t('common.notFoundHint')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.xs },
});
