import { createArticlePageResource, type ArticleCategory } from '../../src/api/articles';
import { fetchContent } from '../../src/api/content';
import type { PushMessage, PushServiceFactory } from '../../src/push/pushService';

const SAMPLE_DELAY_MS = 2000;

/** Announces a topic's newest article shortly after each subscription, to try notifications. */
export const createSamplePushService: PushServiceFactory = ({ apiClient }) => {
  const topics = new Set<ArticleCategory>();
  const handlers = new Set<(message: PushMessage) => void>();

  return {
    async subscribe(topic) {
      if (topics.has(topic)) {
        return;
      }
      const page = await fetchContent(apiClient, createArticlePageResource(topic, 1, 1));
      topics.add(topic);
      for (const { id, title } of page.body.items) {
        const message = { topic, articleId: id, title };
        setTimeout(() => handlers.forEach(handler => handler(message)), SAMPLE_DELAY_MS);
      }
    },

    unsubscribe(topic) {
      topics.delete(topic);
      return Promise.resolve();
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};
