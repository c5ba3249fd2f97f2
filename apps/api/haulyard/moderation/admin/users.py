from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from haulyard.accounts.models import VERIFIED_DEALER_FIELDS, Dealer, User
from haulyard.accounts.services import DELETED_EMAIL_SUFFIX
from haulyard.core.admin import RecordAdmin
from haulyard.moderation.services import suspend_user

STAFF_ACCESS_FIELDS = ["is_staff", "groups"]
PROFILE_FIELDS = ["email", "name", "phone", "dealer", "is_active", "created_at", "last_login"]


@admin.register(User)
class UserAdmin(RecordAdmin[User]):
    list_display = ["email", "name", "dealer", "is_active", "is_staff", "created_at"]
    list_filter = ["is_active", "is_staff"]
    list_select_related = ["dealer"]
    ordering = ["email"]
    search_fields = ["=email"]
    search_help_text = "The full email address"
    fields = [*PROFILE_FIELDS, *STAFF_ACCESS_FIELDS]
    filter_horizontal = ["groups"]
    actions = ["suspend_users", "reinstate_users"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).exclude(email__endswith=DELETED_EMAIL_SUFFIX)

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        """Only a superuser grants staff access."""
        return PROFILE_FIELDS + ([] if request.user.is_superuser else STAFF_ACCESS_FIELDS)

    @admin.action(description="Suspend, and remove their listings", permissions=["change"])
    def suspend_users(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset.filter(is_active=True, is_superuser=False)[: self.list_per_page]:
            suspend_user(user=user)
            self.log_change(request, user, "Suspended")

    @admin.action(description="Reinstate", permissions=["change"])
    def reinstate_users(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        queryset.update(is_active=True)


@admin.register(Dealer)
class DealerAdmin(RecordAdmin[Dealer]):
    list_display = ["business_name", "locality", "region", "phone", "is_verified"]
    list_filter = ["is_verified", "country"]
    ordering = ["business_name"]
    search_fields = ["business_name"]
    readonly_fields = VERIFIED_DEALER_FIELDS
    fields = [*readonly_fields, "is_verified"]
