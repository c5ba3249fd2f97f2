from django.db.models import QuerySet

from haulyard.accounts.models import User
from haulyard.listings.cards import CARD_COLUMNS
from haulyard.watchlist.models import WatchItem


def get_visible_watch_items(user: User) -> QuerySet[WatchItem]:
    """Leave out the listings of blocked sellers. Their items are kept, so unblocking shows them."""
    return user.watch_items.exclude(listing__seller__in=user.seller_blocks.values("seller"))


def select_watch_list_columns(watch_items: QuerySet[WatchItem]) -> QuerySet[WatchItem]:
    """Join each item's card, without the listing's long text columns."""
    listing_columns = [*CARD_COLUMNS, "updated_at", "dealer__is_verified"]
    return watch_items.select_related("listing__dealer").only(
        *(field.name for field in WatchItem._meta.fields),
        *(f"listing__{name}" for name in listing_columns),
    )
