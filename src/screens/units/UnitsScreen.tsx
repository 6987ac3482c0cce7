import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/Skeleton';
import { usePosition } from '../../hooks/usePosition';
import { useSettings } from '../../hooks/useRuntime';
import { useUnits } from '../../hooks/useUnits';
import type { TabScreenProps } from '../../navigation/types';
import { createStyles, GUTTER, radius, spacing } from '../../theme';
import { listUnits } from './listUnits';
import { LocationNotice } from './LocationNotice';
import { UnitList } from './UnitList';
import { UnitsMap } from './UnitsMap';

export function UnitsScreen({ navigation, route }: TabScreenProps<'Units'>) {
  const { type = 'directorate', isMap = false, mapUnitId } = route.params ?? {};
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useSettings(settings => settings.language);
  const unitsQuery = useUnits();
  const location = usePosition();
  const [searchText, setSearchText] = useState('');

  const query = isMap ? '' : searchText;
  const units = useMemo(
    () =>
      listUnits(unitsQuery.data?.items ?? [], {
        type,
        query,
        language,
        position: location.position,
      }),
    [unitsQuery.data, type, query, language, location.position],
  );
  const emptyState = query.trim()
    ? {
        icon: 'search' as const,
        title: t('common.noResults'),
        explanation: t('common.noResultsHint'),
      }
    : {
        icon: 'business' as const,
        title: t('units.emptyTitle'),
        explanation: t('units.emptyHint'),
        isRefreshable: true,
      };
  const openUnit = (unit: PoliceUnit) => navigation.navigate('Unit', { unitId: unit.id });

  const viewToggle = (
    <Button
      isCompact
      variant="plain"
      icon={isMap ? 'list' : 'map-outline'}
      label={t(isMap ? 'units.list' : 'units.map')}
      onPress={() => navigation.setParams({ isMap: !isMap, mapUnitId: undefined })}
      style={styles.viewToggle}
    />
  );

  return (
    <Screen isTab title={t('units.title')} headerAction={viewToggle}>
      <View style={styles.filters}>
        <SegmentedControl
          options={[
            { value: 'directorate', label: t('units.directorates') },
            { value: 'station', label: t('units.stations') },
          ]}
          value={type}
          onChange={nextType => navigation.setParams({ type: nextType, mapUnitId: undefined })}
        />
        {!isMap && (
          <SearchField label={t('units.search')} value={searchText} onChange={setSearchText} />
        )}
      </View>
      <QueryContent
        query={unitsQuery}
        skeleton={<SkeletonRows rowCount={6} />}
        getEmptyState={() => units.length === 0 && emptyState}
      >
        {() =>
          isMap ? (
            <UnitsMap
              units={units}
              selectedUnitId={mapUnitId}
              onSelectUnit={unitId => navigation.setParams({ mapUnitId: unitId })}
              onOpenUnit={openUnit}
            />
          ) : (
            <UnitList
              key={type}
              units={units}
              header={<LocationNotice location={location} />}
              onOpenUnit={openUnit}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  viewToggle: { borderRadius: radius.pill, backgroundColor: colors.surface },
  filters: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
}));
