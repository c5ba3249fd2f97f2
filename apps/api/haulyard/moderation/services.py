from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError

from haulyard.accounts.models import Dealer, SellerBlock, User
from haulyard.accounts.sessions import end_sessions
from haulyard.core.idempotency import find_existing_row
from haulyard.core.realtime import publish_change
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.listings.selectors import get_public_listings, lock_listings
from haulyard.listings.transitions import remove_listings
from haulyard.media.services import delete_listing_media
from haulyard.moderation.models import ListingReport
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.models import Notification
from haulyard.notifications.services import notify_users
from haulyard.orders.cancellation import cancel_user_orders

BLOCKS_TOPIC = "blocks"
SUSPENSION_REASON = "The seller's account was suspended."


def block_seller(*, blocker: User, seller_id: UUID) -> SellerBlock:
    if seller_id == blocker.id:
        raise ValidationError({"seller_id": "You can't block yourself."})
    is_dealer = Dealer.objects.filter(user=seller_id).exists()
    if not is_dealer and not get_public_listings().filter(seller_id=seller_id).exists():
        raise NotFound("We couldn't find that seller.")
    block, _ = SellerBlock.objects.get_or_create(blocker=blocker, seller_id=seller_id)
    publish_change(user_ids=[blocker.id], topic=BLOCKS_TOPIC)
    return block


def unblock_seller(*, blocker: User, block_id: UUID) -> None:
    blocker.seller_blocks.filter(id=block_id).delete()
    publish_change(user_ids=[blocker.id], topic=BLOCKS_TOPIC)


@transaction.atomic
def report_listing(*, listing: Listing, reporter: User | None, values: dict[str, Any]) -> None:
    """Take ListingReportSerializer's values. A repeat of the same id changes nothing."""
    if not find_existing_row(ListingReport, values["id"], listing_id=listing.id):
        listing.reports.create(reporter=reporter, **values)


def resolve_reports(reports: QuerySet[ListingReport]) -> None:
    reports.filter(resolved_at=None).update(resolved_at=timezone.now())


@transaction.atomic
def remove_listings_for_reason(*, listing_ids: Collection[UUID], reason: str) -> int:
    """Remove the listings for good, tell their sellers why, and return how many were removed."""
    locked_listings = lock_listings(Listing.objects.filter(id__in=listing_ids))
    listings = [listing for listing in locked_listings if listing.status != ListingStatus.REMOVED]
    remove_listings(listings, removal_reason=reason)
    # A listing that its seller had deleted also shows its cover, on watch lists.
    delete_listing_media(listing_ids)
    resolve_reports(ListingReport.objects.filter(listing_id__in=listing_ids))
    notify_users(
        [
            Notification(
                user_id=listing.seller_id,
                kind=NotificationKind.MODERATION,
                title=f"We removed your {listing.title}",
                body=reason,
                target_type=NotificationTarget.OWN_LISTING,
                target_id=listing.id,
            )
            for listing in listings
        ]
    )
    return len(listings)


@transaction.atomic
def suspend_user(*, user: User) -> None:
    """Sign the user out for good, and withdraw their published listings and pending orders."""
    User.objects.filter(id=user.id).update(is_active=False)
    end_sessions(user.device_sessions.all())
    # Locking the drafts too waits for a publication that is under way.
    listings = lock_listings(user.listings.all())
    published_ids = [listing.id for listing in listings if listing.published_at]
    remove_listings_for_reason(listing_ids=published_ids, reason=SUSPENSION_REASON)
    cancel_user_orders(user=user)


def detach_user_reports(*, user: User) -> None:
    """Staff still need a deleted user's reports, but not who made them."""
    user.listing_reports.update(reporter=None)
