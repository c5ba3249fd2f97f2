from typing import Any

from celery import Task
from celery.canvas import Signature
from django.db import transaction


def enqueue_on_commit(task: "Task[Any, Any] | Signature[Any]", *args: Any) -> None:
    """Queue task once the current transaction commits.

    A broker error is logged and does not fail the request. The caller's database row is the
    record of the work, and a periodic task picks up whatever was not queued.
    """

    def enqueue_task() -> None:
        task.apply_async(args=args, retry=False)

    transaction.on_commit(enqueue_task, robust=True)
