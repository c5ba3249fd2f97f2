from typing import Any
from uuid import UUID

from django.db import transaction

from haulyard.accounts.models import DeviceSession, User
from haulyard.accounts.selectors import lock_user
from haulyard.core.errors import ConflictError
from haulyard.core.realtime import publish_change
from haulyard.listings.selectors import get_public_listing
from haulyard.watchlist.models import WatchItem

LIVE_TOPIC = "watchlist"
# The app keeps every watched listing's details on the device.
MAX_WATCH_ITEM_COUNT = 1000


def publish_to_other_devices(session: DeviceSession) -> None:
    """The device that made the change applies the response, and need not fetch the whole list."""
    publish_change(user_ids=[session.user_id], topic=LIVE_TOPIC, excluded_session_id=session.id)


@transaction.atomic
def watch_listing(
    *, session: DeviceSession, listing_id: UUID, overrides: dict[str, Any]
) -> WatchItem:
    """Add the listing at its current price, or with overrides. A repeat changes nothing."""
    user = session.user
    listing = get_public_listing(listing_id)
    if user.seller_blocks.filter(seller=listing.seller_id).exists():
        raise ConflictError(
            "You’ve blocked this seller. Unblock them in Profile to watch their listings.",
            code="seller_blocked",
        )
    # Concurrent requests wait here, so each one counts the others' items.
    lock_user(user)
    if existing_item := user.watch_items.filter(listing=listing).first():
        return existing_item
    if user.watch_items.count() >= MAX_WATCH_ITEM_COUNT:
        message = (
            f"Your watch list holds up to {MAX_WATCH_ITEM_COUNT:,} listings. Remove one first."
        )
        raise ConflictError(message, code="watch_list_full")

    fields = {"price_at_add": listing.price, "currency_at_add": listing.currency, **overrides}
    publish_to_other_devices(session)
    return user.watch_items.create(listing=listing, **fields)


def unwatch_listing(*, session: DeviceSession, listing_id: UUID) -> None:
    session.user.watch_items.filter(listing_id=listing_id).delete()
    publish_to_other_devices(session)


def delete_user_watch_items(*, user: User) -> None:
    user.watch_items.all().delete()
