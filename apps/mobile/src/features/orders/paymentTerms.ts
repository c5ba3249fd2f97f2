import type { OrderKind } from './queries';
import { toCents } from '../../formatting/prices';
import type { Schema } from '../../services/api/types';

type PayableListing = Pick<
  Schema<'ListingDetail'>,
  'status' | 'price' | 'currency' | 'ecommerce_enabled' | 'deposit_amount' | 'deposit_paid'
>;

export type PaymentTerms = { amount: string; price: string; currency: Schema<'Currency'> };

/** What an order of this kind costs now, or null when the listing does not offer it. */
export function getPaymentTerms(listing: PayableListing, kind: OrderKind): PaymentTerms | null {
  const { price, currency } = listing;
  const amount = kind === 'deposit' ? listing.deposit_amount : price;
  const isOffered =
    listing.status === 'active' && listing.ecommerce_enabled && !listing.deposit_paid;
  return isOffered && amount && price ? { amount, price, currency } : null;
}

export function areTermsEqual(first: PaymentTerms, second: PaymentTerms): boolean {
  return (
    first.amount === second.amount &&
    first.price === second.price &&
    first.currency === second.currency
  );
}

/** What remains after the payment. Whole cents avoid floating-point remainders. */
export function calculateBalance({ amount, price }: PaymentTerms): number {
  return (toCents(price) - toCents(amount)) / 100;
}
