from django.db import models


class ListingKind(models.TextChoices):
    VEHICLE = "vehicle"
    TRAILER = "trailer"
    PART = "part"


class ListingStatus(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"
    SOLD = "sold"
    REMOVED = "removed"


class SellerType(models.TextChoices):
    DEALER = "dealer", "Dealer"
    PRIVATE = "private", "Private seller"


class ListingEventKind(models.TextChoices):
    PUBLISHED = "published"
    PRICE_CHANGED = "price_changed"
    UPDATED = "updated"
    SOLD = "sold"
    REMOVED = "removed"
