from unittest import mock

import pytest
from channels_redis.core import RedisChannelLayer

from haulyard.accounts.models import SellerBlock
from haulyard.accounts.tests.helpers import create_authenticated_client
from haulyard.core.realtime import get_user_group_name
from haulyard.watchlist.tests.factories import WatchItemFactory
from haulyard.watchlist.tests.helpers import edit_listing

pytestmark = pytest.mark.django_db


@pytest.fixture
def item():
    return WatchItemFactory(listing__price=100_000)


def get_notification_bodies(user):
    return list(user.notifications.order_by("created_at").values_list("body", flat=True))


def test_price_drop_notifies_the_watcher(item):
    edit_listing(item.listing, price="90000")

    notification = item.user.notifications.get()
    assert notification.title == "Price drop: 2019 Kenworth T909"
    assert notification.body == "Now $90,000, down from $100,000."
    assert notification.target_id == item.listing_id


@pytest.mark.parametrize(
    "changes", [{"price": "110000"}, {"poa": True}, {"price": "90000", "currency": "NZD"}]
)
def test_other_price_changes_notify_nobody(item, changes):
    edit_listing(item.listing, **changes)

    assert get_notification_bodies(item.user) == []


def test_price_drop_marks_a_foreign_currency():
    item = WatchItemFactory(user__time_zone="Pacific/Auckland", listing__currency="AUD")

    edit_listing(item.listing, price="90000")

    assert get_notification_bodies(item.user) == ["Now A$90,000, down from A$100,000."]


def test_drop_that_stays_above_the_first_price_notifies_nobody(item):
    for price in ["120000", "110000"]:
        edit_listing(item.listing, price=price)

    assert get_notification_bodies(item.user) == []


def test_each_low_price_is_announced_once(item):
    for price in ["90000", "100000", "90000", "80000"]:
        edit_listing(item.listing, price=price)

    assert get_notification_bodies(item.user) == [
        "Now $90,000, down from $100,000.",
        "Now $80,000, down from $90,000.",
    ]


def test_price_drop_respects_the_notification_setting():
    item = WatchItemFactory(user__notify_price_drops=False)

    edit_listing(item.listing, price="90000")

    assert get_notification_bodies(item.user) == []


def test_blocked_sellers_price_drop_reaches_only_other_watchers(item):
    SellerBlock.objects.create(blocker=item.user, seller=item.listing.seller)
    other_item = WatchItemFactory(listing=item.listing)

    edit_listing(item.listing, price="90000")

    assert get_notification_bodies(item.user) == []
    assert len(get_notification_bodies(other_item.user)) == 1


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("patch", "", {"price": "110000"}),
        ("patch", "", {"description": "New tyres"}),
        ("post", "/mark-sold", {}),
        ("delete", "", {}),
    ],
)
def test_sellers_change_is_published_to_the_watcher(item, method, path_suffix, body):
    send_request = getattr(create_authenticated_client(item.listing.seller), method)

    with mock.patch.object(RedisChannelLayer, "group_send") as group_send:
        send_request(f"/api/v1/me/listings/{item.listing_id}{path_suffix}", body)

    group_send.assert_any_call(
        get_user_group_name(item.user_id), {"type": "topic.changed", "topic": "watchlist"}
    )
