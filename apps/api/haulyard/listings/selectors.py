from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.core.errors import ConflictError
from haulyard.core.selectors import get_row_or_404
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import OPEN_STATUSES, ExchangeRate, Listing


def get_public_listings() -> QuerySet[Listing]:
    """Return the listings that anyone may open: active, sold, or removed after publication."""
    return Listing.objects.filter(published_at__isnull=False)


def get_listing_or_404(listings: QuerySet[Listing], listing_id: UUID) -> Listing:
    return get_row_or_404(listings, listing_id, noun="listing")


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


def is_listing_for_sale(listing: Listing) -> bool:
    return listing.status == ListingStatus.ACTIVE and listing.seller.is_active


def ensure_listing_is_for_sale(listing: Listing) -> None:
    if not is_listing_for_sale(listing):
        raise ConflictError("This listing is no longer for sale.", code="listing_unavailable")
