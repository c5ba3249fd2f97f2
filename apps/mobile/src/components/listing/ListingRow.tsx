import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ListingPhoto, type PhotographedListing } from './ListingPhoto';
import { describeLocation, type ListingCardData } from './listingText';
import { useOpenListing } from './useOpenListing';
import { formatListingPrice } from '../../formatting/prices';
import { fonts, radii, sizes, spacing } from '../../theme/theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';

export type ListingRowData = PhotographedListing &
  Pick<
    ListingCardData,
    'title' | 'price' | 'poa' | 'currency' | 'locality' | 'region' | 'distance_km'
  >;

type ListingRowProps = Pick<
  ViewProps,
  | 'role'
  | 'aria-checked'
  | 'aria-label'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'style'
> & {
  listing: ListingRowData;
  /** Defaults to opening the listing. Null makes the row static, as the subject of a form. */
  onPress?: (() => void) | null;
  onLongPress?: () => void;
  /** Replaces the location line: badges, figures or a status. */
  children?: ReactNode;
  /** Beside the price, such as the earlier price. */
  priceSuffix?: ReactNode;
  /** Greys the price of a listing that is no longer for sale. */
  dimmed?: boolean;
  /** A control at the bottom right corner, such as the watch button. */
  action?: ReactNode;
};

/** The compact card: a thumbnail beside the title and price, or above them with large text. */
export function ListingRow({
  listing,
  onPress,
  children,
  priceSuffix,
  dimmed,
  action,
  style,
  ...cardProps
}: ListingRowProps) {
  const openListing = useOpenListing();
  const isStacked = useIsTextLarge();
  const handlePress = onPress === null ? undefined : (onPress ?? (() => openListing(listing.id)));

  return (
    <View>
      <Card
        testID="listing-row"
        onPress={handlePress}
        style={[isStacked ? styles.stackedCard : styles.card, style]}
        {...cardProps}
      >
        <ListingPhoto listing={listing} style={isStacked ? styles.stackedPhoto : styles.photo} />
        <Stack fill={!isStacked} gap="xs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {listing.title}
          </Text>
          <Stack gap="xs" style={Boolean(action) && styles.besideAction}>
            <Row wrap align="baseline" style={styles.priceLine}>
              <Text variant="subheading" color={dimmed ? 'secondary' : 'text'} style={styles.price}>
                {formatListingPrice(listing)}
              </Text>
              {priceSuffix}
            </Row>
            {children ?? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {describeLocation(listing)}
              </Text>
            )}
          </Stack>
        </Stack>
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function ListingRowSkeleton({ count = 5 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton style={styles.photo} />
          <Stack fill>
            <Skeleton width="85%" height={16} />
            <Skeleton width="45%" height={18} />
            <Skeleton width="60%" height={12} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  photo: { width: '35%', maxWidth: 124, height: 92, borderRadius: radii.photo },
  stackedCard: { padding: 10 },
  stackedPhoto: { aspectRatio: 2, borderRadius: radii.photo },
  title: { lineHeight: 20 },
  priceLine: { rowGap: 0 },
  price: { fontFamily: fonts.bold },
  besideAction: { paddingRight: sizes.touchTarget - spacing.sm },
  action: { position: 'absolute', right: spacing.xs, bottom: spacing.sm },
});
