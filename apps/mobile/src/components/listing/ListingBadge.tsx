import type { ListingCardData } from './listingText';
import { Badge } from '../ui/Badge';

/** The one fact about a listing's state or price that a buyer most needs. */
export function ListingBadge({ listing }: { listing: ListingCardData }) {
  const { status, deposit_paid, price, previous_price } = listing;
  if (status === 'sold') return <Badge label="Sold" />;
  if (status === 'removed') return <Badge label="Removed" />;
  if (deposit_paid) return <Badge tone="info" label="Deposit paid" />;
  if (price && Number(previous_price) > Number(price)) {
    return <Badge tone="success" icon="trending-down" label="Price drop" />;
  }
  return null;
}
