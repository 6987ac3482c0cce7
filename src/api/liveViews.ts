import * as v from 'valibot';
import type { ContentResource } from './content';
import { createItemsSchema } from './responseBody';
import type { Schemas } from './types';

export type LiveView = Schemas['LiveView'];

const liveViewSchema = v.object({
  id: v.string(),
  title: v.string(),
  stream_url: v.string(),
  kind: v.picklist(['hls', 'jpeg_refresh']),
  refresh_s: v.number(),
});

export const liveViewsResource: ContentResource<{ items: LiveView[] }> = {
  path: '/live-views',
  schema: v.object({ items: createItemsSchema(liveViewSchema) }),
  // A camera's address can change, and the screen needs the network anyway.
  isAlwaysRevalidated: true,
};
