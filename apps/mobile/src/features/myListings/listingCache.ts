import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { OwnListing } from './ownListing';
import { getOwnListingOptions, ownListingKeys, storedDraftsOptions } from './queries';
import type { Schema } from '../../services/api/types';
import { flattenPages, type Page } from '../../services/query/pagination';

type ListData = InfiniteData<Page<OwnListing>>;

export function findNewestVersion(versions: (OwnListing | undefined)[]): OwnListing | undefined {
  return versions
    .filter((version) => version !== undefined)
    .sort((left, right) => Date.parse(right.updated_at) - Date.parse(left.updated_at))[0];
}

/** The listing as a list last showed it. It has every editable field, and no media. */
export function findCachedListing(queryClient: QueryClient, listingId: string) {
  const lists = queryClient.getQueriesData<ListData>({ queryKey: ownListingKeys.lists });
  const listings = [
    ...lists.flatMap(([, data]) => flattenPages(data)),
    ...(queryClient.getQueryData(storedDraftsOptions.queryKey) ?? []),
  ];
  return findNewestVersion(listings.filter(({ id }) => id === listingId));
}

function updateLists(queryClient: QueryClient, update: (listings: OwnListing[]) => OwnListing[]) {
  queryClient.setQueriesData<ListData>(
    { queryKey: ownListingKeys.lists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, results: update(page.results) })),
      },
  );
}

function updateStoredDrafts(queryClient: QueryClient, listingId: string, listing?: OwnListing) {
  queryClient.setQueryData(storedDraftsOptions.queryKey, (drafts = []) => [
    ...(listing?.status === 'draft' ? [listing] : []),
    ...drafts.filter(({ id }) => id !== listingId),
  ]);
}

/** Shows a write's response everywhere at once, because the refetch may be slow or fail. */
export function cacheListing(queryClient: QueryClient, detail: Schema<'OwnListingDetail'>): void {
  const { media: _media, ...listing } = detail;
  const { queryKey } = getOwnListingOptions(listing.id);
  // A read that began before the write would bring back the old values.
  void queryClient.cancelQueries({ queryKey }, { revert: false });
  queryClient.setQueryData(queryKey, detail);
  updateLists(queryClient, (listings) =>
    listings.map((other) => (other.id === listing.id ? { ...other, ...listing } : other)),
  );
  updateStoredDrafts(queryClient, listing.id, listing);
}

/** Puts a new draft at the top of the unsearched list of all listings. */
export function cacheNewDraft(queryClient: QueryClient, draft: Schema<'OwnListingDetail'>): void {
  queryClient.setQueryData<ListData>(
    ownListingKeys.getList('all', ''),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, results: [draft, ...page.results] } : page,
        ),
      },
  );
  cacheListing(queryClient, draft);
}

export function evictListing(queryClient: QueryClient, listingId: string): void {
  queryClient.removeQueries({ queryKey: ownListingKeys.getDetail(listingId) });
  updateLists(queryClient, (listings) => listings.filter(({ id }) => id !== listingId));
  updateStoredDrafts(queryClient, listingId);
}
