"""The one definition of what a search matches, shared by the API, alerts and the website.

`resolve_search` turns query text into filters, and `filter_listings` turns filters into rows.
"""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from haulyard.accounts.models import SellerBlock, User
from haulyard.core.text import collapse_whitespace
from haulyard.listings.indexes import IS_ACTIVE_PART, IS_ACTIVE_VEHICLE
from haulyard.listings.models import Listing
from haulyard.search.choices import ListingSort
from haulyard.search.filtersets import Listings, apply_filters
from haulyard.search.keywords import build_text_condition, filter_by_keywords, is_in_other_script
from haulyard.search.parameters import (
    MAX_QUERY_LENGTH,
    SearchFilters,
    is_parts_search,
    remove_filters,
)
from haulyard.search.query.places import extract_place
from haulyard.search.query.ranges import extract_ranges
from haulyard.search.query.spelling import apply_corrections, find_corrections
from haulyard.search.query.term_filters import apply_terms
from haulyard.search.query.terms import split_terms
from haulyard.search.query.vocabulary import get_vocabulary

_ACTIVE_PARTS = Listing.objects.filter(IS_ACTIVE_PART)
_ACTIVE_VEHICLES = Listing.objects.filter(IS_ACTIVE_VEHICLE)


@dataclass(frozen=True)
class ResolvedSearch:
    # The whole search. Its meaning does not depend on the stock, so it can be saved.
    filters: SearchFilters
    corrected_query: str | None = None
    # The town that the query named, such as "Dubbo, NSW".
    place_label: str | None = None

    @property
    def default_sort(self) -> ListingSort:
        return ListingSort.DISTANCE if self.place_label else ListingSort.NEWEST


def resolve_search(query: str, filters: SearchFilters) -> ResolvedSearch:
    """Return `filters`, which `validate_filters` produced, narrowed by what `query` says."""
    query = collapse_whitespace(query)
    if not query:
        return ResolvedSearch(filters)
    if is_in_other_script(query):
        return ResolvedSearch(filters | {"keywords": query})
    is_parts = is_parts_search(filters)
    vocabulary = get_vocabulary(is_parts=is_parts)

    place = extract_place(query, filters, vocabulary)
    text, range_filters = extract_ranges(
        collapse_whitespace(place.remaining_text), is_parts=is_parts
    )
    corrections = find_corrections(
        text,
        vocabulary,
        lambda word: _get_active_listings(filters).filter(build_text_condition([word])).exists(),
    )
    terms = split_terms(apply_corrections(text, corrections), vocabulary)

    given_filters = _tighten_ranges(filters, range_filters) | place.filters
    resolved_filters = apply_terms(terms, given_filters, is_parts=is_parts)
    if keywords := resolved_filters.get("keywords"):
        resolved_filters["keywords"] = keywords[:MAX_QUERY_LENGTH].strip()
    return ResolvedSearch(
        resolved_filters,
        corrected_query=apply_corrections(query, corrections) if corrections else None,
        place_label=place.locality.label if place.locality else None,
    )


def filter_listings(filters: SearchFilters, *, viewer: User | None = None) -> Listings:
    """Return the active listings that match, unordered, without sellers that `viewer` blocked."""
    is_parts = is_parts_search(filters)
    column_filters = remove_filters(filters, "category") if is_parts else filters
    listings = apply_filters(_get_active_listings(filters), column_filters)
    if "keywords" in filters:
        listings = filter_by_keywords(listings, filters["keywords"], is_parts=is_parts)
    blocked_ids = list_blocked_seller_ids(viewer)
    return listings.exclude(seller_id__in=blocked_ids) if blocked_ids else listings


def list_blocked_seller_ids(viewer: User | None) -> list[UUID]:
    if viewer is None:
        return []
    return list(SellerBlock.objects.filter(blocker=viewer).values_list("seller_id", flat=True))


def _get_active_listings(filters: SearchFilters) -> Listings:
    return (_ACTIVE_PARTS if is_parts_search(filters) else _ACTIVE_VEHICLES).all()


def _tighten_ranges(filters: SearchFilters, range_filters: SearchFilters) -> SearchFilters:
    tightened_filters = dict(filters)
    for name, bound in range_filters.items():
        choose_tighter = max if name.endswith("_min") else min
        bounds: list[Any] = [bound, filters.get(name, bound)]
        tightened_filters[name] = choose_tighter(bounds, key=Decimal)
    return tightened_filters
