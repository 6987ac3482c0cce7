import { faqResource } from '../api/faq';
import { useContentQuery } from './useContentQuery';

export function useFaq() {
  return useContentQuery(faqResource);
}
