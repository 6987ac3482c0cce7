import { hasItems, type ContentResource } from './content';
import type { Schemas } from './types';

export type MediaContact = Schemas['MediaContact'];

export const mediaContactsResource: ContentResource<{ items: MediaContact[] }> = {
  path: '/media-contacts',
  isValid: hasItems,
};
