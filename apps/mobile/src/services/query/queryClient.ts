import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isNetworkError, isNetworkOrServerError } from '../api/errors';
import { reportError } from '../crashReports';

const STALE_TIME_MS = 30_000;
/** A query that is garbage collected also leaves the persisted cache. */
const GC_TIME_MS = 24 * 60 * 60 * 1000;
const UNREACHABLE_RETRY_INTERVAL_MS = 15_000;

export type QueryMeta = {
  /**
   * Stores the query's data on the device. `true` keeps it without expiry; `recent` keeps the
   * first page while the query is among the most recently fetched.
   */
  persist?: true | 'recent';
  /** Refetches the query when the server publishes a change to this topic, and on reconnect. */
  liveTopic?: string;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isNetworkOrServerError(error),
        // No connectivity event announces that an unreachable server is back.
        refetchInterval: (query) =>
          isNetworkError(query.state.error) && UNREACHABLE_RETRY_INTERVAL_MS,
      },
      // An offline mutation fails at once rather than pausing. Offline edits use the outbox.
      mutations: { networkMode: 'always' },
    },
  });
}
