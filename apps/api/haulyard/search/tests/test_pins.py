import pytest

pytestmark = pytest.mark.django_db

SYDNEY_YARD = {"lat": -33.85, "lng": 150.9}
SECOND_SYDNEY_YARD = {"lat": -33.75, "lng": 150.8}
PERTH = {"lat": -31.95, "lng": 115.86}
SYDNEY_BOX = {"south": -34, "west": 150.6, "north": -33.6, "east": 151}


def test_pins_cover_matches_beyond_first_page(create_listing, get_json):
    for _ in range(25):
        create_listing(**SYDNEY_YARD)

    [pin] = get_json("listings/pins")["pins"]

    assert (pin["count"], pin["is_one_position"], pin["listing"]) == (25, True, None)


def test_lone_listing_has_price_pin(create_listing, get_json):
    listing = create_listing(**PERTH)

    [pin] = get_json("listings/pins")["pins"]

    assert pin["listing"] == {"id": str(listing.id), "price": "100000.00", "currency": "AUD"}


def test_cluster_splits_in_smaller_box(create_listing, get_json):
    for position in (SYDNEY_YARD, SECOND_SYDNEY_YARD, PERTH):
        create_listing(**position)

    country_pins = get_json("listings/pins")["pins"]
    city_pins = get_json("listings/pins", **SYDNEY_BOX)["pins"]

    assert sorted(pin["count"] for pin in country_pins) == [1, 2]
    assert [pin["count"] for pin in city_pins] == [1, 1]


def test_bounds_of_pin_select_its_listings(create_listing, get_json):
    for position in (SYDNEY_YARD, SYDNEY_YARD, SECOND_SYDNEY_YARD, PERTH):
        create_listing(**position)

    pins = get_json("listings/pins")["pins"]

    assert [get_json("listings", **pin["bounds"])["count"] for pin in pins] == [3, 1]


def test_bounds_cross_180th_meridian_to_chatham_islands(create_listing, get_json):
    create_listing(lat=-41.3, lng=174.8)
    create_listing(lat=-43.9, lng=-176.6)

    bounds = get_json("listings/pins")["bounds"]

    assert (bounds["west"], bounds["east"]) == (174.8, -176.6)
    assert get_json("listings/pins", **bounds)["count"] == 2
