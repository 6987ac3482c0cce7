import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { RowCardSlice } from '../../components/Card';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useUnits } from '../../hooks/useUnits';
import { GUTTER, spacing } from '../../theme';
import type { ListedUnit } from './listUnits';
import { UnitRow } from './UnitRow';

interface UnitListProps {
  units: ListedUnit[];
  header: ReactElement;
  hasCoordinates?: boolean;
  onOpenUnit: (unit: PoliceUnit) => void;
}

export function UnitList({ units, header, hasCoordinates, onOpenUnit }: UnitListProps) {
  const pullToRefresh = usePullToRefresh(useUnits().refetch);
  return (
    <FlashList
      data={units}
      keyExtractor={unit => unit.id}
      // A new position reorders the rows, and the nearest must then be at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        // The gap exists only when `header` renders something.
        <View style={styles.header}>
          {header}
          <View />
        </View>
      }
      renderItem={({ item, index }) => (
        <RowCardSlice index={index} rowCount={units.length}>
          <UnitRow unit={item} hasCoordinates={hasCoordinates} onPress={() => onOpenUnit(item)} />
        </RowCardSlice>
      )}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.xl },
  header: { gap: spacing.md },
});
