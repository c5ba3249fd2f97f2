from datetime import timedelta

import pytest
from django.utils import timezone

from haulyard.accounts.tests.factories import UserFactory
from haulyard.notifications.models import BODY_MAX_LENGTH, Notification
from haulyard.notifications.services import notify_users
from haulyard.notifications.tasks import delete_expired_notifications
from haulyard.notifications.tests.factories import NotificationFactory

pytestmark = pytest.mark.django_db

SETTING_FIELDS_BY_KIND = {
    "price_drop": "notify_price_drops",
    "enquiry": "notify_enquiries",
    "dealer_response": "notify_dealer_responses",
}


@pytest.mark.parametrize(("disabled_kind", "setting_field"), SETTING_FIELDS_BY_KIND.items())
def test_setting_switches_off_only_its_own_kind(disabled_kind, setting_field):
    user = UserFactory(**{setting_field: False})
    kinds = {*SETTING_FIELDS_BY_KIND, "order"}

    notify_users([NotificationFactory.build(user=user, kind=kind) for kind in kinds])

    assert set(user.notifications.values_list("kind", flat=True)) == kinds - {disabled_kind}


def test_inactive_user_is_not_notified():
    notify_users([NotificationFactory.build(user=UserFactory(is_active=False))])

    assert not Notification.objects.exists()


def test_repeated_key_notifies_each_user_once():
    users = UserFactory.create_batch(2)

    for _ in range(2):
        notify_users(
            [NotificationFactory.build(user=user, deduplication_key="order:1") for user in users]
        )

    assert [user.notifications.count() for user in users] == [1, 1]


def test_notifications_without_a_key_are_all_kept():
    user = UserFactory()

    notify_users(NotificationFactory.build_batch(2, user=user))

    assert user.notifications.count() == 2


def test_long_body_is_truncated():
    notify_users([NotificationFactory.build(user=UserFactory(), body="a" * 5000)])

    assert Notification.objects.get().body == "a" * (BODY_MAX_LENGTH - 1) + "…"


def test_batch_takes_two_queries(django_assert_num_queries):
    notifications = [NotificationFactory.build(user=user) for user in UserFactory.create_batch(10)]

    with django_assert_num_queries(2):
        notify_users(notifications)


def test_notifications_are_deleted_after_90_days():
    NotificationFactory(created_at=timezone.now() - timedelta(days=91))
    recent_notification = NotificationFactory(created_at=timezone.now() - timedelta(days=89))

    delete_expired_notifications()

    assert list(Notification.objects.all()) == [recent_notification]
