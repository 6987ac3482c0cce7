import { QueryClient } from '@tanstack/react-query';
import type { RequestError } from './requestError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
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
