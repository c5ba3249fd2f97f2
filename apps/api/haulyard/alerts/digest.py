"""Builds and sends one user's weekly digest."""

from dataclasses import dataclass
from datetime import date, timedelta
from urllib.parse import urlencode
from uuid import UUID

from django.db import transaction
from django.template.defaultfilters import pluralize

from haulyard.accounts.models import User
from haulyard.alerts.digest_schedule import get_digest_moment
from haulyard.alerts.models import DigestRun, MatchBatch, SavedSearch
from haulyard.alerts.selectors import get_available_matches
from haulyard.alerts.unsubscribe import build_unsubscribe_url
from haulyard.core.links import build_public_url
from haulyard.core.mail import send_templated_mail
from haulyard.core.storage import build_media_url
from haulyard.listings.models import Listing
from haulyard.listings.prices import format_price

MAX_LISTINGS_PER_SECTION = 5


@dataclass(frozen=True)
class DigestSection:
    name: str
    match_count: int
    results_url: str
    listings: list[dict[str, str]]


@transaction.atomic
def send_digest(*, user_id: UUID, local_date: date) -> None:
    """Send the digest of the week up to the Monday local_date, unless it is sent or empty.

    The DigestRun row makes a concurrent call wait and then do nothing. A mail error rolls it
    back, which leaves the digest due.
    """
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is None:
        return
    _, is_first_run = DigestRun.objects.get_or_create(user=user, local_date=local_date)
    if not is_first_run:
        return

    searches = list(user.saved_searches.filter(weekly_digest=True).order_by("created_at"))
    # Both ends are local times, so consecutive weeks meet across a daylight-saving change.
    batches = MatchBatch.objects.filter(
        saved_search__in=searches,
        created_at__gte=get_digest_moment(local_date - timedelta(weeks=1), user.time_zone),
        created_at__lt=get_digest_moment(local_date, user.time_zone),
    )
    matches = get_available_matches(searches, batches)
    listing_count = len(set().union(*matches.values()))
    if listing_count == 0:
        return

    unsubscribe_url = build_unsubscribe_url(user)
    send_templated_mail(
        recipient=user.email,
        subject=f"{listing_count:,} new listing{pluralize(listing_count)} for your saved searches",
        template_name="alerts/digest",
        context={
            "sections": [
                _build_section(search, matches[search.id])
                for search in searches
                if matches[search.id]
            ],
            "unsubscribe_url": unsubscribe_url,
        },
        # RFC 8058: the mail client's own button posts to this URL.
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )


def _build_section(search: SavedSearch, listing_ids: list[UUID]) -> DigestSection:
    listings = Listing.objects.filter(id__in=listing_ids[:MAX_LISTINGS_PER_SECTION]).order_by(
        "-published_at"
    )
    return DigestSection(
        name=search.name,
        match_count=len(listing_ids),
        results_url=build_public_url(f"/listings?{urlencode(search.filters, doseq=True)}"),
        listings=[_describe_listing(listing, search.user) for listing in listings],
    )


def _describe_listing(listing: Listing, recipient: User) -> dict[str, str]:
    return {
        "title": listing.title,
        "price": format_price(
            listing.price, listing.currency, home_currency=recipient.home_currency
        ),
        "location": ", ".join(filter(None, [listing.locality, listing.region])),
        "url": build_public_url(listing.get_absolute_url()),
        "photo_url": build_media_url(listing.cover_key) if listing.cover_key else "",
    }
