from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.models import Dealer
from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.listings.models import Listing
from haulyard.want_to_buy.models import WantToBuyRequest
from haulyard.want_to_buy.ranking import rank_dealer_listings
from haulyard.want_to_buy.selectors import (
    count_unanswered_requests,
    get_dealer_requests,
    get_feed_requests,
    get_request_or_404,
)
from haulyard.want_to_buy.serializers import (
    DealerResponseCreateSerializer,
    DealerResponseSerializer,
    FeedRequestSerializer,
    RankedListingQuerySerializer,
    RankedListingSerializer,
    UnansweredCountSerializer,
)
from haulyard.want_to_buy.services import create_response


def get_signed_in_dealer(request: Request) -> Dealer:
    dealer = get_signed_in_user(request).dealer
    if dealer is None:
        raise PermissionDenied("Set up a dealer profile to see buyer requests.")
    return dealer


class FeedView(ListAPIView[WantToBuyRequest]):
    queryset = WantToBuyRequest.objects.none()
    serializer_class = FeedRequestSerializer

    def get_queryset(self) -> QuerySet[WantToBuyRequest]:
        return get_feed_requests(get_signed_in_dealer(self.request))


class UnansweredCountView(APIView):
    @extend_schema(responses=UnansweredCountSerializer)
    def get(self, request: Request) -> Response:
        unanswered_count = count_unanswered_requests(get_signed_in_dealer(request))
        return Response({"unanswered_count": unanswered_count})


class FeedRequestView(APIView):
    @extend_schema(responses=FeedRequestSerializer)
    def get(self, request: Request, request_id: UUID) -> Response:
        requests = get_dealer_requests(get_signed_in_dealer(request))
        return Response(FeedRequestSerializer(get_request_or_404(requests, request_id)).data)


@extend_schema(parameters=[RankedListingQuerySerializer])
class RankedListingListView(ListAPIView[Listing]):
    """The dealer's active listings, with the best fit for the request first."""

    queryset = Listing.objects.none()
    serializer_class = RankedListingSerializer

    def get_queryset(self) -> QuerySet[Listing]:
        dealer = get_signed_in_dealer(self.request)
        query = validate_input(RankedListingQuerySerializer, self.request.query_params)
        return rank_dealer_listings(
            dealer=dealer,
            request=get_request_or_404(get_dealer_requests(dealer), self.kwargs["request_id"]),
            search_text=query["q"],
        )


class ResponseCreateView(APIView):
    @extend_schema(
        request=DealerResponseCreateSerializer, responses={201: DealerResponseSerializer}
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        dealer = get_signed_in_dealer(request)
        values = validate_input(DealerResponseCreateSerializer, request.data)
        dealer_response = create_response(
            dealer=dealer,
            request_id=request_id,
            response_id=values["id"],
            listing_id=values["listing_id"],
            note=values["note"],
        )
        return Response(
            DealerResponseSerializer(dealer_response, context={"request": request}).data,
            status=status.HTTP_201_CREATED,
        )
