from decimal import Decimal
from uuid import UUID

from django.db.models import Q, QuerySet

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.core.errors import ConflictError
from haulyard.core.selectors import get_row_or_404
from haulyard.core.text import build_lookup_key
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


def lock_listings(listings: QuerySet[Listing]) -> list[Listing]:
    """Lock in id order, so that two transactions over the same listings cannot deadlock."""
    return list(listings.select_for_update(no_key=True).order_by("id"))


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


def filter_by_identifying_text(listings: QuerySet[Listing], text: str) -> QuerySet[Listing]:
    """Search one seller's listings: each word of text is part of an identifying field."""
    for word in text.split():
        condition = Q(stock_number__icontains=word) | Q(variant__icontains=word)
        if key := build_lookup_key(word):
            condition |= (
                Q(make_key__contains=key)
                | Q(model_key__contains=key)
                | Q(part_number_key__contains=key)
                | Q(vin__icontains=key)
                | Q(year__iexact=key)
            )
        listings = listings.filter(condition)
    return listings
