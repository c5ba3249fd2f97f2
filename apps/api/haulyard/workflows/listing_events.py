"""Hands recorded listing events to the features that react to them."""

from collections import defaultdict
from collections.abc import Callable
from uuid import UUID

from django.db import transaction

from haulyard.alerts.matching import record_matches
from haulyard.listings.choices import ListingEventKind
from haulyard.listings.models import ListingEvent
from haulyard.orders.cancellation import cancel_unavailable_listing_orders
from haulyard.watchlist.listing_events import notify_price_drops, refresh_watch_lists

BATCH_SIZE = 500

# Each handler takes the ids of the listings that had an event of that kind, and reads their
# current state. It runs in the transaction that deletes the events, so it acts once.
HANDLERS: dict[ListingEventKind, list[Callable[[set[UUID]], None]]] = {
    ListingEventKind.PUBLISHED: [record_matches],
    ListingEventKind.PRICE_CHANGED: [notify_price_drops, refresh_watch_lists],
    ListingEventKind.UPDATED: [refresh_watch_lists],
    ListingEventKind.SOLD: [cancel_unavailable_listing_orders, refresh_watch_lists],
    ListingEventKind.REMOVED: [cancel_unavailable_listing_orders, refresh_watch_lists],
}


@transaction.atomic
def dispatch_event_batch() -> int:
    """Dispatch the oldest events that no other worker holds, and return their count."""
    pending_events = ListingEvent.objects.select_for_update(skip_locked=True).order_by("id")
    events = list(pending_events[:BATCH_SIZE])
    listing_ids_by_kind: dict[ListingEventKind, set[UUID]] = defaultdict(set)
    for event in events:
        listing_ids_by_kind[ListingEventKind(event.kind)].add(event.listing_id)
    for kind, listing_ids in listing_ids_by_kind.items():
        for handle_events in HANDLERS[kind]:
            handle_events(listing_ids)
    ListingEvent.objects.filter(id__in=[event.id for event in events]).delete()
    return len(events)
