from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.listing_stats.selectors import annotate_stats
from haulyard.listings.inputs import ListingInputSerializer
from haulyard.listings.models import Listing
from haulyard.listings.selectors import get_listing_or_404, lock_own_listing
from haulyard.listings.services import create_listing, update_listing
from haulyard.listings.transitions import (
    delete_own_listings,
    mark_listing_sold,
    publish_listing,
)
from haulyard.selling.selectors import count_listings_by_status, search_own_listings
from haulyard.selling.serializers import (
    ListingCopySerializer,
    ListingCreationSerializer,
    OwnListingCountsSerializer,
    OwnListingDetailSerializer,
    OwnListingQuerySerializer,
    OwnListingSearchSerializer,
    OwnListingSerializer,
)
from haulyard.selling.services import copy_listing


def build_listing_response(
    request: Request, listing_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    listings = annotate_stats(get_signed_in_user(request).listings.select_related("dealer"))
    listing = get_listing_or_404(listings.prefetch_related("media"), listing_id)
    serializer = OwnListingDetailSerializer(listing, context={"request": request})
    return Response(serializer.data, status_code)


@extend_schema(methods=["GET"], parameters=[OwnListingQuerySerializer])
class OwnListingListView(ListAPIView[Listing]):
    serializer_class = OwnListingSerializer
    queryset = Listing.objects.none()

    def get_queryset(self) -> QuerySet[Listing]:
        query = validate_input(OwnListingQuerySerializer, self.request.query_params)
        listings = search_own_listings(seller=get_signed_in_user(self.request), text=query["q"])
        if "status" in query:
            listings = listings.filter(status=query["status"])
        return listings.order_by("-created_at", "id")

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        # PostgreSQL would also calculate the figures of every row that the page's OFFSET skips.
        listings = self.get_queryset()
        page_ids = self.paginate_queryset(listings.values_list("id", flat=True))
        page = annotate_stats(listings.filter(id__in=page_ids or [])).select_related("dealer")
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=ListingCreationSerializer, responses={201: OwnListingDetailSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(ListingCreationSerializer, request.data)
        listing_id = values.pop("id")
        create_listing(seller=get_signed_in_user(request), listing_id=listing_id, values=values)
        return build_listing_response(request, listing_id, status.HTTP_201_CREATED)


class OwnListingCountsView(APIView):
    @extend_schema(parameters=[OwnListingSearchSerializer], responses=OwnListingCountsSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(OwnListingSearchSerializer, request.query_params)
        listings = search_own_listings(seller=get_signed_in_user(request), text=query["q"])
        return Response(count_listings_by_status(listings))


class OwnListingView(APIView):
    @extend_schema(responses=OwnListingDetailSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        return build_listing_response(request, listing_id)

    @extend_schema(request=ListingInputSerializer, responses=OwnListingDetailSerializer)
    def patch(self, request: Request, listing_id: UUID) -> Response:
        values = validate_input(ListingInputSerializer, request.data)
        update_listing(seller=get_signed_in_user(request), listing_id=listing_id, values=values)
        return build_listing_response(request, listing_id)

    @extend_schema(responses={204: None})
    @transaction.atomic
    def delete(self, request: Request, listing_id: UUID) -> Response:
        listing = lock_own_listing(seller=get_signed_in_user(request), listing_id=listing_id)
        delete_own_listings([listing])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PublishListingView(APIView):
    @extend_schema(request=None, responses=OwnListingDetailSerializer)
    @transaction.atomic
    def post(self, request: Request, listing_id: UUID) -> Response:
        publish_listing(lock_own_listing(seller=get_signed_in_user(request), listing_id=listing_id))
        return build_listing_response(request, listing_id)


class MarkListingSoldView(APIView):
    @extend_schema(request=None, responses=OwnListingDetailSerializer)
    @transaction.atomic
    def post(self, request: Request, listing_id: UUID) -> Response:
        listing = lock_own_listing(seller=get_signed_in_user(request), listing_id=listing_id)
        mark_listing_sold(listing)
        return build_listing_response(request, listing_id)


class CopyListingView(APIView):
    @extend_schema(request=ListingCopySerializer, responses={201: OwnListingDetailSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        """Duplicate a listing, or relist a sold one, as a new draft."""
        copy_id = validate_input(ListingCopySerializer, request.data)["id"]
        copy_listing(seller=get_signed_in_user(request), source_id=listing_id, copy_id=copy_id)
        return build_listing_response(request, copy_id, status.HTTP_201_CREATED)
