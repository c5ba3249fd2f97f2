from django.db import models
from django.db.models import Q

from haulyard.accounts.models import User
from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing


class ReportReason(models.TextChoices):
    SCAM = "scam", "Looks like a scam"
    ALREADY_SOLD = "already_sold", "Already sold"
    MISLEADING = "misleading", "Wrong or misleading details"
    STOLEN = "stolen", "Stolen goods"
    OFFENSIVE = "offensive", "Offensive content"
    OTHER = "other", "Something else"


class ListingReport(BaseModel):
    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="reports")
    reporter = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.SET_NULL, related_name="listing_reports"
    )
    reason = models.CharField(max_length=20, choices=ReportReason)
    details = models.TextField(max_length=1000, blank=True)
    resolved_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(name="report_queue", fields=["created_at"], condition=Q(resolved_at=None)),
        ]

    def __str__(self) -> str:
        return self.get_reason_display()
