"""What each filter, other than `keywords`, means in SQL."""

from collections import OrderedDict
from decimal import Decimal
from typing import Any, TypeVar

from django.db.models import Model, Q, QuerySet
from django_filters import Filter, FilterSet

from haulyard.catalog.choices import Currency
from haulyard.core.text import build_lookup_key
from haulyard.listings.choices import SellerType
from haulyard.listings.models import Listing
from haulyard.listings.prices import round_to_cents
from haulyard.listings.selectors import get_exchange_rates
from haulyard.locations.geometry import (
    DistanceKm,
    build_box_condition,
    build_enclosing_box_condition,
)
from haulyard.search.parameters import BOX_FIELDS, SearchFilters, split_make_model

# A trigram index cannot find a shorter string in the middle of a key.
MIN_INFIX_LENGTH = 3

Listings = QuerySet[Listing]
Row = TypeVar("Row", bound=Model)


class ListingFilterSet(FilterSet):
    """Takes validated `SearchFilters`, so each `Filter` passes its value through."""

    category = Filter(lookup_expr="in")
    subcategory = Filter(lookup_expr="in")
    make = Filter(method="filter_makes")
    make_model = Filter(method="filter_makes")
    model = Filter(method="filter_models")
    condition = Filter(lookup_expr="in")
    country = Filter(lookup_expr="in")
    region = Filter(lookup_expr="in")
    axle_configuration = Filter(lookup_expr="in")
    transmission = Filter(lookup_expr="in")
    seller_type = Filter(method="filter_seller_types")
    dealer_id = Filter()
    price_min = Filter("price_aud__gte", method="filter_price")
    price_max = Filter("price_aud__lte", method="filter_price")
    year_min = Filter("year", "gte")
    year_max = Filter("year", "lte")
    odometer_km_min = Filter("odometer_km", "gte")
    odometer_km_max = Filter("odometer_km", "lte")
    gvm_kg_min = Filter("gvm_kg", "gte")
    gvm_kg_max = Filter("gvm_kg", "lte")
    power_hp_min = Filter("power_hp", "gte")
    power_hp_max = Filter("power_hp", "lte")
    radius_km = Filter(method="filter_radius")
    south = Filter(method="filter_box")
    part_number = Filter(method="filter_part_number")
    fits_make = Filter(method="filter_fits_makes")

    def __init__(self, filters: SearchFilters, queryset: QuerySet[Any]) -> None:
        self.values = filters
        # FilterSet deep-copies every base filter and builds a form field for each.
        self.base_filters = OrderedDict(
            item for item in self.base_filters.items() if item[0] in filters
        )
        super().__init__(filters, queryset)

    def filter_makes(self, listings: Listings, name: str, _: list[str]) -> Listings:
        # `make` and `make_model` form one condition, which must be applied once.
        if name == "make_model" and "make" in self.values:
            return listings
        condition = Q(make_key__in=map_to_keys(self.values.get("make", [])))
        for make, model in map(split_make_model, self.values.get("make_model", [])):
            condition |= Q(make_key=build_lookup_key(make), model_key=build_lookup_key(model))
        return listings.filter(condition)

    def filter_models(self, listings: Listings, _: str, models: list[str]) -> Listings:
        return listings.filter(model_key__in=map_to_keys(models))

    def filter_seller_types(self, listings: Listings, _: str, seller_types: list[str]) -> Listings:
        if len(seller_types) == len(SellerType):
            return listings
        return listings.filter(dealer__isnull=seller_types == [SellerType.PRIVATE])

    def filter_price(self, listings: Listings, lookup: str, amount: str) -> Listings:
        currency = self.values.get("price_currency", Currency.AUD)
        aud_per_unit = 1 if currency == Currency.AUD else get_exchange_rates()[currency]
        return listings.filter(**{lookup: round_to_cents(Decimal(amount) * aud_per_unit)})

    def filter_radius(self, listings: Listings, _: str, radius_km: int) -> Listings:
        return filter_by_radius(listings, self.values["lat"], self.values["lng"], radius_km)

    def filter_box(self, listings: Listings, *_: object) -> Listings:
        return listings.filter(
            build_box_condition(**{name: self.values[name] for name in BOX_FIELDS})
        )

    def filter_part_number(self, listings: Listings, _: str, part_number: str) -> Listings:
        return listings.filter(build_part_number_condition(part_number))

    def filter_fits_makes(self, listings: Listings, _: str, makes: list[str]) -> Listings:
        return listings.filter(fits_make_keys__overlap=map_to_keys(makes))


def apply_filters(rows: QuerySet[Row], filters: SearchFilters) -> QuerySet[Row]:
    if filters.keys().isdisjoint(ListingFilterSet.base_filters):
        return rows
    filtered_rows: QuerySet[Row] = ListingFilterSet(filters, rows).qs
    return filtered_rows


def filter_by_radius(listings: Listings, lat: float, lng: float, radius_km: float) -> Listings:
    return listings.alias(centre_distance_km=DistanceKm(lat, lng)).filter(
        build_enclosing_box_condition(lat, lng, radius_km), centre_distance_km__lte=radius_km
    )


def build_part_number_condition(part_number: str) -> Q:
    key = build_lookup_key(part_number)
    if len(key) < MIN_INFIX_LENGTH:
        return Q(part_number_key__startswith=key)
    return Q(part_number_key__contains=key)


def map_to_keys(names: list[str]) -> list[str]:
    return [build_lookup_key(name) for name in names]
