from uuid import UUID

from celery import shared_task

from haulyard.media import cleanup
from haulyard.media.processing import get_stalled_media, process_media


@shared_task
def process_upload(media_id: str) -> None:
    process_media(UUID(media_id))


@shared_task
def retry_stalled_uploads() -> None:
    for media_id in get_stalled_media().values_list("id", flat=True):
        process_upload.delay(str(media_id))


@shared_task
def delete_unused_media() -> None:
    cleanup.delete_abandoned_uploads()
    cleanup.delete_media_of_deleted_drafts()
    cleanup.delete_unused_assets()
    cleanup.delete_unused_staged_files()
