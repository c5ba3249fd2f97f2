"""Orders a dealer's stock by how well it fits a request."""

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, When

from haulyard.accounts.models import Dealer
from haulyard.core.text import build_lookup_key
from haulyard.listings.cards import select_card_columns
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.listings.selectors import filter_by_identifying_text, get_exchange_rates
from haulyard.want_to_buy.models import WantToBuyRequest


def rank_dealer_listings(
    *, dealer: Dealer, request: WantToBuyRequest, search_text: str = ""
) -> QuerySet[Listing]:
    """Return the dealer's active listings, best fit first, with `is_match` and `is_offered`."""
    criteria = _build_criteria(request)
    listings = filter_by_identifying_text(
        dealer.listings.filter(status=ListingStatus.ACTIVE), search_text
    )
    return (
        select_card_columns(listings)
        .annotate(
            is_match=_build_flag(Q(*criteria)),
            is_offered=Exists(request.responses.filter(listing=OuterRef("id"))),
        )
        .order_by(*(_build_flag(criterion).desc() for criterion in criteria), "-published_at", "id")
    )


def _build_criteria(request: WantToBuyRequest) -> list[Q]:
    """Return a condition for each criterion that the buyer gave, most important first."""
    criteria = [Q(category=request.category)]
    if request.subcategory:
        criteria.append(Q(subcategory=request.subcategory))
    if make_key := build_lookup_key(request.make):
        criteria.append(Q(make_key=make_key) | Q(fits_make_keys__contains=[make_key]))
    if model_key := build_lookup_key(request.model):
        criteria.append(Q(model_key=model_key))
    if request.max_price:
        criteria.append(
            Q(price_aud__lte=request.max_price * get_exchange_rates()[request.currency])
        )
    if request.year_from:
        criteria.append(Q(year__gte=request.year_from))
    if request.year_to:
        criteria.append(Q(year__lte=request.year_to))
    return criteria


def _build_flag(condition: Q) -> Case:
    """Return condition as a boolean that is false, not null, for a POA or undated listing."""
    return Case(When(condition, then=True), default=False)
