import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { ARTICLES_PATH, type Article } from './articles';
import type { Content } from './content';
import type { Schemas } from './types';

type CachedPage = Content<Schemas['ArticlePage']>;

/** The data of every query whose key starts with `ARTICLES_PATH`. */
export type ArticlePages = InfiniteData<CachedPage>;

/**
 * Joins `pages` into one list, newest first. A publication between two requests shifts the later
 * page, which then starts with articles that are already listed or that belong above them.
 */
export function mergeArticlePages({ pages }: Pick<ArticlePages, 'pages'>): Article[] {
  const articlesById = new Map<string, Article>();
  let oldestTime = Infinity;
  for (const article of pages.flatMap(page => page.body.items)) {
    const publishedTime = Date.parse(article.published_at);
    if (!articlesById.has(article.id) && publishedTime <= oldestTime) {
      articlesById.set(article.id, article);
      oldestTime = publishedTime;
    }
  }
  return [...articlesById.values()];
}

function listCachedLists(queryClient: QueryClient) {
  return queryClient
    .getQueriesData<ArticlePages>({ queryKey: [ARTICLES_PATH] })
    .flatMap(([queryKey, data]) => {
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return data ? [{ queryKey, data, updatedAt }] : [];
    });
}

/** Returns the copy of `articleId` from the most recently fetched list that holds it. */
export function findListedArticle(queryClient: QueryClient, articleId: string) {
  return listCachedLists(queryClient)
    .flatMap(({ data, updatedAt }) =>
      mergeArticlePages(data)
        .filter(article => article.id === articleId)
        .map(article => ({ article, updatedAt })),
    )
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

function removeFromPage(page: CachedPage, articleId: string): CachedPage {
  const items = page.body.items.filter(article => article.id !== articleId);
  // The ETag no longer describes an edited page, and would hide the article if it is republished.
  return items.length === page.body.items.length
    ? page
    : { body: { ...page.body, items }, etag: null };
}

export function removeListedArticle(queryClient: QueryClient, articleId: string): void {
  for (const { queryKey, data, updatedAt } of listCachedLists(queryClient)) {
    const pages = data.pages.map(page => removeFromPage(page, articleId));
    queryClient.setQueryData<ArticlePages>(queryKey, { ...data, pages }, { updatedAt });
  }
}
