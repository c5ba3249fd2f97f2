import { DescriptionCard } from './DescriptionCard';
import { calculateDistanceKm } from './distance';
import { PriceCard } from './PriceCard';
import { PriceGuideCard } from './PriceGuideCard';
import { type ListingDetail, useSimilarListings } from './queries';
import { SellerCard } from './SellerCard';
import { FigureTiles, SpecificationCard } from './SpecificationCards';
import { ListingCarousel } from '../../components/listing/ListingCarousel';
import { CONDITION_LABELS, describeLocation } from '../../components/listing/listingText';
import { Banner } from '../../components/ui/Banner';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatDistance } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { useSearchOrigin } from '../../store/searchOrigin';
import { SafetyActions } from '../moderation/SafetyActions';
import { WatchButton } from '../watchlist/WatchButton';

const STATUS_MESSAGES: Partial<Record<ListingDetail['status'], string>> = {
  sold: 'This listing has been sold.',
  removed: 'This listing has been removed.',
};

/** A longer title at the large size pushes the price off a small phone's first screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

function Summary({ listing }: { listing: ListingDetail }) {
  const origin = useSearchOrigin();
  return (
    <Stack gap="xs">
      <Text
        variant={listing.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        role="heading"
        selectable
      >
        {listing.title}
      </Text>
      <Text variant="caption" color="secondary">
        {joinDetails([
          CONDITION_LABELS[listing.condition],
          listing.subcategory_label,
          describeLocation(listing),
          origin && `${formatDistance(calculateDistanceKm(origin, listing))} away`,
        ])}
      </Text>
    </Stack>
  );
}

function SimilarListings({ listingId }: { listingId: string }) {
  const { data: listings } = useSimilarListings(listingId);
  if (!listings?.length) return null;
  return (
    <Section title="Similar listings">
      <ListingCarousel
        listings={listings}
        renderAction={(listing) => <WatchButton listing={listing} />}
      />
    </Section>
  );
}

/** Everything below the gallery. */
export function ListingSections({ listing }: { listing: ListingDetail }) {
  const statusMessage = STATUS_MESSAGES[listing.status];
  const isRemoved = listing.status === 'removed';
  // A part has no figure tiles, and its number and fitment matter more than its description.
  const isPart = listing.kind === 'part';
  const specificationCard = !isRemoved && <SpecificationCard listing={listing} />;
  return (
    <>
      {statusMessage && <Banner tone="warning" message={statusMessage} />}
      <Summary listing={listing} />
      <PriceCard listing={listing} />
      <FigureTiles listing={listing} />
      {isPart && specificationCard}
      <DescriptionCard description={listing.description} />
      {listing.status === 'active' && <PriceGuideCard listing={listing} />}
      {!isPart && specificationCard}
      {!isRemoved && <SellerCard listing={listing} />}
      <SimilarListings listingId={listing.id} />
      {!isRemoved && !listing.seller.is_viewer && (
        <SafetyActions listingId={listing.id} seller={listing.seller} />
      )}
    </>
  );
}
