"""Orders a search's matches and serves them a page at a time."""

import math
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db.models import Case, F, Q, When

from haulyard.accounts.models import User
from haulyard.core.text import build_lookup_key
from haulyard.listings.cards import select_card_columns
from haulyard.listings.models import Listing
from haulyard.locations.geometry import DistanceKm, build_enclosing_box_condition
from haulyard.search.choices import ListingSort
from haulyard.search.filtersets import Listings
from haulyard.search.keywords import build_preferred_condition
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import SearchFilters, is_parts_search

MAX_EXACT_COUNT = 10_000
# A distance sort tries these circles in turn until one holds the page, so that it sorts the
# nearest rows instead of every match.
WIDENING_RADII_KM = (2, 10, 50, 250, 1250)
# Sorting this many matches costs less than the extra queries of widening.
MAX_DIRECT_SORT_COUNT = 3_000

# Each ends in `id`, so that equal rows keep one order from page to page.
ORDERINGS: dict[str, list[Any]] = {
    ListingSort.NEWEST: ["-published_at", "id"],
    ListingSort.PRICE_ASC: [F("price_aud").asc(), "id"],
    ListingSort.PRICE_DESC: [F("price_aud").desc(nulls_last=True), "id"],
    ListingSort.YEAR: [
        F("year").desc(nulls_last=True),
        F("published_at").desc(nulls_last=True),
        "id",
    ],
}


def count_up_to_cap(listings: Listings) -> int:
    """Return `MAX_EXACT_COUNT + 1` for any larger number."""
    return listings.values("category")[: MAX_EXACT_COUNT + 1].count()


class OrderedMatches:
    """The first `MAX_EXACT_COUNT` matches in order. Its subclasses are sequences for `Paginator`.

    A `distance` sort needs `lat` and `lng` in `filters`.
    """

    def __init__(
        self, filters: SearchFilters, sort: str = ListingSort.NEWEST, *, viewer: User | None = None
    ) -> None:
        self.filters = filters
        self.sort = sort
        self.listings = filter_listings(filters, viewer=viewer)

    @cached_property
    def _match_count(self) -> int:
        return count_up_to_cap(self.listings)

    @property
    def is_count_capped(self) -> bool:
        return self._match_count > MAX_EXACT_COUNT

    def __len__(self) -> int:
        return min(self._match_count, MAX_EXACT_COUNT)

    def select_ids(self, page: slice) -> list[UUID]:
        """The ids come from an index alone, so only the page's own rows are read from the table."""
        start, stop, _ = page.indices(len(self))
        if start >= stop:
            return []
        if self.sort == ListingSort.DISTANCE:
            return self._select_nearest_ids(start, stop)
        return list(
            self.listings.order_by(*self._build_ordering()).values_list("id", flat=True)[start:stop]
        )

    def _build_ordering(self) -> list[Any]:
        preferred_condition = self._build_preferred_condition()
        if preferred_condition is None or self.sort != ListingSort.NEWEST:
            return ORDERINGS[self.sort]
        return [Case(When(preferred_condition, then=0), default=1), *ORDERINGS[self.sort]]

    def _build_preferred_condition(self) -> Q | None:
        if "part_number" in self.filters:
            return Q(part_number_key=build_lookup_key(self.filters["part_number"]))
        if "keywords" in self.filters:
            is_parts = is_parts_search(self.filters)
            return build_preferred_condition(self.filters["keywords"], is_parts=is_parts)
        return None

    def _select_nearest_ids(self, start: int, stop: int) -> list[UUID]:
        lat, lng = self.filters["lat"], self.filters["lng"]
        nearest_rows = (
            self.listings.annotate(distance_km=DistanceKm(lat, lng))
            .order_by("distance_km", "id")
            .values_list("id", "distance_km")
        )
        radii_km = WIDENING_RADII_KM if len(self) > MAX_DIRECT_SORT_COUNT else ()
        for radius_km in radii_km:
            if radius_km >= self.filters.get("radius_km", math.inf):
                break
            rows = list(
                nearest_rows.filter(build_enclosing_box_condition(lat, lng, radius_km))[start:stop]
            )
            # A row in the box's corner may be farther than one just outside its side.
            if len(rows) == stop - start and rows[-1][1] <= radius_km:
                return [listing_id for listing_id, _ in rows]
        return [listing_id for listing_id, _ in nearest_rows[start:stop]]


class OrderedMatchIds(OrderedMatches):
    def __getitem__(self, page: slice) -> list[UUID]:
        return self.select_ids(page)


class SearchResults(OrderedMatches):
    def __getitem__(self, page: slice) -> list[Listing]:
        ids = self.select_ids(page)
        listings_by_id = select_card_columns(Listing.objects.all()).in_bulk(ids)
        return [listings_by_id[listing_id] for listing_id in ids if listing_id in listings_by_id]
