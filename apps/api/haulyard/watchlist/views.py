from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.watchlist.models import WatchItem
from haulyard.watchlist.serializers import WatchInputSerializer, WatchItemSerializer
from haulyard.watchlist.services import unwatch_listing, watch_listing


class WatchListView(ListAPIView[WatchItem]):
    """List the watched listings, newest first. Sold and removed listings stay."""

    serializer_class = WatchItemSerializer
    # drf-spectacular reads the model from this attribute.
    queryset = WatchItem.objects.none()

    def get_queryset(self) -> QuerySet[WatchItem]:
        watch_items = get_signed_in_user(self.request).watch_items
        return watch_items.select_related("listing__dealer").order_by("-created_at", "id")


class WatchItemView(APIView):
    @extend_schema(request=WatchInputSerializer, responses=WatchItemSerializer)
    def put(self, request: Request, listing_id: UUID) -> Response:
        """Watch the listing. Watching it again keeps the first price."""
        item = watch_listing(
            user=get_signed_in_user(request),
            listing_id=listing_id,
            overrides=validate_input(WatchInputSerializer, request.data),
        )
        return Response(WatchItemSerializer(item, context={"request": request}).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        """Stop watching the listing, if it is watched."""
        unwatch_listing(user=get_signed_in_user(request), listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
