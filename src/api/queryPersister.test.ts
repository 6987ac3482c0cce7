import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { buildArticle, buildArticles } from '../../test/builders/articles';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import type { ArticlePages } from './articleCache';
import { ARTICLES_PATH, type Article } from './articles';
import { CACHE_STORAGE_KEY, createPersistOptions, MAX_CACHE_BYTES } from './queryPersister';

const LIST_KEY = [ARTICLES_PATH, { category: 'news' }];
const UNITS_KEY = ['/units', {}];

/** 10 kB in UTF-8, and half of that in UTF-16 code units. */
const LARGE_BODY = { body_html: 'ж'.repeat(5000) };

function buildPages(articles: Article[]): ArticlePages {
  const pageParams = Array.from({ length: articles.length / 20 }, (_, index) => index + 1);
  const pages = pageParams.map(page => ({
    body: { items: articles.slice((page - 1) * 20, page * 20), has_more: true },
    etag: null,
  }));
  return { pages, pageParams };
}

/** Saves a cache that holds the units and whatever `fillCache` adds a minute later, and restores it. */
async function saveAndRestore(fillCache: (queryClient: QueryClient) => void) {
  const storage = createFakeStorage();
  const queryClient = new QueryClient();
  queryClient.setQueryData(UNITS_KEY, { body: { items: [] }, etag: null });
  jest.advanceTimersByTime(60_000);
  fillCache(queryClient);
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage) });

  const restored = new QueryClient();
  await persistQueryClientRestore({ queryClient: restored, ...createPersistOptions(storage) });
  return { restored, storedBytes: Buffer.byteLength(storage.items.get(CACHE_STORAGE_KEY) ?? '') };
}

describe('a 3 MB article list', () => {
  const fillCache = (queryClient: QueryClient) =>
    queryClient.setQueryData(LIST_KEY, buildPages(buildArticles(300, LARGE_BODY)));

  it('is stored within the limit', async () => {
    const { storedBytes } = await saveAndRestore(fillCache);

    expect(storedBytes).toBeLessThanOrEqual(MAX_CACHE_BYTES);
  });

  it('loses its oldest pages, and no more than necessary', async () => {
    const { restored } = await saveAndRestore(fillCache);

    expect(restored.getQueryData<ArticlePages>(LIST_KEY)?.pageParams).toEqual([
      1, 2, 3, 4, 5, 6, 7,
    ]);
  });

  it('evicts no other content', async () => {
    const { restored } = await saveAndRestore(fillCache);

    expect(restored.getQueryData(UNITS_KEY)).toBeDefined();
  });
});

it('evicts old articles that were opened before the newest page and other content', async () => {
  const { restored } = await saveAndRestore(queryClient => {
    queryClient.setQueryData(LIST_KEY, buildPages(buildArticles(20)));
    for (let articleNumber = 100; articleNumber < 300; articleNumber++) {
      const body = buildArticle(articleNumber, LARGE_BODY);
      queryClient.setQueryData([`${ARTICLES_PATH}/${body.id}`], { body, etag: null });
    }
  });

  expect(restored.getQueryData(LIST_KEY)).toBeDefined();
  expect(restored.getQueryData(UNITS_KEY)).toBeDefined();
});
