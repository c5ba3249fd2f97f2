from uuid import UUID

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from haulyard.core.admin import ActionOnlyAdmin
from haulyard.media.models import Media


@admin.register(Media)
class MediaAdmin(ActionOnlyAdmin[Media]):
    list_display = ["id", "type", "upload_state", "failure_code", "listing", "dealer", "created_at"]
    list_filter = ["type", "upload_state", "failure_code"]
    search_fields = ["id"]
    search_help_text = "The ID of an item or of its listing"
    ordering = ["-created_at", "-id"]
    sortable_by = ["created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Media]:
        return super().get_queryset(request).select_related("listing", "dealer")

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Media], search_term: str
    ) -> tuple[QuerySet[Media], bool]:
        """The default search compares ids as text, which reads the whole table."""
        if not search_term:
            return queryset, False
        try:
            search_id = UUID(search_term.strip())
        except ValueError:
            return queryset.none(), False
        return queryset.filter(Q(id=search_id) | Q(listing=search_id)), False
