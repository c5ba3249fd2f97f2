from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from haulyard.core.admin import ActionOnlyAdmin
from haulyard.finance.models import FinanceApplication
from haulyard.finance.services import retry_failed_applications


@admin.register(FinanceApplication)
class FinanceApplicationAdmin(ActionOnlyAdmin[FinanceApplication]):
    list_display = [
        "reference",
        "created_at",
        "listing",
        "amount",
        "currency",
        "status",
        "attempt_count",
        "last_error",
    ]
    list_filter = ["status"]
    list_select_related = ["listing"]
    ordering = ["-created_at"]
    # A search term is part of the URL, which proxies log, so no personal field is searchable.
    search_fields = ["=reference"]
    actions = ["retry_forwarding"]

    @admin.action(
        description="Send failed applications to the partner again", permissions=["change"]
    )
    def retry_forwarding(
        self, request: HttpRequest, queryset: QuerySet[FinanceApplication]
    ) -> None:
        retried_count = retry_failed_applications(queryset)
        self.message_user(request, f"Failed applications queued again: {retried_count}.")
