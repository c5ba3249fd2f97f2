from typing import Any

from rest_framework import serializers

from haulyard.listings.cards import ListingCardSerializer
from haulyard.search.choices import ListingSort
from haulyard.search.serializers.common import FiltersField, LabelledSerializer


class SearchResultSerializer(ListingCardSerializer):
    """A card with its distance."""

    distance_km = serializers.FloatField(
        allow_null=True, read_only=True, help_text="Null without `lat` and `lng`."
    )

    class Meta(ListingCardSerializer.Meta):
        fields = [*ListingCardSerializer.Meta.fields, "distance_km"]


class InterpretationSerializer(serializers.Serializer[Any]):
    filters = FiltersField(
        help_text="`q` merged with the other parameters: the same search without `q`."
    )
    corrected_query = serializers.CharField(allow_null=True, help_text="Set if `q` had a typo.")
    place_label = serializers.CharField(allow_null=True, help_text="The town that `q` named.")
    sort = serializers.ChoiceField(ListingSort.choices)


class RelaxationSerializer(LabelledSerializer):
    """A wider search. Its label reads on from its count: "12 within 250 km"."""

    count = serializers.IntegerField()
    is_count_capped = serializers.BooleanField()
    filters = FiltersField()


class SearchPageSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    is_count_capped = serializers.BooleanField(help_text='More than `count` match: "10,000+".')
    next = serializers.URLField(allow_null=True)
    previous = serializers.URLField(allow_null=True)
    results = SearchResultSerializer(many=True)
    interpretation = InterpretationSerializer(allow_null=True, help_text="Null without `q`.")
    relaxations = RelaxationSerializer(many=True, help_text="Empty unless `count` is 0.")
