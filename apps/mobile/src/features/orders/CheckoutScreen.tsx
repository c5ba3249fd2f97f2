import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { AmountCard } from './AmountCard';
import { CheckoutRefusal } from './CheckoutRefusal';
import { CheckoutSteps } from './CheckoutSteps';
import { areTermsEqual, getPaymentTerms, type PaymentTerms } from './paymentTerms';
import { type Order, type OrderKind, usePlaceOrder } from './queries';
import { ListingRow, ListingRowSkeleton } from '../../components/listing/ListingRow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import { formatPrice } from '../../formatting/prices';
import type { StackScreenProps } from '../../navigation/routes';
import { ApiError, describeError } from '../../services/api/errors';
import type { Schema } from '../../services/api/types';
import { useHandOffs } from '../../services/device/handOffs';
import { useIsOnline } from '../../services/query/useIsOnline';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';
import { useListing } from '../listingDetail/queries';

const TITLES: Record<OrderKind, string> = { deposit: 'Pay a deposit', full: 'Buy now' };

function describeTermsChange(earlierTerms: PaymentTerms, kind: OrderKind): string {
  const price = formatPrice(earlierTerms.price, earlierTerms.currency);
  const deposit = formatPrice(earlierTerms.amount, earlierTerms.currency);
  const earlierOffer = kind === 'deposit' ? `${price} with a ${deposit} deposit` : price;
  return `The seller has changed the price. It was ${earlierOffer}. Check it and confirm again.`;
}

type CheckoutProps = {
  listing: Schema<'ListingDetail'>;
  kind: OrderKind;
  refetchListing: () => Promise<unknown>;
};

function Checkout({ listing, kind, refetchListing }: CheckoutProps) {
  const navigation = useNavigation<StackScreenProps<'Checkout'>['navigation']>();
  const { openWebsite } = useHandOffs();
  const isOnline = useIsOnline();
  const placeOrder = usePlaceOrder();
  const terms = getPaymentTerms(listing, kind);
  const [initialTerms] = useState(terms);
  const [orderId] = useState(randomUUID);

  const { error } = placeOrder;
  const conflict = error instanceof ApiError && error.status === 409 ? error : undefined;
  if (!terms || (conflict && !conflict.hasCode('amount_changed'))) {
    return (
      <Screen title={TITLES[kind]}>
        <CheckoutRefusal conflict={conflict} listing={listing} />
      </Screen>
    );
  }

  const openOrder = (order: Order) => {
    navigation.replace('Order', { orderId: order.id });
    if (order.checkout_url) void openWebsite(order.checkout_url);
  };
  const confirmTerms = () =>
    placeOrder.mutate(
      {
        id: orderId,
        listing_id: listing.id,
        kind,
        expected_amount: terms.amount,
        expected_price: terms.price,
        expected_currency: terms.currency,
      },
      { onSuccess: openOrder, onError: () => void refetchListing() },
    );

  const renderNotice = () => {
    if (!isOnline) {
      const message = 'You’re offline. You need a connection to pay.';
      return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
    }
    if (error && !conflict) return <Banner tone="error" message={describeError(error)} />;
    if (initialTerms && !areTermsEqual(initialTerms, terms)) {
      return <Banner tone="warning" message={describeTermsChange(initialTerms, kind)} />;
    }
    return conflict && <Banner tone="warning" message={describeError(conflict)} />;
  };

  return (
    <Screen
      title={TITLES[kind]}
      subtitle={listing.seller.name}
      footer={
        <>
          {renderNotice()}
          <Button
            icon="lock-closed"
            label={`Confirm and pay ${formatPrice(terms.amount, terms.currency)}`}
            busy={placeOrder.isPending}
            disabled={!isOnline}
            onPress={confirmTerms}
          />
        </>
      }
    >
      <ListingRow listing={listing} onPress={null} />
      <AmountCard kind={kind} terms={terms} />
      <CheckoutSteps kind={kind} />
    </Screen>
  );
}

/** Asks the buyer to confirm the amount, then places the order and opens its checkout page. */
export function CheckoutScreen({ route }: StackScreenProps<'Checkout'>) {
  const { listingId, kind } = route.params;
  const query = useListing(listingId);
  const isSignedIn = useIsSignedIn();

  if (query.data && isSignedIn) {
    return <Checkout listing={query.data} kind={kind} refetchListing={query.refetch} />;
  }
  const skeleton = (
    <>
      <ListingRowSkeleton count={1} />
      <CardListSkeleton count={2} />
    </>
  );
  return (
    <Screen title={TITLES[kind]}>
      <SignInGate
        icon="lock-closed-outline"
        title="Sign in to pay"
        message="Your order and the seller’s contact details are kept in your account."
      >
        <QueryFallback query={query} skeleton={skeleton} />
      </SignInGate>
    </Screen>
  );
}
