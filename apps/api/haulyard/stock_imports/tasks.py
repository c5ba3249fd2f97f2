from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import IntegrityError, transaction
from django.utils import timezone

from haulyard.core.tasks import enqueue_on_commit
from haulyard.stock_imports.cleanup import delete_old_imports, expire_previews
from haulyard.stock_imports.commits import get_next_commit, run_commit
from haulyard.stock_imports.lifecycle import close_import
from haulyard.stock_imports.models import ImportedPhoto, PhotoState, StockImport, StockImportStatus
from haulyard.stock_imports.photos import fetch_photo_batch
from haulyard.stock_imports.previews import build_preview
from haulyard.stock_imports.unattended import commit_unless_review_is_needed

# Longer than any one step: a batch of rows, or a batch of photos that all time out.
STALL_TIMEOUT = timedelta(minutes=2)
MAX_RESUME_COUNT = 10


@shared_task
@transaction.atomic
def preview_import(stock_import_id: str) -> None:
    stock_import = build_preview(UUID(stock_import_id))
    if stock_import and stock_import.commit and commit_unless_review_is_needed(stock_import):
        enqueue_on_commit(commit_imports, str(stock_import.seller_id))


# The editor can take a stock number while a commit runs. The next attempt matches that listing.
@shared_task(autoretry_for=(IntegrityError,), max_retries=3, default_retry_delay=1)
def commit_imports(seller_id: str) -> None:
    while (stock_import := get_next_commit(UUID(seller_id))) and run_commit(stock_import):
        enqueue_on_commit(fetch_photos, str(stock_import.id))


@shared_task
def fetch_photos(stock_import_id: str) -> None:
    stock_import = StockImport.objects.filter(id=stock_import_id).first()
    if stock_import and fetch_photo_batch(stock_import):
        enqueue_on_commit(fetch_photos, stock_import_id)


@shared_task
@transaction.atomic
def resume_stalled_imports() -> None:
    """Queue the work whose task was lost, or whose worker died."""
    now = timezone.now()
    idle_imports = StockImport.objects.filter(progressed_at__lt=now - STALL_TIMEOUT)
    stalled_imports = idle_imports.filter(status=StockImportStatus.PROCESSING)
    for stock_import in stalled_imports.select_for_update(no_key=True, skip_locked=True):
        _resume_import(stock_import)

    due_photos = ImportedPhoto.objects.filter(state=PhotoState.PENDING, next_attempt_at__lte=now)
    for stock_import in idle_imports.filter(id__in=due_photos.values("stock_import_id")):
        enqueue_on_commit(fetch_photos, str(stock_import.id))


def _resume_import(stock_import: StockImport) -> None:
    if stock_import.resume_count >= MAX_RESUME_COUNT:
        message = "We couldn’t finish this import. Import the file again: nothing is added twice."
        close_import(stock_import, StockImportStatus.FAILED, message)
        return
    stock_import.resume_count += 1
    stock_import.progressed_at = timezone.now()
    stock_import.save(update_fields=["resume_count", "progressed_at"])
    if stock_import.commit_requested_at:
        enqueue_on_commit(commit_imports, str(stock_import.seller_id))
    else:
        enqueue_on_commit(preview_import, str(stock_import.id))


@shared_task
def delete_expired_imports() -> None:
    expire_previews()
    delete_old_imports()
