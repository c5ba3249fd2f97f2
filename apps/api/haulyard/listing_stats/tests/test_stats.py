from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import run_concurrently
from haulyard.enquiries.tests.factories import EnquiryFactory
from haulyard.listings.tests.factories import ListingFactory

NO_STATS = {"view_count": 0, "call_count": 0, "enquiry_count": 0, "watcher_count": 0}


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def seller_client(create_client, listing):
    return create_client(listing.seller)


def post_activity(client, listing, kind, **headers):
    return client.post(f"/api/v1/listings/{listing.id}/activity", {"kind": kind}, **headers)


def create_one_of_each(create_client, listing):
    buyer_client = create_client(UserFactory())
    post_activity(buyer_client, listing, "view")
    post_activity(buyer_client, listing, "call")
    buyer_client.put(f"/api/v1/me/watchlist/{listing.id}")
    EnquiryFactory(listing=listing)


def get_listing_stats(client, listing):
    return client.get(f"/api/v1/me/listings/{listing.id}").json()["stats"]


def get_recent_stats(client):
    return client.get("/api/v1/me/listing-stats").json()


def test_each_row_of_my_listings_has_its_own_figures(create_client, seller_client, listing):
    ListingFactory(seller=listing.seller)
    create_one_of_each(create_client, listing)
    create_one_of_each(create_client, listing)

    rows = seller_client.get("/api/v1/me/listings").json()["results"]

    assert [row["stats"] for row in rows] == [NO_STATS, dict.fromkeys(NO_STATS, 2)]


def test_recent_totals_cover_only_the_sellers_listings(create_client, seller_client, listing):
    for subject in (listing, ListingFactory(seller=listing.seller), ListingFactory()):
        create_one_of_each(create_client, subject)

    assert get_recent_stats(seller_client) == dict.fromkeys(NO_STATS, 2)


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_recent_totals_cover_30_days(
    create_client, seller_client, listing, age_days, expected_count
):
    with time_machine.travel(timezone.now() - timedelta(days=age_days)):
        create_one_of_each(create_client, listing)

    assert get_recent_stats(seller_client) == dict.fromkeys(NO_STATS, expected_count)


@pytest.mark.parametrize("kind", ["view", "call"])
def test_sellers_own_activity_does_not_count(seller_client, listing, kind):
    post_activity(seller_client, listing, kind)

    assert get_listing_stats(seller_client, listing) == NO_STATS


def test_returning_guest_is_counted_once(guest_client, seller_client, listing):
    for address in ("127.0.0.1", "127.0.0.1", "127.0.0.2"):
        post_activity(guest_client, listing, "view", REMOTE_ADDR=address)

    assert get_listing_stats(seller_client, listing)["view_count"] == 2


def test_draft_is_not_found(guest_client):
    assert post_activity(guest_client, ListingFactory(status="draft"), "view").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_views_all_count(create_client, seller_client, listing):
    clients = [create_client(UserFactory()) for _ in range(4)]

    run_concurrently(
        [lambda client=client: post_activity(client, listing, "view") for client in clients]
    )

    assert get_listing_stats(seller_client, listing)["view_count"] == 4
