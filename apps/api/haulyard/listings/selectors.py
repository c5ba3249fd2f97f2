from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.listings.models import OPEN_STATUSES, ExchangeRate, Listing


def get_public_listings() -> QuerySet[Listing]:
    """Return the listings that anyone may open: active, sold, or removed after publication."""
    return Listing.objects.filter(published_at__isnull=False)


def get_listing_or_404(listings: QuerySet[Listing], listing_id: UUID) -> Listing:
    try:
        return listings.get(id=listing_id)
    except Listing.DoesNotExist:
        raise NotFound("We couldn't find that listing.") from None


def get_public_listing(listing_id: UUID) -> Listing:
    return get_listing_or_404(get_public_listings(), listing_id)


def lock_own_listing(*, seller: User, listing_id: UUID) -> Listing:
    """Return the seller's listing, locked until the transaction ends. Another's is a 404."""
    return get_listing_or_404(seller.listings.select_for_update(no_key=True), listing_id)


def get_exchange_rates() -> dict[str, Decimal]:
    """Return the value in AUD of one unit of each currency."""
    rates = ExchangeRate.objects.order_by("currency", "-quoted_on").distinct("currency")
    return {Currency.AUD: Decimal(1), **dict(rates.values_list("currency", "aud_per_unit"))}


def is_stock_number_in_use(listing: Listing) -> bool:
    """Return whether one of the seller's drafts or active listings has listing's stock number."""
    open_listings = Listing.objects.filter(seller_id=listing.seller_id, status__in=OPEN_STATUSES)
    return bool(listing.stock_number) and (
        open_listings.filter(stock_number=listing.stock_number).exists()
    )
