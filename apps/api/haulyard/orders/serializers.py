import uuid
from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from haulyard.accounts.requests import get_signed_in_user
from haulyard.catalog.choices import Currency
from haulyard.listings.cards import ListingCardSerializer
from haulyard.orders.choices import OrderKind, OrderRole, OrderStatus
from haulyard.orders.contacts import Contact, get_contact
from haulyard.orders.models import Order


class OrderCreateSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(default=uuid.uuid4)
    listing_id = serializers.UUIDField()
    kind = serializers.ChoiceField(OrderKind.choices)
    expected_amount = serializers.DecimalField(
        max_digits=11,
        decimal_places=2,
        min_value=Decimal(0),
        help_text="The amount that the buyer confirmed. It only detects a price change.",
    )
    # A deposit's amount can stay the same while the price or the currency changes.
    expected_price = serializers.DecimalField(
        max_digits=11, decimal_places=2, min_value=Decimal("0.01"), required=False
    )
    expected_currency = serializers.ChoiceField(Currency.choices, required=False)


class OrderQuerySerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(OrderRole.choices, required=False)
    listing_id = serializers.UUIDField(required=False)


class OrderContactSerializer(serializers.Serializer[Contact]):
    name = serializers.CharField()
    phone = serializers.CharField(allow_blank=True)
    email = serializers.EmailField()


class OrderSerializer(serializers.ModelSerializer[Order]):
    """An order as the signed-in buyer or seller sees it."""

    listing = ListingCardSerializer(read_only=True)
    role = serializers.SerializerMethodField()
    checkout_url = serializers.SerializerMethodField()
    contact = serializers.SerializerMethodField()

    class Meta:
        model = Order
        fields = [
            "id",
            "listing",
            "role",
            "kind",
            "amount",
            "currency",
            "listing_price",
            "status",
            "failure_reason",
            "is_refund_due",
            "payment_method",
            "payment_ref",
            "checkout_url",
            "contact",
            "created_at",
            "expires_at",
            "paid_at",
            "paid_out_at",
            "refunded_at",
        ]
        read_only_fields = fields
        extra_kwargs = {"failure_reason": {"allow_blank": True}}

    @extend_schema_field(serializers.ChoiceField(OrderRole.choices))
    def get_role(self, order: Order) -> OrderRole:
        user = get_signed_in_user(self.context["request"])
        return OrderRole.BUYER if order.buyer_id == user.id else OrderRole.SELLER

    def get_checkout_url(self, order: Order) -> str | None:
        is_buyer = self.get_role(order) == OrderRole.BUYER
        return order.checkout_url if is_buyer and order.is_payable else None

    @extend_schema_field(OrderContactSerializer(allow_null=True))
    def get_contact(self, order: Order) -> dict[str, str] | None:
        other_user = order.seller if self.get_role(order) == OrderRole.BUYER else order.buyer
        if order.status != OrderStatus.PAID or not other_user.is_active:
            return None
        return OrderContactSerializer(get_contact(other_user)).data
