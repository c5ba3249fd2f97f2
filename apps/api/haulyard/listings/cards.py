from django.db.models import QuerySet
from rest_framework import serializers

from haulyard.catalog.choices import AxleConfiguration, Transmission
from haulyard.core.links import build_public_url
from haulyard.core.storage import build_media_url
from haulyard.listings.choices import SellerType
from haulyard.listings.models import Listing


class WebUrlField(serializers.CharField):
    """The listing's address on the website."""

    def __init__(self) -> None:
        super().__init__(source="get_absolute_url", read_only=True)

    def to_representation(self, path: str) -> str:
        return build_public_url(path, self.context.get("request"))


class ListingCardSerializer(serializers.ModelSerializer[Listing]):
    """What a list shows of a listing. Callers select_related("dealer")."""

    title = serializers.CharField(read_only=True)
    seller_type = serializers.ChoiceField(SellerType.choices, read_only=True)
    # Declared, because a generated read-only field leaves the blank value out of the schema.
    axle_configuration = serializers.ChoiceField(
        AxleConfiguration.choices, allow_blank=True, read_only=True
    )
    transmission = serializers.ChoiceField(Transmission.choices, allow_blank=True, read_only=True)
    is_verified = serializers.SerializerMethodField()
    photo_url = serializers.SerializerMethodField()
    placeholder = serializers.CharField(source="cover_placeholder", read_only=True)

    class Meta:
        model = Listing
        fields = [
            "id",
            "title",
            "status",
            "category",
            "subcategory",
            "make",
            "model",
            "year",
            "condition",
            "odometer_km",
            "hours",
            "axle_configuration",
            "transmission",
            "part_number",
            "price",
            "previous_price",
            "poa",
            "currency",
            "includes_gst",
            "deposit_paid",
            "locality",
            "region",
            "seller_type",
            "is_verified",
            "photo_url",
            "placeholder",
            "photo_count",
            "video_count",
        ]
        read_only_fields = fields

    def get_is_verified(self, listing: Listing) -> bool:
        return listing.dealer is not None and listing.dealer.is_verified

    def get_photo_url(self, listing: Listing) -> str | None:
        if not listing.cover_key:
            return None
        return build_media_url(listing.cover_key, self.context.get("request"))


# The columns behind a card, and the position for its distance.
CARD_COLUMNS = [
    *(
        field.name
        for field in Listing._meta.fields
        if field.name in ListingCardSerializer.Meta.fields
    ),
    *("variant", "cover_key", "cover_placeholder", "lat", "lng"),
]


def select_card_columns(listings: QuerySet[Listing]) -> QuerySet[Listing]:
    """Leave out the long text columns, which are most of a row."""
    return listings.select_related("dealer").only(*CARD_COLUMNS, "dealer__is_verified")
