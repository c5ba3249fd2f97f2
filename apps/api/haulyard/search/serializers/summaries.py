"""Responses that count listings instead of listing them."""

from typing import Any

from rest_framework import serializers

from haulyard.catalog.choices import Category, Currency
from haulyard.catalog.selectors import get_subcategory
from haulyard.search.choices import BrowseLevel
from haulyard.search.serializers.common import (
    FiltersField,
    LabelledSerializer,
    ValueCountSerializer,
    build_amount_field,
)


class BrowseQuerySerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(Category.choices, required=False)
    subcategory = serializers.CharField(max_length=40, required=False)
    make = serializers.CharField(max_length=60, required=False)

    def validate_subcategory(self, slug: str) -> str:
        if get_subcategory(slug) is None:
            raise serializers.ValidationError(f'"{slug}" is not a valid choice.', "invalid_choice")
        return slug


class BrowsePageSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    level = serializers.ChoiceField(BrowseLevel.choices, help_text="The filter that a child sets.")
    children = ValueCountSerializer(many=True)


class ModelCountSerializer(ValueCountSerializer):
    """`value` is a `make_model` filter value."""

    make = serializers.CharField()


class FacetsSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField(help_text="The exact number of matches.")
    subcategories = ValueCountSerializer(many=True)
    makes = ValueCountSerializer(many=True)
    models = ModelCountSerializer(many=True, help_text="Of the makes in `make` and `make_model`.")
    conditions = ValueCountSerializer(many=True)
    regions = ValueCountSerializer(many=True)


class BoundsSerializer(serializers.Serializer[Any]):
    south = serializers.FloatField()
    west = serializers.FloatField(help_text="Greater than `east` across the 180th meridian.")
    north = serializers.FloatField()
    east = serializers.FloatField()


class PinListingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    price = build_amount_field(allow_null=True, help_text="Null for POA.")
    currency = serializers.ChoiceField(Currency.choices)


class PinSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    count = serializers.IntegerField()
    bounds = BoundsSerializer(help_text="As filters, these select exactly the pin's listings.")
    is_one_position = serializers.BooleanField(help_text="Zooming in will not split the pin.")
    listing = PinListingSerializer(allow_null=True, help_text="Set when `count` is 1.")


class PinMapSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    bounds = BoundsSerializer(allow_null=True, help_text="Around every match.")
    pins = PinSerializer(many=True)


class SuggestionSerializer(LabelledSerializer):
    count = serializers.IntegerField()
    filters = FiltersField()


class SuggestionListSerializer(serializers.Serializer[Any]):
    results = SuggestionSerializer(many=True)
