"""The rules for each listing field on its own. The editor and the stock import both use them."""

import re
from decimal import Decimal
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from haulyard.catalog.selectors import get_subcategory
from haulyard.core.fields import CoordinateField
from haulyard.core.text import collapse_whitespace
from haulyard.listings.models import Listing
from haulyard.listings.prices import MAX_PRICE

MIN_YEAR = 1900
MAX_SPEC_COUNT = 40
MAX_SPEC_NAME_LENGTH = 60
# No check digit is verified: older trucks have short chassis numbers, and VINs issued outside
# North America need not carry one.
VIN_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9./-]{2,}")
SINGLE_LINE_FIELDS = ["make", "model", "variant", "stock_number", "part_number", "street_address"]

AMOUNT_OPTIONS: dict[str, Any] = {
    "min_value": Decimal("0.01"),
    "max_value": MAX_PRICE,
    "error_messages": {
        "min_value": "Enter an amount above $0.",
        "max_value": f"Enter an amount up to ${MAX_PRICE:,}.",
    },
}


class ListingInputSerializer(serializers.ModelSerializer[Listing]):
    """Every field is optional, because a draft is saved as it is typed."""

    price_ex_gst = serializers.DecimalField(
        max_digits=11,
        decimal_places=2,
        required=False,
        help_text="In place of price: GST is added to it, and includes_gst is set.",
        **AMOUNT_OPTIONS,
    )
    fits_makes = serializers.ListField(
        child=serializers.CharField(max_length=60), max_length=30, required=False
    )
    specs = serializers.DictField(child=serializers.CharField(max_length=200), required=False)
    lat = CoordinateField(limit=90, required=False, allow_null=True)
    lng = CoordinateField(limit=180, required=False, allow_null=True)

    class Meta:
        model = Listing
        fields = [
            "category",
            "subcategory",
            "make",
            "model",
            "variant",
            "year",
            "condition",
            "description",
            "odometer_km",
            "hours",
            "gvm_kg",
            "gcm_kg",
            "atm_kg",
            "power_hp",
            "axle_configuration",
            "transmission",
            "vin",
            "stock_number",
            "registration_expires_on",
            "part_number",
            "fits_makes",
            "specs",
            "price",
            "price_ex_gst",
            "poa",
            "currency",
            "includes_gst",
            "ecommerce_enabled",
            "deposit_amount",
            "country",
            "region",
            "locality",
            "postcode",
            "street_address",
            "lat",
            "lng",
        ]
        extra_kwargs: dict[str, dict[str, Any]] = {
            "price": AMOUNT_OPTIONS,
            "deposit_amount": AMOUNT_OPTIONS,
            "odometer_km": {"max_value": 9_999_999},
            "hours": {"max_value": 999_999},
            "gvm_kg": {"max_value": 999_999},
            "gcm_kg": {"max_value": 999_999},
            "atm_kg": {"max_value": 999_999},
            "power_hp": {"max_value": 5_000},
        }

    def validate_subcategory(self, slug: str) -> str:
        if slug and get_subcategory(slug) is None:
            raise serializers.ValidationError("Choose a type from the list.")
        return slug

    def validate_year(self, year: int | None) -> int | None:
        max_year = timezone.now().year + 1
        if year is not None and not MIN_YEAR <= year <= max_year:
            raise serializers.ValidationError(f"Enter a year from {MIN_YEAR} to {max_year}.")
        return year

    def validate_vin(self, text: str) -> str:
        vin = "".join(text.split())
        if vin and not VIN_PATTERN.fullmatch(vin):
            raise serializers.ValidationError("Enter the VIN or chassis number as it is stamped.")
        return vin.upper()

    def validate_specs(self, specs: dict[str, str]) -> dict[str, str]:
        if len(specs) > MAX_SPEC_COUNT:
            raise serializers.ValidationError(f"Add up to {MAX_SPEC_COUNT} specifications.")
        name_field = serializers.CharField(max_length=MAX_SPEC_NAME_LENGTH)
        return {name_field.run_validation(name): value for name, value in specs.items()}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {
            name: collapse_whitespace(value) if name in SINGLE_LINE_FIELDS else value
            for name, value in attrs.items()
        }
