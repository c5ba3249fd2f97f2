from uuid import UUID

from django.db.models import Q, QuerySet

from haulyard.accounts.models import Dealer, User
from haulyard.core.selectors import get_row_or_404
from haulyard.listings.models import Listing
from haulyard.media.models import Media, UploadState


def get_public_media(listing: Listing) -> list[Media]:
    """Return the processed items, photos first. Uses `prefetch_related("media")` if present."""
    return [media for media in listing.media.all() if media.upload_state == UploadState.UPLOADED]


def get_own_media(*, user: User, media_id: UUID) -> Media:
    """Return the user's item. Another user's is a 404."""
    own_media = Media.objects.filter(Q(listing__seller=user) | Q(dealer__user=user))
    return get_row_or_404(own_media, media_id, noun="photo or video")


def lock_own_media(*, user: User, media_id: UUID) -> Media:
    lock_media(get_own_media(user=user, media_id=media_id))
    return get_own_media(user=user, media_id=media_id)


def lock_media(media: Media) -> Media | None:
    """Lock the item's listing or dealer, and return the item's current row, if it still exists."""
    parents: QuerySet[Listing] | QuerySet[Dealer] = (
        Listing.objects.filter(id=media.listing_id)
        if media.listing_id
        else Dealer.objects.filter(logos=media)
    )
    parents.select_for_update(no_key=True, of=["self"]).first()
    return Media.objects.filter(id=media.id).first()


def lock_listing(listing_id: UUID) -> Listing:
    return Listing.objects.select_for_update(no_key=True).get(id=listing_id)


def lock_dealer(dealer_id: UUID) -> Dealer:
    return Dealer.objects.select_for_update(no_key=True).get(id=dealer_id)
