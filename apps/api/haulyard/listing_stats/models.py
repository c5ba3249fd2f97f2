from django.db import models

from haulyard.listings.models import Listing


class ActivityKind(models.TextChoices):
    VIEW = "view"
    CALL = "call"


class DailyActivity(models.Model):
    """Kept apart from Listing, where each view would rewrite a row of every search index."""

    listing = models.ForeignKey(
        Listing, on_delete=models.CASCADE, related_name="daily_activity", db_index=False
    )
    date = models.DateField()
    view_count = models.PositiveIntegerField(default=0)
    call_count = models.PositiveIntegerField(default=0)

    class Meta:
        verbose_name_plural = "daily activity"
        constraints = [
            models.UniqueConstraint(name="daily_activity_unique", fields=["listing", "date"])
        ]

    def __str__(self) -> str:
        return f"{self.listing_id} on {self.date}"
