import type { Order } from './queries';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { Schema } from '../../services/api/types';
import { useHandOffs } from '../../services/device/handOffs';

type OrderContactCardProps = { order: Order; contact: Schema<'OrderContact'> };

export function OrderContactCard({ order, contact }: OrderContactCardProps) {
  const { callPhone, composeEmail } = useHandOffs();
  const roleLabel = order.role === 'buyer' ? 'Seller' : 'Buyer';
  const name = contact.name || contact.email;
  const subject = `${order.listing.title}, order ${order.payment_ref}`;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Stack fill gap="none">
          <Text variant="label" color="secondary">
            {roleLabel}
          </Text>
          <Text variant="subheading">{name}</Text>
        </Stack>
      </Row>
      <Text selectable color="secondary">
        {[formatPhoneInput(contact.phone), contact.email].filter(Boolean).join('\n')}
      </Text>
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          icon="mail-outline"
          label="Email"
          onPress={() => composeEmail(contact.email, subject)}
        />
        {contact.phone ? (
          <Button fill compact icon="call" label="Call" onPress={() => callPhone(contact.phone)} />
        ) : null}
      </Row>
    </Card>
  );
}
