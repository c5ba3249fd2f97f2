import uuid
from typing import Any

from rest_framework import serializers

from haulyard.core.choices import Country
from haulyard.listing_stats.serializers import ListingStatsSerializer
from haulyard.listings.cards import ListingCardSerializer, WebUrlField
from haulyard.listings.choices import ListingKind, ListingStatus
from haulyard.listings.inputs import ListingInputSerializer
from haulyard.media.serializers import MediaSerializer


class OwnListingSearchSerializer(serializers.Serializer[Any]):
    q = serializers.CharField(max_length=100, allow_blank=True, default="")


class OwnListingQuerySerializer(OwnListingSearchSerializer):
    status = serializers.ChoiceField(ListingStatus.choices, required=False)


class ListingCreationSerializer(ListingInputSerializer):
    id = serializers.UUIDField(default=uuid.uuid4)

    class Meta(ListingInputSerializer.Meta):
        fields = ["id", *ListingInputSerializer.Meta.fields]


class ListingCopySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(default=uuid.uuid4, help_text="The id of the new draft.")


class OwnListingCountsSerializer(serializers.Serializer[Any]):
    all = serializers.IntegerField()
    draft = serializers.IntegerField()
    active = serializers.IntegerField()
    sold = serializers.IntegerField()
    removed = serializers.IntegerField()


class OwnListingSerializer(ListingCardSerializer):
    """A card, with every field that the editor changes."""

    kind = serializers.ChoiceField(ListingKind.choices, read_only=True)
    country = serializers.ChoiceField(Country.choices, allow_blank=True, read_only=True)
    price_ex_gst = serializers.DecimalField(11, 2, read_only=True, allow_null=True)
    fits_makes = serializers.ListField(child=serializers.CharField(), read_only=True)
    specs = serializers.DictField(child=serializers.CharField(), read_only=True)
    web_url = WebUrlField()
    stats = ListingStatsSerializer(source="*", read_only=True)

    class Meta(ListingCardSerializer.Meta):
        fields = [
            *dict.fromkeys(ListingCardSerializer.Meta.fields + ListingInputSerializer.Meta.fields),
            "kind",
            "web_url",
            "stats",
            "removal_reason",
            "created_at",
            "updated_at",
            "published_at",
            "price_changed_at",
        ]
        read_only_fields = fields


class OwnListingDetailSerializer(OwnListingSerializer):
    media = MediaSerializer(many=True, read_only=True)

    class Meta(OwnListingSerializer.Meta):
        fields = [*OwnListingSerializer.Meta.fields, "media"]
        read_only_fields = fields
