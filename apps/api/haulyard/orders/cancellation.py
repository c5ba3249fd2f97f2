"""Every way in which a pending order fails, and so releases its listing."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.core.errors import ConflictError
from haulyard.listings.choices import ListingStatus
from haulyard.orders.announcements import ANNOUNCEMENTS_BY_FAILURE_REASON, announce_order_change
from haulyard.orders.choices import OrderFailureReason, OrderStatus
from haulyard.orders.models import Order
from haulyard.orders.selectors import get_user_order, lock_order


@transaction.atomic
def fail_order(order_id: UUID, reason: OrderFailureReason) -> Order:
    """Fail the order if it is still pending. An overdue order expires, whatever the reason."""
    order = lock_order(order_id)
    if order.status != OrderStatus.PENDING:
        return order
    if order.is_overdue:
        reason = OrderFailureReason.EXPIRED
    order.status = OrderStatus.FAILED
    order.failure_reason = reason
    order.failed_at = timezone.now()
    order.save()
    announce_order_change(order, ANNOUNCEMENTS_BY_FAILURE_REASON[reason])
    return order


def fail_pending_orders(orders: QuerySet[Order], reason: OrderFailureReason) -> None:
    # A fixed lock order keeps two enclosing transactions from deadlocking.
    pending_orders = orders.filter(status=OrderStatus.PENDING).order_by("listing_id")
    for order_id in pending_orders.values_list("id", flat=True):
        fail_order(order_id, reason)


def cancel_order(*, user: User, order_id: UUID) -> Order:
    is_buyer = get_user_order(user=user, order_id=order_id).buyer_id == user.id
    order = fail_order(
        order_id,
        OrderFailureReason.CANCELLED_BY_BUYER
        if is_buyer
        else OrderFailureReason.CANCELLED_BY_SELLER,
    )
    if order.status != OrderStatus.FAILED:
        raise ConflictError("This order was paid, so it can't be cancelled.", code="already_paid")
    return order


def cancel_unavailable_listing_orders(listing_ids: Collection[UUID]) -> None:
    orders = Order.objects.filter(listing_id__in=listing_ids)
    fail_pending_orders(
        orders.exclude(listing__status=ListingStatus.ACTIVE), OrderFailureReason.LISTING_UNAVAILABLE
    )


def cancel_user_orders(*, user: User) -> None:
    """Cancel a deleted account's pending orders. Its paid orders stay for staff to settle."""
    fail_pending_orders(user.purchases.all(), OrderFailureReason.CANCELLED_BY_BUYER)
    fail_pending_orders(user.sales.all(), OrderFailureReason.LISTING_UNAVAILABLE)
