from datetime import date, timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from haulyard.alerts.digest import send_digest
from haulyard.alerts.digest_schedule import list_due_digests
from haulyard.alerts.instant_alerts import BATCH_SIZE, send_alert_batch
from haulyard.alerts.models import DigestRun, MatchBatch

RETENTION_PERIOD = timedelta(days=30)


@shared_task
def send_due_alerts() -> None:
    while send_alert_batch() == BATCH_SIZE:
        pass


@shared_task
def enqueue_due_digests() -> None:
    for user_id, local_date in list_due_digests():
        send_user_digest.delay(str(user_id), local_date.isoformat())


@shared_task
def send_user_digest(user_id: str, local_date: str) -> None:
    send_digest(user_id=UUID(user_id), local_date=date.fromisoformat(local_date))


@shared_task
def delete_expired_matches() -> None:
    cutoff = timezone.now() - RETENTION_PERIOD
    MatchBatch.objects.filter(created_at__lt=cutoff).delete()
    DigestRun.objects.filter(local_date__lt=cutoff.date()).delete()
