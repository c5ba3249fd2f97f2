import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getPaymentTerms } from './paymentTerms';
import { type OrderKind, useExclusiveOrder } from './queries';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { formatPrice } from '../../formatting/prices';
import type { Schema } from '../../services/api/types';
import { useSignInAction } from '../../services/session/useSignInAction';

type CheckoutParams = { listingId: string; kind: OrderKind };

/** Finance, Buy and Pay deposit, or a link to the user's own order for the listing. */
export function PurchaseButtons({ listing }: { listing: Schema<'ListingDetail'> }) {
  const navigation = useNavigation();
  const listingId = listing.id;
  const { data: order } = useExclusiveOrder(listingId, {
    enabled: listing.ecommerce_enabled || listing.deposit_paid,
  });
  const openCheckout = useSignInAction('openCheckout', (params: CheckoutParams) =>
    navigation.navigate('Checkout', params),
  );

  const isOpenToViewer = listing.status === 'active' && !listing.seller.is_viewer;
  const canOrder = isOpenToViewer && !order;
  const depositTerms = getPaymentTerms(listing, 'deposit');
  const buttons: ButtonProps[] = [];

  if (isOpenToViewer) {
    buttons.push({
      label: 'Finance',
      variant: 'secondary',
      onPress: () => navigation.navigate('Finance', { listingId }),
    });
  }
  if (canOrder && getPaymentTerms(listing, 'full')) {
    buttons.push({
      label: 'Buy',
      variant: depositTerms ? 'secondary' : 'accentOutline',
      onPress: () => openCheckout({ listingId, kind: 'full' }),
    });
  }
  if (canOrder && depositTerms) {
    buttons.push({
      label: `Pay ${formatPrice(depositTerms.amount, depositTerms.currency)} deposit`,
      variant: 'accentOutline',
      onPress: () => openCheckout({ listingId, kind: 'deposit' }),
    });
  }
  if (order) {
    buttons.push({
      label: order.checkout_url ? 'Finish paying' : 'View order',
      variant: 'accentOutline',
      onPress: () => navigation.navigate('Order', { orderId: order.id }),
    });
  }

  if (buttons.length === 0) return null;
  return (
    <Row wrap align="stretch">
      {buttons.map((button) => (
        <Button key={button.label} compact style={styles.button} {...button} />
      ))}
    </Row>
  );
}

// Two buttons share a line, and a third takes the next.
const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: '40%' } });
