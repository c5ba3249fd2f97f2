"""The controls of the filter form, from a search and its facet counts."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.utils import timezone

from haulyard.catalog.choices import Currency
from haulyard.search.choices import RADIUS_CHOICES_KM
from haulyard.search.facets import get_facets
from haulyard.search.parameters import SearchFilters, is_parts_search, split_make_model
from haulyard.search.value_counts import ValueCount
from haulyard.website.prices import format_marked_price
from haulyard.website.searching import PageSearch

VISIBLE_OPTION_COUNT = 6
YEAR_CHOICE_COUNT = 40
VEHICLE_PRICES = [
    5_000,
    10_000,
    25_000,
    50_000,
    75_000,
    100_000,
    150_000,
    200_000,
    300_000,
    500_000,
]
PART_PRICES = [100, 250, 500, 1_000, 2_500, 5_000, 10_000, 25_000]
DISTANCES_KM = [50_000, 100_000, 200_000, 300_000, 500_000, 750_000, 1_000_000]


@dataclass(frozen=True)
class Option:
    value: str
    label: str
    is_selected: bool
    count: int | None = None


@dataclass(frozen=True)
class Control:
    name: str
    label: str
    options: list[Option]

    @property
    def first_options(self) -> list[Option]:
        return self.options[: self.visible_count]

    @property
    def further_options(self) -> list[Option]:
        return self.options[self.visible_count :]

    @property
    def visible_count(self) -> int:
        return max(VISIBLE_OPTION_COUNT, sum(option.is_selected for option in self.options))


@dataclass(frozen=True)
class FilterForm:
    radius: Control
    checkbox_groups: list[Control]
    bounds: list[Control]
    # The filters that have no control, so that submitting the form keeps them.
    hidden_values: list[tuple[str, Any]]


def build_checkbox_group(
    name: str, label: str, counts: Sequence[ValueCount], selected_values: Iterable[str]
) -> Control:
    """Selected options come first, and stay even when nothing matches them."""
    options = {value: Option(value, value.replace(":", " "), True, 0) for value in selected_values}
    for item in counts:
        options[item.value] = Option(item.value, item.label, item.value in options, item.count)
    return Control(name, label, list(options.values()))


def build_select(
    name: str,
    label: str,
    presets: Iterable[int],
    filters: SearchFilters,
    format_value: Callable[[Any], str],
) -> Control:
    selected_values = {Decimal(filters[name])} if name in filters else set()
    values = sorted({*map(Decimal, presets), *selected_values}, reverse=name.startswith("year"))
    return Control(
        name,
        label,
        [Option(str(value), format_value(value), value in selected_values) for value in values],
    )


def build_bounds(filters: SearchFilters) -> list[Control]:
    def format_amount(amount: Decimal) -> str:
        return format_marked_price(amount, filters.get("price_currency", Currency.AUD))

    is_parts = is_parts_search(filters)
    prices = PART_PRICES if is_parts else VEHICLE_PRICES
    price_bounds = [
        build_select("price_min", "Price from", prices, filters, format_amount),
        build_select("price_max", "Price to", prices, filters, format_amount),
    ]
    if is_parts:
        return price_bounds
    this_year = timezone.now().year
    years = range(this_year - YEAR_CHOICE_COUNT, this_year + 1)
    return [
        *price_bounds,
        build_select("year_min", "Year from", years, filters, str),
        build_select("year_max", "Year to", years, filters, str),
        build_select("odometer_km_min", "Kilometres from", DISTANCES_KM, filters, "{:,}".format),
        build_select("odometer_km_max", "Kilometres to", DISTANCES_KM, filters, "{:,}".format),
    ]


def build_filter_form(search: PageSearch) -> FilterForm:
    filters = search.filters
    facets = get_facets(filters)
    models = filters.get("make_model", [])
    makes = [*filters.get("make", []), *(split_make_model(value)[0] for value in models)]
    groups = [
        build_checkbox_group(
            "subcategory", "Type", facets.subcategories, filters.get("subcategory", [])
        ),
        build_checkbox_group("make", "Make", facets.makes, makes),
        build_checkbox_group("make_model", "Model", facets.models, models),
        build_checkbox_group(
            "condition", "Condition", facets.conditions, filters.get("condition", [])
        ),
        build_checkbox_group("region", "Region", facets.regions, filters.get("region", [])),
    ]
    radius = build_select("radius_km", "Within", RADIUS_CHOICES_KM, filters, "{} km".format)
    bounds = build_bounds(filters)

    shown_names = {control.name for control in [radius, *groups, *bounds]}
    if search.place_label:
        shown_names |= {"lat", "lng"}
    if is_parts_search(filters):
        shown_names |= {"category", "part_number", "fits_make"}
    hidden_values = [
        (name, item)
        for name, value in filters.items()
        if name not in shown_names
        for item in (value if isinstance(value, list) else [value])
    ]
    return FilterForm(radius, [group for group in groups if group.options], bounds, hidden_values)
