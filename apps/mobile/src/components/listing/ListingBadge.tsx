import { getListingBadge, type ListingCardData } from './listingText';
import { Badge } from '../ui/Badge';

type ListingBadgeProps = {
  listing: ListingCardData;
  /** Says "Down $11,000" in place of "Price drop". */
  showReduction?: boolean;
};

export function ListingBadge({ listing, showReduction }: ListingBadgeProps) {
  const badge = getListingBadge(listing, { showReduction });
  return badge && <Badge {...badge} />;
}
