from django.contrib import admin

from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse


class ResponseInline(admin.TabularInline[WantToBuyResponse, WantToBuyRequest]):
    model = WantToBuyResponse
    readonly_fields = ["dealer", "listing", "note"]
    max_num = 0


@admin.register(WantToBuyRequest)
class WantToBuyRequestAdmin(admin.ModelAdmin[WantToBuyRequest]):
    list_display = ["title", "user", "region", "status", "created_at"]
    list_filter = ["category"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]
    raw_id_fields = ["user"]
    inlines = [ResponseInline]
