import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyWatchEntry, getWatchResourceKey, isWatchEntry, type WatchItem } from './watchItems';
import { api } from '../../services/api/client';
import { useOutboxEntries, useOutboxStore } from '../../services/outbox/outbox';
import { fetchAllPages } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';

/** The list can be large, and the live connection announces its changes. */
const STALE_TIME_MS = 5 * 60_000;

/** Fetches every page: each heart and the offline copy need the whole list. */
async function fetchWatchList({ signal }: { signal: AbortSignal }): Promise<WatchItem[]> {
  const items = await fetchAllPages((page) =>
    api.get('/me/watchlist', { query: { page }, signal }),
  );
  // An item added between two requests shifts the later pages.
  return [...new Map(items.map((item) => [item.listing.id, item])).values()];
}

export const watchListQueryOptions = queryOptions({
  queryKey: ['watchlist'],
  queryFn: fetchWatchList,
  staleTime: STALE_TIME_MS,
  gcTime: Infinity,
  // Structural sharing compares by index, so one removal would copy every item after it.
  structuralSharing: false,
  meta: { persist: true, liveTopic: 'watchlist' },
});

export function useWatchListQuery() {
  return useQuery({ ...watchListQueryOptions, enabled: useIsSignedIn() });
}

/** The server's list with the queued changes applied, and the keys of the items that they touch. */
export function useWatchList() {
  const query = useWatchListQuery();
  const entries = useOutboxEntries();

  const merged = useMemo(() => {
    const queuedEntries = entries.filter((entry) => isWatchEntry(entry) && !entry.refusal);
    return {
      items: queuedEntries.reduce(
        (items, entry) => applyWatchEntry(items, entry, entry.context as WatchItem),
        query.data ?? [],
      ),
      queuedResourceKeys: new Set(queuedEntries.map(({ resourceKey }) => resourceKey)),
    };
  }, [entries, query.data]);

  return { query, ...merged };
}

/** Both subscriptions select a primitive, so a change to another listing causes no render. */
export function useIsWatched(listingId: string): boolean {
  const resourceKey = getWatchResourceKey(listingId);
  const queuedMethod = useOutboxStore(
    ({ entries }) =>
      entries.findLast((entry) => entry.resourceKey === resourceKey && !entry.refusal)?.method,
  );
  const { data: isOnServerList = false } = useQuery({
    ...watchListQueryOptions,
    // useWatchListSync does the fetching.
    enabled: false,
    select: (items) => items.some(({ listing }) => listing.id === listingId),
  });
  return queuedMethod ? queuedMethod === 'put' : isOnServerList;
}
