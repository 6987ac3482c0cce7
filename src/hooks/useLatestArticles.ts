import { useInfiniteQuery } from '@tanstack/react-query';
import { mergeArticlePages } from '../api/articleCache';
import { createArticleListQuery } from '../api/articleQueries';
import { useRuntime } from './useRuntime';

/** A list carries whole articles, and Home requests this one at every launch. */
const LATEST_ARTICLE_COUNT = 5;

export function useLatestArticles() {
  const { apiClient } = useRuntime();
  return useInfiniteQuery({
    ...createArticleListQuery(apiClient, { size: LATEST_ARTICLE_COUNT }),
    select: mergeArticlePages,
  });
}
