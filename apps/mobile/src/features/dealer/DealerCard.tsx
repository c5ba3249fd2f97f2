import { describeAddress } from '../../components/listing/listingText';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/Card';
import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { IconCaption } from '../../components/ui/IconCaption';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { Schema } from '../../services/api/types';
import { useHandOffs } from '../../services/device/handOffs';

export function DealerCard({ dealer }: { dealer: Schema<'PublicDealer'> }) {
  const { callPhone, openMaps } = useHandOffs();
  const address = describeAddress(dealer);
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={dealer.business_name} imageUrl={dealer.logo_url} size={56} />
        <Stack fill gap="xs" align="flex-start">
          <Text variant="heading" role="heading">
            {dealer.business_name}
          </Text>
          {dealer.is_verified && (
            <Badge tone="info" icon="shield-checkmark" label="Verified dealer" />
          )}
        </Stack>
      </Row>
      <Stack gap="xs">
        <IconCaption icon="location-outline">{address}</IconCaption>
        <IconCaption icon="call-outline">{formatPhoneInput(dealer.phone)}</IconCaption>
      </Stack>
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          icon="navigate-outline"
          label="Directions"
          onPress={() => void openMaps(dealer, address)}
        />
        <Button
          fill
          compact
          icon="call"
          label="Call"
          onPress={() => void callPhone(dealer.phone)}
        />
      </Row>
    </HeroCard>
  );
}
