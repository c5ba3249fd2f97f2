import type { ListingCardData } from './listingText';
import { formatPrice, roundToCents } from '../../formatting/prices';
import { Badge } from '../ui/Badge';

type ListingBadgeProps = {
  listing: ListingCardData;
  /** Says "Down $11,000" in place of "Price drop". */
  showReduction?: boolean;
};

/** The one fact about a listing's state or price that a buyer most needs. */
export function ListingBadge({ listing, showReduction }: ListingBadgeProps) {
  const { status, deposit_paid, price, previous_price, currency } = listing;
  if (status === 'sold') return <Badge label="Sold" />;
  if (status === 'removed') return <Badge label="Removed" />;
  if (deposit_paid) return <Badge tone="info" label="Deposit paid" />;

  const reduction = price ? roundToCents(Number(previous_price) - Number(price)) : 0;
  if (reduction > 0) {
    const label = showReduction ? `Down ${formatPrice(reduction, currency)}` : 'Price drop';
    return <Badge tone="success" icon="trending-down" label={label} />;
  }
  return null;
}
