import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from haulyard.notifications.delivery import BATCH_SIZE, send_push_batch
from haulyard.notifications.models import Notification
from haulyard.notifications.push import PushUnavailableError

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=90)


@shared_task
def send_pending_pushes() -> None:
    try:
        while send_push_batch() == BATCH_SIZE:
            pass
    except PushUnavailableError as error:
        logger.warning("Pushes stay pending until the next periodic run: %s", error)


@shared_task
def delete_expired_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
