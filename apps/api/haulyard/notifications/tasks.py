import logging

from celery import shared_task

from haulyard.notifications.delivery import BATCH_SIZE, send_push_batch
from haulyard.notifications.push import PushUnavailableError
from haulyard.notifications.retention import delete_expired_notifications

logger = logging.getLogger(__name__)


@shared_task
def send_pending_pushes() -> None:
    try:
        while send_push_batch() == BATCH_SIZE:
            pass
    except PushUnavailableError as error:
        logger.warning("Pushes stay pending until the next periodic run: %s", error)


@shared_task
def purge_notifications() -> None:
    delete_expired_notifications()
