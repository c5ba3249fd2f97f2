"""Turns pending matches into notifications, at most one per search per hour."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from haulyard.alerts.models import MatchBatch, SavedSearch
from haulyard.alerts.selectors import get_available_matches
from haulyard.alerts.topics import LIVE_TOPIC
from haulyard.core.realtime import publish_change
from haulyard.listings.models import Listing
from haulyard.listings.prices import format_price
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.models import Notification
from haulyard.notifications.services import notify_users

MIN_ALERT_INTERVAL = timedelta(hours=1)
BATCH_SIZE = 500


@transaction.atomic
def send_alert_batch() -> int:
    """Alert the due searches that no other worker holds, and return their count."""
    now = timezone.now()
    pending_batches = MatchBatch.objects.filter(is_alert_pending=True)
    searches = list(
        SavedSearch.objects.filter(
            Q(last_notified_at=None) | Q(last_notified_at__lte=now - MIN_ALERT_INTERVAL),
            id__in=pending_batches.values("saved_search"),
            instant_push=True,
        )
        .select_related("user")
        .select_for_update(of=["self"], skip_locked=True, no_key=True)[:BATCH_SIZE]
    )
    # The ids are fixed here, so that a batch recorded from now on stays pending.
    batch_ids = list(pending_batches.filter(saved_search__in=searches).values_list("id", flat=True))
    batches = MatchBatch.objects.filter(id__in=batch_ids)
    matches = {
        search_id: listing_ids
        for search_id, listing_ids in get_available_matches(searches, batches).items()
        if listing_ids
    }
    listings = Listing.objects.in_bulk({listing_ids[0] for listing_ids in matches.values()})

    notify_users(
        [
            _build_notification(search, listings[listing_ids[0]], match_count=len(listing_ids))
            for search in searches
            if (listing_ids := matches.get(search.id))
        ]
    )
    SavedSearch.objects.filter(id__in=matches).update(last_notified_at=now)
    batches.update(is_alert_pending=False)
    publish_change(user_ids=[search.user_id for search in searches], topic=LIVE_TOPIC)
    return len(searches)


def _build_notification(
    search: SavedSearch, newest_listing: Listing, *, match_count: int
) -> Notification:
    if match_count > 1:
        return Notification(
            user_id=search.user_id,
            kind=NotificationKind.SEARCH_MATCH,
            title=f"{match_count:,} new matches: {search.name}",
            body=f"{newest_listing.title} and {match_count - 1:,} more",
            target_type=NotificationTarget.SAVED_SEARCH,
            target_id=search.id,
        )
    price = format_price(
        newest_listing.price, newest_listing.currency, home_currency=search.user.home_currency
    )
    return Notification(
        user_id=search.user_id,
        kind=NotificationKind.SEARCH_MATCH,
        title=f"New match: {search.name}",
        body=f"{newest_listing.title} · {price} · {newest_listing.locality}",
        target_type=NotificationTarget.LISTING,
        target_id=newest_listing.id,
        # One listing that matches several of a user's searches alerts once.
        deduplication_key=f"search-match:{newest_listing.id}",
    )
