"""Fetches the photo links of committed imports into the media pipeline."""

import hashlib
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from rest_framework.exceptions import APIException

from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.listings.selectors import lock_listings
from haulyard.listings.transitions import publish_listings
from haulyard.media.failures import InvalidMediaError
from haulyard.media.images import decode_image
from haulyard.media.models import Media, MediaAsset
from haulyard.media.renditions import store_photo
from haulyard.media.services import attach_downloaded_photo
from haulyard.stock_imports.downloads import DownloadError, download_photo
from haulyard.stock_imports.models import ImportedPhoto, PhotoState, StockImport

# One task's share, so that a large yard does not hold a worker from other tasks.
PHOTO_BATCH_SIZE = 8
CONCURRENT_DOWNLOAD_COUNT = 4
MAX_ATTEMPT_COUNT = 3
# Also the time after which the photos that a dead worker had claimed are due again.
RETRY_DELAY = timedelta(minutes=5)


def queue_photos(stock_import: StockImport, urls_by_listing_id: dict[UUID, list[str]]) -> None:
    """Record each link that its listing has not had before."""
    ImportedPhoto.objects.bulk_create(
        (
            ImportedPhoto(
                listing_id=listing_id,
                stock_import=stock_import,
                url=url,
                url_hash=hashlib.sha256(url.encode()).hexdigest(),
            )
            for listing_id, urls in urls_by_listing_id.items()
            for url in urls
        ),
        batch_size=2000,
        ignore_conflicts=True,
    )


@transaction.atomic
def publish_drafts_without_pending_photos(listing_ids: Collection[UUID]) -> None:
    """Publish those that are ready. The others stay drafts, for the dealer to complete."""
    pending_photos = ImportedPhoto.objects.filter(
        listing_id__in=listing_ids, state=PhotoState.PENDING
    )
    drafts = Listing.objects.filter(
        id__in=listing_ids, status=ListingStatus.DRAFT, photo_count__gt=0
    ).exclude(id__in=pending_photos.values("listing_id"))
    publish_listings(lock_listings(drafts))


def fetch_photo_batch(stock_import: StockImport) -> bool:
    """Fetch the next due photos in file order. Return False when there were none."""
    photos = _claim_due_photos(stock_import)
    results: dict[str, MediaAsset | DownloadError] = _find_earlier_results(stock_import, photos)
    urls = list(dict.fromkeys(photo.url for photo in photos if photo.url not in results))
    with ThreadPoolExecutor(CONCURRENT_DOWNLOAD_COUNT) as executor:
        for url, download in zip(urls, executor.map(_try_download, urls), strict=True):
            results[url] = download if isinstance(download, DownloadError) else _try_store(download)

    for photo in photos:
        # The publication shares the last photo's transaction, so a dead worker cannot skip it.
        with transaction.atomic():
            _record_result(photo, results[photo.url])
            if stock_import.publish:
                publish_drafts_without_pending_photos([photo.listing_id])
    return bool(photos)


@transaction.atomic
def _claim_due_photos(stock_import: StockImport) -> list[ImportedPhoto]:
    now = timezone.now()
    pending_photos = stock_import.photos.filter(state=PhotoState.PENDING)
    due_photos = pending_photos.filter(next_attempt_at__lte=now).order_by("id")
    photos = list(due_photos.select_for_update(skip_locked=True)[:PHOTO_BATCH_SIZE])
    pending_photos.filter(id__in=[photo.id for photo in photos]).update(
        attempt_count=F("attempt_count") + 1, next_attempt_at=now + RETRY_DELAY
    )
    if photos:
        StockImport.objects.filter(id=stock_import.id).update(progressed_at=now)
    return photos


def _find_earlier_results(
    stock_import: StockImport, photos: list[ImportedPhoto]
) -> dict[str, MediaAsset | DownloadError]:
    """Reuse what a link gave for another of the seller's listings, such as a brochure photo."""
    earlier_photos = (
        ImportedPhoto.objects.filter(
            listing__seller_id=stock_import.seller_id,
            url_hash__in=[photo.url_hash for photo in photos],
        )
        .order_by("url_hash")
        .distinct("url_hash")
    )
    failed = earlier_photos.filter(state=PhotoState.FAILED, stock_import=stock_import)
    fetched_media = Media.objects.filter(
        listing_id__in=earlier_photos.filter(state=PhotoState.ATTACHED).values("listing_id"),
        source_url__in=[photo.url for photo in photos],
    )
    return {
        **{photo.url: DownloadError(photo.failure_message) for photo in failed},
        **{media.source_url: media.asset for media in fetched_media if media.asset},
    }


def _try_download(url: str) -> bytes | DownloadError:
    try:
        return download_photo(url)
    except DownloadError as error:
        return error


def _try_store(content: bytes) -> MediaAsset | DownloadError:
    try:
        return store_photo(decode_image(content))
    except InvalidMediaError as error:
        return DownloadError(str(error.code.label))


def _record_result(photo: ImportedPhoto, result: MediaAsset | DownloadError) -> None:
    if isinstance(result, DownloadError):
        if result.is_temporary and photo.attempt_count + 1 < MAX_ATTEMPT_COUNT:
            return
        photo.state, photo.failure_message = PhotoState.FAILED, str(result)
    else:
        try:
            attach_downloaded_photo(listing_id=photo.listing_id, asset=result, source_url=photo.url)
            photo.state = PhotoState.ATTACHED
        except APIException:
            photo.state = PhotoState.REFUSED
            photo.failure_message = "This listing is full, sold or removed."
    photo.save(update_fields=["state", "failure_message"])
