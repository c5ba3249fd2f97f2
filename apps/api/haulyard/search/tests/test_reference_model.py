"""Random searches over a random stock, compared with a plain Python reference."""

import math
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from random import Random

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.search import results
from haulyard.search.choices import ListingSort

pytestmark = pytest.mark.django_db

SEARCH_COUNT = 40
AUD_PER_UNIT = {"AUD": Decimal(1), "NZD": Decimal("0.9"), "USD": Decimal("1.5")}
PRODUCTS = [
    ("Kenworth", "T610", "prime_mover"),
    ("Kenworth", "T610SAR", "tipper"),
    ("Volvo", "FM", "prime_mover"),
    ("Hino", "FM", "tipper"),
    ("Backyard", "Special", "box_trailer"),
    ("Toyota", "HiLux", "ute"),
]
PLACES = [
    ("AU", "NSW", -32.25, 148.6),
    ("AU", "NSW", -33.87, 151.2),
    ("AU", "WA", -31.95, 115.86),
    ("NZ", "Wellington", -41.29, 174.78),
    ("NZ", "Chatham Islands", -43.95, -176.56),
]
VALUES_BY_FILTER = {
    "category": ["trucks", "trailers", "light_commercial"],
    "subcategory": ["prime_mover", "tipper", "ute"],
    "make": ["Kenworth", "Volvo", "Backyard"],
    "make_model": ["Kenworth:T610", "Hino:FM"],
    "model": ["FM", "T610"],
    "condition": ["new", "used"],
    "country": ["AU", "NZ"],
    "region": ["NSW", "WA", "Wellington"],
    "axle_configuration": ["4x2", "6x4"],
    "transmission": ["automatic", "automated_manual"],
    "seller_type": ["dealer", "private"],
}
VALUES_BY_RANGE = {
    "price": [45_000, 50_000, 90_000, 150_000],
    "year": [2010, 2015, 2020],
    "odometer_km": [0, 100_000, 500_000],
    "gvm_kg": [4_500, 26_000],
    "power_hp": [150, 600],
}
FACET_SELECTIONS = {
    "subcategories": ["subcategory"],
    "makes": ["make", "make_model", "model"],
    "models": ["make_model", "make", "model"],
    "conditions": ["condition"],
    "regions": ["region"],
}


@pytest.fixture
def random(request):
    return Random(request.param)


@pytest.fixture
def stock(create_listing, random):
    sellers = [DealerUserFactory(), UserFactory()]
    listings = []
    for _ in range(120):
        country, region, lat, lng = random.choice(PLACES)
        spread_degrees = random.choice([0, 0.1, 1])
        values = {name: random.choice([None, *values]) for name, values in VALUES_BY_RANGE.items()}
        listings.append(
            create_listing(
                *random.choice(PRODUCTS),
                **values,
                poa=values["price"] is None,
                seller=random.choice(sellers),
                status=random.choice(["active"] * 6 + ["sold"]),
                published_at=datetime(2026, 1, 1, tzinfo=UTC) + timedelta(random.randrange(9)),
                currency=random.choice(list(AUD_PER_UNIT)),
                country=country,
                region=region,
                lat=lat + random.uniform(-1, 1) * spread_degrees,
                lng=lng + random.uniform(-1, 1) * spread_degrees,
                **{
                    name: random.choice(VALUES_BY_FILTER[name])
                    for name in ("condition", "axle_configuration", "transmission")
                },
            )
        )
    return listings


def generate_filters(random):
    _, _, lat, lng = random.choice(PLACES)
    options = {
        **{
            name: random.sample(values, random.randint(1, 2))
            for name, values in VALUES_BY_FILTER.items()
        },
        **{
            f"{name}_{bound}": random.choice(values)
            for name, values in VALUES_BY_RANGE.items()
            for bound in ("min", "max")
        },
        "radius_km": random.choice([25, 100, 500, 900]),
    }
    chosen_filters = dict(random.sample(list(options.items()), random.randint(0, 4)))
    return chosen_filters | {
        "lat": lat,
        "lng": lng,
        "price_currency": random.choice(list(AUD_PER_UNIT)),
    }


