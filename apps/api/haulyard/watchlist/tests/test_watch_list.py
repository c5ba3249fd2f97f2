import uuid
from unittest import mock

import pytest
from channels_redis.core import RedisChannelLayer
from django.db import connection
from django.test.utils import CaptureQueriesContext

from haulyard.accounts.models import DeviceSession, SellerBlock
from haulyard.accounts.tests.factories import UserFactory
from haulyard.accounts.tests.helpers import create_authenticated_client
from haulyard.core.tests.helpers import get_errors, run_concurrently
from haulyard.listings.tests.factories import ListingFactory
from haulyard.watchlist import services
from haulyard.watchlist.models import WatchItem
from haulyard.watchlist.tests.factories import WatchItemFactory
from haulyard.watchlist.tests.helpers import edit_listing

pytestmark = pytest.mark.django_db


def put_watch(user, listing_id, **body):
    return create_authenticated_client(user).put(f"/api/v1/me/watchlist/{listing_id}", body)


def delete_watch(user, listing_id):
    return create_authenticated_client(user).delete(f"/api/v1/me/watchlist/{listing_id}")


def list_items(user):
    return create_authenticated_client(user).get("/api/v1/me/watchlist").json()["results"]


def test_guest_cannot_read_or_change_a_watch_list(guest_client):
    assert guest_client.get("/api/v1/me/watchlist").status_code == 401
    assert guest_client.put(f"/api/v1/me/watchlist/{ListingFactory().id}").status_code == 401


def test_list_is_newest_first():
    user, listings = UserFactory(), ListingFactory.create_batch(2)
    for listing in listings:
        put_watch(user, listing.id)

    listed_ids = [item["listing"]["id"] for item in list_items(user)]

    assert listed_ids == [str(listing.id) for listing in reversed(listings)]


@pytest.mark.parametrize("send_request", [put_watch, delete_watch])
def test_change_is_not_published_to_the_device_that_made_it(send_request):
    user, listing = UserFactory(), ListingFactory()

    with mock.patch.object(RedisChannelLayer, "group_send") as group_send:
        send_request(user, listing.id)

    _group_name, message = group_send.call_args.args
    assert message["excluded_session_id"] == str(DeviceSession.objects.get(user=user).id)


@pytest.mark.parametrize("path", ["/api/v1/me/watchlist", "/api/v1/me/watchlist/details"])
def test_response_is_compressed_for_client_that_accepts_gzip(path):
    item = WatchItemFactory()

    response = create_authenticated_client(item.user).get(
        path, {"listing_id": item.listing_id}, headers={"Accept-Encoding": "gzip"}
    )

    assert response.headers["Content-Encoding"] == "gzip"


def test_watching_twice_keeps_the_first_price():
    user, listing = UserFactory(), ListingFactory(price=100_000)
    put_watch(user, listing.id)
    edit_listing(listing, price="90000")

    put_watch(user, listing.id, price_at_add="90000")

    assert [item["price_at_add"] for item in list_items(user)] == ["100000.00"]


def test_watch_records_the_price_and_time_that_the_app_sends():
    listing = ListingFactory(price=90_000)

    item = put_watch(
        UserFactory(), listing.id, price_at_add="100000", added_at="2026-05-01T00:00:00Z"
    ).json()

    assert (item["price_change"], item["added_at"]) == ("dropped", "2026-05-01T00:00:00Z")


def test_watch_rejects_negative_price():
    response = put_watch(UserFactory(), ListingFactory().id, price_at_add="-1")

    assert list(get_errors(response)) == ["price_at_add"]


def test_draft_and_unknown_listings_cannot_be_watched():
    user = UserFactory()

    assert put_watch(user, ListingFactory(status="draft").id).status_code == 404
    assert put_watch(user, uuid.uuid4()).status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_price_change"),
    [
        ({"price": "90000"}, "dropped"),
        ({"price": "110000"}, "changed"),
        ({"poa": True}, "changed"),
        ({"price": "90000", "currency": "NZD"}, "changed"),
        ({"description": "New tyres"}, "unchanged"),
    ],
)
def test_price_change_after_edit_of_listing_at_100000(changes, expected_price_change):
    item = WatchItemFactory(listing__price=100_000)

    edit_listing(item.listing, **changes)

    assert list_items(item.user)[0]["price_change"] == expected_price_change


