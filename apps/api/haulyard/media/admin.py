from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from haulyard.media.models import Media


@admin.register(Media)
class MediaAdmin(admin.ModelAdmin[Media]):
    """Read-only: a write here would bypass the listing's lock and its cover and counts."""

    list_display = ["id", "type", "upload_state", "failure_code", "listing", "dealer", "created_at"]
    list_filter = ["type", "upload_state", "failure_code"]
    search_fields = ["=id", "=listing__id"]
    ordering = ["-created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Media]:
        return super().get_queryset(request).select_related("listing", "dealer")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Media | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Media | None = None) -> bool:
        return False
