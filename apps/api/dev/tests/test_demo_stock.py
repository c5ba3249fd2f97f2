import re
from collections import Counter
from datetime import UTC, datetime

import pytest

from dev.demo.sellers import create_sellers
from dev.demo.stock import CURRENT_MODEL_YEAR, StockGenerator
from haulyard.accounts.models import Dealer, User
from haulyard.catalog.models import Subcategory
from haulyard.listings.selectors import get_exchange_rates

NOW = datetime(2027, 1, 10, tzinfo=UTC)
FICTIONAL_PHONE_PATTERN = r"\+61[2378]5550\d{4}|\+6149157\d{4}|\+1\d{3}55501\d{2}"


def generate_listings(sellers):
    generator = StockGenerator(sellers=sellers, exchange_rates=get_exchange_rates(), now=NOW)
    return [item.listing for item in generator.generate_items()]


@pytest.fixture
def sellers(db):
    return create_sellers()


@pytest.fixture
def listings(sellers):
    return generate_listings(sellers)


@pytest.fixture
def active_listings(listings):
    return [listing for listing in listings if listing.status == "active"]


def test_stock_is_the_same_on_every_run(sellers):
    first_run, second_run = (
        [(listing.id, listing.price, listing.description) for listing in generate_listings(sellers)]
        for _ in range(2)
    )

    assert first_run == second_run


@pytest.mark.parametrize(
    ("field_name", "expected_values"),
    [
        ("category", {"trucks", "trailers", "light_commercial", "parts"}),
        ("country", {"AU", "NZ", "other"}),
        ("status", {"active", "draft", "sold"}),
        ("condition", {"new", "used"}),
        ("seller_type", {"dealer", "private"}),
        ("poa", {True, False}),
        ("ecommerce_enabled", {True, False}),
    ],
)
def test_stock_covers_every_value(listings, field_name, expected_values):
    assert {getattr(listing, field_name) for listing in listings} == expected_values


def test_every_seller_has_stock(sellers, listings):
    assert {listing.seller for listing in listings} == {seller.user for seller in sellers.values()}


def test_subcategories_are_in_the_catalog(listings):
    expected_pairs = set(Subcategory.objects.values_list("category", "slug"))

    assert {(listing.category, listing.subcategory) for listing in listings} <= expected_pairs


@pytest.mark.parametrize("model", ["T909", "K200", "FH16", "NPR", "HiLux"])
def test_popular_model_has_enough_priced_stock_for_a_price_guide(active_listings, model):
    count_by_currency = Counter(
        listing.currency for listing in active_listings if listing.model == model and listing.price
    )

    assert count_by_currency["AUD"] >= 6


def test_only_current_model_year_vehicles_are_new(listings):
    vehicles = [listing for listing in listings if listing.year]
    new_years = {vehicle.year for vehicle in vehicles if vehicle.condition == "new"}
    used_years = {vehicle.year for vehicle in vehicles if vehicle.condition == "used"}

    assert new_years == {CURRENT_MODEL_YEAR}
    assert max(used_years) < CURRENT_MODEL_YEAR


def test_description_states_the_odometer_reading(listings):
    vehicles = [listing for listing in listings if listing.odometer_km]

    assert vehicles
    assert all(f"{vehicle.odometer_km:,} km" in vehicle.description for vehicle in vehicles)


def test_price_changes_are_drops(active_listings):
    changed_listings = [listing for listing in active_listings if listing.previous_price]

    assert changed_listings
    assert all(listing.price < listing.previous_price for listing in changed_listings)


@pytest.mark.usefixtures("sellers")
@pytest.mark.parametrize("model", [User, Dealer])
def test_phone_numbers_are_reserved_for_fiction(model):
    for phone in model.objects.values_list("phone", flat=True):
        assert re.fullmatch(FICTIONAL_PHONE_PATTERN, phone)
