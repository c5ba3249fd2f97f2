from decimal import Decimal

import pytest
from django.db import IntegrityError

from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"price": Decimal(0)}, "listing_price_positive"),
        ({"poa": True, "price": Decimal(1)}, "listing_poa_has_no_price"),
        ({"lat": 91}, "listing_position_in_range"),
        ({"make": ""}, "listing_active_is_complete"),
        ({"price": None}, "listing_active_is_complete"),
        ({"ecommerce_enabled": True, "currency": "USD"}, "listing_ecommerce_is_payable"),
        ({"ecommerce_enabled": True, "deposit_amount": 999}, "listing_deposit_in_range"),
    ],
)
def test_database_rejects_listing_that_breaks_rule(fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        ListingFactory(**fields)


def test_title_joins_year_make_model_and_variant():
    listing = ListingFactory(year=2021, make="Isuzu", model="NPR", variant="45-155")

    assert listing.title == "2021 Isuzu NPR 45-155"


@pytest.mark.parametrize(("currency", "expected"), [("AUD", "345000.00"), ("NZD", "330000.00")])
def test_price_ex_gst_uses_rate_of_currency(currency, expected):
    listing = ListingFactory(price=Decimal(379_500), currency=currency, includes_gst=True)

    assert listing.price_ex_gst == Decimal(expected)
