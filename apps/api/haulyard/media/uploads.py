"""The client's side of an upload: ask for a URL, PUT the bytes, report the result."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from haulyard.accounts.models import User
from haulyard.core.errors import ConflictError
from haulyard.core.idempotency import find_existing_row
from haulyard.core.tasks import enqueue_on_commit
from haulyard.listings.changes import ensure_listing_is_open
from haulyard.listings.selectors import lock_own_listing
from haulyard.media.capacity import reserve_orders
from haulyard.media.failures import FailureCode
from haulyard.media.models import Media, MediaType, UploadState
from haulyard.media.processing import save_failure
from haulyard.media.selectors import get_own_media, lock_dealer, lock_own_media
from haulyard.media.staging import UploadTarget, generate_staging_key, get_staging_storage
from haulyard.media.tasks import process_upload


@dataclass(frozen=True)
class StartedUpload:
    media: Media
    # None if an earlier request with the same id has delivered the file.
    target: UploadTarget | None


@transaction.atomic
def start_upload(
    *,
    user: User,
    media_id: UUID,
    media_type: str,
    content_type: str,
    size_bytes: int,
    listing_id: UUID | None = None,
    order: int | None = None,
) -> StartedUpload:
    """Create a pending item and sign its upload. A repeated `media_id` gets a fresh URL."""
    if listing_id is None:
        media = _get_or_build_logo(user, media_id)
    else:
        media = _get_or_build_listing_media(user, media_id, listing_id, media_type, order)
    if media.is_processing or media.upload_state == UploadState.UPLOADED:
        return StartedUpload(media, target=None)

    media.upload_state = UploadState.PENDING
    media.failure_code = ""
    media.staging_key = media.staging_key or generate_staging_key()
    media.save()
    target = get_staging_storage().sign_upload(
        key=media.staging_key, content_type=content_type, size_bytes=size_bytes
    )
    return StartedUpload(media, target)


def submit_upload(*, user: User, media_id: UUID) -> Media:
    """Queue the uploaded object for processing. The item stays pending until that ends."""
    # The store is asked before the lock is taken, so that a slow answer blocks no other write.
    staging_key = get_own_media(user=user, media_id=media_id).staging_key
    is_staged = bool(staging_key) and get_staging_storage().exists(staging_key)
    with transaction.atomic():
        media = lock_own_media(user=user, media_id=media_id)
        if not media.is_awaiting_upload:
            return media
        if not is_staged:
            raise ConflictError("The file hasn’t arrived. Upload it again.", code="upload_missing")
        media.submitted_at = timezone.now()
        media.processing_attempt_count = 0
        media.save()
        enqueue_on_commit(process_upload, str(media.id))
    return media


@transaction.atomic
def fail_upload(*, user: User, media_id: UUID) -> Media:
    """Record that the client gave up, so that the item no longer blocks publishing."""
    media = lock_own_media(user=user, media_id=media_id)
    if media.is_awaiting_upload:
        save_failure(media, FailureCode.UPLOAD_INCOMPLETE)
    return media


def _get_or_build_listing_media(
    user: User, media_id: UUID, listing_id: UUID, media_type: str, order: int | None
) -> Media:
    listing = lock_own_listing(seller=user, listing_id=listing_id)
    ensure_listing_is_open(listing)
    if media := find_existing_row(Media, media_id, listing_id=listing.id, type=media_type):
        return media
    [next_order] = reserve_orders(listing, media_type)
    order = next_order if order is None else order
    return Media(id=media_id, listing=listing, type=media_type, order=order)


def _get_or_build_logo(user: User, media_id: UUID) -> Media:
    if user.dealer_id is None:
        raise PermissionDenied("Set up your dealer profile before you add a logo.")
    dealer = lock_dealer(user.dealer_id)
    if media := find_existing_row(Media, media_id, dealer_id=dealer.id):
        return media
    # The newest choice wins. The current logo stays until this one is processed.
    dealer.logos.exclude(upload_state=UploadState.UPLOADED).delete()
    return Media(id=media_id, dealer=dealer, type=MediaType.LOGO)
