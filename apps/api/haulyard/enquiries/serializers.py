import uuid
from typing import Any

from rest_framework import serializers

from haulyard.core.choices import Country
from haulyard.core.pagination import PAGE_SIZE
from haulyard.core.phones import normalize_phone_number
from haulyard.core.text import collapse_whitespace
from haulyard.enquiries.models import Enquiry
from haulyard.listings.cards import ListingCardSerializer

CONTACT_MESSAGE = "Enter a phone number with its area code, or an email address."


class EnquiryInputSerializer(serializers.ModelSerializer[Enquiry]):
    """A national phone number is read in the country that the `country` context names."""

    id = serializers.UUIDField(default=uuid.uuid4)

    class Meta:
        model = Enquiry
        fields = ["id", "name", "contact", "message"]

    def validate_name(self, name: str) -> str:
        return collapse_whitespace(name)

    def validate_contact(self, contact: str) -> str:
        try:
            if "@" in contact:
                return str(serializers.EmailField().run_validation(contact))
            return normalize_phone_number(contact, country=self.context.get("country", Country.AU))
        except serializers.ValidationError:
            raise serializers.ValidationError(CONTACT_MESSAGE) from None


class EnquirySerializer(serializers.ModelSerializer[Enquiry]):
    listing_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Enquiry
        fields = ["id", "listing_id", "name", "contact", "message", "read", "created_at"]
        read_only_fields = fields


class EnquiryQuerySerializer(serializers.Serializer[Any]):
    listing_id = serializers.UUIDField(required=False)


class EnquiryGroupSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="listing.id", help_text="The listing's id.")
    listing = ListingCardSerializer()
    latest_enquiry = EnquirySerializer()
    enquiry_count = serializers.IntegerField()
    unread_count = serializers.IntegerField()


class UnreadEnquiryCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()


class ReadEnquiriesSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=10 * PAGE_SIZE)
