import { queryOptions, useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { useStoredDetail } from '../watchlist/storedDetails';

export type ListingDetail = Schema<'ListingDetail'>;

function createListingQueryOptions(listingId: string) {
  return queryOptions({
    queryKey: ['listing', listingId],
    queryFn: ({ signal }) =>
      api.get('/listings/{listing_id}', { path: { listing_id: listingId }, signal }),
    // A cached listing shows at once, and is refreshed in case it was sold or repriced.
    staleTime: 5_000,
    meta: { persist: 'recent' },
  });
}

export function useListing(listingId: string) {
  const options = createListingQueryOptions(listingId);
  useStoredDetail(listingId, options.queryKey);
  return useQuery(options);
}

export function usePriceGuide(listingId: string) {
  return useQuery({
    queryKey: ['price-guide', listingId],
    queryFn: ({ signal }) =>
      api.get('/listings/{listing_id}/price-guide', { path: { listing_id: listingId }, signal }),
    select: (response) => response.price_guide,
  });
}

export function useSimilarListings(listingId: string) {
  return useQuery({
    queryKey: ['similar-listings', listingId],
    queryFn: ({ signal }) =>
      api.get('/listings/{listing_id}/similar', { path: { listing_id: listingId }, signal }),
    select: (response) => response.results,
  });
}
