from datetime import timedelta
from unittest import mock

import pytest
from celery import Task
from django.conf import settings
from django.db import connection
from django.test import TestCase
from django.utils import timezone
from kombu.exceptions import OperationalError

from haulyard import celery_app
from haulyard.accounts.models import SellerBlock
from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.alerts.tasks import send_due_alerts
from haulyard.alerts.tests.factories import MatchBatchFactory, SavedSearchFactory
from haulyard.core.tests.helpers import run_concurrently
from haulyard.listings.tests.factories import ListingFactory
from haulyard.notifications.tests.helpers import Device

ALERT_TASK_NAMES = [settings.LISTING_EVENT_TASK, send_due_alerts.name]


@pytest.fixture
def search(db):
    return SavedSearchFactory()


@pytest.fixture
def device(search):
    return Device(search.user)


@pytest.fixture
def seller(db):
    return DealerUserFactory()


@pytest.fixture
def publish_listing(create_client, seller):
    def publish_draft(**fields):
        listing = ListingFactory(**{"status": "draft", "seller": seller, **fields})
        response = create_client(listing.seller).post(f"/api/v1/me/listings/{listing.id}/publish")
        assert response.status_code == 200
        return listing

    return publish_draft


@pytest.fixture
def run_periodic_tasks(time_machine):
    """Return a function that moves the clock on and runs the tasks that beat would."""

    def run_tasks(*, minutes_later):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes_later))
        with TestCase.captureOnCommitCallbacks(execute=connection.in_atomic_block):
            for task_name in ALERT_TASK_NAMES:
                celery_app.tasks[settings.CELERY_BEAT_SCHEDULE[task_name]["task"]]()

    return run_tasks


def get_push_targets(device):
    return [
        (push["data"]["target_type"], push["data"]["target_id"]) for push in device.get_pushes()
    ]


def test_matching_listing_sends_one_push_that_opens_it(device, publish_listing):
    listing = publish_listing()

    (push,) = device.get_pushes()
    assert push["title"] == "New match: Kenworth prime movers"
    assert push["body"] == "2019 Kenworth T909 · $100,000 · Dubbo"
    assert get_push_targets(device) == [("listing", str(listing.id))]


def test_push_marks_a_foreign_currency(publish_listing):
    device = Device(SavedSearchFactory(user__time_zone="Pacific/Auckland").user)

    publish_listing(currency="AUD")

    assert device.get_pushes()[0]["body"] == "2019 Kenworth T909 · A$100,000 · Dubbo"


def test_other_listing_sends_nothing(device, publish_listing):
    publish_listing(make="Volvo", model="FH16")

    assert device.get_pushes() == []


def test_three_matches_in_an_hour_give_one_push_at_once_and_one_batch_after(
    search, device, publish_listing, run_periodic_tasks
):
    first_listing = publish_listing()
    publish_listing()
    publish_listing(model="K200")
    run_periodic_tasks(minutes_later=59)
    assert get_push_targets(device) == [("listing", str(first_listing.id))]

    run_periodic_tasks(minutes_later=1)
    run_periodic_tasks(minutes_later=60)

    assert get_push_targets(device)[1:] == [("saved_search", str(search.id))]
    assert device.get_pushes()[1]["title"] == "2 new matches: Kenworth prime movers"


def test_listing_sold_before_its_batch_sends_nothing(
    device, seller, create_client, publish_listing, run_periodic_tasks
):
    publish_listing()
    create_client(seller).post(f"/api/v1/me/listings/{publish_listing().id}/mark-sold")

    run_periodic_tasks(minutes_later=60)

    assert len(device.get_pushes()) == 1


def test_own_listing_sends_nothing(search, device, publish_listing):
    publish_listing(seller=search.user)

    assert device.get_pushes() == []


def test_blocked_sellers_listing_sends_nothing(search, device, seller, publish_listing):
    SellerBlock.objects.create(blocker=search.user, seller=seller)

    publish_listing()

    assert device.get_pushes() == []


def test_match_that_sends_nothing_does_not_delay_the_next(search, device, publish_listing):
    publish_listing(seller=search.user)

    listing = publish_listing()

    assert get_push_targets(device) == [("listing", str(listing.id))]


def test_edit_sends_nothing(device, seller, create_client):
    listing = ListingFactory(seller=seller)

    response = create_client(seller).patch(f"/api/v1/me/listings/{listing.id}", {"price": "90000"})

    assert response.status_code == 200
    assert device.get_pushes() == []


def test_listing_that_matches_two_of_a_users_searches_sends_one_push(
    search, device, publish_listing
):
    SavedSearchFactory(user=search.user, filters={"make": ["Kenworth"]})

    publish_listing()

    assert len(device.get_pushes()) == 1


def test_search_without_instant_push_only_counts_the_match(search, device, publish_listing):
    url = f"/api/v1/me/saved-searches/{search.id}"
    device.client.patch(url, {"instant_push": False})

    publish_listing()

    assert device.get_pushes() == []
    assert device.client.get(url).json()["new_match_count"] == 1


def test_switching_instant_push_off_drops_the_waiting_batch(search, device, run_periodic_tasks):
    MatchBatchFactory(saved_search=search, is_alert_pending=True)
    for instant_push in (False, True):
        device.client.patch(
            f"/api/v1/me/saved-searches/{search.id}", {"instant_push": instant_push}
        )

    run_periodic_tasks(minutes_later=60)

    assert device.get_pushes() == []


@pytest.mark.django_db(transaction=True)
def test_task_delivered_twice_and_to_several_workers_sends_once(search, device):
    MatchBatchFactory.create_batch(2, saved_search=search, is_alert_pending=True)

    run_concurrently([send_due_alerts] * 4)
    send_due_alerts()

    assert get_push_targets(device) == [("saved_search", str(search.id))]


@pytest.mark.django_db(transaction=True)
def test_listing_published_while_the_broker_is_down_alerts_after_it_returns(
    device, publish_listing, run_periodic_tasks
):
    with mock.patch.object(Task, "apply_async", side_effect=OperationalError("Connection refused")):
        listing = publish_listing()
    assert device.get_pushes() == []

    run_periodic_tasks(minutes_later=1)

    assert get_push_targets(device) == [("listing", str(listing.id))]
