"""Actions on many of a seller's listings. Each applies where it can and reports the rest."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from django.db import models, transaction
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import User
from haulyard.core.errors import ConflictError, get_first_message
from haulyard.listings.changes import ListingChange, ListingChangeBuilder
from haulyard.listings.choices import ListingStatus
from haulyard.listings.inputs import ListingInputSerializer
from haulyard.listings.models import OPEN_STATUSES, Listing
from haulyard.listings.prices import round_to_cents
from haulyard.listings.selectors import lock_listings
from haulyard.listings.services import save_listing_changes
from haulyard.listings.transitions import (
    delete_own_listings,
    mark_listings_sold,
    publish_listings,
)

# A percentage of a truck's price is rounded to the dollar, and of a small part's to the cent.
WHOLE_DOLLAR_PRICE_MIN = Decimal(1000)


class BulkAction(models.TextChoices):
    PUBLISH = "publish"
    MARK_SOLD = "mark_sold"
    DELETE = "delete"


@dataclass(frozen=True)
class BulkFailure:
    listing_id: UUID
    title: str
    message: str


@dataclass(frozen=True)
class BulkResult:
    succeeded_count: int
    failures: list[BulkFailure]


@transaction.atomic
def apply_bulk_action(*, seller: User, action: str, listing_ids: Collection[UUID]) -> BulkResult:
    """A listing that is already in the requested state counts as succeeded."""
    listings = lock_listings(seller.listings.filter(id__in=listing_ids))
    messages: dict[UUID, str] = {}
    if action == BulkAction.PUBLISH:
        for listing_id, blockers in publish_listings(listings).items():
            messages[listing_id] = ". ".join(blockers.values())
        for listing in listings:
            if listing.status not in OPEN_STATUSES:
                messages[listing.id] = f"It has been {listing.status}"
    elif action == BulkAction.MARK_SOLD:
        mark_listings_sold(listings)
        for listing in listings:
            if listing.status != ListingStatus.SOLD:
                messages[listing.id] = "Only a published listing can be marked sold"
    else:
        delete_own_listings(listings)
    return _build_result(listing_ids, listings, messages)


@transaction.atomic
def reprice_listings(
    *,
    seller: User,
    expected_prices: dict[UUID, Decimal | None],
    amount: Decimal = Decimal(0),
    percent: Decimal = Decimal(0),
) -> BulkResult:
    """Add `amount` or `percent` to each price; a reduction is negative.

    A listing whose price is not the expected one is left, so a repeated request changes nothing.
    """
    listings = lock_listings(seller.listings.filter(id__in=expected_prices))
    builder, price_field = ListingChangeBuilder(seller), ListingInputSerializer().fields["price"]
    changes: list[ListingChange] = []
    messages: dict[UUID, str] = {}
    for listing in listings:
        if listing.price is None:
            messages[listing.id] = "It’s POA" if listing.poa else "It has no price yet"
        elif listing.price != expected_prices[listing.id]:
            messages[listing.id] = "Its price has changed since you selected it"
        else:
            price = calculate_new_price(listing.price, amount=amount, percent=percent)
            try:
                values = {"price": price_field.run_validation(price)}
                changes.append(builder.build_update(listing, values))
            except (ValidationError, ConflictError) as error:
                messages[listing.id] = get_first_message(error.detail).rstrip(".")
    save_listing_changes(changes)
    return _build_result(expected_prices, listings, messages)


def calculate_new_price(price: Decimal, *, amount: Decimal, percent: Decimal) -> Decimal:
    new_price = price * (1 + percent / 100) + amount
    if percent and price >= WHOLE_DOLLAR_PRICE_MIN:
        return new_price.to_integral_value(ROUND_HALF_UP)
    return round_to_cents(new_price)


def _build_result(
    listing_ids: Collection[UUID], listings: list[Listing], messages: dict[UUID, str]
) -> BulkResult:
    titles = {listing.id: listing.title for listing in listings}
    failures = [
        BulkFailure(
            listing_id,
            titles.get(listing_id, ""),
            messages.get(listing_id, "We couldn’t find this listing"),
        )
        for listing_id in dict.fromkeys(listing_ids)
        if listing_id in messages or listing_id not in titles
    ]
    return BulkResult(len(listings) - len(messages), failures)
