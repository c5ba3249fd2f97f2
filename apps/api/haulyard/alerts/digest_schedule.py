"""Decides whose weekly digest is due."""

from calendar import MONDAY
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.alerts.models import DigestRun, SavedSearch

DIGEST_TIME = time(hour=7)


def get_digest_moment(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, DIGEST_TIME, tzinfo=ZoneInfo(time_zone))


def list_due_digests() -> list[tuple[UUID, date]]:
    """Return (user id, local Monday) for each digest that is due.

    A digest stays due from DIGEST_TIME to the end of Monday, so that an outage only delays it.
    """
    subscribers = User.objects.filter(
        is_active=True, id__in=SavedSearch.objects.filter(weekly_digest=True).values("user")
    )
    due_digests = []
    for time_zone in subscribers.values_list("time_zone", flat=True).distinct():
        local_now = timezone.localtime(timezone=ZoneInfo(time_zone))
        if local_now.weekday() != MONDAY or local_now.time() < DIGEST_TIME:
            continue
        local_date = local_now.date()
        due_users = subscribers.filter(time_zone=time_zone).exclude(
            Exists(DigestRun.objects.filter(user=OuterRef("id"), local_date=local_date))
        )
        due_digests += [(user_id, local_date) for user_id in due_users.values_list("id", flat=True)]
    return due_digests
