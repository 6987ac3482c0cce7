import { mediaContactsResource } from '../api/mediaContacts';
import { useContentQuery } from './useContentQuery';

export function useMediaContacts() {
  return useContentQuery(mediaContactsResource);
}
