import * as v from 'valibot';
import type { ContentResource } from './content';
import { createItemsSchema } from './responseBody';
import type { Schemas } from './types';

export type MediaContact = Schemas['MediaContact'];

const mediaContactSchema = v.object({
  id: v.string(),
  role: v.string(),
  person_title: v.string(),
  phone: v.string(),
  email: v.string(),
  sort: v.number(),
});

export const mediaContactsResource: ContentResource<{ items: MediaContact[] }> = {
  path: '/media-contacts',
  schema: v.object({ items: createItemsSchema(mediaContactSchema) }),
};
