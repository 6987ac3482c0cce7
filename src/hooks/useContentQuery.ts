import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchContent, type Content, type ContentResource } from '../api/content';
import { useRuntime } from './useRuntime';

function selectBody<Body>(content: Content<Body>): Body {
  return content.body;
}

/** Reads a public resource through the persisted cache, revalidating it by ETag. */
export function useContentQuery<Body>(
  resource: ContentResource<Body>,
  { isEnabled = true } = {},
): UseQueryResult<Body> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: [resource.path, resource.params ?? {}],
    queryFn: ({ client, queryKey }) =>
      fetchContent(apiClient, resource, client.getQueryData<Content<Body>>(queryKey)),
    select: selectBody<Body>,
    enabled: isEnabled,
    ...(resource.isAlwaysRevalidated && { staleTime: 0 }),
  });
}
