import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeOrderStatus } from './orderText';
import { type Order, type OrderRole, useOrders } from './queries';
import { ListingRow, ListingRowSkeleton } from '../../components/listing/ListingRow';
import { Badge } from '../../components/ui/Badge';
import { Chip, ChipScroller } from '../../components/ui/Chip';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../formatting/dates';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

const ROLE_FILTERS = [
  { role: undefined, label: 'All' },
  { role: 'buyer', label: 'Purchases' },
  { role: 'seller', label: 'Sales' },
] as const;

function OrderRow({ order }: { order: Order }) {
  const navigation = useNavigation();
  const { label, tone } = describeOrderStatus(order);
  return (
    <ListingRow
      listing={{ ...order.listing, price: order.amount, currency: order.currency, poa: false }}
      dimmed={order.status === 'failed' || order.status === 'refunded'}
      priceSuffix={
        <Text variant="caption" color="secondary">
          {order.kind === 'deposit' ? 'deposit' : 'in full'}
        </Text>
      }
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      <Row wrap gap="xs" justify="space-between">
        <Badge label={label} tone={tone} />
        <Text variant="caption" color="secondary">
          {order.role === 'buyer' ? 'Buying' : 'Selling'} · {formatDate(order.created_at)}
        </Text>
      </Row>
    </ListingRow>
  );
}

function EmptyOrders({ role }: { role: OrderRole | undefined }) {
  if (role === 'seller') {
    return (
      <StatusMessage
        icon="pricetags-outline"
        title="No sales yet"
        message="Turn on online payment for a listing, and buyers can pay you a deposit or the full price."
        action={{ label: 'Go to my listings', onPress: () => openDrawerScreen('MyListings') }}
      />
    );
  }
  return (
    <StatusMessage
      icon="receipt-outline"
      title={role === 'buyer' ? 'No purchases yet' : 'No orders yet'}
      message="When you pay a deposit or buy online, you can follow it here."
      action={{ label: 'Find a truck', onPress: () => openDrawerScreen('Home') }}
    />
  );
}

function OrderList({ role }: { role: OrderRole | undefined }) {
  return (
    <PagedList
      query={useOrders(role)}
      subject="orders"
      renderItem={(order) => <OrderRow order={order} />}
      skeleton={<ListingRowSkeleton />}
      empty={<EmptyOrders role={role} />}
    />
  );
}

export function OrdersScreen() {
  const isSignedIn = useIsSignedIn();
  const [selectedRole, setSelectedRole] = useState<OrderRole>();

  const roleChips = (
    <ChipScroller>
      {ROLE_FILTERS.map(({ role, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={role === selectedRole}
          onPress={() => setSelectedRole(role)}
        />
      ))}
    </ChipScroller>
  );

  return (
    <Screen title="Orders" scroll={!isSignedIn} toolbar={isSignedIn && roleChips}>
      <SignInGate
        icon="receipt-outline"
        title="Keep track of your orders"
        message="Sign in to pay a deposit, buy online and follow your sales."
      >
        <OrderList role={selectedRole} />
      </SignInGate>
    </Screen>
  );
}
