"""The drill-down from category to subcategory to make to model, with exact counts."""

from dataclasses import dataclass

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import get_subcategory, resolve_make
from haulyard.search.choices import BrowseLevel
from haulyard.search.counting import count_by
from haulyard.search.parameters import SearchFilters
from haulyard.search.value_counts import (
    ValueCount,
    name_make_counts,
    name_model_counts,
    name_subcategory_counts,
)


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
    values = {"category": category, "subcategory": subcategory, "make": resolve_make(make)}
    filters = {name: [value] for name, value in values.items() if value}
    if not filters:
        children = count_categories(filters, viewer=viewer)
        return BrowsePage(sum(child.count for child in children), BrowseLevel.CATEGORY, children)

    if make:
        counts = count_by("model_key", filters, viewer=viewer)
        level, children = BrowseLevel.MODEL, name_model_counts(counts, filters, values["make"])
    elif subcategory:
        counts = count_by("make_key", filters, viewer=viewer)
        level, children = BrowseLevel.MAKE, name_make_counts(counts, filters)
    else:
        counts = count_by("subcategory", filters, viewer=viewer)
        level, children = BrowseLevel.SUBCATEGORY, name_subcategory_counts(counts)
    return BrowsePage(sum(counts.values()), level, children)


def count_categories(filters: SearchFilters, *, viewer: User | None = None) -> list[ValueCount]:
    """Return every category, also one without listings."""
    vehicle_counts = count_by("category", filters, viewer=viewer)
    part_counts = count_by("category", filters | {"category": [Category.PARTS]}, viewer=viewer)
    counts = vehicle_counts | part_counts
    return [ValueCount(item.value, item.label, counts.get(item, 0)) for item in Category]
