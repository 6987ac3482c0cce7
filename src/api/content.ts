import type { ApiClient } from './client';
import { requireValidBody } from './requestError';

/** A public read. `Body` is the reply's type, and `isValid` is its check at run time. */
export interface ContentResource<Body> {
  path: string;
  params?: Record<string, string | number | undefined>;
  isValid: (body: Partial<Record<keyof Body, unknown>>) => boolean;
  /** Revalidated at every launch, foreground and visit, and not only after 24 hours. */
  isAlwaysRevalidated?: boolean;
}

export interface Content<Body> {
  body: Body;
  etag: string | null;
}

export function hasItems(body: { items?: unknown }): boolean {
  return Array.isArray(body.items);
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
    body: requireValidBody<Body>(response.data, body => resource.isValid(body as object)),
    etag: typeof etag === 'string' ? etag : null,
  };
}
