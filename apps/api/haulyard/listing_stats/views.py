from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from haulyard.accounts.requests import get_optional_user, get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.listing_stats.selectors import calculate_recent_stats
from haulyard.listing_stats.serializers import ListingActivitySerializer, ListingStatsSerializer
from haulyard.listing_stats.services import record_activity
from haulyard.listings.selectors import get_public_listing


class ListingActivityView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "listing_activity"

    @extend_schema(request=ListingActivitySerializer, responses={204: None})
    def post(self, request: Request, listing_id: UUID) -> Response:
        """Count a view of the listing, or a tap on its Call button."""
        record_activity(
            kind=validate_input(ListingActivitySerializer, request.data)["kind"],
            listing=get_public_listing(listing_id),
            user=get_optional_user(request),
            client_address=BaseThrottle().get_ident(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class RecentStatsView(APIView):
    @extend_schema(responses=ListingStatsSerializer)
    def get(self, request: Request) -> Response:
        """The totals of the seller's listings for the last 30 days."""
        return Response(calculate_recent_stats(get_signed_in_user(request)))
