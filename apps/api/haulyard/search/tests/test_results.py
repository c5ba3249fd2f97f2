import gzip
import json
from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from haulyard.accounts.models import SellerBlock
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.core.tests.helpers import get_errors
from haulyard.listings.cards import ListingCardSerializer
from haulyard.listings.services import update_listing
from haulyard.search import results
from haulyard.search.choices import ListingSort

pytestmark = pytest.mark.django_db

DUBBO = {"lat": -32.25, "lng": 148.6}
WELLINGTON = {"lat": -41.2866, "lng": 174.7756}
CHATHAM_ISLANDS = {"lat": -43.9535, "lng": -176.5597}
KM_PER_DEGREE = 111.195
SEARCH_PATHS = ["listings", "parts", "listings/facets", "listings/pins", "search/suggestions"]


def build_position_north_of_dubbo(distance_km):
    return {"lat": DUBBO["lat"] + distance_km / KM_PER_DEGREE, "lng": DUBBO["lng"]}


@pytest.mark.parametrize("sort", ListingSort.values)
def test_equal_listings_are_not_repeated_across_pages(create_listing, get_json, sort):
    first = create_listing()
    for _ in range(44):
        create_listing(published_at=first.published_at)

    pages = [get_json("listings", sort=sort, page=page, **DUBBO) for page in (1, 2, 3)]

    assert len({result["id"] for page in pages for result in page["results"]}) == 45
    assert [page["next"] is None for page in pages] == [False, False, True]


@pytest.mark.parametrize(
    ("sort", "expected_models"),
    [("price_asc", ["NZD", "AUD", "USD", "POA"]), ("price_desc", ["USD", "AUD", "NZD", "POA"])],
)
def test_price_sort_compares_values_and_puts_poa_last(
    create_listing, search_models, sort, expected_models
):
    create_listing(model="POA", poa=True)
    for currency, price in [("AUD", 100_000), ("NZD", 105_000), ("USD", 80_000)]:
        create_listing(model=currency, currency=currency, price=Decimal(price))

    assert search_models(sort=sort) == expected_models


def test_price_bounds_are_in_price_currency(create_listing, search_models):
    create_listing(model="At bound", currency="NZD", price=Decimal("100000.05"))
    create_listing(model="Above", currency="AUD", price=Decimal(95_000))
    create_listing(model="POA", poa=True)

    assert search_models(price_max="100000.05", price_currency="NZD") == ["At bound"]


def test_radius_excludes_farther_listing(create_listing, get_json):
    create_listing(**build_position_north_of_dubbo(10))
    create_listing(**build_position_north_of_dubbo(300))

    page = get_json("listings", radius_km=100, sort="distance", **DUBBO)

    assert [result["distance_km"] for result in page["results"]] == [10]


def test_radius_crosses_180th_meridian(create_listing, get_json):
    create_listing(**CHATHAM_ISLANDS)

    page = get_json("listings", radius_km=800, **WELLINGTON)

    assert page["results"][0]["distance_km"] == pytest.approx(767, abs=2)


def test_exact_model_filter_excludes_longer_model(create_listing, search_models):
    create_listing(model="T610")
    create_listing(model="T610SAR")

    assert search_models(make="kw", model="t-610") == ["T610"]


def test_model_of_one_make_combines_with_another_whole_make(create_listing, search_models):
    for make, model in [
        ("Kenworth", "T909"),
        ("Kenworth", "K200"),
        ("Volvo", "FH"),
        ("Mack", "CH"),
    ]:
        create_listing(make, model)

    assert set(search_models(make_model="Kenworth:T909", make="Volvo")) == {"T909", "FH"}


def test_count_above_cap_is_marked(create_listing, get_json, monkeypatch):
    monkeypatch.setattr(results, "MAX_EXACT_COUNT", 2)
    create_listing(year=2020)
    create_listing()
    create_listing()

    pages = [get_json("listings"), get_json("listings", year_max=2019)]

    assert [(page["count"], page["is_count_capped"]) for page in pages] == [(2, True), (2, False)]


@pytest.mark.parametrize("status", ["draft", "sold", "removed"])
@pytest.mark.parametrize("path", ["listings", "listings/facets", "listings/pins", "browse"])
def test_only_active_listings_are_counted(create_listing, get_json, path, status):
    create_listing(status=status)

    assert get_json(path)["count"] == 0


