from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils.text import Truncator

from haulyard.accounts.models import DeviceSession, User
from haulyard.core.realtime import publish_change
from haulyard.core.tasks import enqueue_on_commit
from haulyard.core.text import collapse_whitespace
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.models import BODY_MAX_LENGTH, TITLE_MAX_LENGTH, Notification, PushToken
from haulyard.notifications.tasks import send_pending_pushes

LIVE_TOPIC = "notifications"
INSERT_BATCH_SIZE = 1000

# The User field that switches a kind off. Other kinds are always sent.
SETTING_FIELDS_BY_KIND: dict[str, str] = {
    NotificationKind.PRICE_DROP: "notify_price_drops",
    NotificationKind.ENQUIRY: "notify_enquiries",
    NotificationKind.DEALER_RESPONSE: "notify_dealer_responses",
}


def notify_user(
    *,
    user_id: UUID,
    kind: NotificationKind,
    title: str,
    body: str,
    target_type: NotificationTarget,
    target_id: UUID,
    deduplication_key: str = "",
) -> None:
    notification = Notification(
        user_id=user_id,
        kind=kind,
        title=title,
        body=body,
        target_type=target_type,
        target_id=target_id,
        deduplication_key=deduplication_key,
    )
    notify_users([notification])


def notify_users(notifications: Sequence[Notification]) -> None:
    """Save the notifications, and after commit update the users' devices and queue the pushes.

    A notification is skipped if its user is inactive, has switched its kind off, or already has
    one with its deduplication_key.
    """
    users_by_id = User.objects.filter(is_active=True).in_bulk(
        {notification.user_id for notification in notifications}
    )
    enabled_notifications = [
        notification
        for notification in notifications
        if (user := users_by_id.get(notification.user_id))
        and _is_kind_enabled(user, notification.kind)
    ]
    if not enabled_notifications:
        return

    for notification in enabled_notifications:
        notification.title = _truncate_text(notification.title, TITLE_MAX_LENGTH)
        notification.body = _truncate_text(notification.body, BODY_MAX_LENGTH)
    Notification.objects.bulk_create(
        enabled_notifications, batch_size=INSERT_BATCH_SIZE, ignore_conflicts=True
    )
    publish_change(
        user_ids=[notification.user_id for notification in enabled_notifications], topic=LIVE_TOPIC
    )
    enqueue_on_commit(send_pending_pushes)


def mark_notifications_read(*, user: User, notification_ids: Sequence[UUID] | None) -> None:
    """Mark the given notifications as read, or all of the user's if notification_ids is None."""
    notifications = user.notifications.filter(is_read=False)
    if notification_ids is not None:
        notifications = notifications.filter(id__in=notification_ids)
    if notifications.update(is_read=True):
        publish_change(user_ids=[user.id], topic=LIVE_TOPIC)


@transaction.atomic
def register_push_token(*, session: DeviceSession, token: str, platform: str) -> None:
    """Make token the session's only one, taking it from any earlier session on that device."""
    PushToken.objects.filter(session=session).exclude(token=token).delete()
    PushToken.objects.update_or_create(
        token=token, defaults={"session": session, "platform": platform}
    )


def delete_user_notifications(*, user: User) -> None:
    user.notifications.all().delete()


def _is_kind_enabled(user: User, kind: str) -> bool:
    return kind not in SETTING_FIELDS_BY_KIND or getattr(user, SETTING_FIELDS_BY_KIND[kind])


def _truncate_text(text: str, max_length: int) -> str:
    return Truncator(collapse_whitespace(text)).chars(max_length)[:max_length]
