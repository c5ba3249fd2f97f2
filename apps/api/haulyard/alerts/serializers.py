import uuid
from collections.abc import Collection
from typing import Any

from rest_framework import serializers

from haulyard.alerts.models import NAME_MAX_LENGTH, SavedSearch
from haulyard.alerts.naming import list_filter_labels
from haulyard.alerts.selectors import count_new_matches
from haulyard.search.parameters import MAX_QUERY_LENGTH, SearchFiltersSerializer
from haulyard.search.serializers.common import FiltersField


class SavedSearchCreateSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(default=uuid.uuid4)
    name = serializers.CharField(
        max_length=NAME_MAX_LENGTH, allow_blank=True, default="", help_text="Suggested if blank."
    )
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")
    filters = SearchFiltersSerializer(default=dict)
    instant_push = serializers.BooleanField(default=True)
    weekly_digest = serializers.BooleanField(default=True)


class SavedSearchUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(
        max_length=NAME_MAX_LENGTH, required=False, error_messages={"blank": "Enter a name."}
    )
    instant_push = serializers.BooleanField(required=False)
    weekly_digest = serializers.BooleanField(required=False)


class SavedSearchSerializer(serializers.ModelSerializer[SavedSearch]):
    """Needs the context from `build_serializer_context`."""

    filters = FiltersField(read_only=True)
    filter_labels = serializers.SerializerMethodField()
    new_match_count = serializers.SerializerMethodField()

    class Meta:
        model = SavedSearch
        fields = [
            "id",
            "name",
            "query",
            "filters",
            "filter_labels",
            "locality_name",
            "instant_push",
            "weekly_digest",
            "new_match_count",
            "last_notified_at",
            "created_at",
        ]
        read_only_fields = fields

    def get_filter_labels(self, search: SavedSearch) -> list[str]:
        return list_filter_labels(search)

    def get_new_match_count(self, search: SavedSearch) -> int:
        new_match_count: int = self.context["new_match_counts"][search.id]
        return new_match_count


def build_serializer_context(searches: Collection[SavedSearch]) -> dict[str, Any]:
    return {"new_match_counts": count_new_matches(searches)}
