import { type Order, type OrderRole, useCancelOrder } from './queries';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useErrorToast } from '../../components/ui/useErrorToast';

const CONSEQUENCES: Record<OrderRole, string> = {
  buyer: 'Other buyers will be able to pay for it. If you’ve already sent money, we’ll refund it.',
  seller: 'Other buyers will be able to pay, and this buyer can’t order it again for a week.',
};

export function CancelOrderButton({ order }: { order: Order }) {
  const cancelOrder = useCancelOrder();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this order?',
      message: CONSEQUENCES[order.role],
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
      destructive: true,
    });
    if (!isConfirmed) return;
    cancelOrder.mutate(order.id, { onError: showError });
  };

  return (
    <Button
      compact
      variant="destructiveOutline"
      label="Cancel order"
      busy={cancelOrder.isPending}
      onPress={confirmCancellation}
    />
  );
}
