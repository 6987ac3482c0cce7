import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { removeListedArticle, type ArticlePages } from './articleCache';
import {
  ARTICLES_PATH,
  articleSchema,
  createArticlePageResource,
  type Article,
  type ArticleCategory,
} from './articles';
import type { ApiClient } from './client';
import { fetchContent, type Content, type ContentResource } from './content';
import { RequestError } from './requestError';

/** Lists every category when `category` is undefined. Each page is revalidated by its own ETag. */
export function createArticleListQuery(
  apiClient: ApiClient,
  { category, size }: { category?: ArticleCategory; size?: number },
) {
  return infiniteQueryOptions({
    queryKey: [ARTICLES_PATH, { category, size }],
    queryFn: ({ client, queryKey, pageParam }) =>
      fetchContent(
        apiClient,
        createArticlePageResource(category, pageParam, size),
        client.getQueryData<ArticlePages>(queryKey)?.pages[pageParam - 1],
      ),
    initialPageParam: 1,
    getNextPageParam: (lastPage, _pages, page) => (lastPage.body.has_more ? page + 1 : undefined),
    staleTime: 0,
  });
}

/** The data is null once the server has withdrawn the article, which also leaves every list. */
export function createArticleQuery(apiClient: ApiClient, articleId: string) {
  const resource: ContentResource<Article> = {
    path: `${ARTICLES_PATH}/${encodeURIComponent(articleId)}`,
    schema: articleSchema,
  };
  return queryOptions({
    queryKey: [resource.path],
    queryFn: async ({ client, queryKey }): Promise<Content<Article> | null> => {
      try {
        const cached = client.getQueryData<Content<Article> | null>(queryKey);
        return await fetchContent(apiClient, resource, cached ?? undefined);
      } catch (error) {
        if (error instanceof RequestError && error.kind === 'not_found') {
          removeListedArticle(client, articleId);
          return null;
        }
        throw error;
      }
    },
    staleTime: 0,
  });
}
