"""Index keys that narrow all saved searches to those that a listing could match.

A key pairs a make with a type, such as "kenworth|prime_mover" or "*|trucks". A search and a
listing that matches it always share a key. The reverse need not hold: matching.py decides.
"""

from collections.abc import Iterable
from itertools import product

from django.db.models import QuerySet

from haulyard.alerts.models import SavedSearch
from haulyard.core.text import build_lookup_key
from haulyard.listings.choices import ListingKind
from haulyard.listings.models import Listing
from haulyard.search.parameters import SearchFilters, split_make_model

ANY_MAKE = "*"
ANY_VEHICLE_OR_TRAILER = "*"


def build_search_keys(filters: SearchFilters) -> list[str]:
    make_keys = [build_lookup_key(make) for make in filters.get("make", [])]
    for make, model in map(split_make_model, filters.get("make_model", [])):
        make_keys.append(f"{build_lookup_key(make)}:{build_lookup_key(model)}")
    type_keys = filters.get("subcategory") or filters.get("category") or [ANY_VEHICLE_OR_TRAILER]
    return _combine_keys(make_keys or [ANY_MAKE], type_keys)


def select_candidates(listings: Iterable[Listing]) -> QuerySet[SavedSearch]:
    listing_keys = {key for listing in listings for key in _build_listing_keys(listing)}
    return SavedSearch.objects.filter(candidate_keys__overlap=list(listing_keys))


def _build_listing_keys(listing: Listing) -> list[str]:
    make_keys = [ANY_MAKE, listing.make_key, f"{listing.make_key}:{listing.model_key}"]
    type_keys = [listing.subcategory, listing.category]
    if listing.kind != ListingKind.PART:
        type_keys.append(ANY_VEHICLE_OR_TRAILER)
    return _combine_keys(make_keys, type_keys)


def _combine_keys(make_keys: list[str], type_keys: list[str]) -> list[str]:
    return [f"{make_key}|{type_key}" for make_key, type_key in product(make_keys, type_keys)]
