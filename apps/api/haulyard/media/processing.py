"""Turns a staged upload into public files. Nothing that the client declared is trusted here."""

import shutil
import tempfile
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from haulyard.media.failures import FailureCode, InvalidMediaError
from haulyard.media.images import decode_image
from haulyard.media.limits import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES
from haulyard.media.logos import activate_logo
from haulyard.media.models import Media, MediaAsset, MediaType, UploadState
from haulyard.media.renditions import store_logo, store_photo, store_video
from haulyard.media.selectors import lock_media
from haulyard.media.staging import get_staging_storage
from haulyard.media.summaries import refresh_listing_summary

# Bounds the retries of a file that crashes its worker, or of a storage outage.
MAX_PROCESSING_ATTEMPTS = 5
# Longer than a 200 MB video takes. A second, concurrent attempt is harmless.
PROCESSING_TIMEOUT = timedelta(minutes=2)


def get_processing_media() -> QuerySet[Media]:
    return Media.objects.filter(upload_state=UploadState.PENDING, submitted_at__isnull=False)


def get_stalled_media() -> QuerySet[Media]:
    """Return the items whose task was never queued, or failed, or lost its worker."""
    return get_processing_media().filter(updated_at__lt=timezone.now() - PROCESSING_TIMEOUT)


def process_media(media_id: UUID) -> None:
    """Mark the item uploaded or failed. Any other error leaves it pending for a later attempt."""
    candidates = get_processing_media().filter(id=media_id)
    candidates.update(
        processing_attempt_count=F("processing_attempt_count") + 1, updated_at=timezone.now()
    )
    media = candidates.first()
    if media is None:
        return
    if media.processing_attempt_count > MAX_PROCESSING_ATTEMPTS:
        _save_outcome(media, FailureCode.PROCESSING_ERROR)
    else:
        try:
            _save_outcome(media, _create_asset(media))
        except InvalidMediaError as error:
            _save_outcome(media, error.code)
    get_staging_storage().delete(media.staging_key)


def save_failure(media: Media, code: FailureCode) -> None:
    """Needs the row lock of the item's listing or dealer."""
    media.failure_code = code
    _finish(media, UploadState.FAILED)


def _create_asset(media: Media) -> MediaAsset:
    is_video = media.type == MediaType.VIDEO
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        _download(media.staging_key, path, MAX_VIDEO_BYTES if is_video else MAX_IMAGE_BYTES)
        if is_video:
            return store_video(path)
        image = decode_image(path.read_bytes())
    return store_logo(image) if media.type == MediaType.LOGO else store_photo(image)


def _download(staging_key: str, output_path: Path, max_bytes: int) -> None:
    storage = get_staging_storage()
    if not storage.exists(staging_key):
        raise InvalidMediaError(FailureCode.UPLOAD_INCOMPLETE)
    if storage.size(staging_key) > max_bytes:
        raise InvalidMediaError(FailureCode.FILE_TOO_LARGE)
    with storage.open(staging_key) as staged_file, output_path.open("wb") as output_file:
        shutil.copyfileobj(staged_file, output_file)


@transaction.atomic
def _save_outcome(processed_media: Media, outcome: MediaAsset | FailureCode) -> None:
    media = lock_media(processed_media)
    if media is None or media.staging_key != processed_media.staging_key:
        return  # It was deleted, or another attempt finished first.
    if isinstance(outcome, MediaAsset):
        media.asset = outcome
        _finish(media, UploadState.UPLOADED)
    else:
        save_failure(media, outcome)


def _finish(media: Media, upload_state: UploadState) -> None:
    media.upload_state = upload_state
    # From here on, nothing reads what an earlier upload URL writes.
    media.staging_key = ""
    media.submitted_at = None
    media.save()
    if media.listing:
        refresh_listing_summary(media.listing)
    if media.dealer and media.asset:
        activate_logo(dealer=media.dealer, logo=media)
