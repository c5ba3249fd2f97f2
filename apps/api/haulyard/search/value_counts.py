"""Gives counts by lookup key or slug the names that go with them."""

from dataclasses import dataclass

from haulyard.catalog.snapshot import get_catalog
from haulyard.core.text import build_lookup_key
from haulyard.listings.models import Listing
from haulyard.search.filtersets import Listings
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import SearchFilters


@dataclass(frozen=True)
class ValueCount:
    # What to send as the filter's value.
    value: str
    label: str
    count: int


def name_make_counts(counts: dict[str, int], filters: SearchFilters) -> list[ValueCount]:
    names = {build_lookup_key(make.name): make.name for make in get_catalog().makes}
    return _name_counts(filter_listings(filters), "make", counts, names)


def name_model_counts(
    counts: dict[str, int], filters: SearchFilters, make: str
) -> list[ValueCount]:
    names = {
        build_lookup_key(model.name): model.name
        for (make_name, _), model in get_catalog().models_by_key.items()
        if make_name == make
    }
    return _name_counts(filter_listings(filters | {"make": [make]}), "model", counts, names)


def name_subcategory_counts(counts: dict[str, int]) -> list[ValueCount]:
    subcategories = get_catalog().subcategories
    return sort_by_count(
        [
            ValueCount(slug, subcategories[slug].label, count)
            for slug, count in counts.items()
            if slug in subcategories
        ]
    )


def _name_counts(
    listings: Listings, column: str, counts: dict[str, int], catalog_names: dict[str, str]
) -> list[ValueCount]:
    names = catalog_names | _read_typed_names(listings, column, set(counts) - set(catalog_names))
    return sort_by_count(
        [
            ValueCount(names[key], names[key], count)
            for key, count in counts.items()
            if key and key in names
        ]
    )


def sort_by_count(items: list[ValueCount]) -> list[ValueCount]:
    return sorted(items, key=lambda item: (-item.count, item.label))


def _read_typed_names(listings: Listings, column: str, keys: set[str]) -> dict[str, str]:
    """Return one seller's spelling of each key that the catalog lacks."""
    if not keys:
        return {}
    key_column = f"{column}_key"
    # DISTINCT ON reads an index alone, which leaves one table row to fetch for each key.
    sample_ids = listings.filter(**{f"{key_column}__in": keys}).distinct(key_column).values("id")
    return dict(Listing.objects.filter(id__in=sample_ids).values_list(key_column, column))
