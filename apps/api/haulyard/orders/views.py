from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.orders.cancellation import cancel_order
from haulyard.orders.choices import OrderRole
from haulyard.orders.models import Order
from haulyard.orders.placement import place_order
from haulyard.orders.selectors import get_user_order, get_user_orders
from haulyard.orders.serializers import OrderCreateSerializer, OrderQuerySerializer, OrderSerializer
from haulyard.orders.settlement import receive_confirmation


@extend_schema_view(get=extend_schema(parameters=[OrderQuerySerializer]))
class OrdersView(ListAPIView[Order]):
    serializer_class = OrderSerializer
    throttle_scope = "order"

    def get_queryset(self) -> QuerySet[Order]:
        query = validate_input(OrderQuerySerializer, self.request.query_params)
        user = get_signed_in_user(self.request)
        orders = get_user_orders(user)
        if role := query.get("role"):
            orders = (
                orders.filter(buyer=user) if role == OrderRole.BUYER else orders.filter(seller=user)
            )
        if listing_id := query.get("listing_id"):
            orders = orders.filter(listing_id=listing_id)
        return orders

    @extend_schema(
        request=OrderCreateSerializer, responses={status.HTTP_201_CREATED: OrderSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(OrderCreateSerializer, request.data)
        order = place_order(
            buyer=get_signed_in_user(request),
            order_id=fields.pop("id"),
            request=request,
            **fields,
        )
        return Response(self.get_serializer(order).data, status.HTTP_201_CREATED)


class OrderView(APIView):
    @extend_schema(responses=OrderSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        order = get_user_order(user=get_signed_in_user(request), order_id=order_id)
        return Response(OrderSerializer(order, context={"request": request}).data)


class OrderCancelView(APIView):
    @extend_schema(request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        order = cancel_order(user=get_signed_in_user(request), order_id=order_id)
        return Response(OrderSerializer(order, context={"request": request}).data)


@extend_schema(exclude=True)
class PaymentConfirmationView(APIView):
    """A card provider's webhook. The gateway authenticates the request by its signature."""

    authentication_classes = []
    permission_classes = [AllowAny]

    def post(self, request: Request) -> Response:
        receive_confirmation(body=request.body, headers=request.headers)
        return Response(status=status.HTTP_204_NO_CONTENT)
