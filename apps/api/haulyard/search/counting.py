"""Exact counts of a search's matches, grouped by columns."""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from django.db.models import Count, Q, QuerySet, Sum

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category
from haulyard.search.filtersets import apply_filters
from haulyard.search.matching import filter_listings, list_blocked_seller_ids
from haulyard.search.models import COUNTED_COLUMNS, ListingCount
from haulyard.search.parameters import MODIFIER_NAMES, SearchFilters, is_parts_search

# The filters that read only COUNTED_COLUMNS.
COUNTED_FILTER_NAMES = {"category", "subcategory", "make", "condition", "country", "region"}


def count_by(column: str, filters: SearchFilters, *, viewer: User | None = None) -> dict[str, int]:
    counts = count_groups([column], filters, viewer=viewer)
    return {value: count for (value,), count in counts.items()}


def count_groups(
    columns: Sequence[str], filters: SearchFilters, *, viewer: User | None = None, **lookups: Any
) -> dict[tuple[Any, ...], int]:
    """Return the counts above zero, by the values of `columns`."""
    counts: Counter[tuple[Any, ...]] = Counter()
    for row in select_partial_counts(columns, filters, viewer=viewer, **lookups):
        counts[row[:-1]] += row[-1]
    return +counts


def select_partial_counts(
    columns: Sequence[str], filters: SearchFilters, *, viewer: User | None = None, **lookups: Any
) -> QuerySet[Any, tuple[Any, ...]]:
    """Return rows of `columns` and `partial_count`, which the caller sums over equal values.

    `lookups` narrow the search, and may name only `columns`.
    """
    listings = filter_listings(filters).filter(**lookups).values_list(*columns)
    rows: QuerySet[Any, tuple[Any, ...]]
    is_counted = filters.keys() <= {*COUNTED_FILTER_NAMES, *MODIFIER_NAMES}
    if is_counted and set(columns) <= set(COUNTED_COLUMNS):
        stored_counts = _filter_stored_counts(filters).filter(**lookups).values_list(*columns)
        rows = stored_counts.annotate(partial_count=Sum("count"))
    else:
        rows = listings.annotate(partial_count=Count("*"))
    # Subtracted, because neither the stored counts nor the small indexes hold the seller.
    if blocked_ids := list_blocked_seller_ids(viewer):
        blocked_listings = listings.filter(seller_id__in=blocked_ids)
        return rows.union(blocked_listings.annotate(partial_count=-Count("*")), all=True)
    return rows


def _filter_stored_counts(filters: SearchFilters) -> QuerySet[ListingCount]:
    is_part = Q(category=Category.PARTS)
    stored_counts = ListingCount.objects.filter(is_part if is_parts_search(filters) else ~is_part)
    return apply_filters(stored_counts, filters)
