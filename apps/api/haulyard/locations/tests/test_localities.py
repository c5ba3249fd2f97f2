"""The bundled table, through the API and the selectors. Most cases are faults in the source."""

import pytest

from haulyard.locations.geometry import calculate_distance_km
from haulyard.locations.models import Locality
from haulyard.locations.regions import REGIONS
from haulyard.locations.selectors import find_locality

pytestmark = pytest.mark.django_db


@pytest.fixture
def get_places(client):
    def request_places(**parameters):
        response = client.get("/api/v1/localities", parameters)
        assert response.status_code == 200
        return response.json()["results"]

    return request_places


@pytest.mark.parametrize(
    ("text", "lat", "lng"),
    [
        ("Palmerston North", -40.356, 175.611),
        ("Napier", -39.493, 176.912),
        ("Rotorua", -38.139, 176.245),
        ("Invercargill", -46.400, 168.350),
        ("Whangārei", -35.732, 174.324),
        ("Whangarei", -35.732, 174.324),
        ("Whanganui", -39.933, 175.050),
        ("Auckland", -36.849, 174.763),
    ],
)
def test_new_zealand_town_is_found_by_name(get_places, text, lat, lng):
    place = get_places(q=text)[0]

    assert calculate_distance_km(place["lat"], place["lng"], lat, lng) < 3


def test_haast_is_at_its_true_position():
    locality = find_locality("NZ", postcode="7844")

    assert calculate_distance_km(locality.lat, locality.lng, -43.88, 169.04) < 10


def test_postcode_without_region_in_source_has_one():
    assert find_locality("NZ", postcode="4410").region == "Manawatū-Whanganui"


def test_postcode_8942_is_in_chatham_islands():
    locality = find_locality("NZ", postcode="8942")

    assert locality.label == "Waitangi, Chatham Islands"
    assert (locality.lat, locality.lng) == pytest.approx((-43.95, -176.56), abs=0.01)


@pytest.mark.parametrize(("text", "mail_centre"), [("Dubbo", "Dubbo DC"), ("4350", "Toowoomba BC")])
def test_mail_centre_is_not_suggested(get_places, text, mail_centre):
    names = [place["name"] for place in get_places(q=text)]

    assert names
    assert mail_centre not in names


def test_postcode_of_mail_centre_still_resolves(get_places):
    assert get_places(q="2310", country="AU")[0]["region"] == "NSW"


def test_every_region_has_its_current_spelling():
    stored_regions = set(Locality.objects.values_list("country", "region").distinct())

    assert stored_regions == {(region.country, region.value) for region in REGIONS}


def test_no_name_is_in_capitals():
    assert not Locality.objects.filter(name__regex=r"^[A-Z ]{5,}$").exists()


@pytest.mark.parametrize(
    ("country", "postcode", "expected_name"),
    [
        ("AU", "2830", "Dubbo"),
        ("AU", "4350", "Toowoomba"),
        ("AU", "3175", "Dandenong"),
        ("AU", "2000", "Sydney"),
        ("AU", "800", "Darwin"),
        ("NZ", "4410", "Palmerston North"),
        ("NZ", "6011", "Wellington"),
    ],
)
def test_bare_postcode_means_its_main_town(country, postcode, expected_name):
    assert find_locality(country, postcode=postcode).name == expected_name


@pytest.mark.parametrize(
    ("name", "region", "expected_postcode"),
    [("perth", "", "6000"), ("Perth", "Tasmania", "7300"), ("SYDNEY", "", "2000")],
)
def test_bare_name_means_largest_town_with_its_street_postcode(name, region, expected_postcode):
    assert find_locality("AU", name=name, region=region).postcode == expected_postcode


def test_abbreviated_name_is_found(get_places):
    assert find_locality("AU", name="Pt. Augusta").name == "Port Augusta"
    assert get_places(q="mt gamb")[0]["name"] == "Mount Gambier"


def test_find_locality_returns_none_when_values_disagree():
    assert find_locality("AU", postcode="2830", name="Perth") is None


@pytest.mark.parametrize("postcode", ["0810", "2010", "6011", "7010"])
def test_postcode_in_both_countries_offers_both_first(get_places, postcode):
    assert {place["country"] for place in get_places(q=postcode)[:2]} == {"AU", "NZ"}


@pytest.mark.parametrize("text", ["Richmond, VIC", "richmond victoria 3121", "3121 richmond"])
def test_town_is_narrowed_by_region_or_postcode(get_places, text):
    assert get_places(q=text)[0]["label"] == "Richmond, VIC"


def test_region_is_offered_with_its_centre(get_places):
    place = get_places(q="tas")[0]

    assert (place["place_kind"], place["label"]) == ("region", "Tasmania")
    assert (place["lat"], place["lng"]) == pytest.approx((-41.7, 147), abs=0.5)


def test_position_returns_nearest_locality(get_places):
    assert [place["name"] for place in get_places(lat=-43.9, lng=-176.5)] == ["Waitangi"]


def test_overseas_position_returns_no_locality(get_places):
    assert get_places(lat=51.5, lng=0) == []


@pytest.mark.parametrize(
    ("parameters", "expected_attr"),
    [({"lat": "NaN", "lng": 0}, "lat"), ({"lat": 0}, "lng"), ({"q": "a\0"}, "q")],
)
def test_bad_parameter_is_named(client, parameters, expected_attr):
    response = client.get("/api/v1/localities", parameters)

    assert response.status_code == 400
    assert response.json()["errors"][0]["attr"] == expected_attr
