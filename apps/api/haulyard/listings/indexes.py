"""The indexes behind public search. docs/search.md says which query each one serves."""

from django.contrib.postgres.indexes import GinIndex
from django.db.models import F, Index, Q

from haulyard.catalog.choices import Category
from haulyard.listings.choices import ListingStatus

IS_ACTIVE = Q(status=ListingStatus.ACTIVE)
IS_ACTIVE_PART = IS_ACTIVE & Q(category=Category.PARTS)
IS_ACTIVE_VEHICLE = IS_ACTIVE & ~Q(category=Category.PARTS)

# Each btree carries these columns, so that a filtered page or count never reads the table.
FILTER_COLUMNS = [
    "id",
    "seller",
    "published_at",
    "category",
    "subcategory",
    "make_key",
    "model_key",
    "condition",
    "country",
    "region",
    "year",
    "odometer_km",
    "price_aud",
    "lat",
    "lng",
]
SPECIFICATION_COLUMNS = ["dealer", "axle_configuration", "transmission", "gvm_kg", "power_hp"]


def build_covering_index(
    name: str, condition: Q, *fields: str, extra: list[str] | None = None
) -> Index:
    key_columns = {field.lstrip("-") for field in fields}
    include = [column for column in FILTER_COLUMNS + (extra or []) if column not in key_columns]
    return Index(name=name, fields=fields, include=include, condition=condition)


def build_descending_index(name: str, column: str, *tie_breakers: F) -> Index:
    return Index(
        F(column).desc(nulls_last=True),
        *tie_breakers,
        name=name,
        include=[name for name in FILTER_COLUMNS if name not in (column, "id")],
        condition=IS_ACTIVE_VEHICLE,
    )


SEARCH_INDEXES = [
    build_covering_index(
        "vehicle_newest", IS_ACTIVE_VEHICLE, "-published_at", "id", extra=SPECIFICATION_COLUMNS
    ),
    build_covering_index("vehicle_price_asc", IS_ACTIVE_VEHICLE, "price_aud", "id"),
    build_descending_index("vehicle_price_desc", "price_aud", F("id")),
    build_descending_index("vehicle_year", "year", F("id")),
    build_covering_index(
        "vehicle_position", IS_ACTIVE_VEHICLE, "lat", "lng", extra=SPECIFICATION_COLUMNS
    ),
    build_covering_index("vehicle_make_model", IS_ACTIVE_VEHICLE, "make_key", "model_key"),
    build_covering_index(
        "vehicle_facets",
        IS_ACTIVE_VEHICLE,
        *("subcategory", "make_key", "condition", "region"),
        extra=SPECIFICATION_COLUMNS,
    ),
    Index(name="vehicle_model", fields=["model_key"], condition=IS_ACTIVE_VEHICLE),
    Index(
        name="listing_browse",
        fields=["category", "subcategory", "make_key", "model_key"],
        condition=IS_ACTIVE,
    ),
    Index(name="listing_dealer_stock", fields=["dealer", "category"], condition=IS_ACTIVE),
    Index(
        name="part_newest",
        fields=["-published_at", "id"],
        include=["seller", "subcategory", "condition", "fits_make_keys", "price_aud"],
        condition=IS_ACTIVE_PART,
    ),
    GinIndex(name="vehicle_keywords", fields=["search_vector"], condition=IS_ACTIVE_VEHICLE),
    GinIndex(name="part_keywords", fields=["search_vector"], condition=IS_ACTIVE_PART),
    GinIndex(
        name="part_number_trigrams",
        fields=["part_number_key"],
        opclasses=["gin_trgm_ops"],
        condition=IS_ACTIVE_PART,
    ),
]
