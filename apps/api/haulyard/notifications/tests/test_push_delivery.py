from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone

from dev.push import FilePushBackend, read_pushes
from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_errors, run_concurrently
from haulyard.notifications.delivery import BATCH_SIZE
from haulyard.notifications.models import PushToken
from haulyard.notifications.push import PushUnavailableError
from haulyard.notifications.services import notify_users
from haulyard.notifications.tasks import send_pending_pushes
from haulyard.notifications.tests.factories import NotificationFactory
from haulyard.notifications.tests.helpers import Device


@pytest.fixture
def user(db):
    return UserFactory()


def test_notification_is_pushed_to_each_of_the_users_devices(
    user, django_capture_on_commit_callbacks
):
    devices = [Device(user), Device(user), Device(UserFactory())]

    with django_capture_on_commit_callbacks(execute=True):
        notify_users([NotificationFactory.build(user=user)])

    assert [len(device.get_pushes()) for device in devices] == [1, 1, 0]


def test_push_carries_the_notifications_target(user):
    device = Device(user)
    notification = NotificationFactory(user=user)

    send_pending_pushes()

    assert device.get_pushes()[0]["data"] == {
        "notification_id": str(notification.id),
        "target_type": "listing",
        "target_id": str(notification.target_id),
    }


def test_repeated_task_sends_each_push_once(user):
    device = Device(user)
    NotificationFactory.create_batch(BATCH_SIZE + 1, user=user)

    send_pending_pushes()
    send_pending_pushes()

    assert len(device.get_pushes()) == BATCH_SIZE + 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_once(user):
    device = Device(user)
    NotificationFactory(user=user)

    run_concurrently([send_pending_pushes] * 4)

    assert len(device.get_pushes()) == 1


def test_push_is_sent_after_the_relay_returns(user):
    device = Device(user)
    NotificationFactory(user=user)
    with mock.patch.object(FilePushBackend, "send_messages", side_effect=PushUnavailableError):
        send_pending_pushes()

    send_pending_pushes()

    assert len(device.get_pushes()) == 1


def test_push_older_than_a_day_is_not_sent(user):
    device = Device(user)
    NotificationFactory(user=user, created_at=timezone.now() - timedelta(hours=25))

    send_pending_pushes()

    assert device.get_pushes() == []


def test_invalid_token_is_deleted(user):
    invalid_device, valid_device = Device(user), Device(user)
    NotificationFactory(user=user)

    with mock.patch.object(FilePushBackend, "send_messages", return_value={invalid_device.token}):
        send_pending_pushes()

    assert PushToken.objects.get().token == valid_device.token


def test_token_belongs_to_the_account_that_signed_in_last(user):
    earlier_user = UserFactory()
    device = Device(user, token=Device(earlier_user).token)
    NotificationFactory(user=earlier_user, title="Earlier account")
    NotificationFactory(user=user, title="Current account")

    send_pending_pushes()

    assert [push["title"] for push in device.get_pushes()] == ["Current account"]


def test_new_token_replaces_the_devices_previous_one(user):
    device = Device(user, token="previous")
    device.register_token("current")
    NotificationFactory(user=user)

    send_pending_pushes()

    assert (len(read_pushes("previous")), len(read_pushes("current"))) == (0, 1)


def test_sign_out_removes_only_that_devices_token(user):
    signed_out_device, other_device = Device(user), Device(user)

    signed_out_device.sign_out()

    assert PushToken.objects.get().token == other_device.token


def test_token_of_an_unknown_platform_is_refused(user):
    response = Device(user).client.put("/api/v1/me/push-token", {"token": "a", "platform": "web"})

    assert list(get_errors(response)) == ["platform"]


def test_deleting_an_account_deletes_its_tokens_and_notifications(user):
    device = Device(user)
    NotificationFactory(user=user)

    device.client.delete("/api/v1/me")

    assert not PushToken.objects.exists()
    assert not user.notifications.exists()


def test_device_whose_session_has_expired_gets_no_push(user):
    device = Device(user)
    user.device_sessions.update(expires_at=timezone.now())
    NotificationFactory(user=user)

    send_pending_pushes()

    assert device.get_pushes() == []
