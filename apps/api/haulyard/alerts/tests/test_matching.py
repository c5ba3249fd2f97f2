import random
from decimal import Decimal

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.alerts.candidates import select_candidates
from haulyard.alerts.matching import ListingMatcher, record_matches
from haulyard.alerts.models import MatchBatch
from haulyard.alerts.tests.factories import SavedSearchFactory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import SearchFiltersSerializer, validate_filters

pytestmark = pytest.mark.django_db

DUBBO = {"lat": -32.24, "lng": 148.6}
PRODUCTS = [
    ("trucks", "prime_mover", "Kenworth", "T909"),
    ("trucks", "prime_mover", "Kenworth", "K200"),
    ("trucks", "prime_mover", "Volvo", "FH16"),
    ("trucks", "tipper", "Isuzu", "NPR"),
    ("trailers", "", "Vawdrey", "VB-S3"),
    ("parts", "", "Holset", "Turbocharger"),
]
LOCATIONS = [
    {"country": "AU", "region": "NSW", **DUBBO},
    {"country": "AU", "region": "NSW", "lat": -33.28, "lng": 149.1},
    {"country": "NZ", "region": "Waikato", "lat": -37.79, "lng": 175.28},
]


def build_filter_options(dealer_id):
    return [
        {"keywords": "sleeper"},
        {"keywords": "kenworth"},
        {"category": ["trucks"]},
        {"category": ["trailers", "trucks"]},
        {"category": ["parts"]},
        {"category": ["parts"], "keywords": "hx-55"},
        {"category": ["parts"], "part_number": "x55"},
        {"category": ["parts"], "fits_make": ["Kenworth"]},
        {"subcategory": ["prime_mover", "tipper"]},
        {"make": ["Isuzu", "Volvo"]},
        {"make_model": ["Kenworth:T909"]},
        {"make": ["Volvo"], "make_model": ["Kenworth:K200"]},
        {"model": ["t 909", "NPR"]},
        {"condition": ["new"]},
        {"country": ["NZ"]},
        {"region": ["NSW"]},
        {"axle_configuration": ["6x4"]},
        {"transmission": ["automatic"]},
        {"seller_type": ["private"]},
        {"dealer_id": dealer_id},
        {"price_min": 100_000},
        {"price_max": 100_000},
        {"price_min": 55_000, "price_max": 105_000, "price_currency": "NZD"},
        {"year_min": 2015},
        {"year_max": 2015},
        {"odometer_km_min": 100_000, "odometer_km_max": 500_000},
        {"gvm_kg_min": 4000, "gvm_kg_max": 5000},
        {"power_hp_min": 500, "power_hp_max": 700},
        {"radius_km": 100, **DUBBO},
        {"radius_km": 250, **DUBBO},
        {"south": -34, "west": 149, "north": -33, "east": 150},
    ]


def create_random_listing(generator, sellers):
    category, subcategory, make, model = generator.choice(PRODUCTS)
    price = generator.choice([None, Decimal(50_000), Decimal(100_000), Decimal(300_000)])
    return ListingFactory(
        seller=generator.choice(sellers),
        category=category,
        subcategory=subcategory,
        make=make,
        model=model,
        price=price,
        poa=price is None,
        currency=generator.choice(["AUD", "NZD"]),
        condition=generator.choice(["new", "used"]),
        year=generator.choice([None, 2010, 2015, 2020]),
        odometer_km=generator.choice([None, 200_000, 900_000]),
        gvm_kg=generator.choice([4500, 26_000]),
        power_hp=generator.choice([150, 600]),
        axle_configuration=generator.choice(["4x2", "6x4"]),
        transmission=generator.choice(["", "automatic"]),
        description=generator.choice(["", "50 inch sleeper"]),
        part_number=generator.choice(["HX55", "GT42"]) if category == "parts" else "",
        fits_makes=[generator.choice(["Kenworth", "Mack"])] if category == "parts" else [],
        **generator.choice(LOCATIONS),
    )


def test_filter_options_cover_every_search_filter():
    covered_names = {name for option in build_filter_options(None) for name in option}

    assert covered_names == set(SearchFiltersSerializer().fields)


def test_recorded_matches_equal_each_searchs_results():
    generator = random.Random(1)
    sellers = [DealerUserFactory(), DealerUserFactory(), UserFactory()]
    listings = [create_random_listing(generator, sellers) for _ in range(60)]
    options = build_filter_options(sellers[0].dealer_id)
    combinations = [
        generator.choice(options) | generator.choice(options) | generator.choice(options)
        for _ in range(200)
    ]
    user = UserFactory()
    searches = [
        SavedSearchFactory(user=user, filters=validate_filters(filters))
        for filters in [{}, *options, *combinations]
    ]

    # Small batches, so that one listing's candidate keys do not cover for another's.
    for start in range(0, len(listings), 3):
        record_matches({listing.id for listing in listings[start : start + 3]})

    for search in searches:
        recorded_ids = {
            listing_id for batch in search.match_batches.all() for listing_id in batch.listing_ids
        }
        expected_ids = {listing.id for listing in filter_listings(search.filters)}
        assert recorded_ids == expected_ids, search.filters


@pytest.mark.parametrize(
    "filters",
    [
        {"make": ["Volvo"]},
        {"make_model": ["Kenworth:K200"]},
        {"make": ["Kenworth"], "subcategory": ["tipper"]},
        {"category": ["parts"]},
    ],
)
def test_search_for_another_make_or_type_is_not_a_candidate(filters):
    SavedSearchFactory(filters=filters)

    assert not select_candidates([ListingFactory()]).exists()


def test_many_listings_and_searches_take_few_queries_and_one_row_per_search(
    django_assert_max_num_queries,
):
    SavedSearchFactory.create_batch(30)
    listings = ListingFactory.create_batch(30, seller=DealerUserFactory())

    with django_assert_max_num_queries(6):
        record_matches({listing.id for listing in listings})

    assert [len(batch.listing_ids) for batch in MatchBatch.objects.all()] == [30] * 30


def test_hundreds_of_price_limits_are_decided_by_a_few_queries(django_assert_max_num_queries):
    listings = [ListingFactory(price=Decimal(100_000)), ListingFactory(price=Decimal(200_000))]
    price_limits = random.Random(1).sample(range(0, 300_000, 1000), k=300)
    matcher = ListingMatcher(listings)

    with django_assert_max_num_queries(50):
        matches = [matcher.find_matches({"price_max": f"{limit}.00"}) for limit in price_limits]

    assert matches == [
        {listing for listing in listings if listing.price <= limit} for limit in price_limits
    ]
