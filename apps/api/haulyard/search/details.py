"""What the public may see of one listing and of one dealer."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, QuerySet
from rest_framework.exceptions import NotFound

from haulyard.accounts.models import Dealer, User
from haulyard.listings.choices import ListingStatus, SellerType
from haulyard.listings.indexes import IS_ACTIVE
from haulyard.listings.models import Listing
from haulyard.listings.selectors import get_listing_or_404, get_public_listings
from haulyard.search.browse import count_categories
from haulyard.search.matching import list_blocked_seller_ids
from haulyard.search.value_counts import ValueCount

# A removed listing may be a scam or a deleted account's, so only its card's facts remain.
_FIELDS_HIDDEN_AFTER_REMOVAL = ("description", "vin", "stock_number", "street_address", "postcode")


@dataclass(frozen=True)
class PublicSeller:
    id: UUID
    type: SellerType
    name: str
    # Empty once the listing is sold or removed.
    phone: str
    dealer: Dealer | None
    # The dealer's active listings.
    stock_count: int | None
    is_viewer: bool
    is_blocked: bool


@dataclass(frozen=True)
class DealerPage:
    dealer: Dealer
    seller_id: UUID
    stock: list[ValueCount]
    is_blocked: bool

    @property
    def stock_count(self) -> int:
        return sum(item.count for item in self.stock)


def get_listing_for_display(listing_id: UUID) -> Listing:
    """Return a public listing with its private values blanked in memory. A draft is a 404."""
    return _hide_private_values(get_listing_or_404(_select_for_display(), listing_id))


def list_listings_for_display(listing_ids: Iterable[UUID]) -> list[Listing]:
    """As `get_listing_for_display`, omitting any id that names no public listing."""
    listings = _select_for_display().filter(id__in=listing_ids).prefetch_related("media")
    return [_hide_private_values(listing) for listing in listings]


def _select_for_display() -> QuerySet[Listing]:
    return get_public_listings().select_related("seller", "dealer").defer("search_vector")


def _hide_private_values(listing: Listing) -> Listing:
    if listing.dealer is None:
        listing.street_address = ""
    if listing.status == ListingStatus.REMOVED:
        listing.specs = {}
        for name in _FIELDS_HIDDEN_AFTER_REMOVAL:
            setattr(listing, name, "")
    return listing


def get_public_sellers(
    listings: Collection[Listing], *, viewer: User | None = None
) -> dict[UUID, PublicSeller]:
    """Return each listing's seller by the listing's id, in at most two queries."""
    dealer_ids = {listing.dealer_id for listing in listings if listing.dealer_id}
    dealer_stock = Listing.objects.filter(IS_ACTIVE, dealer_id__in=dealer_ids)
    stock_counts = dict(dealer_stock.values_list("dealer_id").annotate(Count("dealer_id")))
    blocked_ids = list_blocked_seller_ids(viewer)
    return {
        listing.id: _build_public_seller(listing, viewer, stock_counts, blocked_ids)
        for listing in listings
    }


def _build_public_seller(
    listing: Listing, viewer: User | None, stock_counts: dict[UUID, int], blocked_ids: list[UUID]
) -> PublicSeller:
    dealer, seller = listing.dealer, listing.seller
    private_name = seller.name if listing.status != ListingStatus.REMOVED else ""
    phone = dealer.phone if dealer else seller.phone
    return PublicSeller(
        id=seller.id,
        type=listing.seller_type,
        name=dealer.business_name if dealer else private_name or SellerType.PRIVATE.label,
        phone=phone if listing.status == ListingStatus.ACTIVE else "",
        dealer=dealer,
        stock_count=stock_counts.get(dealer.id, 0) if dealer else None,
        is_viewer=seller == viewer,
        is_blocked=seller.id in blocked_ids,
    )


def get_dealer_page(dealer_id: UUID, *, viewer: User | None = None) -> DealerPage:
    dealer = (
        Dealer.objects.select_related("user").filter(id=dealer_id, user__is_active=True).first()
    )
    if dealer is None:
        raise NotFound("We couldn’t find that dealer.")
    return DealerPage(
        dealer=dealer,
        seller_id=dealer.user.id,
        stock=[item for item in count_categories({"dealer_id": str(dealer.id)}) if item.count],
        is_blocked=dealer.user.id in list_blocked_seller_ids(viewer),
    )
