import { QueryClient } from '@tanstack/react-query';
import type { RequestError } from './requestError';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_AFTER_MS,
        // Content of any age is shown offline; queryPersister.ts bounds the stored size instead.
        gcTime: Infinity,
        // A request fails offline instead of pausing, so that the screen can say why.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
