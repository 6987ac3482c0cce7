import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Article, ArticleCategory } from '../../api/articles';
import { RowCardSlice } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useArticles } from '../../hooks/useArticles';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { GUTTER, spacing, useTheme } from '../../theme';
import { ArticleCard, ArticleRow } from './ArticleCard';
import { ArticleListSkeleton } from './ArticleSkeletons';

type ArticlesQuery = ReturnType<typeof useArticles>;

function NextPageStatus({ query }: { query: ArticlesQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.nextPageError ? (
        <RequestErrorNotice error={query.nextPageError} onRetry={query.retryNextPage} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

function ArticleRows({ articles, query }: { articles: Article[]; query: ArticlesQuery }) {
  const listRef = useRef<FlashListRef<Article>>(null);
  const pullToRefresh = usePullToRefresh(query.refetch);
  useScrollToTop(listRef);

  const featuredCount = articles[0]?.thumbnail_url ? 1 : 0;
  return (
    <FlashList
      ref={listRef}
      data={articles}
      keyExtractor={article => article.id}
      getItemType={(_article, index) => (index < featuredCount ? 'card' : 'row')}
      renderItem={({ item, index }) =>
        index < featuredCount ? (
          <ArticleCard article={item} style={styles.featured} />
        ) : (
          <RowCardSlice index={index - featuredCount} rowCount={articles.length - featuredCount}>
            <ArticleRow article={item} />
          </RowCardSlice>
        )
      }
      // Holding the previous first row in position would hide a new article above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.requestNextPage}
      onEndReachedThreshold={0.5}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={styles.list}
      {...pullToRefresh}
    />
  );
}

export function ArticleList({ category }: { category: ArticleCategory }) {
  const { t } = useTranslation();
  const query = useArticles(category);
  return (
    <QueryContent
      query={query}
      skeleton={<ArticleListSkeleton />}
      getEmptyState={articles =>
        articles.length === 0 && {
          icon: 'newspaper',
          title: t('news.empty'),
          explanation: t('news.emptyHint'),
          isRefreshable: true,
        }
      }
    >
      {articles => <ArticleRows articles={articles} query={query} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  featured: { marginBottom: spacing.md },
  // The spinner reserves the notice's height, so that a failure appears inside the viewport.
  footer: { minHeight: 88, justifyContent: 'center', paddingTop: spacing.md },
});
