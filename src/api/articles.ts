import { hasItems, type ContentResource } from './content';
import type { Schemas } from './types';

export type Article = Schemas['Article'];

export type ArticleCategory = Schemas['ArticleCategory'];

export const ARTICLE_CATEGORIES = [
  'news',
  'press_release',
  'announcement',
  'service_info',
  'competition',
] as const satisfies ArticleCategory[];

export const ARTICLES_PATH = '/articles';

const ARTICLE_PAGE_SIZE = 20;

/** Lists every category when `category` is undefined. Pages start at 1. */
export function createArticlePageResource(
  category: ArticleCategory | undefined,
  page: number,
  size = ARTICLE_PAGE_SIZE,
): ContentResource<Schemas['ArticlePage']> {
  return {
    path: ARTICLES_PATH,
    params: { category, page, size },
    isValid: hasItems,
    isAlwaysRevalidated: true,
  };
}
