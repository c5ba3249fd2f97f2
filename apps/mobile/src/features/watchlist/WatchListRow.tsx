import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { enqueueUnwatch, enqueueWatch, type WatchItem } from './watchItems';
import { ListingRow } from '../../components/listing/ListingRow';
import {
  describeListing,
  describeLocation,
  describeUsage,
  getAvailabilityBadge,
} from '../../components/listing/listingText';
import { useOpenListing } from '../../components/listing/useOpenListing';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useToast } from '../../components/ui/Toast';
import { Touchable } from '../../components/ui/Touchable';
import { formatListingPrice } from '../../formatting/prices';
import { joinDetails } from '../../formatting/text';
import { colors, radii, spacing } from '../../theme/theme';

const REMOVE_ACTION_WIDTH = 96;

/** A screen reader can neither swipe the row nor reach a link inside it. */
const ACCESSIBILITY_ACTIONS = [
  { name: 'remove', label: 'Remove from watch list' },
  { name: 'findSimilar', label: 'Find similar' },
];

function getBadge({ listing, price_change }: WatchItem, isQueued: boolean): BadgeProps | null {
  if (isQueued) return { tone: 'warning', label: 'Waiting to sync' };
  const availabilityBadge = getAvailabilityBadge(listing);
  if (availabilityBadge) return availabilityBadge;
  if (price_change === 'dropped') {
    return { tone: 'success', icon: 'trending-down', label: 'Price drop' };
  }
  return price_change === 'changed' ? { tone: 'warning', label: 'Price change' } : null;
}

function formatEarlierPrice({ listing, price_change, price_at_add, currency_at_add }: WatchItem) {
  if (price_change === 'unchanged' || listing.status !== 'active') return null;
  return formatListingPrice({ price: price_at_add, poa: !price_at_add, currency: currency_at_add });
}

type WatchListRowProps = { item: WatchItem; isQueued: boolean };

export const WatchListRow = memo(function WatchListRow({ item, isQueued }: WatchListRowProps) {
  const navigation = useNavigation();
  const openListing = useOpenListing();
  const showToast = useToast();
  const [isSwiped, setIsSwiped] = useState(false);
  const { listing } = item;
  const isForSale = listing.status === 'active';
  const badge = getBadge(item, isQueued);
  const earlierPrice = formatEarlierPrice(item);
  const label = [describeListing(listing, badge), earlierPrice && `was ${earlierPrice}`];

  const removeItem = () => {
    void enqueueUnwatch(listing);
    showToast({
      message: 'Removed from your watch list',
      action: { label: 'Undo', onPress: () => void enqueueWatch(item) },
    });
  };

  const findSimilar = () =>
    navigation.navigate('Results', {
      category: [listing.category],
      subcategory: listing.subcategory ? [listing.subcategory] : undefined,
      make: [listing.make],
    });

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={styles.actions}>{isSwiped && <RemoveAction onPress={removeItem} />}</View>
      )}
    >
      <ListingRow
        listing={listing}
        dimmed={!isForSale}
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => !isSwiped && openListing(listing.id)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'remove' ? removeItem() : findSimilar()
        }
        priceSuffix={
          earlierPrice && (
            <Text variant="caption" color="secondary" style={styles.earlierPrice}>
              {earlierPrice}
            </Text>
          )
        }
        action={
          <IconButton
            icon="heart"
            color="accentText"
            label={`Stop watching ${listing.title}`}
            onPress={removeItem}
          />
        }
      >
        {isForSale && (
          <Text variant="caption" color="secondary" numberOfLines={badge ? 1 : 2}>
            {joinDetails([describeUsage(listing), describeLocation(listing)])}
          </Text>
        )}
        {badge && (
          <Row wrap>
            <Badge {...badge} />
            {!isForSale && (
              <TextButton inline role="link" label="Find similar" onPress={findSimilar} />
            )}
          </Row>
        )}
      </ListingRow>
    </ReanimatedSwipeable>
  );
});

function RemoveAction({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Remove" onPress={onPress} style={styles.removeAction}>
      <Icon name="trash-outline" color="onDestructive" />
      <Text variant="captionStrong" color="onDestructive" maxFontSizeMultiplier={1.5}>
        Remove
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  actions: { width: REMOVE_ACTION_WIDTH },
  // Extends under the card, to fill the space behind its rounded corners.
  removeAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: -radii.card,
    paddingLeft: radii.card,
    backgroundColor: colors.destructive,
  },
  earlierPrice: { textDecorationLine: 'line-through' },
});
