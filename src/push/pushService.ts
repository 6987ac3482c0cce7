import type { ArticleCategory } from '../api/articles';
import type { ApiClient } from '../api/client';
import type { Device, Unsubscribe } from '../device/types';

export interface PushMessage {
  topic: ArticleCategory;
  articleId: string;
  title: string;
}

/** `subscribe` and `unsubscribe` are idempotent, and reject while the service is unavailable. */
export interface PushService {
  subscribe(topic: ArticleCategory): Promise<void>;
  unsubscribe(topic: ArticleCategory): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export type PushServiceFactory = (dependencies: {
  apiClient: ApiClient;
  device: Device;
}) => PushService;
