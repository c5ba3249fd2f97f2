import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ListingDetail } from './queries';
import { describeLocation, SELLER_TYPE_LABELS } from '../../components/listing/listingText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useHandOffs } from '../../services/device/handOffs';
import { radii } from '../../theme/theme';

const MAP_SPAN_DEGREES = 0.08;

export function SellerCard({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const { seller } = listing;
  const { dealer } = seller;
  const subtitle = joinDetails([
    dealer?.is_verified ? 'Verified dealer' : SELLER_TYPE_LABELS[seller.type],
    seller.stock_count !== null && `${formatNumber(seller.stock_count)} in stock`,
  ]);

  return (
    <Card>
      <ListRow
        flush
        title={seller.name}
        subtitle={subtitle}
        leading={<Avatar name={seller.name} imageUrl={dealer?.logo_url} />}
        onPress={
          dealer
            ? () => navigation.dispatch(StackActions.push('Dealer', { dealerId: dealer.id }))
            : undefined
        }
      />
      {listing.status === 'active' && <LocationDetails listing={listing} />}
    </Card>
  );
}

function LocationDetails({ listing }: { listing: ListingDetail }) {
  const { MapView } = useDeviceServices();
  const { openMaps } = useHandOffs();
  const coordinates = { lat: listing.lat, lng: listing.lng };
  const address = [listing.street_address, describeLocation(listing)].filter(Boolean).join(', ');
  const pin = <Icon name="location" size={32} color="accent" />;

  return (
    <>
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
      <Row align="flex-start">
        <Icon name="location-outline" size={18} color="secondary" />
        <Text variant="caption" color="secondary" selectable style={styles.address}>
          {listing.seller.dealer ? address : `${address}. Ask the seller for the exact address.`}
        </Text>
      </Row>
      <Button
        compact
        variant="secondary"
        icon="navigate-outline"
        label="Directions"
        onPress={() => void openMaps(coordinates, address)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A native map takes the drags that should scroll the page, even with its gestures off.
  mapFrame: { height: 132, overflow: 'hidden', borderRadius: radii.photo, pointerEvents: 'none' },
  address: { flex: 1 },
});
