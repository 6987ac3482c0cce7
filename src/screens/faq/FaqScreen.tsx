import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useFaq } from '../../hooks/useFaq';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { StackScreenProps } from '../../navigation/types';
import { GUTTER, spacing } from '../../theme';
import { createSearch } from '../../utils/search';
import { FaqAccordion } from './FaqAccordion';
import { getFaqSearchText } from './faqSearch';

export function FaqScreen({ navigation, route }: StackScreenProps<'Faq'>) {
  const { t } = useTranslation();
  const query = useFaq();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const items = query.data?.items;
  const searchItems = useMemo(() => createSearch(items ?? [], getFaqSearchText), [items]);
  const matches = searchItems(searchText);

  const noItemsState = {
    icon: 'help-circle',
    title: t('faq.empty'),
    explanation: t('common.checkLater'),
    isRefreshable: true,
  } as const;
  const noMatchesState = {
    icon: 'search',
    title: t('common.noResults'),
    explanation: t('common.noResultsHint'),
  } as const;

  return (
    <Screen title={t('faq.title')}>
      <SearchField
        label={t('faq.search')}
        value={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      <QueryContent
        query={query}
        skeleton={
          <>
            <Skeleton width="35%" height={18} />
            <SkeletonRows rowCount={3} />
            <Skeleton width="45%" height={18} />
            <SkeletonRows rowCount={3} />
          </>
        }
        getEmptyState={() =>
          matches.length === 0 && (items?.length ? noMatchesState : noItemsState)
        }
      >
        {() => (
          <ScreenScrollView pullToRefresh={pullToRefresh}>
            <FaqAccordion
              items={matches}
              expandedItemId={route.params?.faqItemId}
              onExpand={faqItemId => navigation.setParams({ faqItemId })}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
