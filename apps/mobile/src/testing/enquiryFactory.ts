import type { Schema } from '../services/api/types';

export function createEnquiry(overrides: Partial<Schema<'Enquiry'>> = {}): Schema<'Enquiry'> {
  return {
    id: 'enquiry-1',
    listing_id: 'listing-1',
    name: 'Pat Quinn',
    contact: '+61491570156',
    message: 'Still available?',
    read: false,
    created_at: '2026-12-01T00:00:00Z',
    ...overrides,
  };
}
