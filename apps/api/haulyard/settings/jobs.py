from datetime import timedelta
from typing import Any

from haulyard.settings.environment import REDIS_NAMESPACE, REDIS_URL

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "global_keyprefix": f"{REDIS_NAMESPACE}:celery:",
    "socket_connect_timeout": 1,
    # Without it, a request that queues a task waits for as long as Redis does not reply.
    "socket_timeout": 2,
    # Otherwise each task that a request queues retries its connection for 6 s while Redis is down.
    # The worker's and beat's reconnection follows CELERY_BROKER_CONNECTION_MAX_RETRIES instead.
    "max_retries": 0,
    # With it, a Celery 5.7 worker exits with AttributeError if Redis goes down during a task.
    # The periodic tasks below pick up a dead worker's tasks instead, and sooner than its hour.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

# The listings layer queues this task by name, because it cannot import the layers above it.
LISTING_EVENT_TASK = "haulyard.workflows.tasks.dispatch_listing_events"

CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in [
        (LISTING_EVENT_TASK, timedelta(minutes=1)),
        ("haulyard.accounts.tasks.delete_expired_sign_in_data", timedelta(hours=1)),
        ("haulyard.enquiries.tasks.retry_unmailed_enquiries", timedelta(minutes=2)),
        ("haulyard.media.tasks.retry_stalled_uploads", timedelta(minutes=1)),
        ("haulyard.stock_imports.tasks.resume_stalled_imports", timedelta(minutes=1)),
        ("haulyard.stock_imports.tasks.delete_expired_imports", timedelta(minutes=10)),
        ("haulyard.media.tasks.delete_unused_media", timedelta(hours=1)),
        ("haulyard.notifications.tasks.send_pending_pushes", timedelta(minutes=1)),
        ("haulyard.notifications.tasks.delete_expired_notifications", timedelta(days=1)),
        ("haulyard.search.tasks.compact_listing_counts", timedelta(minutes=10)),
        ("haulyard.alerts.tasks.send_due_alerts", timedelta(minutes=1)),
        ("haulyard.alerts.tasks.enqueue_due_digests", timedelta(minutes=15)),
        ("haulyard.alerts.tasks.delete_expired_matches", timedelta(days=1)),
        ("haulyard.finance.tasks.retry_confirmation_mails", timedelta(minutes=15)),
        ("haulyard.finance.tasks.retry_due_applications", timedelta(minutes=1)),
        ("haulyard.orders.tasks.retry_pending_receipts", timedelta(minutes=2)),
        ("haulyard.orders.tasks.expire_overdue_orders", timedelta(minutes=1)),
    ]
}
