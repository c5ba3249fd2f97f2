import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from haulyard.core.tests.helpers import get_result_ids
from haulyard.listings.tests.factories import ListingFactory

URL = "/api/v1/me/listings"


def test_list_holds_only_own_listings_that_were_not_deleted(dealer_client, dealer):
    listing = ListingFactory(seller=dealer)
    ListingFactory(seller=dealer, status="removed")
    ListingFactory()

    assert get_result_ids(dealer_client.get(URL)) == [str(listing.id)]


def test_list_shows_why_staff_removed_listing(dealer_client, dealer):
    ListingFactory(seller=dealer, status="removed", removal_reason="Misleading")

    assert dealer_client.get(URL).json()["results"][0]["removal_reason"] == "Misleading"


def test_list_filters_by_status(dealer_client, dealer):
    draft = ListingFactory(seller=dealer, status="draft")
    ListingFactory(seller=dealer)

    assert get_result_ids(dealer_client.get(URL, {"status": "draft"})) == [str(draft.id)]


@pytest.mark.parametrize("text", ["k104", "isuzu", "d-max", "2021 isuzu dmax"])
def test_search_matches_stock_number_make_and_model(dealer_client, dealer, text):
    expected = ListingFactory(
        seller=dealer, stock_number="K1042", make="Isuzu", model="D-MAX", year=2021
    )
    ListingFactory(seller=dealer)

    assert get_result_ids(dealer_client.get(URL, {"q": text})) == [str(expected.id)]


def test_counts_cover_each_status(dealer_client, dealer):
    for status in ["draft", "active", "active", "sold", "removed"]:
        ListingFactory(seller=dealer, status=status)

    counts = dealer_client.get(f"{URL}/counts").json()

    assert counts == {"all": 4, "draft": 1, "active": 2, "sold": 1, "removed": 0}


def test_query_count_does_not_depend_on_rows(dealer_client, dealer, django_assert_num_queries):
    ListingFactory(seller=dealer)
    with CaptureQueriesContext(connection) as queries:
        dealer_client.get(URL)
    expected_query_count = len(queries)
    ListingFactory.create_batch(5, seller=dealer)

    with django_assert_num_queries(expected_query_count):
        dealer_client.get(URL)


def test_deleting_a_staff_removed_listing_takes_it_off_the_list(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, status="removed", removal_reason="Misleading")

    dealer_client.delete(f"{URL}/{listing.id}")

    assert get_result_ids(dealer_client.get(URL)) == []


def test_deleting_a_staff_removed_listing_keeps_its_reason(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, status="removed", removal_reason="Misleading")

    dealer_client.delete(f"{URL}/{listing.id}")

    listing.refresh_from_db()
    assert listing.removal_reason == "Misleading"
