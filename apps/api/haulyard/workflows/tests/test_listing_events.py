from unittest import mock

import pytest
from celery.canvas import Signature
from django.conf import settings
from kombu.exceptions import OperationalError

from haulyard import celery_app
from haulyard.listings.choices import ListingEventKind
from haulyard.listings.models import ListingEvent
from haulyard.listings.tests.factories import ListingFactory
from haulyard.workflows.listing_events import HANDLERS
from haulyard.workflows.tasks import dispatch_listing_events


@pytest.fixture
def publish_handler(monkeypatch):
    handler = mock.Mock()
    monkeypatch.setitem(HANDLERS, ListingEventKind.PUBLISHED, [handler])
    return handler


@pytest.fixture
def draft(db):
    return ListingFactory(status="draft")


def publish_draft(create_client, draft):
    return create_client(draft.seller).post(f"/api/v1/me/listings/{draft.id}/publish")


def test_publication_reaches_its_handler_once(create_client, draft, publish_handler):
    publish_draft(create_client, draft)
    dispatch_listing_events()

    publish_handler.assert_called_once_with({draft.id})


def test_event_outlives_broker_outage(create_client, draft, publish_handler):
    with mock.patch.object(Signature, "apply_async", side_effect=OperationalError):
        response = publish_draft(create_client, draft)

    dispatch_listing_events()

    assert response.status_code == 200
    publish_handler.assert_called_once_with({draft.id})


def test_event_is_kept_when_its_handler_fails(create_client, draft, publish_handler):
    publish_handler.side_effect = RuntimeError

    publish_draft(create_client, draft)

    assert ListingEvent.objects.get().listing == draft


def test_every_periodic_task_exists():
    assert settings.CELERY_BEAT_SCHEDULE.keys() <= celery_app.tasks.keys()
