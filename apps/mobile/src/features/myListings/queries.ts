import { keepPreviousData, type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';

import type { OwnListing } from './ownListing';
import { api } from '../../services/api/client';
import { invalidateTopic } from '../../services/live/useLiveUpdates';
import { fetchAllPages } from '../../services/query/pagination';
import { PAGE_SIZE, useLongListQuery } from '../yard/useLongListQuery';

export type StatusFilter = 'all' | OwnListing['status'];
export type ListingFilter = { status: StatusFilter; searchText: string };

export const OWN_LISTINGS_TOPIC = 'listings';
/** The stored query cache is one AsyncStorage entry, which Android limits to 2 MB. */
const MAX_STORED_DRAFT_COUNT = 100;

export const ownListingKeys = {
  lists: ['ownListings', 'list'],
  counts: ['ownListings', 'counts'],
  getList: (status: StatusFilter, searchText: string) =>
    ['ownListings', 'list', status, searchText] as const,
  getDetail: (listingId: string) => ['ownListings', 'detail', listingId] as const,
} as const;

function getListMeta(searchText: string) {
  return { liveTopic: OWN_LISTINGS_TOPIC, persist: searchText ? undefined : ('recent' as const) };
}

type ListOptions = {
  searchText: string;
  /** False under the editor, so that its saves do not refetch the list on a weak connection. */
  subscribed: boolean;
};

function fetchListingPage(
  { status, searchText }: ListingFilter,
  page: number,
  signal?: AbortSignal,
) {
  return api.get('/me/listings', {
    query: { q: searchText, status: status === 'all' ? undefined : status, page },
    signal,
  });
}

export function fetchNewestListings(filter: ListingFilter, maxCount: number, signal?: AbortSignal) {
  return fetchAllPages((page) => fetchListingPage(filter, page, signal), {
    maxPageCount: maxCount / PAGE_SIZE,
  });
}

export function useOwnListingPages(status: StatusFilter, { searchText, subscribed }: ListOptions) {
  return useLongListQuery({
    queryKey: ownListingKeys.getList(status, searchText),
    fetchPage: (page, signal) => fetchListingPage({ status, searchText }, page, signal),
    subscribed,
    meta: getListMeta(searchText),
  });
}

export function useOwnListingCounts({ searchText, subscribed }: ListOptions) {
  return useQuery({
    queryKey: [...ownListingKeys.counts, searchText],
    queryFn: ({ signal }) => api.get('/me/listings/counts', { query: { q: searchText }, signal }),
    placeholderData: keepPreviousData,
    subscribed,
    meta: getListMeta(searchText),
  });
}

export function getOwnListingOptions(listingId: string) {
  return queryOptions({
    queryKey: ownListingKeys.getDetail(listingId),
    queryFn: ({ signal }) =>
      api.get('/me/listings/{listing_id}', { path: { listing_id: listingId }, signal }),
    refetchOnMount: 'always',
    meta: { liveTopic: OWN_LISTINGS_TOPIC, persist: 'recent' },
  });
}

/** The drafts that stay on the device without expiry, opened or not. */
export const storedDraftsOptions = queryOptions({
  queryKey: ['ownListings', 'storedDrafts'],
  queryFn: ({ signal }) =>
    fetchNewestListings({ status: 'draft', searchText: '' }, MAX_STORED_DRAFT_COUNT, signal),
  gcTime: Infinity,
  meta: { persist: true },
});

/** For a write that changes many listings. Resolves once the lists on screen have refetched. */
export function invalidateOwnListings(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: storedDraftsOptions.queryKey });
  return invalidateTopic(queryClient, OWN_LISTINGS_TOPIC);
}
