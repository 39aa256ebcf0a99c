import { QueryClient } from '@tanstack/react-query';

/** Queries read SQLite, so they run offline and stay fresh until a write invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
