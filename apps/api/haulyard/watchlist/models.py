from django.db import models

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing


class PriceChange(models.TextChoices):
    UNCHANGED = "unchanged"
    DROPPED = "dropped"
    # A rise, a change to or from POA, or another currency.
    CHANGED = "changed"


class WatchItem(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="watch_items", db_index=False
    )
    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="watch_items")
    # Null when the listing was POA.
    price_at_add = models.DecimalField(max_digits=11, decimal_places=2, null=True, blank=True)
    currency_at_add = models.CharField(max_length=3, choices=Currency)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "listing"], name="watch_item_unique")
        ]

    def __str__(self) -> str:
        return f"{self.user_id} watches {self.listing_id}"

    @property
    def price_change(self) -> PriceChange:
        price = self.listing.price
        if price is None or self.price_at_add is None:
            return PriceChange.UNCHANGED if price == self.price_at_add else PriceChange.CHANGED
        if self.listing.currency != self.currency_at_add or price > self.price_at_add:
            return PriceChange.CHANGED
        return PriceChange.DROPPED if price < self.price_at_add else PriceChange.UNCHANGED
