import { formatCount, formatDistance, formatKilometres } from '../../formatting/numbers';
import { formatListingPrice, formatPrice, roundToCents } from '../../formatting/prices';
import { joinDetails } from '../../formatting/text';
import type { Schema } from '../../services/api/types';
import type { BadgeProps } from '../ui/Badge';

export type ListingCardData = Schema<'ListingCard'> & { distance_km?: number | null };

export const CONDITION_LABELS: Record<ListingCardData['condition'], string> = {
  new: 'New',
  used: 'Used',
};

const SELLER_TYPE_LABELS: Record<ListingCardData['seller_type'], string> = {
  dealer: 'Dealer',
  private: 'Private seller',
};

export const TRANSMISSION_LABELS: Record<Exclude<ListingCardData['transmission'], ''>, string> = {
  manual_synchromesh: 'Manual',
  manual_constant_mesh: 'Roadranger',
  automated_manual: 'Automated',
  automatic: 'Automatic',
};

/** "6x4" as "6×4". */
export function formatAxleConfiguration(axleConfiguration: string): string {
  return axleConfiguration.replace('x', '×');
}

export function listAxleOptions({ axle_configurations }: Schema<'Catalog'>) {
  return axle_configurations.map(({ value }) => ({ value, label: formatAxleConfiguration(value) }));
}

/** "612,400 km", or the hours when there is no odometer reading. */
export function describeUsage({ odometer_km, hours }: ListingCardData): string | null {
  if (odometer_km) return formatKilometres(odometer_km);
  return hours ? formatCount(hours, 'hour') : null;
}

/** "Used · 612,400 km · 6×4 · Manual". */
export function describeSpecifications(listing: ListingCardData): string {
  return joinDetails([
    CONDITION_LABELS[listing.condition],
    listing.part_number && `Part no. ${listing.part_number}`,
    describeUsage(listing),
    formatAxleConfiguration(listing.axle_configuration),
    listing.transmission && TRANSMISSION_LABELS[listing.transmission],
  ]);
}

type LocatedListing = Pick<ListingCardData, 'locality' | 'region' | 'distance_km'>;

/** "Dubbo, NSW · 12 km". */
export function describeLocation({ locality, region, distance_km }: LocatedListing): string {
  const placeNames = [...new Set([locality, region])].filter(Boolean);
  return joinDetails([placeNames.join(', '), distance_km != null && formatDistance(distance_km)]);
}

/** "12 Depot Road, Dubbo, NSW". */
export function describeAddress(place: LocatedListing & { street_address: string }): string {
  return [place.street_address, describeLocation(place)].filter(Boolean).join(', ');
}

export function describeSeller(type: ListingCardData['seller_type'], isVerified?: boolean): string {
  return isVerified ? 'Verified dealer' : SELLER_TYPE_LABELS[type];
}

/** The one fact about a listing's state or price that a buyer most needs. */
export function getListingBadge(
  listing: ListingCardData,
  { showReduction = false } = {},
): BadgeProps | null {
  const availabilityBadge = getAvailabilityBadge(listing);
  if (availabilityBadge) return availabilityBadge;

  const { price, previous_price, currency } = listing;
  if (!price || !previous_price) return null;

  const reduction = roundToCents(Number(previous_price) - Number(price));
  if (reduction <= 0) return null;
  const label = showReduction ? `Down ${formatPrice(reduction, currency)}` : 'Price drop';
  return { tone: 'success', icon: 'trending-down', label };
}

/** Null for a listing that anyone can still buy. */
export function getAvailabilityBadge({ status, deposit_paid }: ListingCardData): BadgeProps | null {
  if (status === 'sold') return { label: 'Sold' };
  if (status === 'removed') return { label: 'Removed' };
  return deposit_paid ? { tone: 'info', label: 'Deposit paid' } : null;
}

/** A card's accessible name. */
export function describeListing(
  listing: ListingCardData,
  badge = getListingBadge(listing),
): string {
  const parts = [
    listing.title,
    formatListingPrice(listing),
    badge?.label,
    describeSpecifications(listing),
    describeLocation(listing),
  ];
  return parts.filter(Boolean).join(', ');
}
