"""Deletes rows and files that nothing needs. Requests delete only rows, never files."""

from datetime import timedelta

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.media.models import Media, MediaAsset, UploadState
from haulyard.media.selectors import lock_listing, lock_media
from haulyard.media.services import delete_listing_media
from haulyard.media.staging import STAGING_DIRECTORY, get_staging_storage

# A phone that was offline for longer still has the file, and uploads it again under the same id.
ABANDONED_UPLOAD_AGE = timedelta(hours=24)
# An asset has no Media row while its files are being written.
UNUSED_ASSET_AGE = timedelta(hours=1)


def delete_abandoned_uploads() -> None:
    """Delete the items that failed, or whose file never arrived."""
    abandoned_media = Media.objects.exclude(upload_state=UploadState.UPLOADED).filter(
        submitted_at=None, updated_at__lt=timezone.now() - ABANDONED_UPLOAD_AGE
    )
    for media in abandoned_media.iterator():
        with transaction.atomic():
            lock_media(media)
            # The filter runs again under the lock, in case the client has resumed the upload.
            abandoned_media.filter(id=media.id).delete()


def delete_media_of_deleted_drafts() -> None:
    """A listing that its seller deleted after publication keeps its photos, for watch lists."""
    deleted_drafts = Listing.objects.filter(
        status=ListingStatus.REMOVED, published_at=None, media__isnull=False
    )
    for listing_id in deleted_drafts.values_list("id", flat=True).distinct():
        with transaction.atomic():
            lock_listing(listing_id)
            delete_listing_media([listing_id])


def delete_unused_assets() -> None:
    unused_assets = MediaAsset.objects.filter(
        media=None, created_at__lt=timezone.now() - UNUSED_ASSET_AGE
    )
    for asset in unused_assets.iterator():
        for key in asset.storage_keys:
            default_storage.delete(key)
        asset.delete()


def delete_unused_staged_files() -> None:
    """Delete what was uploaded for a deleted item, or to the old URL of a finished one."""
    storage = get_staging_storage()
    # Listing before the query means that each listed file's row, if it has one, is visible to it.
    _, file_names = storage.listdir(STAGING_DIRECTORY)
    staged_keys = {f"{STAGING_DIRECTORY}/{file_name}" for file_name in file_names}
    unfinished_media = Media.objects.exclude(upload_state=UploadState.UPLOADED)
    for key in staged_keys - set(unfinished_media.values_list("staging_key", flat=True)):
        storage.delete(key)
