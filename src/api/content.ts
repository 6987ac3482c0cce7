import type { ApiClient } from './client';
import { parseBody, type BodySchema } from './responseBody';

/** A public read. Only a reply that `schema` accepts replaces the cached one. */
export interface ContentResource<Body> {
  path: string;
  params?: Record<string, string | number | undefined>;
  schema: BodySchema<Body>;
  /** Revalidated at every launch, foreground and visit, and not only after 24 hours. */
  isAlwaysRevalidated?: boolean;
}

export interface Content<Body> {
  body: Body;
  etag: string | null;
}

/** Fetches `resource`, or returns `cached` when the server confirms that it is still current. */
export async function fetchContent<Body>(
  client: ApiClient,
  resource: ContentResource<Body>,
  cached?: Content<Body>,
): Promise<Content<Body>> {
  const response = await client.get<unknown>(resource.path, {
    params: resource.params,
    headers: cached?.etag ? { 'If-None-Match': cached.etag } : undefined,
    validateStatus: status => status === 200 || status === 304,
  });
  if (response.status === 304 && cached) {
    return cached;
  }
  const etag: unknown = response.headers.etag;
  return {
    body: parseBody(resource.schema, response.data),
    etag: typeof etag === 'string' ? etag : null,
  };
}
