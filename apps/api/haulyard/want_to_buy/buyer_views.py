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
from haulyard.want_to_buy.models import WantToBuyRequest
from haulyard.want_to_buy.selectors import get_own_requests, get_request_or_404
from haulyard.want_to_buy.serializers import (
    WantToBuyCreateSerializer,
    WantToBuyDetailSerializer,
    WantToBuySerializer,
)
from haulyard.want_to_buy.services import close_request, create_request


def build_detail_response(
    request: Request, request_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    own_request = get_request_or_404(get_own_requests(get_signed_in_user(request)), request_id)
    serializer = WantToBuyDetailSerializer(own_request, context={"request": request})
    return Response(serializer.data, status=status_code)


class OwnRequestListView(ListAPIView[WantToBuyRequest]):
    queryset = WantToBuyRequest.objects.none()
    serializer_class = WantToBuySerializer

    def get_queryset(self) -> QuerySet[WantToBuyRequest]:
        return get_own_requests(get_signed_in_user(self.request))

    @extend_schema(request=WantToBuyCreateSerializer, responses={201: WantToBuyDetailSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(WantToBuyCreateSerializer, request.data)
        request_id = values.pop("id")
        create_request(user=get_signed_in_user(request), request_id=request_id, criteria=values)
        return build_detail_response(request, request_id, status.HTTP_201_CREATED)


class OwnRequestDetailView(APIView):
    @extend_schema(responses=WantToBuyDetailSerializer)
    def get(self, request: Request, request_id: UUID) -> Response:
        return build_detail_response(request, request_id)


class CloseRequestView(APIView):
    @extend_schema(request=None, responses=WantToBuyDetailSerializer)
    def post(self, request: Request, request_id: UUID) -> Response:
        close_request(user=get_signed_in_user(request), request_id=request_id)
        return build_detail_response(request, request_id)
