"""The search filters: their names, their validation and their canonical JSON form."""

from copy import deepcopy
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from haulyard.catalog.choices import AxleConfiguration, Category, Condition, Currency, Transmission
from haulyard.catalog.selectors import get_subcategory, resolve_make, resolve_model
from haulyard.core.choices import Country
from haulyard.core.fields import CoordinateField
from haulyard.core.text import build_lookup_key, collapse_whitespace
from haulyard.core.validation import validate_input
from haulyard.listings.choices import SellerType
from haulyard.listings.prices import MAX_PRICE
from haulyard.locations.regions import find_region
from haulyard.locations.serializers import validate_complete_position
from haulyard.search.choices import ListingSort

# Filter values by parameter name, as `validate_filters` returns them: JSON types only, lists
# sorted, empty values left out. Two equal searches therefore have equal dictionaries.
SearchFilters = dict[str, Any]

MAX_QUERY_LENGTH = 200
MAX_VALUE_COUNT = 60
MAX_YEAR = 2100
MAX_MEASUREMENT = 99_999_999
# Half of the Earth's circumference.
MAX_RADIUS_KM = 20_016
BOX_FIELDS = ("south", "west", "north", "east")
# These qualify other filters, and exclude no listing themselves.
MODIFIER_NAMES = ("lat", "lng", "price_currency")


class ValueListField(serializers.ListField):
    """Ignores empty values, which an HTML form sends for an unset filter."""

    def to_internal_value(self, data: Any) -> list[Any]:
        is_list = isinstance(data, list)
        return super().to_internal_value([item for item in data if item != ""] if is_list else data)


def build_list_field(
    child: "serializers.Field[Any, Any, Any, Any]", **kwargs: Any
) -> serializers.ListField:
    return ValueListField(child=child, required=False, max_length=MAX_VALUE_COUNT, **kwargs)


def build_name_list_field(**kwargs: Any) -> serializers.ListField:
    return build_list_field(serializers.CharField(max_length=170), **kwargs)


def build_bound_field(max_value: int = MAX_MEASUREMENT) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=max_value, required=False)


def build_price_field() -> serializers.DecimalField:
    return serializers.DecimalField(
        11, 2, min_value=Decimal(0), max_value=MAX_PRICE, required=False
    )


def build_text_field(help_text: str) -> serializers.CharField:
    return serializers.CharField(
        max_length=MAX_QUERY_LENGTH, allow_blank=True, required=False, help_text=help_text
    )


