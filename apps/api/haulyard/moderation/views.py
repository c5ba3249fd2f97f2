from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.models import SellerBlock
from haulyard.accounts.requests import get_optional_user, get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.listings.selectors import get_public_listing
from haulyard.moderation.serializers import (
    ListingReportSerializer,
    SellerBlockInputSerializer,
    SellerBlockSerializer,
)
from haulyard.moderation.services import block_seller, report_listing, unblock_seller


class ListingReportsView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "report"

    @extend_schema(request=ListingReportSerializer, responses={201: ListingReportSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        values = validate_input(ListingReportSerializer, request.data)
        listing = get_public_listing(listing_id)
        report_listing(listing=listing, reporter=get_optional_user(request), values=values)
        return Response(values, status.HTTP_201_CREATED)


class SellerBlockListView(ListAPIView[SellerBlock]):
    serializer_class = SellerBlockSerializer
    queryset = SellerBlock.objects.none()

    def get_queryset(self) -> QuerySet[SellerBlock]:
        blocks = get_signed_in_user(self.request).seller_blocks
        return blocks.select_related("seller__dealer").order_by("-created_at", "id")

    @extend_schema(request=SellerBlockInputSerializer, responses={201: SellerBlockSerializer})
    def post(self, request: Request) -> Response:
        seller_id = validate_input(SellerBlockInputSerializer, request.data)["seller_id"]
        block = block_seller(blocker=get_signed_in_user(request), seller_id=seller_id)
        return Response(SellerBlockSerializer(block).data, status.HTTP_201_CREATED)


class SellerBlockView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, block_id: UUID) -> Response:
        unblock_seller(blocker=get_signed_in_user(request), block_id=block_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
