"""Status changes. Each function takes listings that the caller's transaction has locked."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.core.errors import ConflictError
from haulyard.listings.changes import ensure_listing_is_open
from haulyard.listings.choices import ListingEventKind, ListingStatus
from haulyard.listings.events import announce_changes
from haulyard.listings.models import Listing
from haulyard.listings.rules import find_missing_fields
from haulyard.listings.selectors import is_stock_number_in_use


def apply_transition(listings: Collection[Listing], kind: ListingEventKind, **values: Any) -> None:
    values["updated_at"] = timezone.now()
    Listing.objects.filter(id__in=[listing.id for listing in listings]).update(**values)
    for listing in listings:
        for name, value in values.items():
            setattr(listing, name, value)
    announce_changes([(listing, kind) for listing in listings])


def find_publish_blockers(drafts: Collection[Listing]) -> dict[UUID, dict[str, str]]:
    """Return the messages, by field name, of each draft that cannot be published."""
    blockers = {draft.id: find_missing_fields(draft) for draft in drafts}
    uploading = Listing.objects.filter(id__in=blockers, media__upload_state="pending")
    for listing_id in uploading.values_list("id", flat=True):
        blockers[listing_id]["media"] = "Wait for your uploads to finish"
    # A stock import publishes in the background, possibly after its dealer was suspended.
    suspended = Listing.objects.filter(id__in=blockers, seller__is_active=False)
    for listing_id in suspended.values_list("id", flat=True):
        blockers[listing_id]["seller"] = "Your account is suspended"
    return {listing_id: errors for listing_id, errors in blockers.items() if errors}


def publish_listings(listings: Collection[Listing]) -> dict[UUID, dict[str, str]]:
    """Publish the drafts that are ready, and return the blockers of the other drafts."""
    drafts = [listing for listing in listings if listing.status == ListingStatus.DRAFT]
    blockers = find_publish_blockers(drafts)
    apply_transition(
        [draft for draft in drafts if draft.id not in blockers],
        ListingEventKind.PUBLISHED,
        status=ListingStatus.ACTIVE,
        published_at=timezone.now(),
    )
    return blockers


def publish_listing(listing: Listing) -> None:
    ensure_listing_is_open(listing)
    if blockers := publish_listings([listing]):
        raise ValidationError(blockers[listing.id], code="publish_blocked")


def mark_listings_sold(listings: Collection[Listing]) -> None:
    """Mark the active ones sold, and leave the others."""
    active_listings = [listing for listing in listings if listing.status == ListingStatus.ACTIVE]
    apply_transition(active_listings, ListingEventKind.SOLD, status=ListingStatus.SOLD)


def mark_listing_sold(listing: Listing) -> None:
    if listing.status not in (ListingStatus.ACTIVE, ListingStatus.SOLD):
        raise ConflictError("Only a published listing can be marked sold.", code="not_active")
    mark_listings_sold([listing])


def remove_listings(listings: Collection[Listing], *, removal_reason: str = "") -> None:
    """Staff give a removal_reason, which the seller is shown."""
    apply_transition(
        [listing for listing in listings if listing.status != ListingStatus.REMOVED],
        ListingEventKind.REMOVED,
        status=ListingStatus.REMOVED,
        removal_reason=removal_reason,
    )


def delete_own_listings(listings: Collection[Listing]) -> None:
    """A listing that staff removed keeps its reason, which stops an import from recreating it."""
    remove_listings(listings)
    if staff_removed_listings := [listing for listing in listings if listing.removal_reason]:
        apply_transition(
            staff_removed_listings, ListingEventKind.UPDATED, is_removal_dismissed=True
        )


def set_deposit_paid(listing: Listing, *, deposit_paid: bool) -> None:
    apply_transition([listing], ListingEventKind.UPDATED, deposit_paid=deposit_paid)


def reopen_sold_listing(listing: Listing) -> None:
    """Put a listing back on sale after the payment that sold it was refunded.

    It stays sold if the seller has since given its stock number to another listing.
    """
    if listing.status == ListingStatus.SOLD and not is_stock_number_in_use(listing):
        apply_transition([listing], ListingEventKind.UPDATED, status=ListingStatus.ACTIVE)
