"""Sends the pending push of each notification to its user's devices."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from haulyard.notifications.models import Notification, PushToken
from haulyard.notifications.push import PushMessage, get_push_backend

BATCH_SIZE = 50
# After a longer outage the notification stays in the list, without a late push.
PUSH_LIFETIME = timedelta(days=1)


def send_push_batch() -> int:
    """Send the oldest pending pushes and return the notification count.

    The rows stay locked while they are sent, so concurrent workers take different ones. If the
    backend raises, they stay pending.
    """
    with transaction.atomic():
        notifications = list(
            Notification.objects.filter(is_push_pending=True)
            .select_for_update(skip_locked=True, no_key=True)
            .order_by("created_at")[:BATCH_SIZE]
        )
        expiry_cutoff = timezone.now() - PUSH_LIFETIME
        messages = _build_messages(
            [
                notification
                for notification in notifications
                if notification.created_at > expiry_cutoff
            ]
        )
        if messages:
            invalid_tokens = get_push_backend().send_messages(messages)
            PushToken.objects.filter(token__in=invalid_tokens).delete()
        Notification.objects.filter(
            id__in=[notification.id for notification in notifications]
        ).update(is_push_pending=False)
    return len(notifications)


def _build_messages(notifications: Sequence[Notification]) -> list[PushMessage]:
    push_tokens_by_user_id = defaultdict(list)
    for push_token in PushToken.objects.select_related("session").filter(
        session__user__in={notification.user_id for notification in notifications},
        session__expires_at__gt=timezone.now(),
    ):
        push_tokens_by_user_id[push_token.session.user_id].append(push_token)
    return [
        PushMessage(
            token=push_token.token,
            platform=push_token.platform,
            notification_id=str(notification.id),
            title=notification.title,
            body=notification.body,
            target_type=notification.target_type,
            target_id=str(notification.target_id),
        )
        for notification in notifications
        for push_token in push_tokens_by_user_id[notification.user_id]
    ]
