import { useInfiniteQuery, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { mergeArticlePages } from '../api/articleCache';
import { createArticleListQuery } from '../api/articleQueries';
import type { ArticleCategory } from '../api/articles';
import { useRuntime } from './useRuntime';

/** A list that opens at its top revalidates this many pages; later ones load again on scroll. */
const MAX_REVALIDATED_PAGES = 3;

/** The paged list of `category`. The calling component must be keyed by `category`. */
export function useArticles(category: ArticleCategory) {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const options = useMemo(
    () => createArticleListQuery(apiClient, { category }),
    [apiClient, category],
  );
  const query = useInfiniteQuery({ ...options, refetchOnMount: false });
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;

  const refetch = useCallback(async () => {
    const cachedPageCount = queryClient.getQueryData(options.queryKey)?.pages.length ?? 1;
    const pages = Math.min(cachedPageCount, MAX_REVALIDATED_PAGES);
    // The query's state reports a failure, and every cached page is kept.
    await queryClient.infiniteQuery({ ...options, pages }).catch(() => undefined);
  }, [queryClient, options]);

  useEffect(() => {
    if (!isRestoring) {
      void refetch();
    }
  }, [isRestoring, refetch]);

  // A request for the next page is remembered, because it must wait for a running revalidation.
  const [requestedPage, setRequestedPage] = useState(0);
  const nextPage = (data?.pages.length ?? 0) + 1;
  const shouldFetchNextPage =
    requestedPage === nextPage && hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage();
    }
  }, [shouldFetchNextPage, fetchNextPage]);

  return {
    data: useMemo(() => data && mergeArticlePages(data), [data]),
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error,
    isRefetchError: query.isRefetchError,
    refetch,
    hasNextPage,
    nextPageError: isFetchNextPageError && !isFetching ? query.error : null,
    requestNextPage: () => setRequestedPage(nextPage),
    retryNextPage: () => void fetchNextPage(),
  };
}
