from decimal import Decimal

import pytest

from haulyard.core.tests.helpers import get_errors
from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory


def apply_action(client, action, listings):
    body = {"action": action, "listing_ids": [listing.id for listing in listings]}
    return client.post("/api/v1/me/listings/bulk", body).json()


def post_reprice(client, listings, **change):
    body = {"listings": [{"id": item.id, "price": item.price} for item in listings], **change}
    return client.post("/api/v1/me/listings/reprice", body)


def list_stored_values(listings, field_name):
    return [getattr(Listing.objects.get(id=item.id), field_name) for item in listings]


def get_messages(result):
    return [failure["message"] for failure in result["failures"]]


def test_publish_reports_the_drafts_that_are_not_ready(dealer_client, dealer):
    ready = ListingFactory(seller=dealer, status="draft")
    without_photo = ListingFactory(seller=dealer, status="draft", photo_count=0)

    result = apply_action(dealer_client, "publish", [ready, without_photo])

    assert list_stored_values([ready, without_photo], "status") == ["active", "draft"]
    assert (result["succeeded_count"], get_messages(result)) == (1, ["Add at least one photo"])


def test_publish_does_not_revive_a_sold_listing(dealer_client, dealer):
    sold = ListingFactory(seller=dealer, status="sold")

    result = apply_action(dealer_client, "publish", [sold])

    assert list_stored_values([sold], "status") == ["sold"]
    assert get_messages(result) == ["It has been sold"]


def test_mark_sold_leaves_drafts(dealer_client, dealer):
    listings = [ListingFactory(seller=dealer), ListingFactory(seller=dealer, status="draft")]

    result = apply_action(dealer_client, "mark_sold", listings)

    assert list_stored_values(listings, "status") == ["sold", "draft"]
    assert get_messages(result) == ["Only a published listing can be marked sold"]


def test_delete_removes_every_state(dealer_client, dealer):
    listings = [
        ListingFactory(seller=dealer, status=status) for status in ("draft", "active", "sold")
    ]

    result = apply_action(dealer_client, "delete", listings)

    assert list_stored_values(listings, "status") == ["removed"] * 3
    assert result == {"succeeded_count": 3, "failures": []}


def test_action_does_not_touch_or_name_another_sellers_listing(dealer_client):
    listing = ListingFactory()

    result = apply_action(dealer_client, "delete", [listing])

    assert list_stored_values([listing], "status") == ["active"]
    assert [failure["title"] for failure in result["failures"]] == [""]


@pytest.mark.parametrize(
    ("price", "change", "expected_price"),
    [
        ("100000", {"amount": "-2500"}, "97500"),
        ("100000", {"amount": "500.50"}, "100500.50"),
        ("58333", {"percent": "-5"}, "55416"),
        ("189", {"percent": "2.5"}, "193.73"),
    ],
)
def test_reprice_changes_the_price(dealer_client, dealer, price, change, expected_price):
    listing = ListingFactory(seller=dealer, price=Decimal(price))

    post_reprice(dealer_client, [listing], **change)

    assert list_stored_values([listing], "price") == [Decimal(expected_price)]


def test_repeated_reprice_applies_once(dealer_client, dealer):
    listing = ListingFactory(seller=dealer)

    post_reprice(dealer_client, [listing], percent="-10")
    post_reprice(dealer_client, [listing], percent="-10")

    assert list_stored_values([listing], "price") == [Decimal(90_000)]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"poa": True}, "It’s POA"),
        ({"price": Decimal(50_000)}, "Enter an amount above $0"),
        (
            {"ecommerce_enabled": True, "deposit_amount": Decimal(30_000)},
            "The deposit must be between 1% and 50% of the price",
        ),
    ],
)
def test_reprice_reports_a_listing_that_cannot_take_it(
    dealer_client, dealer, fields, expected_message
):
    refused, other = ListingFactory(seller=dealer, **fields), ListingFactory(seller=dealer)

    result = post_reprice(dealer_client, [refused, other], amount="-50000").json()

    assert list_stored_values([refused, other], "price") == [refused.price, Decimal(50_000)]
    assert get_messages(result) == [expected_message]


@pytest.mark.parametrize("change", [{}, {"amount": "0"}, {"amount": "5", "percent": "5"}])
def test_reprice_needs_exactly_one_change(dealer_client, dealer, change):
    response = post_reprice(dealer_client, [ListingFactory(seller=dealer)], **change)

    assert get_errors(response) == {"amount": "Enter either an amount or a percentage."}
