from typing import Any

from django.db import models
from rest_framework import serializers

from haulyard.core.choices import Country
from haulyard.core.fields import CoordinateField
from haulyard.locations.models import Locality
from haulyard.locations.selectors import RegionCentre


def validate_complete_position(values: dict[str, Any]) -> None:
    for name, other_name in (("lat", "lng"), ("lng", "lat")):
        if other_name in values and name not in values:
            message = f"{name} is required with {other_name}."
            raise serializers.ValidationError({name: message}, code="required")


class LocalityQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(
        max_length=100, default="", allow_blank=True, help_text="A postcode, town or region."
    )
    country = serializers.ChoiceField(
        Country.choices, required=False, help_text="Ranks this country first among equal matches."
    )
    lat = CoordinateField(
        limit=90,
        required=False,
        help_text="With `lng`, returns the nearest locality and ignores `q`.",
    )
    lng = CoordinateField(limit=180, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_complete_position(attrs)
        return attrs


class PlaceKind(models.TextChoices):
    LOCALITY = "locality"
    REGION = "region"


class LocalitySerializer(serializers.Serializer[Locality | RegionCentre]):
    place_kind = serializers.ChoiceField(PlaceKind.choices)
    label = serializers.CharField(help_text='"Dubbo, NSW" or "New South Wales".')  # type: ignore[assignment]  # DRF moves declared fields off the class.
    name = serializers.CharField()
    postcode = serializers.CharField(allow_blank=True, help_text="Empty for a region.")
    region = serializers.CharField()
    country = serializers.ChoiceField(Country.choices)
    lat = serializers.FloatField()
    lng = serializers.FloatField()

    def to_representation(self, instance: Locality | RegionCentre) -> dict[str, Any]:
        position = {"lat": instance.lat, "lng": instance.lng}
        if isinstance(instance, RegionCentre):
            return {
                "place_kind": PlaceKind.REGION,
                "label": instance.region.name,
                "name": instance.region.name,
                "postcode": "",
                "region": instance.region.value,
                "country": instance.region.country,
                **position,
            }
        return {
            "place_kind": PlaceKind.LOCALITY,
            "label": instance.label,
            "name": instance.name,
            "postcode": instance.postcode,
            "region": instance.region,
            "country": instance.country,
            **position,
        }
