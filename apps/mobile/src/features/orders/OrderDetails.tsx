import { AmountCard } from './AmountCard';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderContactCard } from './OrderContactCard';
import { describeOrderStatus, METHOD_LABELS } from './orderText';
import type { Order } from './queries';
import { ListingRow } from '../../components/listing/ListingRow';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { KeyValueRow } from '../../components/ui/ListRow';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { formatDate, formatMoment } from '../../formatting/dates';

export function OrderDetails({ order }: { order: Order }) {
  const { title, icon, tone, messages } = describeOrderStatus(order);
  const isGoingAhead = order.status === 'paid' && !order.is_refund_due;
  const terms = { amount: order.amount, price: order.listing_price, currency: order.currency };

  return (
    <>
      <StatusMessage compact icon={icon} tone={tone} title={title} message={messages[order.role]} />
      {order.contact && <OrderContactCard order={order} contact={order.contact} />}
      {isGoingAhead && !order.contact && (
        <Banner
          tone="warning"
          message={`The ${order.role === 'buyer' ? 'seller' : 'buyer'}’s account has closed. Contact Haulyard and quote ${order.payment_ref}.`}
        />
      )}
      <AmountCard
        kind={order.kind}
        terms={terms}
        showBalance={isGoingAhead || order.status === 'pending'}
      />
      <ListingRow listing={order.listing} />
      <Card>
        <KeyValueRow label="Reference" value={order.payment_ref} />
        <KeyValueRow label="Method" value={METHOD_LABELS[order.payment_method]} />
        <KeyValueRow label="Ordered" value={formatMoment(order.created_at)} />
        {order.paid_at && <KeyValueRow label="Paid" value={formatMoment(order.paid_at)} />}
        {order.refunded_at && (
          <KeyValueRow label="Refunded" value={formatDate(order.refunded_at)} />
        )}
        {isGoingAhead && order.role === 'seller' && (
          <KeyValueRow
            label="Your payout"
            value={order.paid_out_at ? `Sent ${formatDate(order.paid_out_at)}` : 'Not sent yet'}
          />
        )}
      </Card>
      {order.status === 'pending' && <CancelOrderButton order={order} />}
    </>
  );
}