class SearchFiltersSerializer(serializers.Serializer[SearchFilters]):
    """The values of one filter are ORed, and different filters are ANDed."""

    keywords = build_text_field("Words to match. Unlike `q`, never corrected or read as filters.")
    category = build_list_field(
        serializers.ChoiceField(Category.choices),
        help_text="Parts are searched only when `parts` is the one category.",
    )
    subcategory = build_name_list_field()
    make = build_name_list_field()
    model = build_name_list_field()
    make_model = build_name_list_field(help_text="`Kenworth:T909`. ORed with `make`.")
    condition = build_list_field(serializers.ChoiceField(Condition.choices))
    country = build_list_field(serializers.ChoiceField(Country.choices))
    region = build_name_list_field()
    axle_configuration = build_list_field(serializers.ChoiceField(AxleConfiguration.choices))
    transmission = build_list_field(serializers.ChoiceField(Transmission.choices))
    seller_type = build_list_field(serializers.ChoiceField(SellerType.choices))
    dealer_id = serializers.UUIDField(required=False)
    price_min = build_price_field()
    price_max = build_price_field()
    price_currency = serializers.ChoiceField(
        Currency.choices, required=False, help_text="Of the price bounds; AUD when absent."
    )
    year_min = build_bound_field(MAX_YEAR)
    year_max = build_bound_field(MAX_YEAR)
    odometer_km_min = build_bound_field()
    odometer_km_max = build_bound_field()
    gvm_kg_min = build_bound_field()
    gvm_kg_max = build_bound_field()
    power_hp_min = build_bound_field()
    power_hp_max = build_bound_field()
    lat = CoordinateField(limit=90, required=False)
    lng = CoordinateField(limit=180, required=False)
    radius_km = serializers.IntegerField(min_value=1, max_value=MAX_RADIUS_KM, required=False)
    south = CoordinateField(limit=90, required=False, help_text="With the other edges, a map box.")
    west = CoordinateField(limit=180, required=False, help_text="Above `east` across 180°.")
    north = CoordinateField(limit=90, required=False)
    east = CoordinateField(limit=180, required=False)
    part_number = build_text_field("Matches anywhere in the number, ignoring case and separators.")
    fits_make = build_name_list_field()

    def validate_category(self, categories: list[str]) -> list[str]:
        if Category.PARTS in categories and len(set(categories)) > 1:
            raise serializers.ValidationError("parts cannot be combined with another category.")
        return categories

    def validate_subcategory(self, slugs: list[str]) -> list[str]:
        for slug in slugs:
            if get_subcategory(slug) is None:
                raise serializers.ValidationError(
                    f'"{slug}" is not a valid choice.', "invalid_choice"
                )
        return slugs

    def validate_make(self, names: list[str]) -> list[str]:
        return [resolve_make(name) for name in names]

    def validate_fits_make(self, names: list[str]) -> list[str]:
        return self.validate_make(names)

    def validate_make_model(self, values: list[str]) -> list[str]:
        pairs = [split_make_model(value) for value in values]
        if not all(make and model for make, model in pairs):
            raise serializers.ValidationError("make_model must have the form Kenworth:T909.")
        return [
            join_make_model(resolve_make(make), resolve_model(make, model)) for make, model in pairs
        ]

    def validate_region(self, names: list[str]) -> list[str]:
        return [region.value if (region := find_region(name)) else name for name in names]

    def validate_keywords(self, text: str) -> str:
        return collapse_whitespace(text)

    def validate_part_number(self, text: str) -> str:
        if text and not build_lookup_key(text):
            raise serializers.ValidationError("Enter a part number with a letter or digit.")
        return text

    def validate(self, attrs: dict[str, Any]) -> SearchFilters:
        validate_complete_position(attrs)
        if "radius_km" in attrs and "lat" not in attrs:
            raise serializers.ValidationError({"radius_km": "radius_km requires lat and lng."})
        missing_edges = [name for name in BOX_FIELDS if name not in attrs]
        if 0 < len(missing_edges) < len(BOX_FIELDS):
            message = "south, west, north and east are required together."
            raise serializers.ValidationError({missing_edges[0]: message}, code="required")
        return normalize_filters(attrs)


class SearchQuerySerializer(SearchFiltersSerializer):
    q = build_text_field('Free text, such as "2018 kenworth tipper under 150k near dubbo".')

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # Copying all forty optional fields takes a tenth of a fast request.
        if not hasattr(self, "initial_data"):
            return super().get_fields()
        declared_fields = self._declared_fields.items()
        return {
            name: deepcopy(field) for name, field in declared_fields if name in self.initial_data
        }


class ResultsQuerySerializer(SearchQuerySerializer):
    sort = serializers.ChoiceField(
        ListingSort.choices,
        required=False,
        help_text="By default `newest`, or `distance` when `q` names a town.",
    )


def validate_filters(data: Any) -> SearchFilters:
    """Return the canonical filters in a JSON object or query string, or raise the 400."""
    return validate_input(SearchFiltersSerializer, data)


def normalize_filters(values: dict[str, Any]) -> SearchFilters:
    filters = {}
    for name, value in values.items():
        if value in ("", []):
            continue
        if isinstance(value, list):
            value = sorted(set(map(str, value)))
        elif name in ("price_min", "price_max"):
            value = f"{Decimal(value):.2f}"
        elif name == "dealer_id":
            value = str(value)
        filters[name] = value
    return filters


def remove_filters(filters: SearchFilters, *names: str) -> SearchFilters:
    return {name: value for name, value in filters.items() if name not in names}


def is_parts_search(filters: SearchFilters) -> bool:
    return filters.get("category") == [Category.PARTS]


def split_make_model(value: str) -> tuple[str, str]:
    make, _, model = value.partition(":")
    return make.strip(), model.strip()


def join_make_model(make: str, model: str) -> str:
    # An unknown make may contain a colon, which its lookup key ignores anyway.
    return f"{make.replace(':', ' ')}:{model}"
