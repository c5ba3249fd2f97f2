from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView, ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_optional_user, get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.enquiries.models import Enquiry
from haulyard.enquiries.selectors import build_enquiry_groups, get_enquiry_totals
from haulyard.enquiries.serializers import (
    EnquiryGroupSerializer,
    EnquiryInputSerializer,
    EnquiryQuerySerializer,
    EnquirySerializer,
    ReadEnquiriesSerializer,
    UnreadEnquiryCountSerializer,
)
from haulyard.enquiries.services import create_enquiry, mark_enquiries_read
from haulyard.listings.selectors import get_public_listing


class ListingEnquiriesView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "enquiry"

    @extend_schema(request=EnquiryInputSerializer, responses={201: EnquiryInputSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        listing = get_public_listing(listing_id)
        values = validate_input(EnquiryInputSerializer, request.data, country=listing.country)
        create_enquiry(listing=listing, from_user=get_optional_user(request), values=values)
        return Response(values, status.HTTP_201_CREATED)


@extend_schema(parameters=[EnquiryQuerySerializer])
class EnquiryListView(ListAPIView[Enquiry]):
    serializer_class = EnquirySerializer
    queryset = Enquiry.objects.none()

    def get_queryset(self) -> QuerySet[Enquiry]:
        filters = validate_input(EnquiryQuerySerializer, self.request.query_params)
        enquiries = get_signed_in_user(self.request).received_enquiries.filter(**filters)
        return enquiries.order_by("-created_at", "id")


class EnquiryGroupListView(GenericAPIView[Any]):
    serializer_class = EnquiryGroupSerializer

    @extend_schema(responses=EnquiryGroupSerializer(many=True))
    def get(self, request: Request) -> Response:
        totals = self.paginate_queryset(get_enquiry_totals(get_signed_in_user(request))) or []
        serializer = self.get_serializer(build_enquiry_groups(totals), many=True)
        return self.get_paginated_response(serializer.data)


class UnreadEnquiryCountView(APIView):
    @extend_schema(responses=UnreadEnquiryCountSerializer)
    def get(self, request: Request) -> Response:
        unread_enquiries = get_signed_in_user(request).received_enquiries.filter(read=False)
        return Response({"count": unread_enquiries.count()})


class MarkEnquiriesReadView(APIView):
    @extend_schema(request=ReadEnquiriesSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        enquiry_ids = validate_input(ReadEnquiriesSerializer, request.data)["ids"]
        mark_enquiries_read(seller=get_signed_in_user(request), enquiry_ids=enquiry_ids)
        return Response(status=status.HTTP_204_NO_CONTENT)
