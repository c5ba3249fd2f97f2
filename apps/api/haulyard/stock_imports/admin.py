from django.contrib import admin
from django.http import HttpRequest

from haulyard.core.admin import ActionOnlyAdmin
from haulyard.stock_imports.models import StockImport, StockImportKey


@admin.register(StockImport)
class StockImportAdmin(ActionOnlyAdmin[StockImport]):
    """Shows what happened to an import. The file's cells are private to the dealer."""

    fields = ["seller", "file_name", "status", "failure_message", "row_count", "created_at"]
    list_display = ["file_name", "seller", "status", "row_count", "created_at"]
    list_filter = ["status"]
    search_fields = ["seller__email"]


@admin.register(StockImportKey)
class StockImportKeyAdmin(admin.ModelAdmin[StockImportKey]):
    """Staff revoke a leaked key by deleting it."""

    readonly_fields = ["seller", "name", "prefix", "created_at", "last_used_at"]
    fields = [*readonly_fields]
    list_display = ["name", "prefix", "seller", "last_used_at"]
    search_fields = ["prefix", "seller__email"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
