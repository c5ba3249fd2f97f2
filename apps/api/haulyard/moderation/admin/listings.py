from collections.abc import Collection
from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.utils.html import format_html

from haulyard.accounts.models import User
from haulyard.core.admin import ActionOnlyAdmin
from haulyard.listings.models import Listing
from haulyard.moderation.models import ListingReport
from haulyard.moderation.services import remove_listings_for_reason, resolve_reports


class RemovalForm(forms.Form):
    reason = forms.CharField(
        max_length=500, widget=forms.Textarea, help_text="The seller is shown these words."
    )


def confirm_removal(
    model_admin: admin.ModelAdmin[Any], request: HttpRequest, listing_ids: Collection[UUID]
) -> HttpResponse | None:
    """Ask for the reason, then remove the listings. None returns staff to the list."""
    form = RemovalForm(request.POST if "reason" in request.POST else None)
    if form.is_valid():
        reason = form.cleaned_data["reason"]
        removed_count = remove_listings_for_reason(listing_ids=listing_ids, reason=reason)
        model_admin.message_user(request, f"Listings removed: {removed_count}")
        return None
    context = {
        **model_admin.admin_site.each_context(request),
        "title": "Remove listings",
        "form": form,
        "listings": Listing.objects.filter(id__in=listing_ids),
        "action": request.POST["action"],
        "selected_ids": request.POST.getlist(ACTION_CHECKBOX_NAME),
    }
    return TemplateResponse(request, "moderation/confirm_removal.html", context)


@admin.register(Listing)
class ListingAdmin(ActionOnlyAdmin[Listing]):
    list_display = ["title", "status", "price", "currency", "locality", "seller", "created_at"]
    list_filter = ["status", "category"]
    list_select_related = ["seller"]
    ordering = ["-created_at", "-id"]
    sortable_by = ["created_at"]
    search_fields = ["id"]
    search_help_text = "A listing's ID or web address, or a seller's email address"
    fields = [
        *["seller", "dealer", "status", "removal_reason", "created_at", "published_at"],
        *["category", "subcategory", "make", "model", "variant", "year", "vin", "stock_number"],
        *["price", "currency", "poa", "locality", "region", "country", "description", "specs"],
    ]
    actions = ["remove_selected_listings"]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Listing], search_term: str
    ) -> tuple[QuerySet[Listing], bool]:
        """Look up by an indexed value, since a text search would read the whole table."""
        term = search_term.strip().lower()
        if not term:
            return queryset, False
        try:
            condition = Q(id=UUID(term.rsplit("/", 1)[-1]))
        except ValueError:
            condition = Q(seller=User.objects.filter(email=term).first())
        return queryset.filter(condition), False

    @admin.action(description="Remove, and tell the seller why", permissions=["change"])
    def remove_selected_listings(
        self, request: HttpRequest, queryset: QuerySet[Listing]
    ) -> HttpResponse | None:
        page_ids = queryset.values_list("id", flat=True)[: self.list_per_page]
        return confirm_removal(self, request, list(page_ids))


@admin.register(ListingReport)
class ListingReportAdmin(ActionOnlyAdmin[ListingReport]):
    """The queue: open reports, oldest first."""

    list_display = ["reason", "get_listing_link", "details", "reporter", "created_at"]
    list_filter = ["reason"]
    list_select_related = ["listing", "reporter"]
    ordering = ["created_at"]
    fields = ["reason", "details", "listing", "reporter", "created_at"]
    actions = ["remove_reported_listings", "dismiss_reports"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[ListingReport]:
        return super().get_queryset(request).filter(resolved_at=None)

    @admin.display(description="Listing")
    def get_listing_link(self, report: ListingReport) -> str:
        return format_html('<a href="{}">{}</a>', report.listing.get_absolute_url(), report.listing)

    @admin.action(description="Remove the listing, and tell the seller why", permissions=["change"])
    def remove_reported_listings(
        self, request: HttpRequest, queryset: QuerySet[ListingReport]
    ) -> HttpResponse | None:
        page_ids = queryset.values_list("listing_id", flat=True)[: self.list_per_page]
        return confirm_removal(self, request, set(page_ids))

    @admin.action(description="Dismiss", permissions=["change"])
    def dismiss_reports(self, request: HttpRequest, queryset: QuerySet[ListingReport]) -> None:
        resolve_reports(queryset)
