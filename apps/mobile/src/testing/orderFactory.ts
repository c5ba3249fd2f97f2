import { createListingCard } from './listingFactory';
import type { Schema } from '../services/api/types';

/** A buyer's pending deposit by card. */
export function createOrder(overrides: Partial<Schema<'Order'>> = {}): Schema<'Order'> {
  const isPending = (overrides.status ?? 'pending') === 'pending';
  return {
    id: 'order-1',
    listing: createListingCard(),
    role: 'buyer',
    kind: 'deposit',
    amount: '5000.00',
    currency: 'AUD',
    listing_price: '100000.00',
    status: 'pending',
    failure_reason: '',
    is_refund_due: false,
    payment_method: 'card',
    payment_ref: 'HP7K3M9XC4T6',
    checkout_url: isPending ? 'https://haulyard.test/checkout/1' : null,
    contact: null,
    created_at: '2027-01-10T00:00:00Z',
    expires_at: '2027-01-10T00:15:00Z',
    paid_at: null,
    paid_out_at: null,
    refunded_at: null,
    ...overrides,
  };
}
