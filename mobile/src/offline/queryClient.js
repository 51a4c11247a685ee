import { getRefusal } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The phone's online flag is only a hint, so a request is always attempted.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
        // Garbage collection would also remove the data from storage.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !getRefusal(error),
      },
      // A paused mutation would run later without the user. Deferred writes use the write queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
