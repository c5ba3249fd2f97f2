from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from haulyard.listings.models import ExchangeRate
from haulyard.listings.services import refresh_aud_prices


@admin.register(ExchangeRate)
class ExchangeRateAdmin(admin.ModelAdmin[ExchangeRate]):
    """Rates are added and corrected, never deleted, so that every currency keeps one."""

    list_display = ["currency", "aud_per_unit", "quoted_on"]
    ordering = ["-quoted_on", "currency"]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return ["currency"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: ExchangeRate, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        refresh_aud_prices(currency=obj.currency)
