import uuid
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from haulyard.core.phones import (
    PHONE_INPUT_MAX_LENGTH,
    normalize_phone_field,
)
from haulyard.finance.business_numbers import normalize_business_number
from haulyard.finance.models import (
    MAX_AMOUNT,
    MAX_TERM_MONTHS,
    MIN_AMOUNT,
    MIN_TERM_MONTHS,
    BusinessType,
    FinanceApplication,
)
from haulyard.listings.selectors import get_public_listing

AMOUNT_MESSAGE = f"Enter an amount from {MIN_AMOUNT:,} to {MAX_AMOUNT:,}."
TERM_MESSAGE = f"Choose a term from {MIN_TERM_MONTHS} to {MAX_TERM_MONTHS} months."


class FinanceApplicationCreateSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(default=uuid.uuid4)
    listing_id = serializers.UUIDField()
    name = serializers.CharField(max_length=100)
    phone = serializers.CharField(max_length=PHONE_INPUT_MAX_LENGTH)
    email = serializers.EmailField(max_length=254)
    business_type = serializers.ChoiceField(BusinessType.choices)
    business_number = serializers.CharField(max_length=20, allow_blank=True, required=False)
    amount = serializers.DecimalField(
        max_digits=12,
        decimal_places=2,
        min_value=Decimal(MIN_AMOUNT),
        max_value=Decimal(MAX_AMOUNT),
        error_messages={"min_value": AMOUNT_MESSAGE, "max_value": AMOUNT_MESSAGE},
    )
    deposit = serializers.DecimalField(max_digits=12, decimal_places=2, min_value=Decimal(0))
    term_months = serializers.IntegerField(
        min_value=MIN_TERM_MONTHS,
        max_value=MAX_TERM_MONTHS,
        error_messages={"min_value": TERM_MESSAGE, "max_value": TERM_MESSAGE},
    )
    consent = serializers.BooleanField()

    def validate_business_number(self, business_number: str) -> str:
        return normalize_business_number(business_number) if business_number else ""

    def validate_consent(self, consent: bool) -> bool:
        if not consent:
            raise serializers.ValidationError("We need your consent to send this application.")
        return consent

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["deposit"] > attrs["amount"]:
            raise serializers.ValidationError(
                {"deposit": "The deposit can't be more than the loan amount."}
            )
        # Some national numbers are valid in both countries; the listing's country decides.
        return normalize_phone_field(attrs, country=get_public_listing(attrs["listing_id"]).country)


class FinanceReceiptSerializer(serializers.ModelSerializer[FinanceApplication]):
    """Holds no personal field, because anyone who repeats an application's id receives it."""

    class Meta:
        model = FinanceApplication
        fields = ["id", "reference", "status"]
        read_only_fields = fields
