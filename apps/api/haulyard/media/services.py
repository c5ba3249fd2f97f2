"""Changes to a listing's set of photos and videos. Uploads are in `uploads.py`."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import User
from haulyard.listings.changes import ensure_listing_is_open
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.listings.selectors import lock_own_listing
from haulyard.media.capacity import reserve_orders
from haulyard.media.logos import refresh_logo_key
from haulyard.media.models import Media, MediaAsset, MediaType, UploadState
from haulyard.media.selectors import get_public_media, lock_listing, lock_own_media
from haulyard.media.summaries import get_summary_fields, refresh_listing_summary


@transaction.atomic
def attach_assets(*, listing: Listing, assets: Sequence[MediaAsset]) -> None:
    """Append processed photos and videos to the listing."""
    lock_listing(listing.id)
    _append_assets(listing, MediaType.PHOTO, [asset for asset in assets if not asset.is_video])
    _append_assets(listing, MediaType.VIDEO, [asset for asset in assets if asset.is_video])
    refresh_listing_summary(listing)


@transaction.atomic
def copy_listing_media(*, source: Listing, target: Listing) -> None:
    """Give `target` the processed items of `source`. They share assets, so no file is copied."""
    lock_listing(source.id)
    assets = [media.asset for media in get_public_media(source) if media.asset]
    attach_assets(listing=target, assets=assets)


@transaction.atomic
def attach_downloaded_photo(*, listing_id: UUID, asset: MediaAsset, source_url: str) -> Media:
    """Append `asset`, unless the listing already has a photo from `source_url`.

    Raises an `APIException` if the listing is full, sold or removed.
    """
    listing = lock_listing(listing_id)
    if existing_media := listing.media.filter(source_url=source_url).first():
        return existing_media
    ensure_listing_is_open(listing)
    [media] = _append_assets(listing, MediaType.PHOTO, [asset], source_url=source_url)
    refresh_listing_summary(listing)
    return media


@transaction.atomic
def delete_media(*, user: User, media_id: UUID) -> None:
    """Delete the row. The cleanup task deletes its files."""
    media = lock_own_media(user=user, media_id=media_id)
    if media.listing:
        ensure_listing_is_open(media.listing)
        _check_is_not_last_public_photo(media.listing, media)
    media.delete()
    if media.listing:
        refresh_listing_summary(media.listing)
    if media.dealer:
        refresh_logo_key(media.dealer)


def delete_listing_media(listing_ids: Collection[UUID]) -> None:
    """Take down the locked listings' photos and videos. The cleanup task deletes the files."""
    Media.objects.filter(listing_id__in=listing_ids).delete()
    Listing.objects.filter(id__in=listing_ids).update(
        **get_summary_fields([]), updated_at=timezone.now()
    )


@transaction.atomic
def reorder_photos(*, user: User, listing_id: UUID, photo_ids: Sequence[UUID]) -> None:
    """Set each photo's `order` to its index in `photo_ids`; photos left out follow the rest.

    An unknown id keeps its index free, for a photo whose upload has not started yet.
    """
    listing = lock_own_listing(seller=user, listing_id=listing_id)
    ensure_listing_is_open(listing)
    photos = list(listing.media.filter(type=MediaType.PHOTO))
    ordered_ids = [*photo_ids, *(photo.id for photo in photos if photo.id not in photo_ids)]
    for photo in photos:
        photo.order = ordered_ids.index(photo.id)
    Media.objects.bulk_update(photos, ["order"])
    refresh_listing_summary(listing)


def _append_assets(
    listing: Listing, media_type: str, assets: Sequence[MediaAsset], *, source_url: str = ""
) -> list[Media]:
    orders = reserve_orders(listing, media_type, count=len(assets))
    return Media.objects.bulk_create(
        Media(
            listing=listing,
            type=media_type,
            order=order,
            upload_state=UploadState.UPLOADED,
            asset=asset,
            source_url=source_url,
        )
        for order, asset in zip(orders, assets, strict=True)
    )


def _check_is_not_last_public_photo(listing: Listing, media: Media) -> None:
    public_photo_ids = [
        item.id for item in get_public_media(listing) if item.type == MediaType.PHOTO
    ]
    if listing.status == ListingStatus.ACTIVE and public_photo_ids == [media.id]:
        raise ValidationError(
            "A published listing needs at least one photo. Add another one first.",
            code="last_photo",
        )
