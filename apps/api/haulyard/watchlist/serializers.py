from decimal import Decimal
from typing import Any

from rest_framework import serializers

from haulyard.catalog.choices import Currency
from haulyard.listings.cards import ListingCardSerializer
from haulyard.search.serializers.details import ListingDetailSerializer
from haulyard.watchlist.models import PriceChange, WatchItem

MAX_DETAIL_BATCH_SIZE = 50


class WatchItemSerializer(serializers.ModelSerializer[WatchItem]):
    listing = ListingCardSerializer(read_only=True)
    listing_updated_at = serializers.DateTimeField(source="listing.updated_at", read_only=True)
    added_at = serializers.DateTimeField(source="created_at", read_only=True)
    price_change = serializers.ChoiceField(PriceChange.choices, read_only=True)

    class Meta:
        model = WatchItem
        fields = [
            "listing",
            "listing_updated_at",
            "added_at",
            "price_at_add",
            "currency_at_add",
            "price_change",
        ]
        read_only_fields = fields


class WatchInputSerializer(serializers.Serializer[Any]):
    """What the user saw, for a request that was queued offline or that undoes a removal."""

    price_at_add = serializers.DecimalField(
        max_digits=11, decimal_places=2, min_value=Decimal("0.01"), allow_null=True, required=False
    )
    currency_at_add = serializers.ChoiceField(Currency.choices, required=False)
    added_at = serializers.DateTimeField(source="created_at", required=False)


class WatchedDetailsQuerySerializer(serializers.Serializer[Any]):
    listing_id = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_DETAIL_BATCH_SIZE
    )


class WatchedDetailsSerializer(serializers.Serializer[Any]):
    results = ListingDetailSerializer(many=True)
