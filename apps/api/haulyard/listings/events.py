from collections.abc import Collection

from celery import signature
from django.conf import settings

from haulyard.core.realtime import publish_change
from haulyard.core.tasks import enqueue_on_commit
from haulyard.listings.choices import ListingEventKind
from haulyard.listings.models import Listing, ListingEvent

# The live topic for a seller's own listings.
OWN_LISTINGS_TOPIC = "listings"


def announce_changes(changes: Collection[tuple[Listing, ListingEventKind]]) -> None:
    """Record an event for each public listing, and tell the sellers' other devices."""
    events = [
        ListingEvent(listing_id=listing.id, kind=kind)
        for listing, kind in changes
        if listing.published_at is not None
    ]
    if events:
        ListingEvent.objects.bulk_create(events, batch_size=2000)
        enqueue_on_commit(signature(settings.LISTING_EVENT_TASK))
    publish_change(user_ids={listing.seller_id for listing, _ in changes}, topic=OWN_LISTINGS_TOPIC)
