from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from haulyard.core.admin import ActionOnlyAdmin
from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse
from haulyard.want_to_buy.services import close_request


class ResponseInline(admin.TabularInline[WantToBuyResponse, WantToBuyRequest]):
    model = WantToBuyResponse
    fields = ["dealer", "listing", "note"]


@admin.register(WantToBuyRequest)
class WantToBuyRequestAdmin(ActionOnlyAdmin[WantToBuyRequest]):
    list_display = ["title", "user", "region", "status", "created_at"]
    list_filter = ["category"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]
    list_select_related = ["user"]
    inlines = [ResponseInline]
    actions = ["close_requests"]

    @admin.action(description="Close, which hides it from dealers", permissions=["change"])
    def close_requests(self, request: HttpRequest, queryset: QuerySet[WantToBuyRequest]) -> None:
        for buyer_request in queryset.select_related("user")[: self.list_per_page]:
            close_request(user=buyer_request.user, request_id=buyer_request.id)
