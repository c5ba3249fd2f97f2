from datetime import datetime, time, timedelta
from typing import Any

from django.db.models import Aggregate, Count, OuterRef, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.enquiries.models import Enquiry
from haulyard.listing_stats.models import DailyActivity
from haulyard.listings.models import Listing
from haulyard.watchlist.models import WatchItem

RECENT_DAY_COUNT = 30


def annotate_stats(listings: QuerySet[Listing]) -> QuerySet[Listing]:
    """Add each listing's all-time figures, under the names in ListingStatsSerializer."""
    watch_items = WatchItem.objects.exclude(user=OuterRef("seller"))
    return listings.annotate(
        view_count=_total_per_listing(DailyActivity.objects.all(), Sum("view_count")),
        call_count=_total_per_listing(DailyActivity.objects.all(), Sum("call_count")),
        enquiry_count=_total_per_listing(Enquiry.objects.all(), Count("*")),
        watcher_count=_total_per_listing(watch_items, Count("*")),
    )


def _total_per_listing(rows: QuerySet[Any], aggregate: Aggregate) -> Coalesce:
    totals = rows.filter(listing=OuterRef("id")).values("listing").annotate(total=aggregate)
    return Coalesce(Subquery(totals.order_by().values("total")), 0)


def calculate_recent_stats(seller: User) -> dict[str, int]:
    """Total the seller's listings over the last RECENT_DAY_COUNT days, today included."""
    first_date = timezone.localdate() - timedelta(days=RECENT_DAY_COUNT - 1)
    start_time = timezone.make_aware(datetime.combine(first_date, time.min))
    activity = DailyActivity.objects.filter(listing__seller=seller, date__gte=first_date)
    enquiries = Enquiry.objects.filter(seller=seller, created_at__gte=start_time)
    watch_items = WatchItem.objects.filter(listing__seller=seller, created_at__gte=start_time)
    return {
        **activity.aggregate(
            view_count=Sum("view_count", default=0), call_count=Sum("call_count", default=0)
        ),
        "enquiry_count": enquiries.count(),
        "watcher_count": watch_items.exclude(user=seller).count(),
    }
