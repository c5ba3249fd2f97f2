from django.db.models import Count, QuerySet

from haulyard.accounts.models import User
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.listings.selectors import filter_by_identifying_text


def get_own_listings(seller: User) -> QuerySet[Listing]:
    """Leave out what the seller deleted. A listing that staff removed stays, with the reason."""
    listings = seller.listings.filter(is_removal_dismissed=False)
    return listings.exclude(status=ListingStatus.REMOVED, removal_reason="")


def search_own_listings(*, seller: User, text: str) -> QuerySet[Listing]:
    return filter_by_identifying_text(get_own_listings(seller), text)


def count_listings_by_status(listings: QuerySet[Listing]) -> dict[str, int]:
    counts = dict(listings.values_list("status").annotate(count=Count("*")))
    return {"all": sum(counts.values())} | {
        status: counts.get(status, 0) for status in ListingStatus.values
    }
