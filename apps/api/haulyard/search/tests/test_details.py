from decimal import Decimal
from uuid import uuid4

import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.media.tests.factories import MediaFactory

pytestmark = pytest.mark.django_db


def test_detail_has_dealer_position_and_website_address(create_listing, get_json):
    listing = create_listing(street_address="1 Yard Road")

    detail = get_json(f"listings/{listing.id}")

    assert detail["seller"]["name"] == listing.dealer.business_name
    assert (detail["seller"]["phone"], detail["seller"]["stock_count"]) == (listing.dealer.phone, 1)
    assert (detail["lat"], detail["lng"], detail["street_address"]) == (
        listing.lat,
        listing.lng,
        "1 Yard Road",
    )
    assert detail["web_url"] == f"http://testserver/listings/2019-kenworth-t909/{listing.id}"


def test_detail_has_only_processed_media(create_listing, get_json):
    listing = create_listing()
    photo = MediaFactory(listing=listing)
    MediaFactory(listing=listing, upload_state="pending")

    assert [item["id"] for item in get_json(f"listings/{listing.id}")["media"]] == [str(photo.id)]


def test_private_sellers_email_and_street_are_never_shown(create_listing, guest_client):
    seller = UserFactory(name="")
    listing = create_listing(seller=seller, street_address="1 Home Street")

    response = guest_client.get(f"/api/v1/listings/{listing.id}")

    assert response.json()["seller"]["name"] == "Private seller"
    assert seller.email not in response.text
    assert "Home Street" not in response.text


def test_sold_listing_says_so_and_has_no_phone_or_offer(create_listing, get_json):
    listing = create_listing(status="sold", ecommerce_enabled=True, deposit_amount=5000)

    detail = get_json(f"listings/{listing.id}")

    assert (detail["status"], detail["seller"]["phone"], detail["ecommerce_enabled"]) == (
        "sold",
        "",
        False,
    )


def test_removed_listing_says_so_and_hides_its_content(create_listing, get_json):
    listing = create_listing(status="removed", description="Wire the money", specs={"Call": "me"})
    MediaFactory(listing=listing)

    detail = get_json(f"listings/{listing.id}")

    assert (detail["status"], detail["description"], detail["specs"], detail["media"]) == (
        "removed",
        "",
        {},
        [],
    )


@pytest.mark.parametrize(("currencies", "is_offered"), [(["AUD"], True), (["NZD"], False)])
def test_payment_is_offered_only_in_gateway_currency(
    create_listing, get_json, settings, currencies, is_offered
):
    settings.PAYMENT_CURRENCIES = currencies
    listing = create_listing(ecommerce_enabled=True, deposit_amount=5000)

    assert get_json(f"listings/{listing.id}")["ecommerce_enabled"] is is_offered


@pytest.mark.parametrize("suffix", ["", "/price-guide", "/similar"])
def test_draft_is_not_found_even_for_its_seller(create_listing, create_client, suffix):
    draft = create_listing(status="draft")

    assert (
        create_client(draft.seller).get(f"/api/v1/listings/{draft.id}{suffix}").status_code == 404
    )


def test_price_guide_summarises_comparables_only(create_listing, get_json):
    listing = create_listing(price=Decimal(1))
    for year, price in zip(range(2017, 2022), [100, 200, 300, 400, 900], strict=True):
        create_listing(year=year, price=Decimal(price * 1000))
    for fields in [
        {"year": 2022},
        {"model": "T904"},
        {"condition": "new"},
        {"poa": True},
        {"status": "sold"},
    ]:
        create_listing(**fields)

    guide = get_json(f"listings/{listing.id}/price-guide")["price_guide"]

    assert (guide["count"], guide["year_min"], guide["year_max"]) == (5, 2017, 2021)
    assert [guide["price_min"], guide["price_median"], guide["price_max"]] == [
        "100000.00",
        "300000.00",
        "900000.00",
    ]


def test_price_guide_is_in_listings_currency(create_listing, get_json):
    listing = create_listing(currency="NZD")
    for _ in range(5):
        create_listing(price=Decimal(90_000))

    guide = get_json(f"listings/{listing.id}/price-guide")["price_guide"]

    assert (guide["currency"], guide["price_median"]) == ("NZD", "100000.00")


def test_price_guide_is_absent_below_five_comparables(create_listing, get_json):
    listing, *_ = [create_listing() for _ in range(5)]

    assert get_json(f"listings/{listing.id}/price-guide") == {"price_guide": None}


def test_similar_listings_put_same_model_first_then_closest_price(create_listing, search_models):
    listing = create_listing()
    create_listing("Volvo", "FH", price=Decimal(101_000))
    create_listing("Mack", "CH", price=Decimal(50_000))
    create_listing(price=Decimal(400_000))
    create_listing("Isuzu", "NPR", "tipper")

    assert search_models(f"listings/{listing.id}/similar") == ["T909", "FH", "CH"]


def test_dealer_page_counts_active_stock_by_category(create_listing, get_json):
    dealer = create_listing().dealer
    create_listing("Cummins", "X15", "engines")
    create_listing(status="draft")

    page = get_json(f"dealers/{dealer.id}")

    assert page["dealer"]["business_name"] == dealer.business_name
    assert [(item["value"], item["count"]) for item in page["stock"]] == [
        ("trucks", 1),
        ("parts", 1),
    ]


def test_unknown_dealer_is_not_found(guest_client):
    assert guest_client.get(f"/api/v1/dealers/{uuid4()}").status_code == 404
