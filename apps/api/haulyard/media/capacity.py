"""Room for one more item on a listing. The caller holds the listing's row lock."""

from django.db.models import Max
from rest_framework.exceptions import ValidationError

from haulyard.listings.models import Listing
from haulyard.media.limits import MAX_PHOTO_COUNT, MAX_VIDEO_COUNT
from haulyard.media.models import MediaType

MAX_COUNT_BY_TYPE: dict[str, int] = {
    MediaType.PHOTO: MAX_PHOTO_COUNT,
    MediaType.VIDEO: MAX_VIDEO_COUNT,
}


def check_capacity(listing: Listing, media_type: str) -> None:
    """Refuse one more item. Pending and failed items count, because each may yet succeed."""
    max_count = MAX_COUNT_BY_TYPE[media_type]
    if listing.media.filter(type=media_type).count() >= max_count:
        raise ValidationError(
            f"A listing can have up to {max_count} {media_type}s.", code="media_limit_reached"
        )


def get_next_order(listing: Listing, media_type: str) -> int:
    last_order = listing.media.filter(type=media_type).aggregate(value=Max("order"))["value"]
    return 0 if last_order is None else int(last_order) + 1
