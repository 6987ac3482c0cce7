import { hasItems, type ContentResource } from './content';
import type { Schemas } from './types';

export type FaqItem = Schemas['FaqItem'];

export const faqResource: ContentResource<{ items: FaqItem[] }> = {
  path: '/faq',
  isValid: hasItems,
};
