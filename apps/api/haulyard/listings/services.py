"""Creating and editing listings. Status changes are in transitions.py."""

from collections.abc import Collection
from dataclasses import asdict
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import F
from django.db.models.functions import Round
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.core.idempotency import find_existing_row
from haulyard.listings.changes import ListingChange, ListingChangeBuilder
from haulyard.listings.choices import ListingEventKind, ListingStatus
from haulyard.listings.events import announce_changes
from haulyard.listings.location_changes import Location
from haulyard.listings.models import OPEN_STATUSES, Listing
from haulyard.listings.selectors import get_exchange_rates, lock_listings, lock_own_listing
from haulyard.listings.transitions import apply_transition

SAVE_BATCH_SIZE = 500


def save_listing_changes(changes: Collection[ListingChange]) -> None:
    """Save changes in the transaction that locked the listings that they update."""
    creations = [change for change in changes if change.is_new]
    updates = [change for change in changes if not change.is_new and change.changed_fields]
    for change in updates:
        change.listing.updated_at = timezone.now()

    Listing.objects.bulk_create([change.listing for change in creations], SAVE_BATCH_SIZE)
    if updates:
        # An upsert, because bulk_update builds a CASE for each column and is far slower.
        Listing.objects.bulk_create(
            [change.listing for change in updates],
            SAVE_BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields={"updated_at"}.union(*(change.changed_fields for change in updates)),
        )
    announce_changes([(change.listing, get_event_kind(change)) for change in creations + updates])


def get_event_kind(change: ListingChange) -> ListingEventKind:
    return ListingEventKind.PRICE_CHANGED if change.is_price_changed else ListingEventKind.UPDATED


def save_listing_change(change: ListingChange) -> Listing:
    try:
        with transaction.atomic():
            save_listing_changes([change])
    except IntegrityError as error:
        if "listing_stock_number_unique" not in str(error):
            raise
        message = f"Stock number {change.listing.stock_number} is on another of your listings"
        raise ValidationError({"stock_number": message}) from error
    return change.listing


@transaction.atomic
def create_listing(*, seller: User, listing_id: UUID, values: dict[str, Any]) -> Listing:
    """Create a draft. A repeat with the same listing_id applies its values to that draft."""
    lock_user(seller)
    existing = find_existing_row(Listing, listing_id, seller_id=seller.id)
    if existing is None:
        change = ListingChangeBuilder(seller).build_creation(values)
        change.listing.id = listing_id
        return save_listing_change(change)
    if existing.status != ListingStatus.DRAFT:
        return existing
    return update_listing(seller=seller, listing_id=listing_id, values=values)


@transaction.atomic
def update_listing(*, seller: User, listing_id: UUID, values: dict[str, Any]) -> Listing:
    listing = lock_own_listing(seller=seller, listing_id=listing_id)
    return save_listing_change(ListingChangeBuilder(seller).build_update(listing, values))


def assign_listings_to_dealer(*, seller: User) -> None:
    """Show a private seller's existing listings as the stock of their new dealer profile."""
    listings = lock_listings(seller.listings.filter(dealer=None))
    apply_transition(listings, ListingEventKind.UPDATED, dealer=seller.dealer)


def move_yard_listings(*, seller: User, previous_yard: Location) -> None:
    """Give the open listings that were in the dealer's yard its current address and position."""
    listings = seller.listings.filter(status__in=OPEN_STATUSES, **asdict(previous_yard))
    builder = ListingChangeBuilder(seller)
    # A blank locality means the yard.
    save_listing_changes(
        [builder.build_update(listing, {"locality": ""}) for listing in lock_listings(listings)]
    )


def erase_seller_listings(*, seller: User) -> None:
    """Delete the drafts, and erase the free text of the listings that watch lists still show."""
    seller.listings.filter(published_at=None).delete()
    seller.listings.update(description="", specs={}, street_address="", search_vector="")


def refresh_aud_prices(*, currency: str) -> None:
    """Recalculate the AUD equivalents after currency's exchange rate changed."""
    aud_per_unit = get_exchange_rates()[currency]
    Listing.objects.filter(currency=currency).update(price_aud=Round(F("price") * aud_per_unit, 2))
