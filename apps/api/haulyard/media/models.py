from django.db import models

from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing


class MediaType(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"
    LOGO = "logo"


class UploadState(models.TextChoices):
    PENDING = "pending"
    UPLOADED = "uploaded"
    FAILED = "failed"


class Media(BaseModel):
    listing = models.ForeignKey(Listing, null=True, on_delete=models.CASCADE, related_name="media")
    type = models.CharField(max_length=5, choices=MediaType)
    order = models.PositiveSmallIntegerField(default=0)
    upload_state = models.CharField(max_length=8, choices=UploadState, default=UploadState.PENDING)

    class Meta:
        ordering = ["order", "created_at"]

    def __str__(self) -> str:
        return f"{self.type} {self.id}"
