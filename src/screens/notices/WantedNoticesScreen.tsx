import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NOTICE_KINDS, type WantedNotice } from '../../api/wantedNotices';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { useWantedNotices } from '../../hooks/useWantedNotices';
import type { StackScreenProps } from '../../navigation/types';
import { GUTTER, spacing } from '../../theme';
import { NoticeCard, NoticeGridSkeleton } from './NoticeCard';

const CELL_PADDING = spacing.md / 2;

export function WantedNoticesScreen({ navigation, route }: StackScreenProps<'WantedNotices'>) {
  const { t } = useTranslation();
  const query = useWantedNotices();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const columnCount = useIsLargeText() ? 1 : 2;
  const kind = route.params?.kind ?? 'missing';
  const isListed = (notice: WantedNotice) => notice.kind === kind;

  return (
    <Screen title={t('notices.title')}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={NOTICE_KINDS.map(value => ({ value, label: t(`notices.tab_${value}`) }))}
          value={kind}
          onChange={nextKind => navigation.setParams({ kind: nextKind })}
        />
      </View>
      <QueryContent
        query={query}
        skeleton={<NoticeGridSkeleton />}
        getEmptyState={({ items }) =>
          !items.some(isListed) && {
            icon: 'people',
            title: t('notices.empty'),
            explanation: t(`notices.emptyHint_${kind}`),
            isRefreshable: true,
          }
        }
      >
        {({ items }) => (
          <FlashList
            key={kind}
            data={items.filter(isListed)}
            numColumns={columnCount}
            keyExtractor={notice => notice.id}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <NoticeCard
                  notice={item}
                  onPress={() => navigation.navigate('WantedNotice', { noticeId: item.id })}
                />
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.grid}
            {...pullToRefresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  grid: { paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom: spacing.md },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
});
