"""Tells watchers about changes to their listings."""

from uuid import UUID

from django.db.models import F

from haulyard.core.realtime import publish_change
from haulyard.listings.choices import ListingStatus
from haulyard.listings.prices import format_price
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.models import Notification
from haulyard.notifications.services import notify_users
from haulyard.watchlist.models import WatchItem
from haulyard.watchlist.services import LIVE_TOPIC


def refresh_watch_lists(listing_ids: set[UUID]) -> None:
    watch_items = WatchItem.objects.filter(listing_id__in=listing_ids)
    publish_change(user_ids=watch_items.values_list("user_id", flat=True), topic=LIVE_TOPIC)


def notify_price_drops(listing_ids: set[UUID]) -> None:
    watch_items = (
        WatchItem.objects.filter(
            listing_id__in=listing_ids,
            listing__status=ListingStatus.ACTIVE,
            listing__previous_price__gt=F("listing__price"),
        )
        .exclude(user=F("listing__seller"))
        .exclude(user__seller_blocks__seller=F("listing__seller"))
        .select_related("listing", "user")
    )
    notify_users(
        [build_notification(item) for item in watch_items if not was_added_at_or_below_price(item)]
    )


def was_added_at_or_below_price(item: WatchItem) -> bool:
    """True when the new price is no lower than the one at which the user started watching."""
    price = item.listing.price
    if price is None or item.price_at_add is None:
        return False
    return item.currency_at_add == item.listing.currency and item.price_at_add <= price


def build_notification(item: WatchItem) -> Notification:
    listing = item.listing
    price, previous_price = (
        format_price(amount, listing.currency, home_currency=item.user.home_currency)
        for amount in (listing.price, listing.previous_price)
    )
    return Notification(
        user_id=item.user_id,
        kind=NotificationKind.PRICE_DROP,
        title=f"Price drop: {listing.title}",
        body=f"Now {price}, down from {previous_price}.",
        target_type=NotificationTarget.LISTING,
        target_id=listing.id,
        # A price that returns to an earlier low is not announced again.
        deduplication_key=f"price-drop:{listing.id}:{listing.currency}:{listing.price}",
    )
