from decimal import Decimal
from typing import Any

from rest_framework import serializers

from haulyard.selling.bulk_services import BulkAction

MAX_BULK_LISTING_COUNT = 500


class BulkActionSerializer(serializers.Serializer[Any]):
    action = serializers.ChoiceField(BulkAction.choices)
    listing_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BULK_LISTING_COUNT
    )


class RepricedListingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    price = serializers.DecimalField(
        11, 2, allow_null=True, help_text="The price that the seller saw."
    )


class BulkRepriceSerializer(serializers.Serializer[Any]):
    listings = serializers.ListField(
        child=RepricedListingSerializer(), min_length=1, max_length=MAX_BULK_LISTING_COUNT
    )
    amount = serializers.DecimalField(
        10, 2, required=False, help_text="In each listing's currency. Negative to reduce."
    )
    percent = serializers.DecimalField(
        5, 2, required=False, min_value=Decimal(-90), max_value=Decimal(100)
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if bool(attrs.get("amount")) == bool(attrs.get("percent")):
            raise serializers.ValidationError({"amount": "Enter either an amount or a percentage."})
        return attrs


class BulkFailureSerializer(serializers.Serializer[Any]):
    listing_id = serializers.UUIDField()
    title = serializers.CharField()
    message = serializers.CharField()


class BulkResultSerializer(serializers.Serializer[Any]):
    succeeded_count = serializers.IntegerField()
    failures = BulkFailureSerializer(many=True)
