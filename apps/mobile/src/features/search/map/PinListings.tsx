import { StyleSheet, View } from 'react-native';

import type { Pin } from './pins';
import { ListingRowSkeleton } from '../../../components/listing/ListingRow';
import { describeLocation } from '../../../components/listing/listingText';
import { Banner } from '../../../components/ui/Banner';
import { IconButton } from '../../../components/ui/IconButton';
import { PagedList } from '../../../components/ui/PagedList';
import { createRetryAction } from '../../../components/ui/QueryView';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../formatting/numbers';
import { colors, radii, shadows, spacing } from '../../../theme/theme';
import { FLOATING_ACTIONS_CLEARANCE } from '../FloatingActions';
import { usePinListings } from '../queries';
import { ResultRow, YardStockRow } from '../ResultRow';
import type { SearchRequest } from '../searchParams';

const UNAVAILABLE_MESSAGE = 'This stock is no longer for sale.';

type PinProps = { pin: Pin; request: SearchRequest };

/** The card of a pin that holds one listing. */
export function PinCard({ pin, request }: PinProps) {
  const query = usePinListings({ ...request, ...pin.bounds });
  const listing = query.data?.pages[0]?.results[0];

  if (listing) {
    return (
      <ResultRow listing={listing} style={styles.card}>
        {/* Wraps, so that a long place name does not cut off the distance. */}
        <Text variant="caption" color="secondary">
          {describeLocation(listing)}
        </Text>
      </ResultRow>
    );
  }
  if (query.isFetching) return <ListingRowSkeleton count={1} />;
  return (
    <View style={styles.bannerBackground}>
      {query.data ? (
        <Banner message={UNAVAILABLE_MESSAGE} />
      ) : (
        <Banner
          tone="error"
          message="We couldn’t load this listing."
          action={createRetryAction(query)}
        />
      )}
    </View>
  );
}

/** The listings of a pin that zooming cannot split. Not a modal, so it is still open after Back. */
export function YardPanel({ pin, request, onClose }: PinProps & { onClose: () => void }) {
  const query = usePinListings({ ...request, ...pin.bounds });
  const locality = query.data?.pages[0]?.results[0]?.locality;

  return (
    <View style={styles.panel}>
      <Row style={styles.header}>
        <Text variant="subheading" role="heading" style={styles.title}>
          {formatCount(pin.count, 'listing')} {locality ? `in ${locality}` : 'here'}
        </Text>
        <IconButton icon="close" label="Close list" color="secondary" onPress={onClose} />
      </Row>
      <PagedList
        query={query}
        renderItem={(listing) => <YardStockRow listing={listing} />}
        skeleton={<ListingRowSkeleton count={3} />}
        empty={<Banner message={UNAVAILABLE_MESSAGE} />}
        bottomClearance={FLOATING_ACTIONS_CLEARANCE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.floating },
  bannerBackground: { borderRadius: radii.control, backgroundColor: colors.sheet },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '62%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  title: { flex: 1 },
});
