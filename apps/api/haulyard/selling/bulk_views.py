from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.selling.bulk_serializers import (
    BulkActionSerializer,
    BulkRepriceSerializer,
    BulkResultSerializer,
)
from haulyard.selling.bulk_services import apply_bulk_action, reprice_listings


class BulkActionView(APIView):
    @extend_schema(request=BulkActionSerializer, responses=BulkResultSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(BulkActionSerializer, request.data)
        result = apply_bulk_action(seller=get_signed_in_user(request), **values)
        return Response(BulkResultSerializer(result).data)


class BulkRepriceView(APIView):
    @extend_schema(request=BulkRepriceSerializer, responses=BulkResultSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(BulkRepriceSerializer, request.data)
        expected_prices = {listing["id"]: listing["price"] for listing in values.pop("listings")}
        result = reprice_listings(
            seller=get_signed_in_user(request), expected_prices=expected_prices, **values
        )
        return Response(BulkResultSerializer(result).data)
