import html
import re

import pytest

from haulyard.listings.tests.factories import ListingFactory
from haulyard.locations.selectors import find_locality

pytestmark = pytest.mark.django_db


def get_listings(client, url, **parameters):
    return list(client.get(url, parameters).context["page"])


def test_listing_published_in_app_is_on_website_at_once(client, create_client):
    draft = ListingFactory(status="draft")
    assert get_listings(client, "/listings") == []

    create_client(draft.seller).post(f"/api/v1/me/listings/{draft.id}/publish")

    assert get_listings(client, "/listings") == [draft]


@pytest.mark.parametrize("url", ["/", "/listings", "/trucks", "/sitemap-listings.xml"])
def test_draft_is_on_no_page(client, listing, url):
    draft = ListingFactory(status="draft", seller=listing.seller)

    page = client.get(url).text

    assert (str(listing.id) in page, str(draft.id) in page) == (True, False)


def test_readable_address_filters_by_type(client, listing):
    ListingFactory(subcategory="tipper")

    assert get_listings(client, "/trucks/prime-mover") == [listing]


def test_type_under_another_category_is_not_found(client):
    assert client.get("/trailers/prime-mover").status_code == 404


def test_query_is_understood_as_in_api(client, listing):
    ListingFactory(model="T904")

    assert get_listings(client, "/listings", q="kw t 909") == [listing]


def test_ticked_model_narrows_its_ticked_make(client, listing):
    ListingFactory(model="K200")

    listings = get_listings(client, "/listings", make="Kenworth", make_model="Kenworth:T909")

    assert listings == [listing]


def test_town_and_radius_find_nearby_stock(client, listing):
    perth = find_locality("AU", "6000")
    ListingFactory(lat=perth.lat, lng=perth.lng)

    assert get_listings(client, "/listings", near="Dubbo, NSW", radius_km=100) == [listing]


def test_form_submitted_with_nothing_chosen_finds_everything(client, listing):
    blank_values = dict.fromkeys(["near", "radius_km", "price_min", "year_max", "q"], "")

    assert get_listings(client, "/listings", **blank_values) == [listing]


def test_parts_are_found_by_part_number(client, listing):
    part = ListingFactory(category="parts", subcategory="engines", part_number="RTLO-20918B")

    assert get_listings(client, "/parts", part_number="rtlo 209", fits_make="") == [part]


def test_second_page_holds_remaining_listings(client, listing):
    ListingFactory.create_batch(20, seller=listing.seller)

    assert get_listings(client, "/listings", page=2) == [listing]


@pytest.mark.parametrize(
    ("parameters", "expected_message"),
    [
        ({"near": "Atlantis"}, "We couldn’t find “Atlantis”"),
        ({"near": "6011"}, "6011 is the postcode of"),
        ({"year_min": "soon"}, "A valid integer is required"),
    ],
)
def test_bad_parameter_is_explained(client, parameters, expected_message):
    response = client.get("/listings", parameters)

    assert response.status_code == 400
    assert expected_message in html.unescape(response.text)


@pytest.mark.parametrize(
    "bad_parameters",
    [
        {"near": "Atlantis", "radius_km": 100},
        {"year_min": "soon"},
        {"near": "Atlantis", "year_min": "soon"},
    ],
)
def test_bad_parameter_keeps_other_filters(client, listing, bad_parameters):
    ListingFactory(make="Mack")

    assert get_listings(client, "/listings", make="Kenworth", **bad_parameters) == [listing]


@pytest.mark.parametrize("url", ["/", "/listings?price_max=150000", "/listings?price_max=5000"])
def test_every_australian_amount_is_marked(client, listing, url):
    assert set(re.findall(r"[A-Z]*\$", client.get(url).text)) == {"A$"}


def test_parts_have_no_year_sort(client):
    ListingFactory(category="parts", subcategory="engines")

    assert "Latest year" not in client.get("/parts").text


def test_empty_search_offers_wider_one(client, listing):
    response = client.get("/listings", {"make": "Kenworth", "year_min": 2025})

    assert "1 without “2025 or newer”" in response.text
