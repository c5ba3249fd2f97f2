"""A listing among its peers: the price guide and similar listings."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Count, F, Max, Min
from django.db.models.functions import Abs

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category
from haulyard.core.aggregates import Percentile
from haulyard.listings.cards import select_card_columns
from haulyard.listings.models import Listing
from haulyard.listings.selectors import get_exchange_rates
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import SearchFilters, join_make_model, normalize_filters

MIN_COMPARABLE_COUNT = 5
COMPARABLE_YEAR_SPAN = 2
SIMILAR_LISTING_COUNT = 10
# Beyond the same model, the most similar are chosen from this many of the newest candidates.
MAX_SIMILAR_CANDIDATE_COUNT = 500


@dataclass(frozen=True)
class PriceGuide:
    count: int
    currency: str
    price_min: Decimal
    price_lower_quartile: Decimal
    price_median: Decimal
    price_upper_quartile: Decimal
    price_max: Decimal
    year_min: int
    year_max: int
    filters: SearchFilters


def get_price_guide(listing: Listing, *, viewer: User | None = None) -> PriceGuide | None:
    """The asking prices of other active listings of the same model and condition, near in year."""
    if listing.year is None or listing.category == Category.PARTS:
        return None
    filters = normalize_filters(
        {
            "category": [listing.category],
            "make_model": [join_make_model(listing.make, listing.model)],
            "condition": [listing.condition],
            "year_min": listing.year - COMPARABLE_YEAR_SPAN,
            "year_max": listing.year + COMPARABLE_YEAR_SPAN,
        }
    )
    comparables = (
        filter_listings(filters, viewer=viewer).exclude(id=listing.id).exclude(price_aud=None)
    )
    statistics = comparables.aggregate(
        count=Count("*"),
        year_min=Min("year"),
        year_max=Max("year"),
        price_min=Min("price_aud"),
        price_lower_quartile=Percentile("price_aud", 0.25),
        price_median=Percentile("price_aud", 0.5),
        price_upper_quartile=Percentile("price_aud", 0.75),
        price_max=Max("price_aud"),
    )
    if statistics["count"] < MIN_COMPARABLE_COUNT:
        return None
    aud_per_unit = get_exchange_rates()[listing.currency]
    prices: dict[str, Any] = {
        name: Decimal(round(Decimal(value) / aud_per_unit))
        for name, value in statistics.items()
        if name.startswith("price_")
    }
    return PriceGuide(currency=listing.currency, filters=filters, **statistics | prices)


def list_similar_listings(listing: Listing, *, viewer: User | None = None) -> list[Listing]:
    """The same model first, then the same subcategory, each closest in price first."""
    scope = {
        "category": [listing.category],
        "subcategory": [listing.subcategory] if listing.subcategory else [],
    }
    searches = [scope | {"make_model": [join_make_model(listing.make, listing.model)]}, scope]
    closeness = (
        Abs(F("price_aud") - listing.price_aud) if listing.price_aud else F("published_at").desc()
    )
    similar_listings: list[Listing] = []
    for filters in map(normalize_filters, searches):
        seen_ids = [listing.id, *(item.id for item in similar_listings)]
        candidate_ids = (
            filter_listings(filters, viewer=viewer)
            .exclude(id__in=seen_ids)
            .order_by("-published_at", "id")
            .values("id")[:MAX_SIMILAR_CANDIDATE_COUNT]
        )
        candidates = select_card_columns(Listing.objects.filter(id__in=candidate_ids))
        similar_listings += candidates.order_by(closeness, "id")[
            : SIMILAR_LISTING_COUNT - len(similar_listings)
        ]
    return similar_listings
