from uuid import UUID

from django.db.models import QuerySet
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_device_session, get_signed_in_user
from haulyard.core.pagination import StandardPagination
from haulyard.core.validation import validate_input
from haulyard.search.details import get_public_sellers, list_listings_for_display
from haulyard.watchlist.models import WatchItem
from haulyard.watchlist.selectors import get_visible_watch_items, select_watch_list_columns
from haulyard.watchlist.serializers import (
    WatchedDetailsQuerySerializer,
    WatchedDetailsSerializer,
    WatchInputSerializer,
    WatchItemSerializer,
)
from haulyard.watchlist.services import unwatch_listing, watch_listing


class WatchListPagination(StandardPagination):
    # The app loads the whole list.
    page_size = 250


# Neither large response holds a secret, so compressing them exposes nothing (BREACH).
@method_decorator(gzip_page, name="dispatch")
class WatchListView(ListAPIView[WatchItem]):
    """List the watched listings, newest first. Sold and removed listings stay."""

    serializer_class = WatchItemSerializer
    pagination_class = WatchListPagination
    # drf-spectacular reads the model from this attribute.
    queryset = WatchItem.objects.none()

    def get_queryset(self) -> QuerySet[WatchItem]:
        watch_items = get_visible_watch_items(get_signed_in_user(self.request))
        return select_watch_list_columns(watch_items).order_by("-created_at", "id")


@method_decorator(gzip_page, name="dispatch")
class WatchedDetailsView(APIView):
    @extend_schema(parameters=[WatchedDetailsQuerySerializer], responses=WatchedDetailsSerializer)
    def get(self, request: Request) -> Response:
        """Get several watched listings in full, for offline use. Other ids are omitted."""
        user = get_signed_in_user(request)
        query = validate_input(WatchedDetailsQuerySerializer, request.query_params)
        watch_items = get_visible_watch_items(user).filter(listing_id__in=query["listing_id"])
        listings = list_listings_for_display(watch_items.values_list("listing_id", flat=True))
        context = {"request": request, "sellers": get_public_sellers(listings, viewer=user)}
        return Response(WatchedDetailsSerializer({"results": listings}, context=context).data)


class WatchItemView(APIView):
    @extend_schema(request=WatchInputSerializer, responses=WatchItemSerializer)
    def put(self, request: Request, listing_id: UUID) -> Response:
        """Watch the listing. Watching it again keeps the first price."""
        item = watch_listing(
            session=get_device_session(request),
            listing_id=listing_id,
            overrides=validate_input(WatchInputSerializer, request.data),
        )
        return Response(WatchItemSerializer(item, context={"request": request}).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        """Stop watching the listing, if it is watched."""
        unwatch_listing(session=get_device_session(request), listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
