"""Records which saved searches newly published listings match.

The meaning of each filter comes from search.matching.filter_listings. A search is split into
terms of one value each, such as one make or one price limit, and each term is queried once
however many searches share it.
"""

from collections import defaultdict
from collections.abc import Collection, Iterator
from decimal import Decimal
from itertools import chain
from typing import Any
from uuid import UUID

from django.db.models.expressions import RawSQL

from haulyard.alerts.candidates import select_candidates
from haulyard.alerts.models import MatchBatch
from haulyard.alerts.tasks import send_due_alerts
from haulyard.core.tasks import enqueue_on_commit
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.locations.geometry import calculate_distance_km
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import BOX_FIELDS, SearchFilters, is_parts_search

INSERT_BATCH_SIZE = 1000

MAKE_NAMES = ("make", "make_model")
RADIUS_NAMES = ("radius_km", "lat", "lng")
# Filters that form one term together.
COMPOUND_TERMS = [("price_min", "price_currency"), ("price_max", "price_currency"), BOX_FIELDS]
GROUPED_NAMES = {*MAKE_NAMES, *RADIUS_NAMES, *chain.from_iterable(COMPOUND_TERMS)}


def record_matches(listing_ids: set[UUID]) -> None:
    """Record the matches of newly published listings, and queue their alerts."""
    listings = list(Listing.objects.filter(id__in=listing_ids, status=ListingStatus.ACTIVE))
    candidates = select_candidates(listings).values_list("id", "filters", "instant_push")
    matcher = ListingMatcher(listings)
    batches = [
        MatchBatch(
            saved_search_id=search_id,
            listing_ids=[listing.id for listing in matches],
            is_alert_pending=instant_push,
        )
        for search_id, filters, instant_push in candidates
        if (matches := matcher.find_matches(filters))
    ]
    if batches:
        MatchBatch.objects.bulk_create(batches, batch_size=INSERT_BATCH_SIZE)
        enqueue_on_commit(send_due_alerts)


class ListingMatcher:
    """Finds which of a few listings each of many searches returns."""

    def __init__(self, listings: Collection[Listing]) -> None:
        self._listings_by_id = {listing.id: listing for listing in listings}
        self._matches_by_term: dict[str, set[Listing]] = {}
        # Keyed by a term without its bound, such as price_max in NZD.
        self._matches_by_bound: dict[str, dict[Decimal, set[Listing]]] = defaultdict(dict)

    def find_matches(self, filters: SearchFilters) -> Collection[Listing]:
        # The parts category changes what the other filters search, so every term carries it.
        scope = {"category": filters["category"]} if is_parts_search(filters) else {}
        matches = self._find_term_matches(scope)
        for terms in _split_filters(filters):
            matches = set().union(
                *(matches & self._find_term_matches(scope | term) for term in terms)
            )
            if not matches:
                break
        if "radius_km" in filters:
            return [listing for listing in matches if _is_within_radius(listing, filters)]
        return matches

    def _find_term_matches(self, term: SearchFilters) -> set[Listing]:
        cache_key = repr(term)
        if cache_key not in self._matches_by_term:
            bound_name = next((name for name in term if name.endswith(("_min", "_max"))), None)
            self._matches_by_term[cache_key] = (
                self._find_bound_matches(term, bound_name)
                if bound_name
                else self._query_matches(term)
            )
        return self._matches_by_term[cache_key]

    def _find_bound_matches(self, term: SearchFilters, name: str) -> set[Listing]:
        """A bound between two others with equal matches has the same, and needs no query."""
        bound = Decimal(term[name])
        matches_by_bound = self._matches_by_bound[repr(term | {name: None})]
        lower_bound = max((other for other in matches_by_bound if other < bound), default=None)
        upper_bound = min((other for other in matches_by_bound if other > bound), default=None)
        if (
            lower_bound is not None
            and upper_bound is not None
            and matches_by_bound[lower_bound] == matches_by_bound[upper_bound]
        ):
            return matches_by_bound[lower_bound]
        matches_by_bound[bound] = self._query_matches(term)
        return matches_by_bound[bound]

    def _query_matches(self, term: SearchFilters) -> set[Listing]:
        # One array parameter compiles several times faster than a placeholder for each id.
        batch_ids = RawSQL("SELECT unnest(%s::uuid[])", [list(self._listings_by_id)])
        ids = filter_listings(term).filter(id__in=batch_ids).values_list("id", flat=True)
        return {self._listings_by_id[listing_id] for listing_id in ids}


def _split_filters(filters: SearchFilters) -> Iterator[list[SearchFilters]]:
    """Yield lists of terms. A match meets one term of every list, and the radius."""
    if make_terms := [
        term for name in MAKE_NAMES for term in _list_terms(name, filters.get(name, []))
    ]:
        yield make_terms
    for name, value in filters.items():
        if name not in GROUPED_NAMES:
            yield _list_terms(name, value)
    for names in COMPOUND_TERMS:
        if names[0] in filters:
            yield [{name: filters[name] for name in names if name in filters}]


def _list_terms(name: str, value: Any) -> list[SearchFilters]:
    if isinstance(value, list):
        return [{name: [item]} for item in value]
    return [{name: value}]


def _is_within_radius(listing: Listing, filters: SearchFilters) -> bool:
    """Few searches share a centre, so this uses the Python form of search's SQL distance."""
    if listing.lat is None or listing.lng is None:
        return False
    radius_km: int = filters["radius_km"]
    return (
        calculate_distance_km(filters["lat"], filters["lng"], listing.lat, listing.lng) <= radius_km
    )
