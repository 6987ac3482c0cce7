import { hasItems, type ContentResource } from './content';
import type { Schemas } from './types';

export type LiveView = Schemas['LiveView'];

export const liveViewsResource: ContentResource<{ items: LiveView[] }> = {
  path: '/live-views',
  isValid: hasItems,
  // A camera's address can change, and the screen needs the network anyway.
  isAlwaysRevalidated: true,
};
