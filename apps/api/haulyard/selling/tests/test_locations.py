from haulyard.core.tests.helpers import get_errors
from haulyard.listings.tests.factories import ListingFactory
from haulyard.locations.selectors import find_locality, find_nearest_locality

URL = "/api/v1/me/listings"
HOME_POSITION = {"lat": -33.2791, "lng": 149.0934}
OVERSEAS_PLACE = {"country": "other", "locality": "Fresno", "lat": 36.7378, "lng": -119.7871}


def get_position(listing):
    return listing["lat"], listing["lng"]


def test_dealers_yard_is_default_location(dealer_client, dealer):
    listing = dealer_client.post(URL, {}).json()

    assert get_position(listing) == (dealer.dealer.lat, dealer.dealer.lng)


def test_postcode_of_yard_gives_yards_address(dealer_client):
    listing = dealer_client.post(URL, {"postcode": "2830"}).json()

    assert listing["street_address"] == "12 Depot Road"


def test_dealer_keeps_exact_position(dealer_client):
    listing = dealer_client.post(URL, HOME_POSITION).json()

    assert get_position(listing) == tuple(HOME_POSITION.values())


def test_private_position_becomes_centre_of_locality(private_client):
    locality = find_nearest_locality(**HOME_POSITION)

    listing = private_client.post(URL, HOME_POSITION).json()

    assert get_position(listing) == (locality.lat, locality.lng)


def test_private_street_address_is_not_stored(private_client):
    listing = private_client.post(URL, {"postcode": "2830", "street_address": "1 Home St"}).json()

    assert listing["street_address"] == ""


def test_private_overseas_position_is_rounded(private_client):
    listing = private_client.post(URL, OVERSEAS_PLACE).json()

    assert get_position(listing) == (36.7, -119.8)


def test_overseas_place_needs_position(private_client):
    response = private_client.post(URL, {"country": "other", "locality": "Fresno"})

    assert get_errors(response) == {"locality": "Use your current location for this country"}


def test_postcode_in_both_countries_follows_given_country(private_client):
    listing = private_client.post(URL, {"country": "NZ", "postcode": "6011"}).json()

    assert listing["region"] == "Wellington"


def test_unknown_postcode_is_refused(private_client):
    response = private_client.post(URL, {"country": "AU", "postcode": "0001"})

    assert list(get_errors(response)) == ["postcode"]


def test_new_postcode_replaces_whole_location(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, street_address="12 Depot Road")
    locality = find_locality("AU", "4350")

    edited = dealer_client.patch(f"{URL}/{listing.id}", {"postcode": "4350"}).json()

    assert (edited["region"], edited["street_address"], edited["lat"]) == ("QLD", "", locality.lat)


def test_street_address_alone_keeps_position(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, lat=-32.3)

    edited = dealer_client.patch(f"{URL}/{listing.id}", {"street_address": "9 New Rd"}).json()

    assert (edited["street_address"], edited["lat"]) == ("9 New Rd", -32.3)
