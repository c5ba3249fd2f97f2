from functools import partial

import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.alerts.models import MatchBatch, SavedSearch
from haulyard.alerts.tests.factories import MatchBatchFactory, SavedSearchFactory
from haulyard.core.tests.helpers import get_errors, get_result_ids, run_concurrently
from haulyard.listings.tests.factories import ListingFactory

URL = "/api/v1/me/saved-searches"
DUBBO = {"lat": -32.2536, "lng": 148.6149}


@pytest.fixture
def buyer(db):
    return UserFactory()


@pytest.fixture
def buyer_client(create_client, buyer):
    return create_client(buyer)


def test_query_is_saved_parsed_and_corrected(buyer_client):
    search = buyer_client.post(URL, {"query": "kenwoth prime mover under 150k"}).json()

    assert search["query"].lower() == "kenworth prime mover under 150k"
    assert search["filters"] == {
        "make": ["Kenworth"],
        "subcategory": ["prime_mover"],
        "price_max": "150000.00",
    }


@pytest.mark.parametrize(
    ("filters", "expected_name"),
    [
        ({"make": ["Kenworth"], "subcategory": ["prime_mover"]}, "Kenworth prime movers"),
        ({"make_model": ["Volvo:FH16"], "region": ["VIC"]}, "Volvo FH16 in VIC"),
        ({"category": ["trailers"], "radius_km": 100, **DUBBO}, "Trailers near Dubbo"),
        ({"category": ["parts"], "fits_make": ["Mack"], "keywords": "turbo"}, "Mack turbo parts"),
        ({}, "Trucks and trailers"),
        ({"keywords": "x" * 200}, "X" + "x" * 58 + "…"),
    ],
)
def test_name_is_suggested_from_the_filters(buyer_client, filters, expected_name):
    assert buyer_client.post(URL, {"filters": filters}).json()["name"] == expected_name


@pytest.mark.parametrize(
    ("first_body", "second_body"),
    [
        ({"filters": {"make": ["Volvo", "Mack"]}}, {"filters": {"make": ["mack", "Volvo"]}}),
        ({"query": "kenworth"}, {"filters": {"make": ["Kenworth"]}}),
        ({"filters": {}}, {"filters": {"price_currency": "NZD", **DUBBO}}),
        (
            {"filters": {"radius_km": 50, **DUBBO}},
            {"filters": {"radius_km": 50, "lat": -32.2537, "lng": 148.6148}},
        ),
    ],
)
def test_same_search_is_not_saved_twice(buyer_client, first_body, second_body):
    first_response = buyer_client.post(URL, first_body)
    second_response = buyer_client.post(URL, second_body)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json()["id"] == first_response.json()["id"]


def test_price_label_marks_only_a_foreign_currency(create_client):
    client = create_client(UserFactory(time_zone="Pacific/Auckland"))

    searches = [
        client.post(URL, {"filters": {"price_max": 90_000, "price_currency": currency}}).json()
        for currency in ("NZD", "AUD")
    ]

    assert [search["filter_labels"] for search in searches] == [
        ["Up to $90,000"],
        ["Up to A$90,000"],
    ]


def test_invalid_filter_is_named(buyer_client):
    response = buyer_client.post(URL, {"filters": {"radius_km": 100}})

    assert list(get_errors(response)) == ["filters.radius_km"]


def test_id_of_another_users_search_is_refused(buyer_client):
    assert buyer_client.post(URL, {"id": SavedSearchFactory().id}).status_code == 409


def test_26th_search_is_refused(buyer, buyer_client):
    SavedSearchFactory.create_batch(25, user=buyer)

    response = buyer_client.post(URL, {"query": "volvo"})

    assert get_errors(response) == {None: "You can save up to 25 searches. Delete one first."}


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_stop_at_the_limit(buyer, create_client):
    SavedSearchFactory.create_batch(24, user=buyer)

    responses = run_concurrently(
        [
            partial(create_client(buyer).post, URL, {"filters": {"year_min": year}})
            for year in range(2010, 2016)
        ]
    )

    assert sorted(response.status_code for response in responses) == [201] + [400] * 5


def test_list_has_own_searches_at_a_constant_query_count(
    buyer, buyer_client, django_assert_max_num_queries
):
    batches = MatchBatchFactory.create_batch(10, saved_search__user=buyer)
    SavedSearchFactory()
    buyer_client.get(URL)

    with django_assert_max_num_queries(5):
        response = buyer_client.get(URL)

    assert get_result_ids(response) == [str(batch.saved_search_id) for batch in reversed(batches)]


def test_patch_changes_only_the_given_fields(buyer, buyer_client):
    search = SavedSearchFactory(user=buyer)

    buyer_client.patch(f"{URL}/{search.id}", {"name": "Next truck", "instant_push": False})

    search.refresh_from_db()
    assert (search.name, search.instant_push, search.weekly_digest) == ("Next truck", False, True)


def test_blank_name_is_refused(buyer, buyer_client):
    response = buyer_client.patch(f"{URL}/{SavedSearchFactory(user=buyer).id}", {"name": " "})

    assert get_errors(response) == {"name": "Enter a name."}


def test_delete_removes_the_search(buyer, buyer_client):
    search = MatchBatchFactory(saved_search__user=buyer).saved_search

    buyer_client.delete(f"{URL}/{search.id}")

    assert get_result_ids(buyer_client.get(URL)) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("patch", ""), ("delete", ""), ("post", "/mark-viewed")]
)
def test_another_users_search_is_not_found(buyer_client, method, suffix):
    response = getattr(buyer_client, method)(f"{URL}/{SavedSearchFactory().id}{suffix}")

    assert response.status_code == 404


def test_new_match_count_leaves_out_sold_listings(buyer, buyer_client):
    listings = [ListingFactory(), ListingFactory(), ListingFactory(status="sold")]
    MatchBatchFactory(saved_search__user=buyer, listing_ids=[listing.id for listing in listings])

    assert buyer_client.get(URL).json()["results"][0]["new_match_count"] == 2


def test_viewing_resets_the_new_match_count(buyer, buyer_client):
    search = MatchBatchFactory(saved_search__user=buyer).saved_search

    buyer_client.post(f"{URL}/{search.id}/mark-viewed")

    assert buyer_client.get(f"{URL}/{search.id}").json()["new_match_count"] == 0


def test_deleting_an_account_deletes_its_searches_and_matches(buyer, buyer_client):
    MatchBatchFactory(saved_search__user=buyer)
    other_batch = MatchBatchFactory()

    buyer_client.delete("/api/v1/me")

    assert list(SavedSearch.objects.all()) == [other_batch.saved_search]
    assert list(MatchBatch.objects.all()) == [other_batch]
