import { useQuery, useQueryClient } from '@tanstack/react-query';
import { findListedArticle } from '../api/articleCache';
import { createArticleQuery } from '../api/articleQueries';
import type { Article } from '../api/articles';
import type { QueryState } from '../components/QueryContent';
import { useRuntime } from './useRuntime';

/**
 * Reads one article, showing a cached list's copy for as long as that is the newer one.
 * `data` is null when the server has withdrawn the article.
 */
export function useArticle(articleId: string): QueryState<Article | null> {
  const { apiClient } = useRuntime();
  const { data, dataUpdatedAt, error, refetch } = useQuery(
    createArticleQuery(apiClient, articleId),
  );
  const listed = findListedArticle(useQueryClient(), articleId);
  const newestCopy =
    listed && listed.updatedAt > dataUpdatedAt
      ? { data: listed.article, dataUpdatedAt: listed.updatedAt }
      : { data: data && data.body, dataUpdatedAt };
  return { ...newestCopy, error, isRefetchError: error !== null, refetch };
}
