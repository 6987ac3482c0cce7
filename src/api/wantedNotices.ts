import * as v from 'valibot';
import type { ContentResource } from './content';
import { createItemsSchema, dateSchema } from './responseBody';
import type { Schemas } from './types';

export type WantedNotice = Schemas['WantedNotice'];

export const NOTICE_KINDS = ['missing', 'international'] as const satisfies WantedNotice['kind'][];

const wantedNoticeSchema = v.object({
  id: v.string(),
  kind: v.picklist(NOTICE_KINDS),
  full_name: v.string(),
  birth_year: v.nullable(v.number()),
  photo_url: v.nullable(v.string()),
  thumbnail_url: v.nullable(v.string()),
  description: v.string(),
  last_seen_text: v.nullable(v.string()),
  issued_at: dateSchema,
  // A resolved notice is not even cached.
  status: v.literal('active'),
});

/** Both kinds. The detail reads this list too, so one sync removes a resolved notice everywhere. */
export const wantedNoticesResource: ContentResource<{ items: WantedNotice[] }> = {
  path: '/wanted-notices',
  schema: v.object({ items: createItemsSchema(wantedNoticeSchema) }),
  isAlwaysRevalidated: true,
};
