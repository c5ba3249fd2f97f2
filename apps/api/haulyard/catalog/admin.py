from typing import Any

from django.contrib import admin
from django.db import transaction
from django.db.models import Model, QuerySet
from django.http import HttpRequest

from haulyard.catalog.models import Make, MakeModel, SpecSuggestion, Subcategory, Synonym
from haulyard.catalog.snapshot import invalidate_catalog


class CatalogAdmin(admin.ModelAdmin[Any]):
    """Invalidates the in-memory catalog after each write."""

    def save_model(self, request: HttpRequest, obj: Model, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        transaction.on_commit(invalidate_catalog)

    def delete_model(self, request: HttpRequest, obj: Model) -> None:
        super().delete_model(request, obj)
        transaction.on_commit(invalidate_catalog)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        super().delete_queryset(request, queryset)
        transaction.on_commit(invalidate_catalog)


@admin.register(Subcategory)
class SubcategoryAdmin(CatalogAdmin):
    list_display = ["label", "category", "slug", "position"]
    list_filter = ["category"]
    search_fields = ["label", "slug", "aliases"]

    # Listings store the slug and the category, so neither can change or disappear.
    def get_readonly_fields(self, request: HttpRequest, obj: Model | None = None) -> list[str]:
        return ["slug", "category"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False


class MakeModelInline(admin.TabularInline[MakeModel, Make]):
    model = MakeModel
    extra = 1


@admin.register(Make)
class MakeAdmin(CatalogAdmin):
    list_display = ["name", "categories", "aliases"]
    search_fields = ["name", "aliases", "models__name"]
    inlines = [MakeModelInline]


@admin.register(Synonym)
class SynonymAdmin(CatalogAdmin):
    list_display = ["phrases", "axle_configurations", "transmissions", "matches_text"]
    search_fields = ["phrases"]


@admin.register(SpecSuggestion)
class SpecSuggestionAdmin(CatalogAdmin):
    list_display = ["label", "categories", "position"]
