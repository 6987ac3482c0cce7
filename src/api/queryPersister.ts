import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../device/types';
import type { ArticlePages } from './articleCache';
import { ARTICLES_PATH, type Article } from './articles';
import type { Content } from './content';
import { isRecord } from './requestError';

export const CACHE_STORAGE_KEY = 'content-cache';
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Changing this discards the stored cache, which holds nothing that the server does not. */
const CACHE_FORMAT_VERSION = '1';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** The UTF-8 size of `value` as JSON. A surrogate pair counts as 6 bytes, which errs on the safe side. */
function measureBytes(value: unknown): number {
  const json = JSON.stringify(value);
  let byteCount = 0;
  for (let index = 0; index < json.length; index++) {
    const codeUnit = json.charCodeAt(index);
    byteCount += codeUnit > 0x7ff ? 3 : codeUnit > 0x7f ? 2 : 1;
  }
  return byteCount;
}

function getArticlePages({ queryKey, state }: StoredQuery): ArticlePages | undefined {
  const isPaged = queryKey[0] === ARTICLES_PATH && isRecord(state.data) && 'pages' in state.data;
  return isPaged ? (state.data as ArticlePages) : undefined;
}

/** Returns the newest of the articles that evicting from `query` would remove. */
function getEvictedArticle(query: StoredQuery): Article | undefined {
  if (String(query.queryKey[0]).startsWith(`${ARTICLES_PATH}/`)) {
    return (query.state.data as Content<Article> | null)?.body;
  }
  return getArticlePages(query)?.pages.at(-1)?.body.items[0];
}

/** Lower is evicted first: articles from the oldest, and only then other content by last update. */
function getEvictionOrder(query: StoredQuery): number {
  const article = getEvictedArticle(query);
  return article ? Date.parse(article.published_at) : Date.now() + query.state.dataUpdatedAt;
}

/** Returns `query` without its last article page, or nothing when no data would remain. */
function evictFromQuery(query: StoredQuery): StoredQuery[] {
  const articlePages = getArticlePages(query);
  if (!articlePages || articlePages.pages.length === 1) {
    return [];
  }
  const data = {
    pages: articlePages.pages.slice(0, -1),
    pageParams: articlePages.pageParams.slice(0, -1),
  };
  return [{ ...query, state: { ...query.state, data } }];
}

/** A failed refetch keeps its data, and that data is stored as if the refetch had not happened. */
function clearFailure(query: StoredQuery): StoredQuery {
  const cleared = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...cleared } };
}

function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map(clearFailure);
  const limitedClient = { ...client, clientState: { mutations: [], queries } };
  const json = JSON.stringify(limitedClient);
  if (json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_CACHE_BYTES) {
    return json;
  }
  let excessBytes = measureBytes(limitedClient) - MAX_CACHE_BYTES;
  while (excessBytes > 0 && queries.length > 0) {
    queries.sort((first, second) => getEvictionOrder(first) - getEvictionOrder(second));
    const evicted = queries.splice(0, 1);
    const remainder = evicted.flatMap(evictFromQuery);
    queries.push(...remainder);
    excessBytes -= measureBytes(evicted) - measureBytes(remainder);
  }
  return JSON.stringify(limitedClient);
}

/** Data dated in the future was fetched under a wrong clock, and would stay fresh until that date. */
function deserializeCache(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  for (const { state } of client.clientState.queries) {
    state.isInvalidated ||= state.dataUpdatedAt > Date.now();
  }
  return client;
}

export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
      // Checks and lookups are mutations, and their results never reach storage.
      shouldDehydrateMutation: () => false,
    },
  };
}
