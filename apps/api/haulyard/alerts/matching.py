"""Records which saved searches newly published listings match.

The meaning of each filter comes from search.matching.filter_listings. Filters are ANDed, so a
search is split into clauses, and a clause that many searches share is queried once.
"""

import json
from collections import defaultdict
from collections.abc import Collection, Iterator
from uuid import UUID

from haulyard.alerts.candidates import build_listing_keys
from haulyard.alerts.models import MatchBatch, SavedSearch
from haulyard.alerts.tasks import send_due_alerts
from haulyard.core.tasks import enqueue_on_commit
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.locations.geometry import calculate_distance_km
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import BOX_FIELDS, SearchFilters, is_parts_search

INSERT_BATCH_SIZE = 1000

RADIUS_NAMES = ("radius_km", "lat", "lng")
# Filters that have a meaning only together. Every other filter is a clause by itself.
CLAUSE_GROUPS = [
    ("make", "make_model"),
    ("price_min", "price_currency"),
    ("price_max", "price_currency"),
    BOX_FIELDS,
]
GROUPED_NAMES = {*RADIUS_NAMES, *(name for group in CLAUSE_GROUPS for name in group)}


def record_matches(listing_ids: set[UUID]) -> None:
    """Record the matches of newly published listings, and queue their alerts."""
    listings = list(Listing.objects.filter(id__in=listing_ids, status=ListingStatus.ACTIVE))
    listing_keys = {key for listing in listings for key in build_listing_keys(listing)}
    candidates = SavedSearch.objects.filter(candidate_keys__overlap=list(listing_keys))

    matcher = ListingMatcher(listings)
    batches = [
        MatchBatch(saved_search_id=search_id, listing_ids=list(ids), is_alert_pending=instant_push)
        for search_id, filters, instant_push in candidates.values_list(
            "id", "filters", "instant_push"
        ).iterator()
        if (ids := matcher.find_matches(filters))
    ]
    if batches:
        MatchBatch.objects.bulk_create(batches, batch_size=INSERT_BATCH_SIZE)
        enqueue_on_commit(send_due_alerts)


class ListingMatcher:
    """Finds which of a few listings each of many searches returns."""

    def __init__(self, listings: Collection[Listing]) -> None:
        self._listing_ids = {listing.id for listing in listings}
        self._ids_by_clause: dict[str, set[UUID]] = {}
        self._ids_by_position: dict[tuple[float, float], set[UUID]] = defaultdict(set)
        for listing in listings:
            if listing.lat is not None and listing.lng is not None:
                self._ids_by_position[listing.lat, listing.lng].add(listing.id)

    def find_matches(self, filters: SearchFilters) -> set[UUID]:
        ids = self._find_within_radius(filters) if "radius_km" in filters else self._listing_ids
        for clause in _split_clauses(filters):
            if not ids:
                break
            ids = ids & self._find_clause_matches(clause)
        return ids

    def _find_clause_matches(self, clause: SearchFilters) -> set[UUID]:
        clause_key = json.dumps(clause)
        if clause_key not in self._ids_by_clause:
            listings = filter_listings(clause).filter(id__in=self._listing_ids)
            self._ids_by_clause[clause_key] = set(listings.values_list("id", flat=True))
        return self._ids_by_clause[clause_key]

    def _find_within_radius(self, filters: SearchFilters) -> set[UUID]:
        """Few searches share a centre, so this uses the Python form of search's SQL distance."""
        return set().union(
            *(
                ids
                for (lat, lng), ids in self._ids_by_position.items()
                if calculate_distance_km(filters["lat"], filters["lng"], lat, lng)
                <= filters["radius_km"]
            )
        )


def _split_clauses(filters: SearchFilters) -> Iterator[SearchFilters]:
    """Yield searches whose results intersect to those of filters, apart from the radius."""
    # The parts category changes what the other filters search, so every clause carries it.
    scope = {"category": filters["category"]} if is_parts_search(filters) else {}
    yield scope
    for name in filters:
        if name not in GROUPED_NAMES:
            yield {**scope, name: filters[name]}
    for group in CLAUSE_GROUPS:
        if clause := {name: filters[name] for name in group if name in filters}:
            yield {**scope, **clause}
