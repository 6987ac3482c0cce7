import * as v from 'valibot';
import {
  ARTICLE_CATEGORIES,
  createArticlePageResource,
  type ArticleCategory,
} from '../api/articles';
import { fetchContent, type Content } from '../api/content';
import type { Schemas } from '../api/types';
import { readRecord } from '../stores/storedRecord';
import type { PushMessage, PushServiceFactory } from './pushService';

export const POLL_INTERVAL_MS = 3 * 60 * 1000;

const STORAGE_KEY = 'push-subscriptions';
const FORMAT_VERSION = 1;
const MAX_SEEN_ARTICLE_COUNT = 100;

const subscriptionSchema = v.object({
  etag: v.nullable(v.string()),
  seenArticleIds: v.array(v.string()),
  /** An article older than this entered the first page because another was removed. */
  oldestSeenAtMs: v.number(),
});
const storedStateSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  subscriptions: v.record(v.picklist(ARTICLE_CATEGORIES), subscriptionSchema),
});

type Subscription = v.InferOutput<typeof subscriptionSchema>;
type ArticlePage = Content<Schemas['ArticlePage']>;

function markPageSeen({ body, etag }: ArticlePage, previousIds: string[]): Subscription {
  const articleIds = new Set([...body.items.map(article => article.id), ...previousIds]);
  const oldestArticle = body.has_more ? body.items.at(-1) : undefined;
  return {
    etag,
    seenArticleIds: [...articleIds].slice(0, MAX_SEEN_ARTICLE_COUNT),
    oldestSeenAtMs: oldestArticle ? Date.parse(oldestArticle.published_at) : 0,
  };
}

/** Polls each subscribed topic's first page at launch, on foreground and on an interval. */
export const createPollingPushService: PushServiceFactory = ({ apiClient, device }) => {
  const loadedSubscriptions = readRecord(device.storage, STORAGE_KEY, storedStateSchema).then(
    state => state?.subscriptions ?? {},
  );

  async function saveSubscription(topic: ArticleCategory, subscription: Subscription | undefined) {
    const subscriptions = await loadedSubscriptions;
    subscriptions[topic] = subscription;
    const state = { formatVersion: FORMAT_VERSION, subscriptions };
    await device.storage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  function fetchFirstPage(topic: ArticleCategory, etag: string | null): Promise<ArticlePage> {
    const unchangedPage = { etag, body: { items: [], has_more: false } };
    return fetchContent(apiClient, createArticlePageResource(topic, 1), unchangedPage);
  }

  async function pollTopic(topic: ArticleCategory): Promise<PushMessage[]> {
    const subscriptions = await loadedSubscriptions;
    const subscription = subscriptions[topic];
    if (!subscription) {
      return [];
    }
    const page = await fetchFirstPage(topic, subscription.etag);
    // An overlapping poll or an unsubscribe has replaced the subscription meanwhile.
    if (subscriptions[topic] !== subscription || page.body.items.length === 0) {
      return [];
    }
    // After a failed write the articles still count as seen in memory, so they are reported now.
    await saveSubscription(topic, markPageSeen(page, subscription.seenArticleIds)).catch(
      () => undefined,
    );
    return page.body.items
      .filter(article => !subscription.seenArticleIds.includes(article.id))
      .filter(article => Date.parse(article.published_at) >= subscription.oldestSeenAtMs)
      .map(article => ({ topic, articleId: article.id, title: article.title }))
      .reverse();
  }

  return {
    async subscribe(topic) {
      if (!(await loadedSubscriptions)[topic]) {
        await saveSubscription(topic, markPageSeen(await fetchFirstPage(topic, null), []));
      }
    },

    async unsubscribe(topic) {
      if ((await loadedSubscriptions)[topic]) {
        await saveSubscription(topic, undefined);
      }
    },

    onMessage(handler) {
      function pollTopics() {
        if (!device.lifecycle.isForeground()) {
          return;
        }
        for (const topic of ARTICLE_CATEGORIES) {
          // A failed poll leaves the subscription unchanged, so the next one catches up.
          pollTopic(topic).then(
            messages => messages.forEach(handler),
            () => undefined,
          );
        }
      }
      pollTopics();
      const interval = setInterval(pollTopics, POLL_INTERVAL_MS);
      const unsubscribeLifecycle = device.lifecycle.subscribe(pollTopics);
      return () => {
        clearInterval(interval);
        unsubscribeLifecycle();
      };
    },
  };
};
