"""The filters that the phrases of a query become."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from haulyard.locations.selectors import find_locality
from haulyard.search.matching import filter_listings, resolve_search
from haulyard.search.parameters import validate_filters

pytestmark = pytest.mark.django_db


def test_full_phrase_becomes_filters_sorted_by_distance(get_json):
    dubbo = find_locality("AU", name="Dubbo")

    page = get_json("listings", q="2018 kenworth tipper under 150k near dubbo")

    assert page["interpretation"] == {
        "filters": {
            "year_min": 2018,
            "year_max": 2018,
            "make": ["Kenworth"],
            "subcategory": ["tipper"],
            "price_max": "150000.00",
            "lat": dubbo.lat,
            "lng": dubbo.lng,
            "radius_km": 250,
        },
        "corrected_query": None,
        "place_label": "Dubbo, NSW",
        "sort": "distance",
    }


@pytest.mark.parametrize(
    ("query", "expected_filters"),
    [
        ("under 300000 km", {"odometer_km_max": 300_000}),
        ("under 300 000 km", {"odometer_km_max": 300_000}),
        ("less than 300k kms", {"odometer_km_max": 300_000}),
        ("under $150,000", {"price_max": "150000.00"}),
        ("under 2000", {"price_max": "2000.00"}),
        ("over 1.2m", {"price_min": "1200000.00"}),
        ("50-80k", {"price_min": "50000.00", "price_max": "80000.00"}),
        ("between 50000 and 80000", {"price_min": "50000.00", "price_max": "80000.00"}),
        ("2015-2020", {"year_min": 2015, "year_max": 2020}),
        ("2018+", {"year_min": 2018}),
        ("after 2018", {"year_min": 2019}),
        ("2010 or older", {"year_max": 2010}),
        ("2018 150k", {"year_min": 2018, "year_max": 2018, "price_max": "150000.00"}),
        ("from 2018 600hp", {"year_min": 2018, "power_hp_min": 600}),
        ("under 4.5t gvm", {"gvm_kg_max": 4500}),
        ("built in 2018", {"year_min": 2018, "year_max": 2018}),
        ("around 150k", {"price_max": "150000.00"}),
        ("2019 model 2nd hand", {"year_min": 2019, "year_max": 2019, "condition": ["used"]}),
        ("200000 klms", {"odometer_km_max": 200_000}),
        ("100k-50k", {"price_min": "50000.00", "price_max": "100000.00"}),
        ("1949", {"keywords": "1949"}),
        ("45-155", {"keywords": "45-155"}),
        ("12m", {"keywords": "12m"}),
        ("d max 2020", {"model": ["D-MAX"], "year_min": 2020, "year_max": 2020}),
        ("d max under 50k", {"model": ["D-MAX"], "price_max": "50000.00"}),
        ("K200", {"make_model": ["Kenworth:K200"]}),
        ("mazda e2000", {"make_model": ["Mazda:E2000"]}),
        ("new in new south wales", {"condition": ["new"], "region": ["NSW"]}),
        ("ute in Victoria", {"subcategory": ["ute"], "region": ["VIC"]}),
        ("in good order", {"keywords": "good order"}),
    ],
)
def test_phrase_becomes_filters(query, expected_filters):
    assert resolve_search(query, {}).filters == expected_filters


@pytest.mark.parametrize(
    ("query", "given_filters", "expected_label", "expected_radius_km"),
    [
        ("within 100km of 2830", {}, "Dubbo, NSW", 100),
        ("near wagga wagga tipper", {}, "Wagga Wagga, NSW", 250),
        ("tipper brisbane", {}, "Brisbane, QLD", 250),
        ("ute palmerston north", {}, "Palmerston North, Manawatū-Whanganui", 250),
        ("tipper sydney nsw", {}, "Sydney, NSW", 250),
        ("near mt isa", {}, "Mount Isa, QLD", 250),
        ("near perth tas", {}, "Perth, TAS", 250),
        ("near auckland", {}, "Auckland", 250),
        ("near hamilton", {}, "Hamilton, Waikato", 250),
        ("near hamilton", {"lat": -37, "lng": 145, "radius_km": 50}, "Hamilton, VIC", 50),
        ("near 6011", {"price_currency": "NZD"}, "Wellington", 250),
        ("near me", {"lat": -37, "lng": 145}, None, 250),
    ],
)
def test_place_phrase_sets_position(query, given_filters, expected_label, expected_radius_km):
    search = resolve_search(query, given_filters)

    assert (search.place_label, search.filters["radius_km"]) == (expected_label, expected_radius_km)


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("ute in 2830", "Dubbo, NSW"),
        ("ute near Dubbo, NSW 2830", "Dubbo, NSW"),
        ("near richmond 7025 ute", "Richmond, TAS"),
        ("ute near 3214 VIC", "Corio, VIC"),
        ("ute young 2594", "Young, NSW"),
        ("ute Dubbo NSW 2830", "Dubbo, NSW"),
        ("ute dandenong south victoria 3175", "Dandenong South, VIC"),
    ],
)
def test_postcode_is_read_as_part_of_place(query, expected_label):
    search = resolve_search(query, {})

    assert (search.place_label, search.filters.get("keywords")) == (expected_label, None)


@pytest.mark.parametrize("query", ["actros 2644", "dubbo 3175", "pump rated at 3000"])
def test_other_number_that_is_also_a_postcode_stays_keyword(query):
    assert resolve_search(query, {}).filters["keywords"].endswith(query[-4:])


def test_tighter_of_phrase_and_given_bound_applies():
    given_filters = {"price_max": "90000.00", "year_min": 2010}

    filters = resolve_search("under 150k from 2018", given_filters).filters

    assert filters == {"price_max": "90000.00", "year_min": 2018}


FRAGMENTS = [
    *("under", "over", "near", "in", "within", "of", "between", "and", "or", "me", "from", "-"),
    *("150k", "2018", "$", "0", "0.5k", "99999999999999999999", "km", "5000km", "hp", ",", ":"),
    *("kenworth", "t909", "tipper", "truck", "trailer", "ranger", "6x4", "nsw", "dubbo", "new"),
    *("'", "\\", "&", "|", "!", "<->", "%", "%s", "İ", "ſ", "K", "²", "٣", "x" * 150),
]


@settings(
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=300,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    st.lists(st.sampled_from(FRAGMENTS), max_size=7),
    st.sampled_from([" ", ""]),
    st.sampled_from([{}, {"category": ["parts"]}]),
)
def test_any_query_resolves_to_filters_that_can_be_saved_and_run(
    fragments, separator, given_filters
):
    filters = resolve_search(separator.join(fragments)[:200], given_filters).filters

    assert validate_filters(filters) == filters
    assert filter_listings(filters).count() == 0
