"""Records the movements of money: payments in, refunds and seller payouts out."""

import logging
from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound, PermissionDenied, ValidationError

from haulyard.core.tasks import enqueue_on_commit
from haulyard.listings.selectors import is_listing_for_sale
from haulyard.listings.transitions import mark_listing_sold, reopen_sold_listing, set_deposit_paid
from haulyard.orders.announcements import (
    LATE_PAYMENT_REFUNDED,
    ORDER_PAID,
    ORDER_REFUNDED,
    PAYMENT_NOT_ACCEPTED,
    announce_order_change,
)
from haulyard.orders.cancellation import fail_order, fail_pending_orders
from haulyard.orders.choices import OrderFailureReason, OrderKind, OrderRole, OrderStatus
from haulyard.orders.contacts import get_contact
from haulyard.orders.gateways import (
    InvalidConfirmationError,
    PaymentConfirmation,
    get_payment_gateway,
)
from haulyard.orders.models import Order
from haulyard.orders.selectors import (
    PaymentTerms,
    get_exclusive_order,
    get_overdue_orders,
    get_payment_terms,
    lock_order,
)
from haulyard.orders.tasks import send_receipt

logger = logging.getLogger(__name__)

# Neither side withdrew from these orders, so a payment that arrives afterwards can revive them.
REVIVABLE_REASONS = [OrderFailureReason.EXPIRED, OrderFailureReason.DECLINED]


def receive_confirmation(*, body: bytes, headers: Mapping[str, str]) -> Order:
    try:
        confirmation = get_payment_gateway().verify_confirmation(body, headers)
    except InvalidConfirmationError:
        raise PermissionDenied("The confirmation's signature is invalid.") from None
    return apply_confirmation(confirmation)


def apply_confirmation(confirmation: PaymentConfirmation) -> Order:
    order = Order.objects.filter(payment_ref=confirmation.payment_ref).first()
    if order is None:
        raise NotFound(f"No order has payment_ref {confirmation.payment_ref}.")
    if (confirmation.amount, confirmation.currency) != (order.amount, order.currency):
        raise ValidationError(
            f"The order is for {order.amount} {order.currency}, "
            f"not {confirmation.amount} {confirmation.currency}.",
            code="wrong_amount",
        )
    if confirmation.is_approved:
        return record_payment(order.id, confirmation.transaction_id)
    return fail_order(order.id, OrderFailureReason.DECLINED)


@transaction.atomic
def record_payment(order_id: UUID, transaction_id: str) -> Order:
    """Record the money, then either complete the order or mark the money for refund."""
    listing = lock_order(order_id).listing
    fail_pending_orders(get_overdue_orders().filter(listing=listing), OrderFailureReason.EXPIRED)
    if not is_listing_for_sale(listing):
        fail_order(order_id, OrderFailureReason.LISTING_UNAVAILABLE)
    order = listing.orders.get(id=order_id)

    if order.paid_at is not None:
        if transaction_id != order.transaction_id:
            logger.error("Order %s has a second payment, %s", order.id, transaction_id)
        return order

    order.paid_at = timezone.now()
    order.transaction_id = transaction_id
    order.buyer_contact = str(get_contact(order.buyer))
    order.seller_contact = str(get_contact(order.seller))
    if order.status == OrderStatus.PENDING or can_revive_order(order):
        complete_order(order)
    else:
        order.is_refund_due = True
        order.save()
        announce_order_change(order, PAYMENT_NOT_ACCEPTED)
    return order


def can_revive_order(order: Order) -> bool:
    """Return whether a failed order's listing is still free, and on the order's terms."""
    listing = order.listing
    order_terms = PaymentTerms(order.amount, order.listing_price, order.currency)
    return (
        order.failure_reason in REVIVABLE_REASONS
        and order.buyer.is_active
        and is_listing_for_sale(listing)
        and get_exclusive_order(listing) is None
        and get_payment_terms(listing, order.kind) == order_terms
    )


def complete_order(order: Order) -> None:
    order.status = OrderStatus.PAID
    order.failure_reason = ""
    order.failed_at = None
    order.save()
    if order.kind == OrderKind.FULL:
        mark_listing_sold(order.listing)
    else:
        set_deposit_paid(order.listing, deposit_paid=True)
    announce_order_change(order, ORDER_PAID)
    for role in OrderRole.values:
        receipt = order.pending_receipts.create(role=role)
        enqueue_on_commit(send_receipt, str(receipt.id))


@transaction.atomic
def mark_refund_due(order_id: UUID) -> bool:
    """Move a paid order to the refund queue, and return whether it changed."""
    order = lock_order(order_id)
    if order.status != OrderStatus.PAID or order.is_refund_due:
        return False
    order.is_refund_due = True
    order.save()
    return True


@transaction.atomic
def record_refund(order_id: UUID) -> bool:
    """Record that a due refund was sent, and return whether the order changed."""
    order = lock_order(order_id)
    if not order.is_refund_due:
        return False
    was_locking_listing = order.status == OrderStatus.PAID
    order.status = OrderStatus.REFUNDED
    order.is_refund_due = False
    order.refunded_at = timezone.now()
    order.save()
    if was_locking_listing:
        unlock_listing(order)
    announce_order_change(order, ORDER_REFUNDED if was_locking_listing else LATE_PAYMENT_REFUNDED)
    return True


def unlock_listing(order: Order) -> None:
    if order.kind == OrderKind.DEPOSIT:
        set_deposit_paid(order.listing, deposit_paid=False)
    elif order.seller.is_active:
        reopen_sold_listing(order.listing)


@transaction.atomic
def record_payout(order_id: UUID) -> bool:
    """Record that the seller was paid, and return whether the order changed."""
    order = lock_order(order_id)
    if order.status != OrderStatus.PAID or order.is_refund_due or order.paid_out_at:
        return False
    order.paid_out_at = timezone.now()
    order.save()
    return True
