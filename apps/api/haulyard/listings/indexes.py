"""The indexes behind public search. docs/search.md says which query each one serves."""

from django.contrib.postgres.indexes import GinIndex
from django.db.models import F, Index, Q

from haulyard.catalog.choices import Category
from haulyard.listings.choices import ListingStatus

IS_ACTIVE = Q(status=ListingStatus.ACTIVE)
IS_ACTIVE_PART = IS_ACTIVE & Q(category=Category.PARTS)
IS_ACTIVE_VEHICLE = IS_ACTIVE & ~Q(category=Category.PARTS)

FACET_COLUMNS = ["subcategory", "make_key", "condition", "region"]
# What the other common filters read.
FILTER_COLUMNS = [
    *("category", "model_key", "country", "year", "odometer_km", "price_aud", "lat", "lng"),
    *("axle_configuration", "transmission", "gvm_kg", "power_hp", "dealer"),
]
PAGE_COLUMNS = ["id", "published_at", "seller", *FACET_COLUMNS, *FILTER_COLUMNS]


def build_page_index(name: str, *columns: str) -> Index:
    """Carries every column of a filtered page, so that its ids come from the index alone.

    A leading "-" sorts the column in descending order with nulls last.
    """
    keys = [
        F(column[1:]).desc(nulls_last=True) if column[0] == "-" else F(column) for column in columns
    ]
    key_columns = {column.removeprefix("-") for column in columns}
    include = [column for column in PAGE_COLUMNS if column not in key_columns]
    return Index(*keys, name=name, include=include, condition=IS_ACTIVE_VEHICLE)


SEARCH_INDEXES = [
    Index(
        name="vehicle_newest",
        fields=["-published_at", "id"],
        include=["seller", *FACET_COLUMNS, *FILTER_COLUMNS],
        condition=IS_ACTIVE_VEHICLE,
    ),
    build_page_index("vehicle_price_asc", "price_aud", "id"),
    build_page_index("vehicle_price_desc", "-price_aud", "id"),
    build_page_index("vehicle_year", "-year", "-published_at", "id"),
    build_page_index("vehicle_position", "lat", "lng"),
    build_page_index("vehicle_make_model", "make_key", "model_key"),
    build_page_index("vehicle_region", "region", "published_at"),
    # PostgreSQL decodes every column of each entry that it scans, so few are included.
    Index(
        name="vehicle_facets",
        fields=FACET_COLUMNS,
        include=["category", "country", "year", "odometer_km", "price_aud"],
        condition=IS_ACTIVE_VEHICLE,
    ),
    # These serve the commonest counts. Without included columns they are many times smaller.
    Index(
        name="vehicle_region_counts",
        fields=["region", "subcategory", "make_key", "condition", "category", "country"],
        condition=IS_ACTIVE_VEHICLE,
    ),
    Index(
        name="vehicle_position_counts",
        fields=["lat", "lng", "category", "condition"],
        condition=IS_ACTIVE_VEHICLE,
    ),
    Index(
        name="vehicle_model_counts", fields=["model_key", "make_key"], condition=IS_ACTIVE_VEHICLE
    ),
    Index(
        name="listing_browse",
        fields=["category", "subcategory", "make_key", "model_key"],
        condition=IS_ACTIVE,
    ),
    Index(name="listing_dealer_stock", fields=["dealer", "category"], condition=IS_ACTIVE),
    # The further columns (btree_gin) discard keyword matches before their rows are read.
    GinIndex(
        name="vehicle_keywords",
        fields=["search_vector", "make_key", "model_key", "subcategory", "region"],
        condition=IS_ACTIVE_VEHICLE,
    ),
    Index(
        name="part_newest",
        fields=["-published_at", "id"],
        include=["seller", "subcategory", "condition", "fits_make_keys", "price_aud", "lat", "lng"],
        condition=IS_ACTIVE_PART,
    ),
    GinIndex(name="part_keywords", fields=["search_vector"], condition=IS_ACTIVE_PART),
    GinIndex(
        name="part_number_trigrams",
        fields=["part_number_key"],
        opclasses=["gin_trgm_ops"],
        condition=IS_ACTIVE_PART,
    ),
]
