import type { Article } from '../../src/api/articles';
import { buildErrorReply, type FakeReply, type FakeServer } from '../fakes/startFakeServer';

const NEWEST_PUBLISHED_TIME = Date.parse('2027-01-09T18:00:00Z');
const HOUR_MS = 3_600_000;

/** Article 1 is the newest, and each following number is an hour older. */
export function buildArticle(articleNumber: number, overrides: Partial<Article> = {}): Article {
  const publishedAt = new Date(NEWEST_PUBLISHED_TIME - (articleNumber - 1) * HOUR_MS).toISOString();
  return {
    id: `article-${articleNumber}`,
    category: 'news',
    title: `Article ${articleNumber}`,
    body_html: `<p>Body ${articleNumber}</p>`,
    thumbnail_url: null,
    image_urls: [],
    attachments: [],
    published_at: publishedAt,
    updated_at: publishedAt,
    ...overrides,
  };
}

export function buildArticles(articleCount: number, overrides: Partial<Article> = {}): Article[] {
  return Array.from({ length: articleCount }, (_, index) => buildArticle(index + 1, overrides));
}

/** Serves `articles` by page and by id, with ETags. `failingPage` answers 500. */
export function serveArticles(server: FakeServer, articles: Article[], failingPage?: number): void {
  server.setReply('GET /articles', ({ params, headers }): FakeReply => {
    const { category, page, size } = params as { category?: string; page: number; size: number };
    if (page === failingPage) {
      return buildErrorReply(500, 'internal');
    }
    const matches = articles.filter(article => !category || article.category === category);
    const items = matches.slice((page - 1) * size, page * size);
    const etag = `"${items.map(article => article.title).join()}"`;
    return headers['If-None-Match'] === etag
      ? { status: 304 }
      : { body: { items, has_more: matches.length > page * size }, headers: { etag } };
  });
  articles.forEach(article => server.setReply(`GET /articles/${article.id}`, { body: article }));
}
