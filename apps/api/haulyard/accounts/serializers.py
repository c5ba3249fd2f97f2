import zoneinfo
from functools import cache
from typing import Any

from rest_framework import serializers

from haulyard.accounts.models import Dealer, Role, User
from haulyard.catalog.choices import Category
from haulyard.core.choices import Country
from haulyard.core.fields import CoordinateField
from haulyard.core.phones import (
    PHONE_INPUT_MAX_LENGTH,
    normalize_phone_field,
    normalize_phone_number,
)
from haulyard.core.storage import build_media_url
from haulyard.locations.regions import find_region

DEALER_INPUT_FIELDS = [
    "business_name",
    "phone",
    "categories",
    "country",
    "region",
    "locality",
    "postcode",
    "street_address",
    "lat",
    "lng",
]
PROFILE_INPUT_FIELDS = [
    "name",
    "phone",
    "time_zone",
    "notify_price_drops",
    "notify_enquiries",
    "notify_dealer_responses",
]

get_time_zone_names = cache(zoneinfo.available_timezones)


class CodeExchangeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=128)
    code_verifier = serializers.CharField(min_length=43, max_length=128)


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class DealerProfileSerializer(serializers.ModelSerializer[Dealer]):
    logo_url = serializers.SerializerMethodField()

    class Meta:
        model = Dealer
        fields = ["id", *DEALER_INPUT_FIELDS, "logo_url", "is_verified"]
        read_only_fields = fields

    def get_logo_url(self, dealer: Dealer) -> str | None:
        if not dealer.logo_key:
            return None
        return build_media_url(dealer.logo_key, self.context.get("request"))


class DealerProfileInputSerializer(serializers.ModelSerializer[Dealer]):
    phone = serializers.CharField(max_length=PHONE_INPUT_MAX_LENGTH)
    categories = serializers.ListField(
        child=serializers.ChoiceField(Category.choices),
        allow_empty=False,
        max_length=len(Category),
        error_messages={"empty": "Choose at least one category."},
    )
    lat = CoordinateField(limit=90)
    lng = CoordinateField(limit=180)

    class Meta:
        model = Dealer
        fields = DEALER_INPUT_FIELDS

    def validate_categories(self, categories: list[str]) -> list[str]:
        return [category for category in Category.values if category in categories]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = normalize_phone_field(attrs, country=attrs["country"])
        if attrs["country"] != Country.OTHER:
            region = find_region(attrs["region"])
            if region is None or region.country != attrs["country"]:
                message = f"Choose a state or region in {Country(attrs['country']).label}."
                raise serializers.ValidationError({"region": message}, code="unknown_region")
            attrs["region"] = region.value
        return attrs


class ProfileSerializer(serializers.ModelSerializer[User]):
    role = serializers.ChoiceField(Role.choices, read_only=True)
    dealer = DealerProfileSerializer(read_only=True, allow_null=True)

    class Meta:
        model = User
        fields = ["id", "email", *PROFILE_INPUT_FIELDS, "role", "dealer", "created_at"]
        read_only_fields = fields


class ProfileUpdateSerializer(serializers.ModelSerializer[User]):
    phone = serializers.CharField(max_length=PHONE_INPUT_MAX_LENGTH, allow_blank=True)

    class Meta:
        model = User
        fields = PROFILE_INPUT_FIELDS

    def validate_phone(self, phone: str) -> str:
        if not phone:
            return ""
        # Some national numbers are valid in both countries; the user's time zone decides.
        country = self.instance.home_country if isinstance(self.instance, User) else Country.AU
        return normalize_phone_number(phone, country=country)

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names():
            message = f"time_zone must be an IANA name, got {time_zone!r}."
            raise serializers.ValidationError(message, code="unknown_time_zone")
        return time_zone
