import logging
from datetime import timedelta

from django.core.cache import cache
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from redis import RedisError

from haulyard.accounts.models import User
from haulyard.listing_stats.models import DailyActivity
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing

logger = logging.getLogger(__name__)

# A visitor who returns to a listing within this time is counted once.
REPEAT_WINDOW = timedelta(minutes=30)


def record_activity(*, listing: Listing, kind: str, user: User | None, client_address: str) -> None:
    """Count an ActivityKind on an active listing, unless it comes from the seller."""
    if listing.status != ListingStatus.ACTIVE or (user and user.id == listing.seller_id):
        return
    if _is_repeat(listing, kind, visitor=str(user.id) if user else client_address):
        return
    activity, _ = DailyActivity.objects.get_or_create(listing=listing, date=timezone.localdate())
    field_name = f"{kind}_count"
    DailyActivity.objects.filter(id=activity.id).update(**{field_name: F(field_name) + 1})


def _is_repeat(listing: Listing, kind: str, *, visitor: str) -> bool:
    visitor_hash = salted_hmac("listing-activity", visitor).hexdigest()
    try:
        return not cache.add(
            f"listing-activity:{listing.id}:{kind}:{visitor_hash}",
            True,
            timeout=REPEAT_WINDOW.total_seconds(),
        )
    except RedisError:
        logger.warning("Redis is unreachable; repeated %s activity is counted", kind)
        return False
