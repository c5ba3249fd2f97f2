from decimal import Decimal
from typing import Any

from rest_framework import serializers

from haulyard.listings.cards import ListingCardSerializer
from haulyard.listings.models import Listing
from haulyard.locations.geometry import calculate_distance_km
from haulyard.search.choices import ListingSort
from haulyard.search.serializers.common import FiltersField, LabelledSerializer

_PLAIN_FIELD_NAMES = [name for name in ListingCardSerializer.Meta.fields if hasattr(Listing, name)]


def _format_amount(amount: Decimal | None) -> str | None:
    return None if amount is None else f"{amount:.2f}"


class SearchResultSerializer(ListingCardSerializer):
    """A card, with its distance from the position in the context's `filters`."""

    distance_km = serializers.SerializerMethodField(help_text="Null without `lat` and `lng`.")

    class Meta(ListingCardSerializer.Meta):
        fields = [*ListingCardSerializer.Meta.fields, "distance_km"]

    def to_representation(self, listing: Listing) -> dict[str, Any]:
        """Gives what the declared fields would, without building them: a third of a request."""
        return {
            **{name: getattr(listing, name) for name in _PLAIN_FIELD_NAMES},
            "id": str(listing.id),
            "price": _format_amount(listing.price),
            "previous_price": _format_amount(listing.previous_price),
            "is_verified": self.get_is_verified(listing),
            "photo_url": self.get_photo_url(listing),
            "placeholder": listing.cover_placeholder,
            "distance_km": self.get_distance_km(listing),
        }

    def get_distance_km(self, listing: Listing) -> float | None:
        filters = self.context["filters"]
        if "lat" not in filters or listing.lat is None or listing.lng is None:
            return None
        return round(
            calculate_distance_km(filters["lat"], filters["lng"], listing.lat, listing.lng), 2
        )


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
