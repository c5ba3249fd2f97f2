from collections.abc import Sequence
from typing import Any

from django.db.models import Count, Max, Q, QuerySet

from haulyard.accounts.models import User
from haulyard.enquiries.models import Enquiry


def get_enquiry_totals(seller: User) -> QuerySet[Enquiry, Any]:
    """Return a row for each listing that has enquiries, the most recently asked about first."""
    return (
        seller.received_enquiries.values("listing_id")
        .annotate(
            enquiry_count=Count("*"),
            unread_count=Count("read", filter=Q(read=False)),
            latest_at=Max("created_at"),
        )
        .order_by("-latest_at", "listing_id")
    )


def build_enquiry_groups(totals: Sequence[dict[str, Any]]) -> list[dict[str, Any]]:
    """Add the listing and its latest enquiry to each of a page of totals."""
    latest_enquiries = (
        Enquiry.objects.filter(
            listing_id__in=[row["listing_id"] for row in totals],
            created_at__in=[row["latest_at"] for row in totals],
        )
        .select_related("listing__dealer")
        .order_by("created_at")
    )
    latest_by_listing_id = {enquiry.listing_id: enquiry for enquiry in latest_enquiries}
    return [
        {**row, "listing": enquiry.listing, "latest_enquiry": enquiry}
        for row in totals
        if (enquiry := latest_by_listing_id.get(row["listing_id"]))
    ]
