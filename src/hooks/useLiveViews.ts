import { liveViewsResource } from '../api/liveViews';
import { useContentQuery } from './useContentQuery';

export function useLiveViews() {
  return useContentQuery(liveViewsResource);
}
