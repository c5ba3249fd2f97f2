"""Describes a saved search in the user's words."""

from django.utils.text import Truncator, capfirst

from haulyard.alerts.models import NAME_MAX_LENGTH, SavedSearch
from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import get_subcategory
from haulyard.search.labels import describe_filters
from haulyard.search.parameters import SearchFilters, is_parts_search


def list_filter_labels(search: SavedSearch) -> list[str]:
    descriptions = describe_filters(
        search.filters, place_label=search.locality_name, home_currency=search.user.home_currency
    )
    labels = [description.label for description in descriptions]
    return [Category.PARTS.label, *labels] if is_parts_search(search.filters) else labels


def suggest_name(filters: SearchFilters, locality_name: str) -> str:
    """For example "Kenworth prime movers near Dubbo" or "Volvo FH16"."""
    makes = [
        *filters.get("make", []),
        *filters.get("make_model", []),
        *filters.get("fits_make", []),
    ]
    words = [
        " or ".join(make.replace(":", " ") for make in makes),
        " or ".join(filters.get("model", [])),
        filters.get("part_number"),
        filters.get("keywords"),
        " or ".join(_list_type_names(filters)).lower(),
    ]
    name = " ".join(filter(None, words)) or "Trucks and trailers"
    if locality_name:
        name += f" near {locality_name}"
    elif regions := filters.get("region"):
        name += f" in {' or '.join(regions)}"
    return Truncator(capfirst(name)).chars(NAME_MAX_LENGTH)[:NAME_MAX_LENGTH]


def _list_type_names(filters: SearchFilters) -> list[str]:
    subcategories = filter(None, map(get_subcategory, filters.get("subcategory", [])))
    subcategory_names = [subcategory.plural_label for subcategory in subcategories]
    return subcategory_names or [Category(slug).label for slug in filters.get("category", [])]
