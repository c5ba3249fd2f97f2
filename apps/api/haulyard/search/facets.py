"""The filter screen's counts. Each facet ignores its own selection and obeys every other."""

from dataclasses import dataclass

from django.core.exceptions import EmptyResultSet
from django.db import connection

from haulyard.accounts.models import User
from haulyard.catalog.choices import Condition
from haulyard.listings.indexes import FACET_COLUMNS
from haulyard.locations.regions import find_region
from haulyard.search.counting import count_by, select_partial_counts
from haulyard.search.parameters import (
    SearchFilters,
    join_make_model,
    remove_filters,
    split_make_model,
)
from haulyard.search.value_counts import (
    ValueCount,
    name_make_counts,
    name_model_counts,
    name_subcategory_counts,
    sort_by_count,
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
    counts = {
        column: count_by(column, remove_filters(filters, *names), viewer=viewer)
        for column, names in SELECTIONS_BY_COLUMN.items()
        if not filters.keys().isdisjoint(names)
    }
    # The other facets share one scan. So does the condition, whose filter discards few rows.
    shared_columns = [column for column in FACET_COLUMNS if column not in counts]
    conditions = filters.get("condition", Condition.values)
    counts |= _count_by_each(
        shared_columns, remove_filters(filters, "condition"), conditions, viewer
    )

    any_make_filters = remove_filters(filters, *SELECTIONS_BY_COLUMN["make_key"])
    return Facets(
        count=sum(counts["condition"].get(condition, 0) for condition in conditions),
        subcategories=name_subcategory_counts(counts["subcategory"]),
        makes=name_make_counts(counts["make_key"], any_make_filters),
        models=[
            model_count
            for make in _list_selected_makes(filters)
            for model_count in _count_models(make, any_make_filters, viewer)
        ],
        conditions=[
            ValueCount(item.value, item.label, counts["condition"].get(item, 0))
            for item in Condition
        ],
        regions=_name_region_counts(counts["region"]),
    )


def _count_by_each(
    columns: list[str], filters: SearchFilters, conditions: list[str], viewer: User | None
) -> dict[str, dict[str, int]]:
    """Counts matches in `conditions` for each column, and all matches for `condition` itself."""
    counts: dict[str, dict[str, int]] = {column: {} for column in columns}
    groups = select_partial_counts(columns, filters, viewer=viewer)
    try:
        groups_sql, parameters = groups.query.sql_with_params()
    except EmptyResultSet:
        return counts
    # The ORM has no GROUPING SETS.
    names = ", ".join(columns)
    sql = f"""
        SELECT
            SUM(partial_count::int),
            SUM(partial_count::int) FILTER (WHERE condition = ANY(%s)),
            {names}
        FROM ({groups_sql}) AS groups GROUP BY GROUPING SETS ({names})
    """  # noqa: S608 (only names from FACET_COLUMNS are interpolated)
    with connection.cursor() as cursor:
        cursor.execute(sql, [conditions, *parameters])
        for total_count, selected_count, *values in cursor.fetchall():
            for column, value in zip(columns, values, strict=True):
                count = total_count if column == "condition" else selected_count
                if value is not None and count:
                    counts[column][value] = count
    return counts


def _list_selected_makes(filters: SearchFilters) -> list[str]:
    pairs = map(split_make_model, filters.get("make_model", []))
    return sorted({*filters.get("make", []), *(make for make, _ in pairs)})


def _count_models(make: str, filters: SearchFilters, viewer: User | None) -> list[ModelCount]:
    counts = count_by("model_key", filters | {"make": [make]}, viewer=viewer)
    return [
        ModelCount(join_make_model(make, item.value), item.label, item.count, make)
        for item in name_model_counts(counts, filters, make)
    ]


def _name_region_counts(counts: dict[str, int]) -> list[ValueCount]:
    return sort_by_count(
        [
            ValueCount(value, region.name if (region := find_region(value)) else value, count)
            for value, count in counts.items()
            if value
        ]
    )