def test_poa_listing_that_gains_a_price_is_not_a_drop():
    item = WatchItemFactory(listing__poa=True)

    edit_listing(item.listing, price="90000")

    assert list_items(item.user)[0]["price_change"] == "changed"


@pytest.mark.parametrize("status", ["sold", "removed"])
def test_unavailable_listing_stays_with_its_status(status):
    item = WatchItemFactory(listing__status=status)

    assert list_items(item.user)[0]["listing"]["status"] == status


def test_blocked_sellers_listing_is_hidden_only_from_the_blocker():
    item = WatchItemFactory()
    other_item = WatchItemFactory(listing=item.listing)

    SellerBlock.objects.create(blocker=item.user, seller=item.listing.seller)

    assert (len(list_items(item.user)), len(list_items(other_item.user))) == (0, 1)


def test_unblocking_a_seller_shows_their_watched_listing_again():
    item = WatchItemFactory()
    client = create_authenticated_client(item.user)
    block = client.post("/api/v1/me/blocked-sellers", {"seller_id": item.listing.seller_id}).json()

    client.delete(f"/api/v1/me/blocked-sellers/{block['id']}")

    assert len(list_items(item.user)) == 1


def test_blocked_sellers_listing_cannot_be_watched():
    user, listing = UserFactory(), ListingFactory()
    SellerBlock.objects.create(blocker=user, seller=listing.seller)

    response = put_watch(user, listing.id)

    assert (response.status_code, response.json()["errors"][0]["code"]) == (409, "seller_blocked")


def test_repeated_delete_succeeds():
    item = WatchItemFactory()

    responses = [delete_watch(item.user, item.listing_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_items(item.user) == []


def test_user_cannot_read_or_remove_another_users_item():
    item, other_user = WatchItemFactory(), UserFactory()

    delete_watch(other_user, item.listing_id)

    assert list_items(other_user) == []
    assert len(list_items(item.user)) == 1


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_concurrent_requests(monkeypatch):
    monkeypatch.setattr(services, "MAX_WATCH_ITEM_COUNT", 2)
    user, listings = UserFactory(), ListingFactory.create_batch(4)

    responses = run_concurrently(
        [lambda listing=listing: put_watch(user, listing.id) for listing in listings]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409]


def test_list_query_count_is_constant(django_assert_num_queries):
    user = UserFactory()
    WatchItemFactory.create_batch(5, user=user)
    client = create_authenticated_client(user)

    # The session, the count and the page.
    with django_assert_num_queries(3):
        client.get("/api/v1/me/watchlist")


def test_user_can_watch_more_than_200_listings():
    user = UserFactory()
    WatchItemFactory.create_batch(200, user=user, listing__seller=UserFactory())

    put_watch(user, ListingFactory().id)

    assert len(list_items(user)) == 201


def get_details(user, listing_ids):
    client = create_authenticated_client(user)
    return client.get("/api/v1/me/watchlist/details", {"listing_id": listing_ids})


@pytest.mark.parametrize("status", ["active", "removed"])
def test_watched_detail_equals_the_public_detail(status):
    item = WatchItemFactory(listing__status=status, listing__description="Rebuilt engine")
    public_response = create_authenticated_client(item.user).get(
        f"/api/v1/listings/{item.listing_id}"
    )

    assert get_details(item.user, [item.listing_id]).json() == {"results": [public_response.json()]}


def test_watched_details_omit_a_listing_that_the_user_does_not_watch():
    assert get_details(UserFactory(), [WatchItemFactory().listing_id]).json() == {"results": []}


def test_watched_details_query_count_does_not_depend_on_rows(django_assert_num_queries):
    user = UserFactory()
    listing_ids = [item.listing_id for item in WatchItemFactory.create_batch(5, user=user)]
    get_details(user, listing_ids[:1])  # Loads the catalog, which the process then keeps.
    with CaptureQueriesContext(connection) as queries:
        get_details(user, listing_ids[:1])

    with django_assert_num_queries(len(queries)):
        get_details(user, listing_ids)


def test_watched_details_refuse_more_than_50_ids():
    assert get_details(UserFactory(), [uuid.uuid4() for _ in range(51)]).status_code == 400


def test_account_deletion_deletes_only_its_own_watch_items():
    item, other_item = WatchItemFactory.create_batch(2)

    create_authenticated_client(item.user).delete("/api/v1/me")

    assert list(WatchItem.objects.all()) == [other_item]
