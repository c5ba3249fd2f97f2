import { createListingCard } from './listingFactory';
import { mockApi } from './mockApi';
import type { ListingCardData } from '../components/listing/listingText';
import type { Schema } from '../services/api/types';

export const DUBBO: Schema<'Locality'> = {
  place_kind: 'locality',
  label: 'Dubbo, NSW',
  name: 'Dubbo',
  postcode: '2830',
  region: 'NSW',
  country: 'AU',
  lat: -32.24,
  lng: 148.6,
};

export function createSearchPage(
  listings: ListingCardData[] = [createListingCard()],
  overrides: Partial<Schema<'SearchPage'>> = {},
): Schema<'SearchPage'> {
  return {
    count: listings.length,
    is_count_capped: false,
    next: null,
    previous: null,
    results: listings.map((listing) => ({ distance_km: null, ...listing })),
    interpretation: null,
    relaxations: [],
    ...overrides,
  };
}

/** The parameters of the latest request for a page of results. Home's previews have no `page`. */
export function getLastResultsQuery(url = '/listings'): Record<string, unknown> | undefined {
  return mockApi.history.get.findLast((request) => request.url === url && request.params?.page)
    ?.params;
}
