import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchContent, type Content, type ContentResource } from '../api/content';
import type { Language } from '../i18n/language';
import { useRuntime } from './useRuntime';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

type CachedContent<Body> = Content<Body> & { language: Language };

function selectBody<Body>(content: CachedContent<Body>): Body {
  return content.body;
}

/** Reads a public resource through the persisted cache, revalidating it by ETag. */
export function useContentQuery<Body>(resource: ContentResource<Body>): UseQueryResult<Body> {
  const { apiClient, settingsStore } = useRuntime();
  const getLanguage = () => settingsStore.getState().language;
  return useQuery({
    queryKey: [resource.path, resource.params ?? {}],
    queryFn: async ({ client, queryKey }): Promise<CachedContent<Body>> => {
      const language = getLanguage();
      const cached = client.getQueryData<Content<Body>>(queryKey);
      return { ...(await fetchContent(apiClient, resource, cached)), language };
    },
    select: selectBody<Body>,
    // The phone's language can change between launches, which makes fresh content stale.
    staleTime: ({ state }) =>
      resource.isAlwaysRevalidated || state.data?.language !== getLanguage() ? 0 : STALE_AFTER_MS,
  });
}
