"""The filter screen's counts. Each facet ignores its own selection and obeys every other."""

from dataclasses import dataclass

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import Count

from haulyard.accounts.models import User
from haulyard.catalog.choices import Condition
from haulyard.core.text import build_lookup_key
from haulyard.listings.indexes import FACET_COLUMNS
from haulyard.locations.regions import find_region
from haulyard.search.counting import (
    ValueCount,
    count_by,
    name_make_counts,
    name_model_counts,
    name_subcategory_counts,
    sort_by_count,
)
from haulyard.search.filtersets import Listings
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import (
    SearchFilters,
    join_make_model,
    remove_filters,
    split_make_model,
)

# The facets that need a query of their own once selected, and the filters that select them.
SELECTIONS_BY_COLUMN = {
    "subcategory": ("subcategory",),
    "make_key": ("make", "make_model", "model"),
    "region": ("region",),
}


@dataclass(frozen=True)
class ModelCount(ValueCount):
    make: str


@dataclass(frozen=True)
class Facets:
    count: int
    subcategories: list[ValueCount]
    makes: list[ValueCount]
    models: list[ModelCount]
    conditions: list[ValueCount]
    regions: list[ValueCount]


def get_facets(filters: SearchFilters, *, viewer: User | None = None) -> Facets:
    listings_by_column = {
        column: filter_listings(remove_filters(filters, *names), viewer=viewer)
        for column, names in SELECTIONS_BY_COLUMN.items()
        if not filters.keys().isdisjoint(names)
    }
    counts = {column: count_by(rows, column) for column, rows in listings_by_column.items()}
    # The other facets share one scan. So does the condition, whose filter discards few rows.
    shared_columns = [column for column in FACET_COLUMNS if column not in counts]
    conditions = filters.get("condition", Condition.values)
    any_condition_listings = filter_listings(remove_filters(filters, "condition"), viewer=viewer)
    counts |= _count_by_each(any_condition_listings, shared_columns, conditions)

    listings = any_condition_listings.filter(condition__in=conditions)
    any_make_listings = listings_by_column.get("make_key", listings)
    return Facets(
        count=sum(counts["condition"].get(condition, 0) for condition in conditions),
        subcategories=name_subcategory_counts(counts["subcategory"]),
        makes=name_make_counts(any_make_listings, counts["make_key"]),
        models=_count_models_of_selected_makes(any_make_listings, filters),
        conditions=[
            ValueCount(item.value, item.label, counts["condition"].get(item, 0))
            for item in Condition
        ],
        regions=_name_region_counts(counts["region"]),
    )


def _count_by_each(
    listings: Listings, columns: list[str], conditions: list[str]
) -> dict[str, dict[str, int]]:
    """Counts rows in `conditions` for each column, and all rows for the `condition` column."""
    counts: dict[str, dict[str, int]] = {column: {} for column in columns}
    groups = listings.values(*columns).annotate(count=Count("*"))
    try:
        groups_sql, parameters = groups.query.sql_with_params()
    except EmptyResultSet:
        return counts
    # The ORM has no GROUPING SETS. Only names from FACET_COLUMNS are interpolated.
    names = ", ".join(columns)
    sql = f"""
        SELECT SUM(count)::int, (SUM(count) FILTER (WHERE condition = ANY(%s)))::int, {names}
        FROM ({groups_sql}) AS groups GROUP BY GROUPING SETS ({names})
    """  # noqa: S608
    with connection.cursor() as cursor:
        cursor.execute(sql, [conditions, *parameters])
        for total_count, selected_count, *values in cursor.fetchall():
            for column, value in zip(columns, values, strict=True):
                count = total_count if column == "condition" else selected_count
                if value is not None and count:
                    counts[column][value] = count
    return counts


def _count_models_of_selected_makes(listings: Listings, filters: SearchFilters) -> list[ModelCount]:
    pairs = map(split_make_model, filters.get("make_model", []))
    makes = sorted({*filters.get("make", []), *(make for make, _ in pairs)})
    model_counts = []
    for make in makes:
        counts = count_by(listings.filter(make_key=build_lookup_key(make)), "model_key")
        model_counts += [
            ModelCount(join_make_model(make, item.value), item.label, item.count, make)
            for item in name_model_counts(listings, make, counts)
        ]
    return model_counts


def _name_region_counts(counts: dict[str, int]) -> list[ValueCount]:
    return sort_by_count(
        [
            ValueCount(value, region.name if (region := find_region(value)) else value, count)
            for value, count in counts.items()
            if value
        ]
    )
