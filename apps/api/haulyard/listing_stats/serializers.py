from typing import Any

from rest_framework import serializers

from haulyard.listing_stats.models import ActivityKind


class ListingActivitySerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ActivityKind.choices)


class ListingStatsSerializer(serializers.Serializer[Any]):
    view_count = serializers.IntegerField()
    call_count = serializers.IntegerField(help_text="Taps on Call.")
    enquiry_count = serializers.IntegerField()
    watcher_count = serializers.IntegerField()
