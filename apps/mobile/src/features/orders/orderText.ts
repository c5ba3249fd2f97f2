import type { Order, OrderKind, OrderRole } from './queries';
import type { IconName } from '../../components/ui/Icon';
import { formatMoment } from '../../formatting/dates';
import type { Schema } from '../../services/api/types';
import type { Tone } from '../../theme/theme';

export const KIND_LABELS: Record<OrderKind, string> = { deposit: 'Deposit', full: 'Full payment' };

export const METHOD_LABELS: Record<Order['payment_method'], string> = {
  card: 'Card',
  bank_transfer: 'Bank transfer',
};

type StatusText = {
  label: string;
  title: string;
  icon: IconName;
  tone: Tone;
  messages: Record<OrderRole, string>;
};

const HOLD_RELEASED = 'Your listing is no longer on hold.';
const CANCELLED = {
  label: 'Cancelled',
  title: 'Order cancelled',
  icon: 'close-circle-outline',
  tone: 'neutral',
} as const;

const FAILURE_TEXTS: Record<Schema<'OrderFailureReason'>, StatusText> = {
  declined: {
    label: 'Declined',
    title: 'Payment declined',
    icon: 'card-outline',
    tone: 'error',
    messages: {
      buyer: 'You haven’t been charged. Try again with another card.',
      seller: `The buyer’s card was declined. ${HOLD_RELEASED}`,
    },
  },
  expired: {
    label: 'Lapsed',
    title: 'Order lapsed',
    icon: 'time-outline',
    tone: 'neutral',
    messages: {
      buyer:
        'Your payment didn’t arrive in time. If it’s on its way, we’ll complete the order or refund you.',
      seller: `The buyer didn’t pay in time. ${HOLD_RELEASED}`,
    },
  },
  cancelled_by_buyer: {
    ...CANCELLED,
    messages: {
      buyer: 'You cancelled this order, and the listing is no longer held for you.',
      seller: `The buyer cancelled. ${HOLD_RELEASED}`,
    },
  },
  cancelled_by_seller: {
    ...CANCELLED,
    messages: {
      buyer: 'The seller cancelled this order. If you’ve already sent money, we’ll refund it.',
      seller: `You cancelled this order. ${HOLD_RELEASED}`,
    },
  },
  listing_unavailable: {
    ...CANCELLED,
    messages: {
      buyer: 'This listing is no longer for sale. If you’ve already sent money, we’ll refund it.',
      seller: 'Your listing came off the market before the buyer paid.',
    },
  },
};

const REFUND_DUE_TEXT: StatusText = {
  label: 'Refund due',
  title: 'Refund on its way',
  icon: 'return-down-back-outline',
  tone: 'info',
  messages: {
    buyer: 'This order can’t go ahead, so we’re sending your payment back.',
    seller: 'This order can’t go ahead, so we’re sending the buyer’s payment back.',
  },
};

const REFUNDED_TEXT: StatusText = {
  ...REFUND_DUE_TEXT,
  label: 'Refunded',
  title: 'Payment refunded',
  messages: {
    buyer: 'We’ve sent your payment back. It can take a few days to show in your account.',
    seller: 'We’ve sent the buyer’s payment back.',
  },
};

function describePendingOrder(order: Order): StatusText {
  const deadline = formatMoment(order.expires_at);
  const nextStep =
    order.payment_method === 'card'
      ? 'Finish paying in your browser, and this screen will update.'
      : 'We’ll let you know when your transfer arrives.';
  return {
    label: 'Pending',
    title: 'Waiting for payment',
    icon: 'hourglass-outline',
    tone: 'warning',
    messages: {
      buyer: `It’s held for you until ${deadline}. ${nextStep}`,
      seller: `Your listing is on hold for this buyer until ${deadline}.`,
    },
  };
}

function describePaidOrder(order: Order): StatusText {
  const isDeposit = order.kind === 'deposit';
  const subject = isDeposit ? 'the balance and handover' : 'the handover';
  return {
    label: 'Paid',
    title: isDeposit ? 'Deposit paid' : 'Paid in full',
    icon: 'checkmark-circle-outline',
    tone: 'success',
    messages: {
      buyer: `No one else can pay for it now. Contact the seller to arrange ${subject}.`,
      seller: `We’ve received the buyer’s payment. Contact them to arrange ${subject}.`,
    },
  };
}

export function describeOrderStatus(order: Order): StatusText {
  if (order.is_refund_due) return REFUND_DUE_TEXT;
  if (order.status === 'refunded') return REFUNDED_TEXT;
  if (order.failure_reason) return FAILURE_TEXTS[order.failure_reason];
  return order.status === 'paid' ? describePaidOrder(order) : describePendingOrder(order);
}