def calculate_reference_distance_km(listing, filters):
    """Measures the chord between unit vectors, which shares no step with the haversine."""
    vectors = [
        (math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat))
        for position in [(listing.lat, listing.lng), (filters["lat"], filters["lng"])]
        for lat, lng in [map(math.radians, position)]
    ]
    return 2 * 6371.0088 * math.asin(math.dist(*vectors) / 2)


def get_range_value(listing, name, currency="AUD"):
    if name == "price" and listing.price is not None:
        return listing.price * AUD_PER_UNIT[listing.currency] / AUD_PER_UNIT[currency]
    return getattr(listing, name)


def is_match(listing, filters):
    for name in VALUES_BY_FILTER.keys() - {"make", "make_model"}:
        if name in filters and getattr(listing, name) not in filters[name]:
            return False
    names = filters.get("make", []) + filters.get("make_model", [])
    if names and not {listing.make, f"{listing.make}:{listing.model}"} & set(names):
        return False
    for name in VALUES_BY_RANGE:
        lower, upper = filters.get(f"{name}_min"), filters.get(f"{name}_max")
        value = get_range_value(listing, name, filters["price_currency"])
        if lower is not None and (value is None or value < lower):
            return False
        if upper is not None and (value is None or value > upper):
            return False
    is_near = calculate_reference_distance_km(listing, filters) <= filters.get(
        "radius_km", math.inf
    )
    return is_near and listing.status == "active"


def build_sort_key(listing, sort, filters):
    price = get_range_value(listing, "price")
    value = {
        "newest": -listing.published_at.timestamp(),
        "price_asc": price,
        "price_desc": price and -price,
        "year": listing.year and -listing.year,
        "distance": calculate_reference_distance_km(listing, filters),
    }[sort]
    tie_breaker = -listing.published_at.timestamp() if sort == "year" else 0
    return value is None, value or 0, tie_breaker, listing.id


def fetch_all_results(get_json, **parameters):
    page_count = math.ceil(get_json("listings", **parameters)["count"] / 20)
    pages = [get_json("listings", page=index + 1, **parameters) for index in range(page_count)]
    return [result for page in pages for result in page["results"]]


@pytest.mark.parametrize("random", [1, 2, 3], indirect=True)
def test_results_equal_reference(get_json, stock, random, monkeypatch):
    # This stock is too small to reach the widening circles otherwise.
    monkeypatch.setattr(results, "MAX_DIRECT_SORT_COUNT", 10)
    for _ in range(SEARCH_COUNT):
        filters, sort = generate_filters(random), random.choice(ListingSort.values)
        expected_listings = sorted(
            (listing for listing in stock if is_match(listing, filters)),
            key=lambda listing: build_sort_key(listing, sort, filters),
        )

        actual_results = fetch_all_results(get_json, sort=sort, **filters)

        assert [(result["id"], result["distance_km"]) for result in actual_results] == [
            (str(item.id), pytest.approx(calculate_reference_distance_km(item, filters), abs=0.006))
            for item in expected_listings
        ], (filters, sort)


@pytest.mark.parametrize("random", [4, 5], indirect=True)
def test_each_facet_count_equals_its_results(get_json, stock, random):
    for _ in range(SEARCH_COUNT):
        filters = generate_filters(random)

        facets = get_json("listings/facets", **filters)

        assert facets["count"] == sum(is_match(listing, filters) for listing in stock), filters
        for facet_name, selection_names in FACET_SELECTIONS.items():
            other_filters = {name: filters[name] for name in filters.keys() - selection_names}
            for item in facets[facet_name]:
                chosen_filters = other_filters | {selection_names[0]: [item["value"]]}
                expected_count = sum(is_match(listing, chosen_filters) for listing in stock)
                assert item["count"] == expected_count, (filters, item)


def test_facets_list_other_makes_and_models_of_selected_make(create_listing, get_json):
    for make, model in [("Kenworth", "T909"), ("Kenworth", "K200"), ("Volvo", "FH")]:
        create_listing(make, model)

    facets = get_json("listings/facets", make_model="Kenworth:T909")

    assert [(item["value"], item["count"]) for item in facets["makes"]] == [
        ("Kenworth", 2),
        ("Volvo", 1),
    ]
    assert [item["value"] for item in facets["models"]] == ["Kenworth:K200", "Kenworth:T909"]
