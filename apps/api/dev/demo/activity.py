import random
from datetime import timedelta

from django.utils import timezone

from haulyard.listing_stats.models import DailyActivity
from haulyard.listing_stats.selectors import RECENT_DAY_COUNT
from haulyard.listings.models import Listing

MAX_DAILY_VIEW_COUNT = 24
CALLS_PER_VIEW = 0.012


def create_activity(listings: list[Listing]) -> None:
    """Give each published listing views and calls for its recent days on the market."""
    generator, now = random.Random(0), timezone.now()
    daily_activities = []
    for listing in listings:
        age_days = (now - listing.published_at).days + 1 if listing.published_at else 0
        for days_ago in range(min(age_days, RECENT_DAY_COUNT)):
            view_count = generator.randint(0, MAX_DAILY_VIEW_COUNT)
            daily_activities.append(
                DailyActivity(
                    listing=listing,
                    date=timezone.localdate(now) - timedelta(days=days_ago),
                    view_count=view_count,
                    call_count=int(generator.random() < view_count * CALLS_PER_VIEW),
                )
            )
    DailyActivity.objects.bulk_create(daily_activities)
