from django.db import models
from django.db.models import Q

from haulyard.accounts.models import Dealer
from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing
from haulyard.media.failures import FailureCode

MAX_SOURCE_URL_LENGTH = 2000


class MediaType(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"
    LOGO = "logo"


class UploadState(models.TextChoices):
    PENDING = "pending"
    UPLOADED = "uploaded"
    FAILED = "failed"


class MediaAsset(BaseModel):
    """The processed, public files of one photo or video.

    The files never change, so several `Media` rows may share an asset. The cleanup task deletes
    an asset and its files once no row refers to it. A video's images show its first frame.
    """

    placeholder = models.CharField(max_length=60, help_text="BlurHash of the image.")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    duration_seconds = models.FloatField(null=True, blank=True, help_text="Null for a photo.")

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_video(self) -> bool:
        return self.duration_seconds is not None

    @property
    def card_key(self) -> str:
        return f"assets/{self.id}/card.webp"

    @property
    def gallery_key(self) -> str:
        return f"assets/{self.id}/gallery.jpg"

    @property
    def full_key(self) -> str:
        return f"assets/{self.id}/full.jpg"

    @property
    def video_key(self) -> str:
        return f"assets/{self.id}/video.mp4"

    @property
    def storage_keys(self) -> list[str]:
        image_keys = [self.card_key, self.gallery_key, self.full_key]
        return [*image_keys, self.video_key] if self.is_video else image_keys


class MediaManager(models.Manager["Media"]):
    def get_queryset(self) -> models.QuerySet["Media"]:
        """Join the asset, which holds everything that a serializer shows."""
        return super().get_queryset().select_related("asset")


class Media(BaseModel):
    """A photo or video of a listing, or a dealer's logo.

    Every write holds the row lock of the listing or dealer (`selectors.lock_media`).
    """

    listing = models.ForeignKey(
        Listing, null=True, blank=True, on_delete=models.CASCADE, related_name="media"
    )
    dealer = models.ForeignKey(
        Dealer, null=True, blank=True, on_delete=models.CASCADE, related_name="logos"
    )
    type = models.CharField(max_length=8, choices=MediaType)
    order = models.PositiveIntegerField(default=0)
    upload_state = models.CharField(max_length=8, choices=UploadState, default=UploadState.PENDING)
    failure_code = models.CharField(max_length=32, choices=FailureCode, blank=True)
    asset = models.ForeignKey(
        MediaAsset, null=True, blank=True, on_delete=models.PROTECT, related_name="media"
    )
    source_url = models.URLField(
        max_length=MAX_SOURCE_URL_LENGTH, blank=True, help_text="Set for an imported photo."
    )
    staging_key = models.CharField(
        max_length=64, blank=True, help_text="The private object that the client uploads to."
    )
    submitted_at = models.DateTimeField(
        null=True, blank=True, help_text="When the client reported that the upload was complete."
    )
    processing_attempt_count = models.PositiveSmallIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    objects = MediaManager()

    class Meta:
        # Photos precede videos; `order` applies within a type.
        ordering = ["type", "order", "created_at", "id"]
        verbose_name_plural = "media"
        indexes = [
            models.Index(
                fields=["updated_at"],
                condition=~Q(upload_state=UploadState.UPLOADED),
                name="media_unfinished_idx",
            ),
            models.Index(fields=["-created_at", "-id"], name="media_created"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(type=MediaType.LOGO, dealer__isnull=False, listing__isnull=True)
                | Q(
                    type__in=[MediaType.PHOTO, MediaType.VIDEO],
                    dealer__isnull=True,
                    listing__isnull=False,
                ),
                name="media_parent_matches_type",
            ),
            models.CheckConstraint(
                condition=Q(upload_state=UploadState.UPLOADED, asset__isnull=False)
                | (~Q(upload_state=UploadState.UPLOADED) & Q(asset__isnull=True)),
                name="media_has_asset_only_when_uploaded",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.type} {self.id}"

    @property
    def failure_message(self) -> str:
        return str(FailureCode(self.failure_code).label) if self.failure_code else ""

    @property
    def is_awaiting_upload(self) -> bool:
        return self.upload_state == UploadState.PENDING and self.submitted_at is None

    @property
    def is_processing(self) -> bool:
        return self.upload_state == UploadState.PENDING and self.submitted_at is not None
