"""The drill-down from category to subcategory to make to model, with exact counts."""

from dataclasses import dataclass

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import get_subcategory, resolve_make
from haulyard.core.text import build_lookup_key
from haulyard.listings.indexes import IS_ACTIVE
from haulyard.listings.models import Listing
from haulyard.search.choices import BrowseLevel
from haulyard.search.counting import (
    ValueCount,
    count_by,
    name_make_counts,
    name_model_counts,
    name_subcategory_counts,
)
from haulyard.search.filtersets import Listings
from haulyard.search.matching import exclude_blocked_sellers, filter_listings


@dataclass(frozen=True)
class BrowsePage:
    count: int
    level: BrowseLevel
    children: list[ValueCount]


def get_browse_page(
    *, category: str = "", subcategory: str = "", make: str = "", viewer: User | None = None
) -> BrowsePage:
    if known_subcategory := get_subcategory(subcategory):
        category = category or known_subcategory.category
    if not category and not make:
        listings = exclude_blocked_sellers(Listing.objects.filter(IS_ACTIVE), viewer)
        children = count_categories(listings)
        return BrowsePage(sum(child.count for child in children), BrowseLevel.CATEGORY, children)

    values = {"category": category, "subcategory": subcategory}
    listings = filter_listings(
        {name: [value] for name, value in values.items() if value}, viewer=viewer
    )
    if make:
        make = resolve_make(make)
        counts = count_by(listings.filter(make_key=build_lookup_key(make)), "model_key")
        return BrowsePage(
            sum(counts.values()), BrowseLevel.MODEL, name_model_counts(listings, make, counts)
        )
    if subcategory:
        counts = count_by(listings, "make_key")
        return BrowsePage(
            sum(counts.values()), BrowseLevel.MAKE, name_make_counts(listings, counts)
        )
    counts = count_by(listings, "subcategory")
    return BrowsePage(
        sum(counts.values()), BrowseLevel.SUBCATEGORY, name_subcategory_counts(counts)
    )


def count_categories(listings: Listings) -> list[ValueCount]:
    """Return every category, also one without listings."""
    counts = count_by(listings, "category")
    return [ValueCount(item.value, item.label, counts.get(item, 0)) for item in Category]
