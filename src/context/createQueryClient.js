// React Query defaults. All data is on the phone, so nothing waits for a network or retries unasked.
import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 60000;

// The default scheduler is setTimeout, which makes each result wait for the next frame on Android.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(logger) {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logger.logError(`Query ${query.queryHash} failed`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => logger.logError('Mutation failed', error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
