import * as v from 'valibot';
import type { ContentResource } from './content';
import { createItemsSchema, timestampSchema } from './responseBody';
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

export const articleSchema = v.object({
  id: v.string(),
  category: v.picklist(ARTICLE_CATEGORIES),
  title: v.string(),
  body_html: v.string(),
  thumbnail_url: v.nullable(v.string()),
  image_urls: v.array(v.string()),
  attachments: v.array(v.object({ name: v.string(), url: v.string() })),
  published_at: timestampSchema,
  updated_at: timestampSchema,
});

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
    schema: v.object({ items: createItemsSchema(articleSchema), has_more: v.boolean() }),
    isAlwaysRevalidated: true,
  };
}
