from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from haulyard.accounts.models import Dealer, User
from haulyard.catalog.choices import Category, Currency
from haulyard.catalog.selectors import get_subcategory
from haulyard.core.choices import Country
from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing


class WantToBuyStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    EXPIRED = "expired"


class WantToBuyRequest(BaseModel):
    """What a buyer is looking for. A blank or null criterion means any."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="want_to_buy_requests")
    category = models.CharField(max_length=20, choices=Category)
    subcategory = models.CharField(max_length=40, blank=True)
    make = models.CharField(max_length=60, blank=True)
    model = models.CharField(max_length=100, blank=True)
    year_from = models.PositiveSmallIntegerField(null=True, blank=True)
    year_to = models.PositiveSmallIntegerField(null=True, blank=True)
    max_price = models.DecimalField(max_digits=11, decimal_places=2, null=True, blank=True)
    currency = models.CharField(max_length=3, choices=Currency, default=Currency.AUD)
    country = models.CharField(max_length=5, choices=Country, default=Country.AU)
    region = models.CharField(max_length=60, blank=True)
    notes = models.TextField(max_length=1000, blank=True)
    expires_at = models.DateTimeField()
    closed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            # Most dealers take several categories, so the category does not lead.
            models.Index(
                name="want_to_buy_feed_order",
                fields=["-expires_at", "id"],
                include=["category", "user"],
                condition=Q(closed_at=None),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="want_to_buy_years_in_order", condition=Q(year_from__lte=F("year_to"))
            ),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def status(self) -> WantToBuyStatus:
        if self.closed_at:
            return WantToBuyStatus.CLOSED
        if self.expires_at <= timezone.now():
            return WantToBuyStatus.EXPIRED
        return WantToBuyStatus.OPEN

    @property
    def title(self) -> str:
        """For example "Kenworth T909", "Isuzu Tipper" or "Trailers"."""
        subcategory = get_subcategory(self.subcategory)
        type_label = subcategory.label if subcategory else self.get_category_display()
        return f"{self.make} {self.model or type_label}".strip()


class WantToBuyResponse(BaseModel):
    request = models.ForeignKey(
        WantToBuyRequest, on_delete=models.CASCADE, related_name="responses"
    )
    dealer = models.ForeignKey(
        Dealer, on_delete=models.CASCADE, related_name="want_to_buy_responses"
    )
    # Null when the dealer has nothing listed yet and sends only a note.
    listing = models.ForeignKey(
        Listing, null=True, blank=True, on_delete=models.CASCADE, related_name="+"
    )
    note = models.TextField(max_length=1000, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="want_to_buy_listing_offered_once", fields=["request", "listing"]
            ),
        ]

    def __str__(self) -> str:
        return f"Response from {self.dealer_id} to {self.request_id}"
