from typing import Any

from rest_framework import serializers

from haulyard.catalog.choices import Category, Currency
from haulyard.core.choices import Country
from haulyard.search.serializers.common import LabelledSerializer, LabelledValueSerializer


def build_category_list_field() -> serializers.ListField:
    return serializers.ListField(child=serializers.ChoiceField(Category.choices))


def build_text_list_field() -> serializers.ListField:
    return serializers.ListField(child=serializers.CharField())


class CatalogSubcategorySerializer(LabelledSerializer):
    slug = serializers.CharField()
    plural_label = serializers.CharField()
    duty_class = serializers.CharField(help_text="`heavy` or `light` for a trailer, else empty.")
    aliases = build_text_list_field()


class CatalogCategorySerializer(LabelledSerializer):
    slug = serializers.ChoiceField(Category.choices)
    subcategories = CatalogSubcategorySerializer(many=True)


class CatalogModelSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    family = serializers.CharField()
    categories = build_category_list_field()
    variants = build_text_list_field()


class CatalogMakeSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    aliases = build_text_list_field()
    categories = build_category_list_field()
    models = CatalogModelSerializer(many=True)


class CatalogCountrySerializer(LabelledSerializer):
    value = serializers.ChoiceField(Country.choices)
    regions = LabelledValueSerializer(many=True)


class SpecSuggestionSerializer(LabelledSerializer):
    categories = build_category_list_field()
    options = build_text_list_field()


class CatalogLimitsSerializer(serializers.Serializer[Any]):
    max_photo_count = serializers.IntegerField()
    max_video_count = serializers.IntegerField()
    max_video_bytes = serializers.IntegerField()
    max_video_duration_seconds = serializers.IntegerField()
    max_price = serializers.IntegerField()
    min_deposit_fraction = serializers.FloatField()
    max_deposit_fraction = serializers.FloatField()
    min_year = serializers.IntegerField()
    max_spec_count = serializers.IntegerField()
    max_query_length = serializers.IntegerField()


class CatalogSerializer(serializers.Serializer[Any]):
    categories = CatalogCategorySerializer(many=True)
    makes = CatalogMakeSerializer(many=True)
    countries = CatalogCountrySerializer(many=True)
    conditions = LabelledValueSerializer(many=True)
    currencies = LabelledValueSerializer(many=True)
    axle_configurations = LabelledValueSerializer(many=True)
    transmissions = LabelledValueSerializer(many=True)
    seller_types = LabelledValueSerializer(many=True)
    sorts = LabelledValueSerializer(many=True)
    radius_choices_km = serializers.ListField(child=serializers.IntegerField())
    payment_currencies = serializers.ListField(child=serializers.ChoiceField(Currency.choices))
    spec_suggestions = SpecSuggestionSerializer(many=True)
    limits = CatalogLimitsSerializer()
