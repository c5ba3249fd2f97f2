from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from haulyard.core.admin import ActionOnlyAdmin
from haulyard.media.models import Media


@admin.register(Media)
class MediaAdmin(ActionOnlyAdmin[Media]):
    list_display = ["id", "type", "upload_state", "failure_code", "listing", "dealer", "created_at"]
    list_filter = ["type", "upload_state", "failure_code"]
    search_fields = ["=id", "=listing__id"]
    ordering = ["-created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Media]:
        return super().get_queryset(request).select_related("listing", "dealer")
