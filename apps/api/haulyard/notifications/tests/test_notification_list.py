from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_result_ids
from haulyard.notifications.tests.factories import NotificationFactory

LIST_URL = "/api/v1/me/notifications"


def get_unread_count(client):
    return client.get(f"{LIST_URL}/unread-count").json()["unread_count"]


def test_list_has_own_notifications_newest_first(create_client):
    user = UserFactory()
    older, newer = NotificationFactory.create_batch(2, user=user)
    NotificationFactory()

    response = create_client(user).get(LIST_URL)

    assert get_result_ids(response) == [str(newer.id), str(older.id)]


def test_mark_read_changes_only_the_given_ids(create_client):
    user = UserFactory()
    notifications = NotificationFactory.create_batch(3, user=user)
    client = create_client(user)

    client.post(f"{LIST_URL}/mark-read", {"ids": [notifications[0].id]})

    assert get_unread_count(client) == 2


def test_mark_read_without_ids_changes_all(create_client):
    user = UserFactory()
    NotificationFactory.create_batch(2, user=user)
    client = create_client(user)

    client.post(f"{LIST_URL}/mark-read", {})

    assert get_unread_count(client) == 0


def test_mark_read_ignores_another_users_notification(create_client):
    notification = NotificationFactory()

    create_client(UserFactory()).post(f"{LIST_URL}/mark-read", {"ids": [notification.id]})

    assert get_unread_count(create_client(notification.user)) == 1
