import { StyleSheet } from 'react-native';

import type { ListingDetail } from './queries';
import { ListingBadge } from '../../components/listing/ListingBadge';
import { HeroCard } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatListingPrice, formatPrice } from '../../formatting/prices';
import { joinDetails } from '../../formatting/text';
import { PurchaseButtons } from '../orders/PurchaseButtons';

function describePrice({ poa, currency, price_ex_gst, kind }: ListingDetail): string {
  if (poa) return 'Price on application';
  if (!price_ex_gst) return currency;
  const exGstAmount = kind === 'part' ? price_ex_gst : Math.round(Number(price_ex_gst));
  return joinDetails([`${currency} inc GST`, `${formatPrice(exGstAmount, currency)} ex GST`]);
}

export function PriceCard({ listing }: { listing: ListingDetail }) {
  return (
    <HeroCard>
      <Stack gap="none">
        <Row wrap justify="space-between" style={styles.priceLine}>
          <Text variant="display" color={listing.status === 'active' ? 'accentText' : 'secondary'}>
            {formatListingPrice(listing)}
          </Text>
          <Stack>
            <ListingBadge showReduction listing={listing} />
          </Stack>
        </Row>
        <Text variant="caption" color="secondary">
          {describePrice(listing)}
        </Text>
      </Stack>
      <PurchaseButtons listing={listing} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ priceLine: { rowGap: 0 } });
