import { useCheckoutMarker } from './checkoutResume';
import { OrderDetails } from './OrderDetails';
import { useOrder } from './queries';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { Stack } from '../../components/ui/Stack';
import type { StackScreenProps } from '../../navigation/routes';
import { useHandOffs } from '../../services/device/handOffs';
import { radii, spacing } from '../../theme/theme';
import { SignInGate } from '../account/SignInGate';

function OrderSkeleton() {
  return (
    <SkeletonGroup>
      <Stack align="center" style={{ paddingVertical: spacing.lg }}>
        <Skeleton width={60} height={60} radius={radii.card} />
        <Skeleton width="50%" height={22} />
        <Skeleton width="75%" />
      </Stack>
      <Skeleton height={170} radius={radii.card} />
      <Skeleton height={112} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function OrderScreen({ route, navigation }: StackScreenProps<'Order'>) {
  const query = useOrder(route.params.orderId);
  const { openWebsite } = useHandOffs();
  const order = query.data;
  useCheckoutMarker(order);

  const renderFooter = () => {
    if (order?.role !== 'buyer') return null;
    const { checkout_url: checkoutUrl, listing, kind } = order;
    if (checkoutUrl) {
      const label = order.payment_method === 'card' ? 'Open checkout' : 'Show bank details';
      return <Button icon="open-outline" label={label} onPress={() => openWebsite(checkoutUrl)} />;
    }
    if (order.failure_reason === 'declined' && !order.paid_at) {
      const restartCheckout = () => navigation.replace('Checkout', { listingId: listing.id, kind });
      return <Button label="Try another card" onPress={restartCheckout} />;
    }
    return null;
  };

  return (
    <Screen
      title={order?.role === 'seller' ? 'Your sale' : 'Your order'}
      footer={renderFooter()}
      onRefresh={order && query.refetch}
    >
      <SignInGate
        icon="receipt-outline"
        title="Sign in to see this order"
        message="An order is private to its buyer and seller."
      >
        <QueryView query={query} subject="this order" skeleton={<OrderSkeleton />}>
          {(loadedOrder) => <OrderDetails order={loadedOrder} />}
        </QueryView>
      </SignInGate>
    </Screen>
  );
}
