"""Describes filters in the user's words."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from haulyard.catalog.choices import Category, Condition, Currency, Transmission
from haulyard.catalog.selectors import get_subcategory
from haulyard.core.choices import Country
from haulyard.listings.choices import SellerType
from haulyard.listings.prices import format_price
from haulyard.search.parameters import BOX_FIELDS, SearchFilters, is_parts_search, remove_filters


@dataclass(frozen=True)
class FilterDescription:
    label: str
    # The filters that the label covers.
    names: tuple[str, ...]
    # The search without them.
    remaining_filters: SearchFilters


def _get_subcategory_label(slug: str) -> str:
    subcategory = get_subcategory(slug)
    return subcategory.label if subcategory else slug


_VALUE_FORMATTERS: dict[tuple[str, ...], Callable[[str], str]] = {
    ("make", "make_model"): lambda value: value.replace(":", " "),
    ("model",): str,
    ("category",): lambda value: Category(value).label,
    ("subcategory",): _get_subcategory_label,
    ("fits_make",): lambda value: f"Fits {value}",
    ("condition",): lambda value: Condition(value).label,
    ("axle_configuration",): str,
    ("transmission",): lambda value: Transmission(value).label,
    ("seller_type",): lambda value: SellerType(value).label,
    ("country",): lambda value: Country(value).label,
    ("region",): str,
}


def describe_filters(
    filters: SearchFilters,
    *,
    place_label: str | None = None,
    home_currency: str | None = Currency.AUD,
) -> list[FilterDescription]:
    """Return one description for each removable part of the search."""
    labels: dict[tuple[str, ...], str] = {}
    for names, format_value in _VALUE_FORMATTERS.items():
        values = [value for name in names for value in filters.get(name, [])]
        if values and not (names == ("category",) and is_parts_search(filters)):
            labels[names] = " or ".join(dict.fromkeys(map(format_value, values)))
    if "keywords" in filters:
        labels[("keywords",)] = f"“{filters['keywords']}”"
    if "part_number" in filters:
        labels[("part_number",)] = f"Part no. {filters['part_number']}"
    labels |= _describe_ranges(filters, home_currency)
    if "radius_km" in filters:
        place_suffix = f" of {place_label}" if place_label else ""
        labels[("radius_km",)] = f"Within {filters['radius_km']:,} km{place_suffix}"
    if "south" in filters:
        labels[BOX_FIELDS] = "Map area"
    if "dealer_id" in filters:
        labels[("dealer_id",)] = "One dealer"
    return [
        FilterDescription(label, names, remove_filters(filters, *names))
        for names, label in labels.items()
    ]


def _describe_ranges(
    filters: SearchFilters, home_currency: str | None
) -> dict[tuple[str, ...], str]:
    def format_amount(amount: str) -> str:
        currency = filters.get("price_currency", Currency.AUD)
        return format_price(Decimal(amount), currency, home_currency=home_currency)

    # Each quantity's value formatter, and its templates for a lower and for an upper bound.
    formats: dict[str, tuple[Callable[[Any], str], str, str]] = {
        "year": (str, "{} or newer", "{} or older"),
        "price": (format_amount, "From {}", "Up to {}"),
        "odometer_km": ("{:,} km".format, "From {}", "Up to {}"),
        "gvm_kg": ("{:,} kg GVM".format, "From {}", "Up to {}"),
        "power_hp": ("{:,} hp".format, "From {}", "Up to {}"),
    }
    labels: dict[tuple[str, ...], str] = {}
    for quantity, (format_value, lower_template, upper_template) in formats.items():
        names = (f"{quantity}_min", f"{quantity}_max")
        bounds = [format_value(filters[name]) for name in names if name in filters]
        if len(bounds) == 2:
            labels[names] = "–".join(dict.fromkeys(bounds))
        elif bounds:
            template = lower_template if names[0] in filters else upper_template
            labels[names] = template.format(bounds[0])
    return labels
