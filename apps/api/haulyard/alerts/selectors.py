from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from django.db.models import F, Func, QuerySet

from haulyard.accounts.models import SellerBlock
from haulyard.alerts.models import MatchBatch, SavedSearch
from haulyard.core.selectors import get_row_or_404
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing


def get_saved_search_or_404(searches: QuerySet[SavedSearch], search_id: UUID) -> SavedSearch:
    return get_row_or_404(searches, search_id, noun="saved search")


def get_available_matches(
    searches: Collection[SavedSearch], batches: QuerySet[MatchBatch]
) -> dict[UUID, list[UUID]]:
    """Return the listing ids in batches by search id, newest first.

    Left out are listings that are no longer active, the search owner's own, and those of sellers
    whom the owner has blocked.
    """
    listing_ids_by_search_id: dict[UUID, set[UUID]] = defaultdict(set)
    for search_id, listing_ids in batches.values_list("saved_search_id", "listing_ids"):
        listing_ids_by_search_id[search_id].update(listing_ids)
    matched_ids = batches.values(listing_id=Func("listing_ids", function="unnest"))

    seller_ids_by_listing_id = dict(
        Listing.objects.filter(id__in=matched_ids, status=ListingStatus.ACTIVE)
        .order_by("-published_at", "id")
        .values_list("id", "seller_id")
    )
    ranks = {listing_id: rank for rank, listing_id in enumerate(seller_ids_by_listing_id)}
    hidden_seller_ids = _get_hidden_seller_ids({search.user_id for search in searches})

    def list_available_ids(search: SavedSearch) -> list[UUID]:
        available_ids = [
            listing_id
            for listing_id in listing_ids_by_search_id[search.id] & ranks.keys()
            if seller_ids_by_listing_id[listing_id] not in hidden_seller_ids[search.user_id]
        ]
        return sorted(available_ids, key=ranks.__getitem__)

    return {search.id: list_available_ids(search) for search in searches}


def count_new_matches(searches: Collection[SavedSearch]) -> dict[UUID, int]:
    """Return the number of matches since each search was last opened, by search id."""
    batches = MatchBatch.objects.filter(
        saved_search__in=searches, created_at__gt=F("saved_search__last_viewed_at")
    )
    matches = get_available_matches(searches, batches)
    return {search_id: len(listing_ids) for search_id, listing_ids in matches.items()}


def _get_hidden_seller_ids(user_ids: set[UUID]) -> dict[UUID, set[UUID]]:
    hidden_seller_ids = {user_id: {user_id} for user_id in user_ids}
    blocks = SellerBlock.objects.filter(blocker__in=user_ids)
    for blocker_id, seller_id in blocks.values_list("blocker_id", "seller_id"):
        hidden_seller_ids[blocker_id].add(seller_id)
    return hidden_seller_ids
