from celery import shared_task

from haulyard.workflows.listing_events import BATCH_SIZE, dispatch_event_batch


@shared_task
def dispatch_listing_events() -> None:
    while dispatch_event_batch() == BATCH_SIZE:
        pass
