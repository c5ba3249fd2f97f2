import uuid
from decimal import Decimal

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.core.tests.helpers import get_errors, run_concurrently
from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory

URL = "/api/v1/me/listings"


def test_empty_request_creates_draft(dealer_client):
    response = dealer_client.post(URL, {})

    assert (response.status_code, response.json()["status"]) == (201, "draft")


def test_repeated_creation_updates_same_draft(dealer_client):
    listing_id = uuid.uuid4()
    dealer_client.post(URL, {"id": listing_id, "description": "First"})

    dealer_client.post(URL, {"id": listing_id, "description": "Second"})

    assert Listing.objects.get().description == "Second"


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_draft(create_client, dealer):
    body = {"id": uuid.uuid4()}

    responses = run_concurrently([lambda: create_client(dealer).post(URL, body)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert Listing.objects.count() == 1


def test_creation_cannot_overwrite_another_sellers_listing(dealer_client):
    listing = ListingFactory()

    response = dealer_client.post(URL, {"id": listing.id, "make": "Mack"})

    assert response.status_code == 409
    assert Listing.objects.get().make == "Kenworth"


def test_make_and_model_take_catalog_spelling(dealer_client):
    listing = dealer_client.post(URL, {"make": "KW", "model": "t 909"}).json()

    assert listing["title"] == "Kenworth T909"


def test_unknown_make_and_model_stay_as_typed(dealer_client):
    listing = dealer_client.post(URL, {"make": "Leader", "model": "Sundowner"}).json()

    assert listing["title"] == "Leader Sundowner"


def test_subcategory_sets_category_and_kind(dealer_client):
    listing = dealer_client.post(URL, {"subcategory": "dolly"}).json()

    assert (listing["category"], listing["kind"]) == ("trailers", "trailer")


def test_new_category_clears_subcategory(dealer_client, dealer):
    listing = ListingFactory(seller=dealer)

    response = dealer_client.patch(f"{URL}/{listing.id}", {"category": "trailers"})

    assert response.json()["subcategory"] == ""


@pytest.mark.parametrize("vin", ["W1V44770513858498", "NKR66E-7412345", "403217"])
def test_real_vins_and_short_chassis_numbers_are_accepted(dealer_client, vin):
    assert dealer_client.post(URL, {"vin": vin.lower()}).json()["vin"] == vin


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"year": 20020}, "year"),
        ({"vin": "ß" * 30}, "vin"),
        ({"price": "0"}, "price"),
        ({"odometer_km": -1}, "odometer_km"),
        ({"subcategory": "spaceship"}, "subcategory"),
        ({"category": "parts", "subcategory": "tipper"}, "subcategory"),
        ({"gvm_kg": 26_000, "gcm_kg": 2_600}, "gcm_kg"),
        ({"description": "x" * 5001}, "description"),
        ({"specs": {"a\0": "b"}}, "specs"),
        ({"lat": "NaN", "lng": 0}, "lat"),
        ({"currency": "USD", "price_ex_gst": "1000"}, "price_ex_gst"),
    ],
)
def test_invalid_value_is_refused_by_field_name(dealer_client, values, field_name):
    assert list(get_errors(dealer_client.post(URL, values))) == [field_name]


def test_stock_number_is_unique_among_open_listings(dealer_client, dealer):
    ListingFactory(seller=dealer, stock_number="K1042")

    response = dealer_client.post(URL, {"stock_number": "K1042"})

    assert get_errors(response) == {
        "stock_number": "Stock number K1042 is on another of your listings"
    }


def test_edits_to_different_fields_merge(dealer_client, dealer):
    listing = ListingFactory(seller=dealer)
    dealer_client.patch(f"{URL}/{listing.id}", {"description": "One owner"})

    edited = dealer_client.patch(f"{URL}/{listing.id}", {"hours": 9000}).json()

    assert (edited["description"], edited["hours"]) == ("One owner", 9000)


@pytest.mark.parametrize("values", [{"make": ""}, {"model": ""}, {"price": None}])
def test_edit_cannot_leave_active_listing_unpublishable(dealer_client, dealer, values):
    listing = ListingFactory(seller=dealer)

    response = dealer_client.patch(f"{URL}/{listing.id}", values)

    assert get_errors(response).keys() == values.keys()


@pytest.mark.parametrize("status", ["sold", "removed"])
def test_edit_does_not_revive_closed_listing(dealer_client, dealer, status):
    listing = ListingFactory(seller=dealer, status=status)

    response = dealer_client.patch(f"{URL}/{listing.id}", {"price": "5", "status": "active"})

    assert response.status_code == 409
    assert Listing.objects.values_list("status", "price").get() == (status, Decimal(100_000))


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("patch", ""),
        ("delete", ""),
        ("post", "/publish"),
        ("post", "/mark-sold"),
        ("post", "/copy"),
    ],
)
def test_another_sellers_listing_is_not_found(dealer_client, method, suffix):
    listing = ListingFactory(seller=DealerUserFactory())

    response = getattr(dealer_client, method)(f"{URL}/{listing.id}{suffix}", {})

    assert response.status_code == 404
