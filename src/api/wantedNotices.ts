import { hasItems, type ContentResource } from './content';
import type { Schemas } from './types';

export type WantedNotice = Schemas['WantedNotice'];

export const NOTICE_KINDS = ['missing', 'international'] as const satisfies WantedNotice['kind'][];

/** Both kinds. The detail reads this list too, so one sync removes a resolved notice everywhere. */
export const wantedNoticesResource: ContentResource<{ items: WantedNotice[] }> = {
  path: '/wanted-notices',
  isValid: hasItems,
  isAlwaysRevalidated: true,
};
