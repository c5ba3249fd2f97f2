import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListingBadge } from './ListingBadge';
import { ListingPhoto } from './ListingPhoto';
import {
  describeListing,
  describeLocation,
  describeSeller,
  describeSpecifications,
  type ListingCardData,
} from './listingText';
import { useOpenListing } from './useOpenListing';
import { formatListingPrice } from '../../formatting/prices';
import { fonts, sizes, spacing } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';

type ListingCardProps = {
  listing: ListingCardData;
  /** A button over the photo's top right corner: the watch button. */
  action?: ReactNode;
  /** A preview, which does not open the listing. */
  isStatic?: boolean;
};

/** The full-width card of a results list. It opens the listing. */
export function ListingCard({ listing, action, isStatic }: ListingCardProps) {
  const openListing = useOpenListing();
  const isTextLarge = useIsTextLarge();
  return (
    <View>
      <Card
        flush
        testID="listing-card"
        aria-label={describeListing(listing)}
        onPress={isStatic ? undefined : () => openListing(listing.id)}
      >
        <ListingPhoto listing={listing} style={styles.photo}>
          <Row gap="xs" style={styles.mediaCounts}>
            {listing.photo_count > 1 && (
              <Badge tone="overlay" icon="camera-outline" label={String(listing.photo_count)} />
            )}
            {listing.video_count > 0 && <Badge tone="overlay" icon="play" label="Video" />}
          </Row>
        </ListingPhoto>
        <Stack gap="sm" style={styles.details}>
          <Stack gap="xs">
            <Text variant="subheading" numberOfLines={2}>
              {listing.title}
            </Text>
            <Text variant="caption" color="secondary">
              {describeSpecifications(listing)}
            </Text>
          </Stack>
          <Row wrap justify="space-between">
            <Row wrap gap="xs" align="baseline" style={styles.shrinking}>
              <Text variant="heading" style={styles.price}>
                {formatListingPrice(listing)}
              </Text>
              {listing.includes_gst && !listing.poa && (
                <Text variant="caption" color="secondary">
                  inc GST
                </Text>
              )}
            </Row>
            <ListingBadge listing={listing} />
          </Row>
          <Row wrap={isTextLarge} justify="space-between" style={styles.footer}>
            <Row gap="xs" style={styles.shrinking}>
              {listing.locality ? (
                <Icon name="location-outline" size={sizes.iconSmall} color="secondary" />
              ) : null}
              <Text variant="caption" color="secondary" style={styles.shrinking}>
                {describeLocation(listing)}
              </Text>
            </Row>
            <Row gap="xs">
              {listing.is_verified && <Icon name="shield-checkmark" size={14} color="info" />}
              <Text variant="caption" color="secondary">
                {describeSeller(listing.seller_type, listing.is_verified)}
              </Text>
            </Row>
          </Row>
        </Stack>
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function ListingCardSkeleton({ count = 2 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card flush key={index}>
          <Skeleton height="auto" radius={0} style={styles.photo} />
          <Stack style={styles.details}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="80%" height={12} />
            <Skeleton width="40%" height={24} />
            <Skeleton width="50%" height={12} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 5 / 3 },
  mediaCounts: { position: 'absolute', left: 10, bottom: 10 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  price: { fontFamily: fonts.bold, fontSize: 22 },
  shrinking: { flexShrink: 1 },
  footer: { rowGap: spacing.xs },
  // A sibling of the card, because a button inside a button is hidden from screen readers.
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
