from functools import cached_property
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from haulyard.accounts.models import Dealer
from haulyard.accounts.serializers import DealerProfileSerializer
from haulyard.catalog.choices import Currency
from haulyard.catalog.selectors import get_subcategory
from haulyard.listings.cards import ListingCardSerializer, WebUrlField
from haulyard.listings.choices import ListingKind, ListingStatus, SellerType
from haulyard.listings.models import Listing
from haulyard.media.selectors import get_public_media
from haulyard.media.serializers import MediaSerializer
from haulyard.search.serializers.common import (
    FiltersField,
    ValueCountSerializer,
    build_amount_field,
)


class PublicDealerSerializer(DealerProfileSerializer):
    class Meta:
        model = Dealer
        fields = [
            "id",
            "business_name",
            "is_verified",
            "logo_url",
            "phone",
            "country",
            "region",
            "locality",
            "postcode",
            "street_address",
            "lat",
            "lng",
            "created_at",
        ]
        read_only_fields = fields


class DealerPageSerializer(serializers.Serializer[Any]):
    dealer = PublicDealerSerializer()
    seller_id = serializers.UUIDField()
    stock_count = serializers.IntegerField()
    stock = ValueCountSerializer(many=True, help_text="Active listings by category.")
    is_blocked = serializers.BooleanField()


class PublicSellerSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(SellerType.choices)
    name = serializers.CharField()
    phone = serializers.CharField(help_text="Empty if there is none, or the listing is not active.")
    dealer = PublicDealerSerializer(allow_null=True)
    stock_count = serializers.IntegerField(allow_null=True, help_text="Null for a private seller.")
    is_viewer = serializers.BooleanField()
    is_blocked = serializers.BooleanField()


class ListingDetailSerializer(ListingCardSerializer):
    """Takes a listing from `get_listing_for_display`, and `get_public_sellers` as `sellers`."""

    kind = serializers.ChoiceField(ListingKind.choices, read_only=True)
    subcategory_label = serializers.SerializerMethodField()
    specs = serializers.DictField(child=serializers.CharField(), read_only=True)
    price_ex_gst = build_amount_field(allow_null=True, read_only=True)
    ecommerce_enabled = serializers.SerializerMethodField()
    lat = serializers.FloatField(read_only=True)
    lng = serializers.FloatField(read_only=True)
    web_url = WebUrlField()
    media = serializers.SerializerMethodField()
    seller = serializers.SerializerMethodField()

    class Meta(ListingCardSerializer.Meta):
        fields = [
            *ListingCardSerializer.Meta.fields,
            "kind",
            "subcategory_label",
            "variant",
            "description",
            "gvm_kg",
            "gcm_kg",
            "atm_kg",
            "power_hp",
            "vin",
            "stock_number",
            "registration_expires_on",
            "fits_makes",
            "specs",
            "price_ex_gst",
            "price_changed_at",
            "ecommerce_enabled",
            "deposit_amount",
            "country",
            "postcode",
            "street_address",
            "lat",
            "lng",
            "published_at",
            "updated_at",
            "web_url",
            "media",
            "seller",
        ]
        read_only_fields = fields

    def get_subcategory_label(self, listing: Listing) -> str:
        subcategory = get_subcategory(listing.subcategory)
        return subcategory.label if subcategory else ""

    def get_ecommerce_enabled(self, listing: Listing) -> bool:
        is_payable = listing.currency in settings.PAYMENT_CURRENCIES
        return listing.ecommerce_enabled and is_payable and listing.status == ListingStatus.ACTIVE

    @extend_schema_field(MediaSerializer(many=True))
    def get_media(self, listing: Listing) -> Any:
        media = get_public_media(listing) if listing.status != ListingStatus.REMOVED else []
        return [self._media_serializer.to_representation(item) for item in media]

    @extend_schema_field(PublicSellerSerializer)
    def get_seller(self, listing: Listing) -> Any:
        return self._seller_serializer.to_representation(self.context["sellers"][listing.id])

    # Shared by the listings of one response, because each serializer builds its fields anew.
    @cached_property
    def _media_serializer(self) -> MediaSerializer:
        return MediaSerializer(context=self.context)

    @cached_property
    def _seller_serializer(self) -> PublicSellerSerializer:
        return PublicSellerSerializer(context=self.context)


class PriceGuideSerializer(serializers.Serializer[Any]):
    """Asking prices of comparable active listings, converted to `currency`."""

    count = serializers.IntegerField(help_text="Excludes the listing itself and POA listings.")
    currency = serializers.ChoiceField(Currency.choices)
    price_min = build_amount_field()
    price_lower_quartile = build_amount_field()
    price_median = build_amount_field()
    price_upper_quartile = build_amount_field()
    price_max = build_amount_field()
    year_min = serializers.IntegerField()
    year_max = serializers.IntegerField()
    filters = FiltersField(help_text="The search that lists the comparables.")


class PriceGuideResponseSerializer(serializers.Serializer[Any]):
    price_guide = PriceGuideSerializer(allow_null=True, help_text="Null below five comparables.")


class SimilarListingsSerializer(serializers.Serializer[Any]):
    results = ListingCardSerializer(many=True)
