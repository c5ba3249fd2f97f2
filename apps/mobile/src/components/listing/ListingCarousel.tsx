import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListingPhoto } from './ListingPhoto';
import { describeListing, describeLocation, type ListingCardData } from './listingText';
import { useOpenListing } from './useOpenListing';
import { formatDistance } from '../../formatting/numbers';
import { formatListingPrice } from '../../formatting/prices';
import { fonts, spacing } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const CARD_WIDTH = 220;

type ListingCarouselProps<Listing> = {
  listings: readonly Listing[];
  /** A button over each photo's top right corner: the watch button. */
  renderAction?: (listing: Listing) => ReactNode;
};

/** Small cards that scroll to the screen's edges. Its parent has the gutter padding. */
export function ListingCarousel<Listing extends ListingCardData>({
  listings,
  renderAction,
}: ListingCarouselProps<Listing>) {
  return (
    <FlatList
      horizontal
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => <CarouselCard listing={item} action={renderAction?.(item)} />}
      initialNumToRender={3}
      snapToInterval={CARD_WIDTH + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

function CarouselCard({ listing, action }: { listing: ListingCardData; action: ReactNode }) {
  const openListing = useOpenListing();
  return (
    <View>
      <Card
        flush
        testID="carousel-card"
        aria-label={describeListing(listing)}
        onPress={() => openListing(listing.id)}
        style={styles.card}
      >
        <ListingPhoto listing={listing} style={styles.photo}>
          {listing.distance_km != null && (
            <Row style={styles.distance}>
              <Badge tone="overlay" icon="navigate" label={formatDistance(listing.distance_km)} />
            </Row>
          )}
        </ListingPhoto>
        <Stack gap="none" style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text variant="subheading" style={styles.price}>
            {formatListingPrice(listing)}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {describeLocation({ ...listing, distance_km: null })}
          </Text>
        </Stack>
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function ListingCarouselSkeleton() {
  return (
    <SkeletonGroup style={[styles.list, styles.listContent, styles.skeleton]}>
      {[0, 1].map((index) => (
        <Card flush key={index} style={styles.card}>
          <Skeleton radius={0} style={styles.photo} />
          <Stack gap="sm" style={styles.details}>
            <Skeleton width="85%" height={16} />
            <Skeleton width="45%" height={20} />
            <Skeleton width="60%" height={12} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  card: { width: CARD_WIDTH },
  photo: { height: 136 },
  distance: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  details: { padding: spacing.md },
  price: { fontFamily: fonts.bold, marginBottom: 2 },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
