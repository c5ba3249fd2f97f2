from datetime import date
from decimal import Decimal

import pytest

from haulyard.core.tests.helpers import get_errors
from haulyard.listings.models import ExchangeRate, Listing
from haulyard.listings.services import refresh_aud_prices
from haulyard.listings.tests.factories import ListingFactory

URL = "/api/v1/me/listings"


@pytest.fixture
def listing_url(dealer):
    return f"{URL}/{ListingFactory(seller=dealer, price=Decimal(100_000)).id}"


@pytest.mark.parametrize(("currency", "expected"), [("AUD", "379500.00"), ("NZD", "396750.00")])
def test_ex_gst_price_is_stored_as_total(dealer_client, currency, expected):
    listing = dealer_client.post(URL, {"price_ex_gst": "345000", "currency": currency}).json()

    assert (listing["price"], listing["includes_gst"]) == (expected, True)


def test_poa_clears_price(dealer_client, listing_url):
    assert dealer_client.patch(listing_url, {"poa": True}).json()["price"] is None


def test_price_clears_poa(dealer_client, listing_url):
    dealer_client.patch(listing_url, {"poa": True})

    assert dealer_client.patch(listing_url, {"price": "90000"}).json()["poa"] is False


def test_price_change_records_previous_price(dealer_client, listing_url):
    listing = dealer_client.patch(listing_url, {"price": "90000"}).json()

    assert listing["previous_price"] == "100000.00"


def test_currency_change_records_no_previous_price(dealer_client, listing_url):
    listing = dealer_client.patch(listing_url, {"price": "90000", "currency": "USD"}).json()

    assert listing["previous_price"] is None


@pytest.mark.parametrize(
    ("deposit_amount", "expected_status"),
    [("999.99", 400), ("1000", 200), ("50000", 200), ("50000.01", 400)],
)
def test_deposit_is_1_to_50_percent_of_price(
    dealer_client, listing_url, deposit_amount, expected_status
):
    values = {"ecommerce_enabled": True, "deposit_amount": deposit_amount}

    assert dealer_client.patch(listing_url, values).status_code == expected_status


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"price": "9000"}, "deposit_amount"),
        ({"poa": True}, "ecommerce_enabled"),
        ({"currency": "USD"}, "ecommerce_enabled"),
    ],
)
def test_ecommerce_is_checked_again_when_price_changes(
    dealer_client, listing_url, values, field_name
):
    dealer_client.patch(listing_url, {"ecommerce_enabled": True, "deposit_amount": "5000"})

    assert list(get_errors(dealer_client.patch(listing_url, values))) == [field_name]


@pytest.mark.django_db
def test_new_exchange_rate_updates_aud_prices():
    ListingFactory(price=Decimal(100_000), currency="NZD")
    ExchangeRate.objects.create(currency="NZD", aud_per_unit="0.8", quoted_on=date(2026, 1, 1))

    refresh_aud_prices(currency="NZD")

    assert Listing.objects.get().price_aud == Decimal(80_000)


def test_ex_gst_price_whose_total_exceeds_the_limit_is_refused(dealer_client):
    response = dealer_client.post(URL, {"price_ex_gst": "99999999"})

    assert list(get_errors(response)) == ["price_ex_gst"]


def test_gst_rounds_half_a_cent_up(dealer_client):
    assert dealer_client.post(URL, {"price_ex_gst": "10.15"}).json()["price"] == "11.17"
