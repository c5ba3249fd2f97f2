import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ListingDetail } from './queries';
import { describeAddress, describeSeller } from '../../components/listing/listingText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconCaption } from '../../components/ui/IconCaption';
import { ListRow } from '../../components/ui/ListRow';
import { Stack } from '../../components/ui/Stack';
import { formatNumber } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useHandOffs } from '../../services/device/handOffs';
import { radii, spacing } from '../../theme/theme';

const MAP_SPAN_DEGREES = 0.08;

export function SellerCard({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const { seller } = listing;
  const { dealer } = seller;
  const subtitle = joinDetails([
    describeSeller(seller.type, dealer?.is_verified),
    seller.stock_count !== null && `${formatNumber(seller.stock_count)} in stock`,
  ]);

  return (
    <Card flush style={styles.card}>
      <ListRow
        emphasized
        title={seller.name}
        subtitle={subtitle}
        leading={<Avatar name={seller.name} imageUrl={dealer?.logo_url} />}
        onPress={dealer ? () => navigation.navigate('Dealer', { dealerId: dealer.id }) : undefined}
      />
      {listing.status === 'active' && <LocationDetails listing={listing} />}
    </Card>
  );
}

function LocationDetails({ listing }: { listing: ListingDetail }) {
  const { MapView } = useDeviceServices();
  const { openMaps } = useHandOffs();
  const coordinates = { lat: listing.lat, lng: listing.lng };
  const address = describeAddress(listing);
  const pin = <Icon name="location" size={32} color="accent" />;

  return (
    <Stack style={styles.location}>
      {MapView && (
        <View aria-hidden style={styles.mapFrame}>
          <MapView
            interactive={false}
            region={{ ...coordinates, latDelta: MAP_SPAN_DEGREES, lngDelta: MAP_SPAN_DEGREES }}
            markers={[{ key: listing.id, coordinates, label: address, content: pin }]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <IconCaption icon="location-outline">
        {listing.seller.dealer ? address : `${address}. Ask the seller for the exact address.`}
      </IconCaption>
      <Button
        compact
        variant="secondary"
        icon="navigate-outline"
        label="Directions"
        onPress={() => void openMaps(coordinates, address)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  location: { paddingTop: 2, paddingBottom: 10, paddingHorizontal: spacing.lg },
  // A native map takes the drags that should scroll the page, even with its gestures off.
  mapFrame: { height: 132, overflow: 'hidden', borderRadius: radii.photo, pointerEvents: 'none' },
});
