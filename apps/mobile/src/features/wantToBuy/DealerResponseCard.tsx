import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ListingRow } from '../../components/listing/ListingRow';
import { describeLocation } from '../../components/listing/listingText';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatAge } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import type { Schema } from '../../services/api/types';
import { useHandOffs } from '../../services/device/handOffs';
import { colors } from '../../theme/theme';

export function DealerResponseCard({ response }: { response: Schema<'DealerResponse'> }) {
  const navigation = useNavigation();
  const { callPhone } = useHandOffs();
  const { dealer, listing, note } = response;
  const isUnavailable = listing !== null && listing.status !== 'active';

  return (
    <Card>
      <Row gap="md">
        <Avatar name={dealer.business_name} />
        <Stack fill gap="none">
          <Text variant="bodyStrong">{dealer.business_name}</Text>
          <Text variant="caption" color="secondary">
            {joinDetails([
              dealer.is_verified && 'Verified',
              describeLocation(dealer),
              formatAge(response.created_at),
            ])}
          </Text>
        </Stack>
      </Row>
      {note ? <Text selectable>{note}</Text> : null}
      {listing && (
        <ListingRow listing={listing} dimmed={isUnavailable} style={styles.listing}>
          {isUnavailable ? (
            <Row>
              <Badge label={listing.status === 'sold' ? 'Sold' : 'Removed'} />
            </Row>
          ) : undefined}
        </ListingRow>
      )}
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          label="View dealer"
          onPress={() => navigation.navigate('Dealer', { dealerId: dealer.id })}
        />
        <Button
          fill
          compact
          variant="accentOutline"
          icon="call-outline"
          label="Call"
          aria-label={`Call ${dealer.business_name}`}
          onPress={() => void callPhone(dealer.phone)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ listing: { backgroundColor: colors.sheet } });
