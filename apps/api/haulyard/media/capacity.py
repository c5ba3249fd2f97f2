"""Room for more items on a listing. The caller holds the listing's row lock."""

from rest_framework.exceptions import ValidationError

from haulyard.listings.models import Listing
from haulyard.media.limits import MAX_PHOTO_COUNT, MAX_VIDEO_COUNT
from haulyard.media.models import MediaType

MAX_COUNT_BY_TYPE: dict[str, int] = {
    MediaType.PHOTO: MAX_PHOTO_COUNT,
    MediaType.VIDEO: MAX_VIDEO_COUNT,
}


def reserve_orders(listing: Listing, media_type: str, *, count: int = 1) -> range:
    """Return the `order` values of `count` items to append, or refuse them past the limit.

    Pending and failed items count, because each may yet succeed.
    """
    existing_orders = listing.media.filter(type=media_type).values_list("order", flat=True)
    max_count = MAX_COUNT_BY_TYPE[media_type]
    if len(existing_orders) + count > max_count:
        raise ValidationError(
            f"A listing can have up to {max_count} {media_type}s.", code="media_limit_reached"
        )
    first_order = max(existing_orders, default=-1) + 1
    return range(first_order, first_order + count)
