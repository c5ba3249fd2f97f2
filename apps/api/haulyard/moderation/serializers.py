import uuid
from typing import Any

from rest_framework import serializers

from haulyard.accounts.models import SellerBlock
from haulyard.moderation.models import ListingReport


class ListingReportSerializer(serializers.ModelSerializer[ListingReport]):
    id = serializers.UUIDField(default=uuid.uuid4)

    class Meta:
        model = ListingReport
        fields = ["id", "reason", "details"]


class SellerBlockInputSerializer(serializers.Serializer[Any]):
    seller_id = serializers.UUIDField()


class SellerBlockSerializer(serializers.ModelSerializer[SellerBlock]):
    seller_name = serializers.CharField(source="seller.public_name", read_only=True)

    class Meta:
        model = SellerBlock
        fields = ["id", "seller_name", "created_at"]
