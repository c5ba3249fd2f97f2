"""Every name in the catalog finds its own listings, whatever else it may also mean."""

import pytest

from haulyard.catalog.snapshot import get_catalog
from haulyard.search.matching import filter_listings, resolve_search

pytestmark = pytest.mark.django_db


def is_found(query, listing):
    given_filters = {"category": ["parts"]} if listing.category == "parts" else {}
    return (
        filter_listings(resolve_search(query, given_filters).filters).filter(id=listing.id).exists()
    )


def test_every_model_is_found_with_and_without_its_make(create_listing):
    subcategories = {"trucks": "tray", "light_commercial": "ute", "parts": "engines"}
    missed_queries = []
    for make in get_catalog().makes:
        for model in make.models.all():
            listing = create_listing(make.name, model.name, subcategories[model.categories[0]])
            queries = [
                model.name,
                f"2019 {make.name} {model.name}" if listing.kind != "part" else make.name,
            ]
            missed_queries += [query for query in queries if not is_found(query, listing)]

    assert missed_queries == []


def test_every_subcategory_is_found_by_each_of_its_names(create_listing):
    missed_queries = []
    for subcategory in get_catalog().subcategories.values():
        listing = create_listing("Backyard", "Special", subcategory.slug)
        names = [*subcategory.names, *subcategory.text_aliases]
        missed_queries += [name for name in names if not is_found(name, listing)]

    assert missed_queries == []


def test_every_trailer_make_is_found_by_each_of_its_names(create_listing):
    missed_queries = []
    for make in get_catalog().makes:
        if "trailers" in make.categories:
            listing = create_listing(make.name, "Special", "dolly")
            names = [make.name, *make.aliases]
            missed_queries += [name for name in names if not is_found(name, listing)]

    assert missed_queries == []
