"""Placing an order, which holds the listing for one buyer until the checkout expires."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.core.errors import ConflictError
from haulyard.core.idempotency import find_existing_row
from haulyard.listings.models import Listing
from haulyard.listings.selectors import (
    ensure_listing_is_for_sale,
    get_listing_or_404,
    get_public_listings,
)
from haulyard.orders.announcements import ORDER_PLACED, announce_order_change
from haulyard.orders.cancellation import fail_pending_orders
from haulyard.orders.choices import OrderFailureReason, OrderStatus
from haulyard.orders.gateways import CHECKOUT_DURATIONS, get_payment_gateway
from haulyard.orders.models import Order
from haulyard.orders.selectors import (
    PaymentTerms,
    get_exclusive_order,
    get_overdue_orders,
    get_payment_terms,
)

# A hold costs nothing, so these limits keep one buyer from taking stock off the market.
MAX_PENDING_ORDER_COUNT = 2
COOLDOWN_PERIOD = timedelta(days=7)
COOLDOWN_REASONS = [OrderFailureReason.EXPIRED, OrderFailureReason.CANCELLED_BY_SELLER]


@transaction.atomic
def place_order(
    *,
    buyer: User,
    order_id: UUID,
    listing_id: UUID,
    kind: str,
    request: HttpRequest,
    expected_amount: Decimal,
    expected_price: Decimal | None = None,
    expected_currency: str | None = None,
) -> Order:
    """Create a pending order, or return the one that an earlier identical request created."""
    # The buyer's lock guards MAX_PENDING_ORDER_COUNT, and the listing's lock guards the hold.
    lock_user(buyer)
    if existing_order := find_existing_row(Order, order_id, buyer_id=buyer.id):
        return existing_order
    listing = get_listing_or_404(get_public_listings().select_for_update(no_key=True), listing_id)
    fail_pending_orders(get_overdue_orders().filter(listing=listing), OrderFailureReason.EXPIRED)

    if exclusive_order := get_exclusive_order(listing):
        request_key = (buyer.id, kind, expected_amount)
        order_key = (exclusive_order.buyer_id, exclusive_order.kind, exclusive_order.amount)
        if exclusive_order.is_payable and order_key == request_key:
            return exclusive_order
        raise build_hold_conflict(exclusive_order, buyer)

    terms = get_terms_or_409(listing, kind)
    expected_terms = PaymentTerms(
        expected_amount, expected_price or terms.price, expected_currency or terms.currency
    )
    if terms != expected_terms:
        raise ConflictError("The seller has changed the price.", code="amount_changed")
    ensure_buyer_may_hold(buyer, listing)

    gateway = get_payment_gateway()
    order = Order(
        id=order_id,
        listing=listing,
        buyer=buyer,
        seller_id=listing.seller_id,
        kind=kind,
        amount=terms.amount,
        currency=terms.currency,
        listing_price=terms.price,
        payment_method=gateway.method,
        expires_at=timezone.now() + CHECKOUT_DURATIONS[gateway.method],
    )
    order.checkout_url = gateway.start_checkout(order, request)
    order.save(force_insert=True)
    announce_order_change(order, ORDER_PLACED)
    return order


def build_hold_conflict(exclusive_order: Order, buyer: User) -> ConflictError:
    if exclusive_order.buyer_id == buyer.id:
        return ConflictError("You already have an order for this listing.", code="own_order_exists")
    if exclusive_order.status == OrderStatus.PAID:
        return ConflictError("Another buyer has paid for this listing.", code="listing_locked")
    return ConflictError("Another buyer is paying for this listing now.", code="listing_held")


def get_terms_or_409(listing: Listing, kind: str) -> PaymentTerms:
    ensure_listing_is_for_sale(listing)
    terms = get_payment_terms(listing, kind)
    if terms is None:
        raise ConflictError("This listing doesn't take this payment online.", code="not_payable")
    return terms


def ensure_buyer_may_hold(buyer: User, listing: Listing) -> None:
    now = timezone.now()
    if listing.seller_id == buyer.id:
        raise ConflictError("You can't pay for your own listing.", code="own_listing")
    if buyer.purchases.filter(
        listing=listing, failure_reason__in=COOLDOWN_REASONS, failed_at__gt=now - COOLDOWN_PERIOD
    ).exists():
        raise ConflictError(
            "Your last order for this listing lapsed or was cancelled by the seller. "
            "You can order it again a week after that, or contact the seller now.",
            code="cooldown",
        )
    pending_count = buyer.purchases.filter(status=OrderStatus.PENDING, expires_at__gt=now).count()
    if pending_count >= MAX_PENDING_ORDER_COUNT:
        raise ConflictError(
            f"You have {MAX_PENDING_ORDER_COUNT} unpaid orders. Pay or cancel one first.",
            code="too_many_pending",
        )
