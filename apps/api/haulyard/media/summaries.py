"""The copies of media data that a listing row holds, so that a card needs no join."""

from collections.abc import Sequence
from typing import TypedDict

from django.utils import timezone

from haulyard.core.realtime import publish_change
from haulyard.listings.events import OWN_LISTINGS_TOPIC
from haulyard.listings.models import Listing
from haulyard.media.models import Media, MediaAsset


class SummaryFields(TypedDict):
    cover_key: str
    cover_placeholder: str
    photo_count: int
    video_count: int


def get_summary_fields(assets: Sequence[MediaAsset]) -> SummaryFields:
    """Return the Listing columns for `assets`, which are in display order."""
    photos = [asset for asset in assets if not asset.is_video]
    return {
        "cover_key": photos[0].card_key if photos else "",
        "cover_placeholder": photos[0].placeholder if photos else "",
        "photo_count": len(photos),
        "video_count": len(assets) - len(photos),
    }


def refresh_listing_summary(listing: Listing) -> None:
    """Rewrite the listing's media columns and tell its seller's devices. Needs its row lock."""
    assets = [media.asset for media in Media.objects.filter(listing=listing) if media.asset]
    fields = {**get_summary_fields(assets), "updated_at": timezone.now()}
    for name, value in fields.items():
        setattr(listing, name, value)
    listing.save(update_fields=list(fields))
    publish_change(user_ids=[listing.seller_id], topic=OWN_LISTINGS_TOPIC)
