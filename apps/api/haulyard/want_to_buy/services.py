from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import Dealer, SellerBlock, User
from haulyard.accounts.selectors import lock_user
from haulyard.core.errors import ConflictError
from haulyard.core.idempotency import find_existing_row
from haulyard.core.realtime import publish_change
from haulyard.core.tasks import enqueue_on_commit
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.services import notify_user
from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse, WantToBuyStatus
from haulyard.want_to_buy.selectors import (
    build_open_condition,
    get_dealer_requests,
    get_request_or_404,
)
from haulyard.want_to_buy.tasks import FEED_LIVE_TOPIC, publish_feed_change

LIVE_TOPIC = "want-to-buy"
REQUEST_LIFETIME = timedelta(days=60)
MAX_OPEN_REQUEST_COUNT = 10
MAX_RESPONSE_COUNT_PER_DEALER = 3


@transaction.atomic
def create_request(*, user: User, request_id: UUID, criteria: dict[str, Any]) -> WantToBuyRequest:
    """Create a request. Repeating request_id returns the existing one."""
    # The lock makes concurrent requests of one user count each other.
    lock_user(user)
    if existing_request := find_existing_row(WantToBuyRequest, request_id, user_id=user.id):
        return existing_request
    if user.want_to_buy_requests.filter(build_open_condition()).count() >= MAX_OPEN_REQUEST_COUNT:
        raise ValidationError(
            f"You can have up to {MAX_OPEN_REQUEST_COUNT} open requests. Close one first.",
            code="limit_reached",
        )

    request = user.want_to_buy_requests.create(
        id=request_id, expires_at=timezone.now() + REQUEST_LIFETIME, **criteria
    )
    _publish_request_change(request)
    return request


@transaction.atomic
def close_request(*, user: User, request_id: UUID) -> None:
    request = get_request_or_404(user.want_to_buy_requests.select_for_update(), request_id)
    if request.status == WantToBuyStatus.OPEN:
        request.closed_at = timezone.now()
        request.save(update_fields=["closed_at"])
        _publish_request_change(request)


@transaction.atomic
def create_response(
    *, dealer: Dealer, request_id: UUID, response_id: UUID, listing_id: UUID | None, note: str
) -> WantToBuyResponse:
    """Respond to an open request. Repeating response_id returns the existing response."""
    request = get_request_or_404(
        get_dealer_requests(dealer).select_for_update(of=["self"]), request_id
    )
    if existing_response := find_existing_row(
        WantToBuyResponse, response_id, dealer_id=dealer.id, request_id=request.id
    ):
        return existing_response
    if request.status != WantToBuyStatus.OPEN:
        raise ConflictError("This request is no longer open.", code="request_not_open")
    if request.responses.filter(dealer=dealer).count() >= MAX_RESPONSE_COUNT_PER_DEALER:
        raise ValidationError(
            f"You can send a buyer up to {MAX_RESPONSE_COUNT_PER_DEALER} responses.",
            code="limit_reached",
        )

    listing = _get_listing_to_offer(dealer, request, listing_id) if listing_id else None
    response = request.responses.create(id=response_id, dealer=dealer, listing=listing, note=note)
    publish_change(user_ids=[dealer.user.id], topic=FEED_LIVE_TOPIC)
    if not SellerBlock.objects.filter(blocker=request.user_id, seller=dealer.user).exists():
        _notify_buyer(response)
    return response


def delete_user_requests(*, user: User) -> None:
    """Responses that the user sent as a dealer are deleted with the dealer profile."""
    user.want_to_buy_requests.all().delete()


def _get_listing_to_offer(dealer: Dealer, request: WantToBuyRequest, listing_id: UUID) -> Listing:
    listing = dealer.listings.filter(id=listing_id, status=ListingStatus.ACTIVE).first()
    if listing is None:
        raise ValidationError({"listing_id": "Choose one of your active listings."})
    if request.responses.filter(listing=listing).exists():
        raise ValidationError({"listing_id": "You’ve already sent this listing to the buyer."})
    return listing


def _notify_buyer(response: WantToBuyResponse) -> None:
    request = response.request
    publish_change(user_ids=[request.user_id], topic=LIVE_TOPIC)
    offer = response.listing.title if response.listing else response.note
    notify_user(
        user_id=request.user_id,
        kind=NotificationKind.DEALER_RESPONSE,
        title=f"{response.dealer.business_name} responded",
        body=f"For your {request.title} request: {offer}",
        target_type=NotificationTarget.WANT_TO_BUY,
        target_id=request.id,
    )


def _publish_request_change(request: WantToBuyRequest) -> None:
    publish_change(user_ids=[request.user_id], topic=LIVE_TOPIC)
    enqueue_on_commit(publish_feed_change, request.category)
