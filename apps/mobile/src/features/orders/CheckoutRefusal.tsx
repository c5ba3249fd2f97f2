import { useNavigation } from '@react-navigation/native';

import type { IconName } from '../../components/ui/Icon';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { openDrawerScreen } from '../../navigation/navigationRef';
import type { StackScreenProps } from '../../navigation/routes';
import type { ApiError } from '../../services/api/errors';
import type { Schema } from '../../services/api/types';

type RefusalText = { icon: IconName; title: string; message?: string; opensOrders?: boolean };

/** By the code of the server's 409. Without a `message`, the server's own is shown. */
const REFUSAL_TEXTS: Record<string, RefusalText> = {
  listing_held: {
    icon: 'hourglass-outline',
    title: 'Another buyer is paying',
    message: 'It’s on hold for them. If they don’t pay in time, you can try again.',
  },
  listing_locked: {
    icon: 'lock-closed-outline',
    title: 'Another buyer got there first',
    message: 'They’ve already paid, so you haven’t been charged.',
  },
  cooldown: { icon: 'time-outline', title: 'You can’t order this again yet' },
  own_order_exists: { icon: 'receipt-outline', title: 'You’ve ordered this', opensOrders: true },
  too_many_pending: { icon: 'receipt-outline', title: 'Finish an order first', opensOrders: true },
};
const UNAVAILABLE_TEXT: RefusalText = {
  icon: 'ban-outline',
  title: 'You can’t pay for this online',
};

type CheckoutRefusalProps = {
  /** Absent when the listing itself shows that it takes no payment. */
  conflict?: ApiError;
  listing: Schema<'ListingDetail'>;
};

export function CheckoutRefusal({ conflict, listing }: CheckoutRefusalProps) {
  const navigation = useNavigation<StackScreenProps<'Checkout'>['navigation']>();
  const { code = listing.deposit_paid ? 'listing_locked' : '', detail } =
    conflict?.details[0] ?? {};
  const { icon, title, message, opensOrders } = REFUSAL_TEXTS[code] ?? UNAVAILABLE_TEXT;

  function openListing() {
    // A checkout that began from a declined order can have another listing beneath it.
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    const isListingBeneath =
      name === 'ListingDetail' && 'listingId' in params && params.listingId === listing.id;
    if (isListingBeneath) navigation.goBack();
    else navigation.replace('ListingDetail', { listingId: listing.id });
  }

  return (
    <StatusMessage
      tone="warning"
      icon={icon}
      title={title}
      message={message ?? detail ?? 'It’s been sold, or the seller isn’t taking this payment.'}
      action={
        opensOrders
          ? { label: 'View your orders', onPress: () => openDrawerScreen('Orders') }
          : { label: 'Back to the listing', onPress: openListing }
      }
    />
  );
}
