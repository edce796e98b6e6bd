import { QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode, isTransientError } from '../api/errors';

const STALE_TIME_MS = 10_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The reply is the same for everyone, so it stays on the phone after sign-out. */
      isPublic?: boolean;
      /** The reply is never written to the phone's storage. */
      isMemoryOnly?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // Screens prefer cached data to an error, which is wrong once access to it has ended.
      if (error instanceof ApiError && (error.status === 403 || error.status === 404)) {
        query.setState({ data: undefined });
      }
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: STALE_TIME_MS,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      retry: (failureCount, error) =>
        failureCount === 0 && isTransientError(error) && !hasErrorCode(error, 'timeout'),
    },
    // A mutation fails with "Connection required" when offline. Only the outbox queues writes.
    mutations: { networkMode: 'always' },
  },
});
