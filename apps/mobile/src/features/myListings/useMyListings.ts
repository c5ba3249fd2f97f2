import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useQuery, useQueryClient } from '@tanstack/react-query';

import { applyQueuedRequests, getQueuedDrafts, type OwnListing } from './ownListing';
import {
  ownListingKeys,
  type StatusFilter,
  storedDraftsOptions,
  useOwnListingCounts,
  useOwnListingPages,
} from './queries';
import { createMatchKey } from '../../formatting/text';
import { isNetworkError } from '../../services/api/errors';
import type { Schema } from '../../services/api/types';
import { useOutboxEntries } from '../../services/outbox/outbox';
import { flattenPages, type Page } from '../../services/query/pagination';
import { useIsOnline } from '../../services/query/useIsOnline';

export type StatusCounts = Schema<'OwnListingCounts'>;

function matchesSearch(listing: OwnListing, searchText: string): boolean {
  const { title, stock_number, part_number, vin } = listing;
  const listingKey = createMatchKey([title, stock_number, part_number, vin].join());
  return searchText.split(/\s+/).every((word) => listingKey.includes(createMatchKey(word)));
}

/** The first version of each listing wins. */
function mergeNewestFirst(listings: OwnListing[]): OwnListing[] {
  return [...new Map([...listings].reverse().map((listing) => [listing.id, listing])).values()]
    .reverse()
    .sort((left, right) => Date.parse(right.created_at) - Date.parse(left.created_at));
}

/** The server's listings with this device's queued writes. Offline, it searches the stored ones. */
export function useMyListings(status: StatusFilter, searchText: string) {
  const queryClient = useQueryClient();
  const subscribed = useIsFocused();
  const { query, onViewableItemsChanged } = useOwnListingPages(status, { searchText, subscribed });
  const countsQuery = useOwnListingCounts({ searchText, subscribed });
  const storedDrafts = useQuery({ ...storedDraftsOptions, subscribed }).data ?? [];
  const entries = useOutboxEntries();
  const isOffline = !useIsOnline() || isNetworkError(query.error);

  const storedPages = queryClient.getQueryData<InfiniteData<Page<OwnListing>>>(
    ownListingKeys.getList('all', ''),
  );
  const serverListings = flattenPages(query.data);
  const serverMatchIds = new Set(query.isPlaceholderData ? [] : serverListings.map(({ id }) => id));
  const queuedDrafts = getQueuedDrafts(entries);
  const storedListings = isOffline ? [...storedDrafts, ...flattenPages(storedPages)] : [];

  const listings = mergeNewestFirst([...serverListings, ...storedListings, ...queuedDrafts])
    .map((listing) => applyQueuedRequests(listing, entries))
    .filter((listing) => !listing.isDeleteQueued)
    .filter((listing) => status === 'all' || listing.status === status)
    .filter((listing) => serverMatchIds.has(listing.id) || matchesSearch(listing, searchText));

  const counts = countsQuery.data;
  const queuedDraftCount = searchText ? 0 : queuedDrafts.length;
  return {
    query,
    onViewableItemsChanged,
    listings,
    isOffline,
    counts: counts && {
      ...counts,
      all: counts.all + queuedDraftCount,
      draft: counts.draft + queuedDraftCount,
    },
    refetch: () => Promise.all([query.refetch(), countsQuery.refetch()]),
  };
}
