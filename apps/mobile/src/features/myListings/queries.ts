import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { OwnListing } from './ownListing';
import { api } from '../../services/api/client';
import { fetchAllPages, pageNumberOptions } from '../../services/query/pagination';

export type StatusFilter = 'all' | OwnListing['status'];

export const OWN_LISTINGS_TOPIC = 'listings';
/** 100 drafts. The stored query cache is one AsyncStorage entry, which Android limits to 2 MB. */
const MAX_STORED_DRAFT_PAGE_COUNT = 5;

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

export function useOwnListingPages(status: StatusFilter, { searchText, subscribed }: ListOptions) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: ownListingKeys.getList(status, searchText),
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/listings', {
        query: { q: searchText, status: status === 'all' ? undefined : status, page: pageParam },
        signal,
      }),
    placeholderData: keepPreviousData,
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

function fetchNewestDrafts(signal: AbortSignal): Promise<OwnListing[]> {
  return fetchAllPages(
    (page) => api.get('/me/listings', { query: { status: 'draft', page }, signal }),
    { maxPageCount: MAX_STORED_DRAFT_PAGE_COUNT },
  );
}

/** The drafts that stay on the device without expiry, opened or not. */
export const storedDraftsOptions = queryOptions({
  queryKey: ['ownListings', 'storedDrafts'],
  queryFn: ({ signal }) => fetchNewestDrafts(signal),
  gcTime: Infinity,
  meta: { persist: true },
});
