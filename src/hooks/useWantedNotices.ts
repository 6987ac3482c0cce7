import { wantedNoticesResource } from '../api/wantedNotices';
import { useContentQuery } from './useContentQuery';

export function useWantedNotices() {
  return useContentQuery(wantedNoticesResource);
}
