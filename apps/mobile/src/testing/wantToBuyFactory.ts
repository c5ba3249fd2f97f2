import { createListingCard } from './listingFactory';
import type { Schema } from '../services/api/types';

export function createWantToBuyRequest(): Schema<'WantToBuyDetail'> {
  return {
    id: 'request-1',
    title: 'Kenworth T909',
    status: 'open',
    category: 'trucks',
    subcategory: '',
    make: 'Kenworth',
    model: 'T909',
    year_from: 2015,
    year_to: 2020,
    max_price: '400000.00',
    currency: 'AUD',
    country: 'AU',
    region: 'NSW',
    notes: '',
    created_at: '2027-01-10T00:00:00Z',
    expires_at: '2027-03-11T00:00:00Z',
    response_count: 0,
    responses: [],
  };
}

export function createDealerResponse(): Schema<'DealerResponse'> {
  return {
    id: 'response-1',
    dealer: {
      id: 'dealer-1',
      business_name: 'Central West Trucks',
      phone: '+61255501042',
      locality: 'Dubbo',
      region: 'NSW',
      is_verified: true,
    },
    listing: createListingCard(),
    note: 'Ready to work.',
    created_at: '2027-01-10T01:00:00Z',
  };
}
