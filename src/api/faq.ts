import * as v from 'valibot';
import type { ContentResource } from './content';
import { createItemsSchema } from './responseBody';
import type { Schemas } from './types';

export type FaqItem = Schemas['FaqItem'];

const faqItemSchema = v.object({
  id: v.string(),
  topic: v.string(),
  question: v.string(),
  answer_html: v.string(),
  sort: v.number(),
});

export const faqResource: ContentResource<{ items: FaqItem[] }> = {
  path: '/faq',
  schema: v.object({ items: createItemsSchema(faqItemSchema) }),
};
