import pytest

pytestmark = pytest.mark.django_db

ORANGE = {"lat": -33.28, "lng": 149.1}


def list_offers(page):
    return [f"{item['count']} {item['label']}" for item in page["relaxations"]]


def test_smallest_wider_radius_with_results_is_offered(create_listing, get_json):
    create_listing()

    assert list_offers(get_json("listings", radius_km=25, **ORANGE)) == ["1 within 250 km"]


def test_only_filters_whose_removal_finds_listings_are_offered(create_listing, get_json):
    create_listing()
    create_listing()

    page = get_json("listings", make="Kenworth", price_max=50_000)

    assert list_offers(page) == ["2 without “Up to $50,000”"]


def test_offered_filters_give_offered_count(create_listing, get_json):
    create_listing(model="K200")
    create_listing("Volvo", "FH")

    relaxations = get_json("listings", q="t909")["relaxations"]

    assert [item["count"] for item in relaxations] == [1, 2]
    assert [get_json("listings", **item["filters"])["count"] for item in relaxations] == [1, 2]


def test_one_filter_is_offered_when_no_single_removal_helps(create_listing, get_json):
    create_listing()

    page = get_json("listings", make="Kenworth", price_max=50_000, year_min=2025)

    assert list_offers(page) == ["1 with only “Kenworth”"]


def test_part_name_in_vehicle_search_offers_parts(create_listing, get_json):
    create_listing("Bosch", "Injector", "engine_components")

    assert list_offers(get_json("listings", q="injector")) == ["1 in Parts"]


def test_search_with_results_offers_nothing(create_listing, get_json):
    create_listing()

    assert get_json("listings", make="Kenworth")["relaxations"] == []
