from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from haulyard.search.parameters import SearchFiltersSerializer


@extend_schema_field(SearchFiltersSerializer)
class FiltersField(serializers.JSONField):
    """Outputs `SearchFilters`, which are already in their JSON form."""


class LabelledSerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]  # DRF moves declared fields off the class.


class LabelledValueSerializer(LabelledSerializer):
    value = serializers.CharField()


class ValueCountSerializer(LabelledValueSerializer):
    count = serializers.IntegerField()


def build_amount_field(**kwargs: Any) -> serializers.DecimalField:
    return serializers.DecimalField(max_digits=12, decimal_places=2, **kwargs)
