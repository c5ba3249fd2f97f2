import { createListingDetail } from './listingFactory';
import { mockApi } from './mockApi';
import type { Schema } from '../services/api/types';

type ListingDetail = Schema<'ListingDetail'>;

export function createPublicDealer(): Schema<'PublicDealer'> {
  return {
    id: 'dealer-1',
    business_name: 'Central West Trucks',
    is_verified: true,
    logo_url: null,
    phone: '+61255501042',
    country: 'AU',
    region: 'NSW',
    locality: 'Dubbo',
    postcode: '2830',
    street_address: '14 Saleyard Road',
    lat: -32.2168,
    lng: 148.6246,
    created_at: '2026-03-02T00:00:00Z',
  };
}

export function createPublicSeller(
  overrides: Partial<Schema<'PublicSeller'>> = {},
): Schema<'PublicSeller'> {
  const dealer = createPublicDealer();
  return {
    id: 'seller-1',
    type: 'dealer',
    name: dealer.business_name,
    phone: dealer.phone,
    dealer,
    stock_count: 42,
    is_viewer: false,
    is_blocked: false,
    ...overrides,
  };
}

/** Makes the API serve a dealer's listing, and returns it. */
export function serveListingDetail(overrides: Partial<ListingDetail> = {}): ListingDetail {
  const listing = createListingDetail({ seller: createPublicSeller(), ...overrides });
  mockApi.onGet(`/listings/${listing.id}`).reply(200, listing);
  return listing;
}
