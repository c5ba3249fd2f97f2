from django.db.models import Count, Q, QuerySet

from haulyard.accounts.models import User
from haulyard.core.text import build_lookup_key
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing


def get_own_listings(seller: User) -> QuerySet[Listing]:
    """Leave out what the seller deleted. A listing that staff removed stays, with the reason."""
    return seller.listings.exclude(status=ListingStatus.REMOVED, removal_reason="")


def search_own_listings(*, seller: User, text: str) -> QuerySet[Listing]:
    """Return the listings in which each word of text is part of an identifying field."""
    listings = get_own_listings(seller)
    for word in text.split():
        condition = Q(stock_number__icontains=word) | Q(variant__icontains=word)
        if key := build_lookup_key(word):
            condition |= (
                Q(make_key__contains=key)
                | Q(model_key__contains=key)
                | Q(part_number_key__contains=key)
                | Q(vin__icontains=key)
                | Q(year__iexact=key)
            )
        listings = listings.filter(condition)
    return listings


def count_listings_by_status(listings: QuerySet[Listing]) -> dict[str, int]:
    counts = dict(listings.values_list("status").annotate(count=Count("*")))
    return {"all": sum(counts.values())} | {
        status: counts.get(status, 0) for status in ListingStatus.values
    }
