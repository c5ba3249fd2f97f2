from uuid import UUID

from django.db.models import Case, Count, Exists, OuterRef, Q, QuerySet, When
from django.utils import timezone

from haulyard.accounts.models import Dealer, User
from haulyard.core.selectors import get_row_or_404
from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse


def build_open_condition() -> Q:
    return Q(closed_at=None, expires_at__gt=timezone.now())


def get_request_or_404(requests: QuerySet[WantToBuyRequest], request_id: UUID) -> WantToBuyRequest:
    return get_row_or_404(requests, request_id, noun="request")


def get_visible_responses(buyer: User) -> QuerySet[WantToBuyResponse]:
    """Return the responses to the buyer, without those of blocked or suspended dealers."""
    return WantToBuyResponse.objects.filter(
        request__user=buyer, dealer__user__is_active=True
    ).exclude(dealer__user__in=buyer.seller_blocks.values("seller"))


def get_own_requests(buyer: User) -> QuerySet[WantToBuyRequest]:
    """Return the buyer's requests with `response_count`, open ones first."""
    return buyer.want_to_buy_requests.annotate(
        response_count=Count("responses", filter=Q(responses__in=get_visible_responses(buyer)))
    ).order_by(Case(When(build_open_condition(), then=0), default=1), "-created_at", "id")


def get_dealer_requests(dealer: Dealer) -> QuerySet[WantToBuyRequest]:
    """Return other users' requests in the dealer's categories, with `has_responded`."""
    return (
        WantToBuyRequest.objects.filter(category__in=dealer.categories, user__is_active=True)
        .exclude(user__dealer=dealer)
        .annotate(has_responded=Exists(dealer.want_to_buy_responses.filter(request=OuterRef("id"))))
    )


def get_feed_requests(dealer: Dealer) -> QuerySet[WantToBuyRequest]:
    # Every request has the same lifetime, so the latest to expire is the newest.
    return get_dealer_requests(dealer).filter(build_open_condition()).order_by("-expires_at", "id")


def count_unanswered_requests(dealer: Dealer) -> int:
    return get_feed_requests(dealer).exclude(responses__dealer=dealer).count()
