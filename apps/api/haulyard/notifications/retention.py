from datetime import timedelta

from django.utils import timezone

from haulyard.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)


def delete_expired_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