@pytest.mark.parametrize("path", ["listings", "listings/facets", "listings/pins", "browse"])
def test_blocked_seller_is_hidden_from_blocker_only(create_listing, create_client, get_json, path):
    blocker = UserFactory()
    SellerBlock.objects.create(blocker=blocker, seller=create_listing().seller)

    assert create_client(blocker).get(f"/api/v1/{path}").json()["count"] == 0
    assert get_json(path)["count"] == 1


def test_edit_is_searchable_in_next_request(create_listing, search_models):
    listing = create_listing(description="Day cab")

    update_listing(seller=listing.seller, listing_id=listing.id, values={"description": "Sleeper"})

    assert (search_models(q="sleeper"), search_models(q="day")) == (["T909"], [])


def test_query_count_does_not_depend_on_row_count(
    create_listing, get_json, django_assert_num_queries
):
    create_listing()
    get_json("listings")
    with CaptureQueriesContext(connection) as one_row_queries:
        get_json("listings")
    query_count = len(one_row_queries)
    for _ in range(19):
        create_listing(seller=DealerUserFactory())

    with django_assert_num_queries(query_count):
        get_json("listings")


@pytest.mark.parametrize(
    "fields",
    [{"poa": True}, {"previous_price": Decimal("120000.5")}, {"dealer": None, "cover_key": ""}],
)
def test_result_is_card_with_distance(create_listing, guest_client, fields):
    listing = create_listing(**fields)

    response = guest_client.get("/api/v1/listings")

    card = ListingCardSerializer(listing, context={"request": response.wsgi_request}).data
    assert response.json()["results"] == [{**card, "distance_km": None}]


def test_page_of_cards_is_at_most_15_kilobytes(create_listing, guest_client):
    for _ in range(21):
        listing = create_listing(
            "Mercedes-Benz",
            "Actros",
            variant="2658 StreamSpace",
            description="Long. " * 800,
            axle_configuration="6x4",
            transmission="automated_manual",
            locality="Dandenong South",
            cover_key="assets/8036e69e-2ff1-45e8-8d46-b807027aaff3/card.webp",
            cover_placeholder="LmICv%xaoes:=goLoLoL0~R*V[WV",
        )

    response = guest_client.get("/api/v1/listings", {"dealer_id": listing.dealer_id, **WELLINGTON})

    assert len(response.content) <= 15_000


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize(
    ("parameters", "expected_attr"),
    [
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": "NaN", "lng": 0}, "lat"),
        ({"lat": 0, "lng": "inf"}, "lng"),
        ({"lat": 0}, "lng"),
        ({"radius_km": 100}, "radius_km"),
        ({"q": "a\0b"}, "q"),
        ({"q": "a" * 10_000}, "q"),
        ({"make": "a\0b"}, "make.0"),
        ({"year_min": "1.5"}, "year_min"),
        ({"price_max": "NaN"}, "price_max"),
        ({"odometer_km_max": 10**30}, "odometer_km_max"),
        ({"subcategory": "hovercraft"}, "subcategory"),
        ({"category": ["trucks", "parts"]}, "category"),
        ({"make_model": "Kenworth"}, "make_model"),
        ({"dealer_id": "7"}, "dealer_id"),
        ({"south": 1}, "west"),
    ],
)
def test_bad_filter_is_named(guest_client, path, parameters, expected_attr):
    response = guest_client.get(f"/api/v1/{path}", parameters)

    assert response.status_code == 400
    assert list(get_errors(response)) == [expected_attr]


@pytest.mark.parametrize(("name", "value"), [("page", 0), ("sort", "distance"), ("sort", "colour")])
def test_bad_page_or_sort_is_named(guest_client, name, value):
    response = guest_client.get("/api/v1/listings", {name: value})

    assert response.status_code == 400
    assert list(get_errors(response)) == [name]


def test_page_is_compressed_for_client_that_accepts_gzip(create_listing, guest_client):
    create_listing()

    response = guest_client.get("/api/v1/listings", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content))["count"] == 1


def test_empty_parameters_are_ignored(create_listing, search_models):
    create_listing()

    assert search_models(q="", make="", condition="", year_min="", sort="") == ["T909"]
