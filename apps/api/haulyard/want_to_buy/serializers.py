import uuid
from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.utils.serializer_helpers import ReturnDict

from haulyard.accounts.models import Dealer
from haulyard.catalog.selectors import get_subcategory, resolve_make, resolve_model
from haulyard.core.choices import Country
from haulyard.listings.cards import ListingCardSerializer
from haulyard.listings.inputs import MIN_YEAR
from haulyard.listings.prices import MAX_PRICE
from haulyard.locations.regions import find_region
from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse, WantToBuyStatus
from haulyard.want_to_buy.selectors import get_visible_responses

CRITERIA_FIELDS = [
    "category",
    "subcategory",
    "make",
    "model",
    "year_from",
    "year_to",
    "max_price",
    "currency",
    "country",
    "region",
    "notes",
]
YEAR_RANGE = {"min_value": MIN_YEAR, "max_value": 2100}


class WantToBuyCreateSerializer(serializers.ModelSerializer[WantToBuyRequest]):
    id = serializers.UUIDField(default=uuid.uuid4)

    class Meta:
        model = WantToBuyRequest
        fields = ["id", *CRITERIA_FIELDS]
        extra_kwargs: dict[str, dict[str, Any]] = {
            "year_from": YEAR_RANGE,
            "year_to": YEAR_RANGE,
            "max_price": {"min_value": Decimal(1), "max_value": MAX_PRICE},
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        year_from, year_to = attrs.get("year_from"), attrs.get("year_to")
        if year_from and year_to and year_from > year_to:
            raise serializers.ValidationError({"year_to": f"Choose {year_from} or later."})
        if slug := attrs.get("subcategory"):
            subcategory = get_subcategory(slug)
            if subcategory is None or subcategory.category != attrs["category"]:
                raise serializers.ValidationError({"subcategory": "Choose a type from the list."})
        make = resolve_make(attrs.get("make", ""))
        return {
            **attrs,
            **self._resolve_location(attrs),
            "make": make,
            "model": resolve_model(make, attrs.get("model", "")),
        }

    def _resolve_location(self, attrs: dict[str, Any]) -> dict[str, str]:
        """Return the stored spelling of an Australian or New Zealand region, with its country."""
        if not attrs.get("region") or attrs.get("country") == Country.OTHER:
            return {}
        region = find_region(attrs["region"])
        if region is None or attrs.get("country", region.country) != region.country:
            raise serializers.ValidationError({"region": "Choose a state or region from the list."})
        return {"country": region.country, "region": region.value}


class RespondingDealerSerializer(serializers.ModelSerializer[Dealer]):
    class Meta:
        model = Dealer
        fields = ["id", "business_name", "phone", "locality", "region", "is_verified"]
        read_only_fields = fields


class DealerResponseSerializer(serializers.ModelSerializer[WantToBuyResponse]):
    dealer = RespondingDealerSerializer(read_only=True)
    listing = ListingCardSerializer(read_only=True, allow_null=True)

    class Meta:
        model = WantToBuyResponse
        fields = ["id", "dealer", "listing", "note", "created_at"]
        read_only_fields = fields


class DealerResponseCreateSerializer(serializers.ModelSerializer[WantToBuyResponse]):
    id = serializers.UUIDField(default=uuid.uuid4)
    listing_id = serializers.UUIDField(allow_null=True, default=None)

    class Meta:
        model = WantToBuyResponse
        fields = ["id", "listing_id", "note"]
        extra_kwargs = {"note": {"default": ""}}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["listing_id"] and not attrs["note"]:
            raise serializers.ValidationError({"note": "Choose a listing or write a note."})
        return attrs


class RequestSummarySerializer(serializers.ModelSerializer[WantToBuyRequest]):
    """What both sides see of a request. It holds nothing that identifies the buyer."""

    title = serializers.CharField(read_only=True)
    status = serializers.ChoiceField(WantToBuyStatus.choices, read_only=True)

    class Meta:
        model = WantToBuyRequest
        fields = ["id", "title", "status", *CRITERIA_FIELDS, "created_at", "expires_at"]
        read_only_fields = fields


class WantToBuySerializer(RequestSummarySerializer):
    response_count = serializers.IntegerField(read_only=True)

    class Meta(RequestSummarySerializer.Meta):
        fields = [*RequestSummarySerializer.Meta.fields, "response_count"]


class WantToBuyDetailSerializer(WantToBuySerializer):
    responses = serializers.SerializerMethodField()

    class Meta(WantToBuySerializer.Meta):
        fields = [*WantToBuySerializer.Meta.fields, "responses"]

    @extend_schema_field(DealerResponseSerializer(many=True))
    def get_responses(self, request: WantToBuyRequest) -> ReturnDict[str, Any]:
        responses = (
            get_visible_responses(request.user)
            .filter(request=request)
            .select_related("dealer", "listing__dealer")
            .order_by("-created_at")
        )
        return DealerResponseSerializer(responses, many=True, context=self.context).data


class FeedRequestSerializer(RequestSummarySerializer):
    has_responded = serializers.BooleanField(read_only=True)

    class Meta(RequestSummarySerializer.Meta):
        fields = [*RequestSummarySerializer.Meta.fields, "has_responded"]


class UnansweredCountSerializer(serializers.Serializer[Any]):
    unanswered_count = serializers.IntegerField()


class RankedListingQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(max_length=100, allow_blank=True, default="")


class RankedListingSerializer(ListingCardSerializer):
    is_match = serializers.BooleanField(read_only=True, help_text="Meets every criterion.")
    is_offered = serializers.BooleanField(read_only=True, help_text="Already sent to the buyer.")

    class Meta(ListingCardSerializer.Meta):
        fields = [*ListingCardSerializer.Meta.fields, "is_match", "is_offered"]
