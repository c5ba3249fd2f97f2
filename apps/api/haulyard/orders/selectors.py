from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db.models import Prefetch, Q, QuerySet
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.core.selectors import get_row_or_404
from haulyard.listings.cards import select_card_columns
from haulyard.listings.models import Listing
from haulyard.orders.choices import OrderKind, OrderStatus
from haulyard.orders.models import EXCLUSIVE_STATUSES, Order


@dataclass(frozen=True)
class PaymentTerms:
    amount: Decimal
    price: Decimal
    currency: str


def get_user_orders(user: User) -> QuerySet[Order]:
    """Return the user's purchases and sales, newest first."""
    users = User.objects.select_related("dealer")
    return (
        Order.objects.filter(Q(buyer=user) | Q(seller=user))
        # A join would read these rows for every order that a later page skips.
        .prefetch_related(
            Prefetch("listing", select_card_columns(Listing.objects.all())),
            Prefetch("buyer", users),
            Prefetch("seller", users),
        )
        .order_by("-created_at", "id")
    )


def get_user_order(*, user: User, order_id: UUID) -> Order:
    return get_row_or_404(get_user_orders(user), order_id, noun="order")


def get_overdue_orders() -> QuerySet[Order]:
    return Order.objects.filter(status=OrderStatus.PENDING, expires_at__lte=timezone.now())


def get_exclusive_order(listing: Listing) -> Order | None:
    """Return the order that holds or locks the listing."""
    return listing.orders.filter(status__in=EXCLUSIVE_STATUSES).first()


def get_payment_terms(listing: Listing, kind: str) -> PaymentTerms | None:
    """Return what an order of this kind costs, or None if the listing does not offer it."""
    if not listing.ecommerce_enabled or listing.currency not in settings.PAYMENT_CURRENCIES:
        return None
    amount = listing.deposit_amount if kind == OrderKind.DEPOSIT else listing.price
    if amount is None or listing.price is None:
        return None
    return PaymentTerms(amount, listing.price, listing.currency)


def lock_order(order_id: UUID) -> Order:
    """Reload the order under its listing's row lock, which guards all of that listing's orders."""
    listing_ids = Order.objects.filter(id=order_id).values("listing_id")
    listing = Listing.objects.select_for_update(no_key=True).get(id__in=listing_ids)
    return listing.orders.get(id=order_id)
