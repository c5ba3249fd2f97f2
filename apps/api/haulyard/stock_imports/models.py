from django.db import models
from django.db.models import Q
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing
from haulyard.media.models import MAX_SOURCE_URL_LENGTH


class StockImportStatus(models.TextChoices):
    # The preview is being built or, once `commit_requested_at` is set, the rows are being saved.
    PROCESSING = "processing"
    READY = "ready"
    COMMITTED = "committed"
    FAILED = "failed"


class RowAction(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    INVALID = "invalid"
    # The row is sold or not for sale, in the file or on Haulyard.
    SKIPPED = "skipped"
    # A listing that no row of the file matches, and the same once the commit has removed it.
    MISSING = "missing"
    REMOVED = "removed"


class PhotoState(models.TextChoices):
    PENDING = "pending"
    ATTACHED = "attached"
    # The link gave no photo.
    FAILED = "failed"
    # The link works, but the listing could not take another photo.
    REFUSED = "refused"


class StockImportKey(BaseModel):
    """Lets a dealer's system upload stock files and read their results. Revoking deletes it."""

    seller = models.ForeignKey(User, on_delete=models.CASCADE, related_name="stock_import_keys")
    name = models.CharField(max_length=60)
    prefix = models.CharField(max_length=12, help_text="The start of the secret, to recognise it.")
    secret_hash = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["-created_at", "id"]

    def __str__(self) -> str:
        return self.name


class StockImportPreferences(models.Model):
    """The column corrections and answers that a dealer's next file starts from."""

    seller = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    corrections = models.JSONField(default=dict)
    answers = models.JSONField(default=dict)

    class Meta:
        verbose_name_plural = "stock import preferences"

    def __str__(self) -> str:
        return str(self.seller_id)


class StockImport(BaseModel):
    seller = models.ForeignKey(User, on_delete=models.CASCADE, related_name="stock_imports")
    api_key = models.ForeignKey(
        StockImportKey, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    file_name = models.CharField(max_length=255)
    status = models.CharField(
        max_length=10, choices=StockImportStatus, default=StockImportStatus.PROCESSING
    )
    failure_message = models.CharField(max_length=300, blank=True)

    remove_missing = models.BooleanField(
        default=False, help_text="Remove the dealer's stock that the file does not mention."
    )
    publish = models.BooleanField(
        default=False, help_text="Publish the file's drafts once their photos have arrived."
    )
    commit = models.BooleanField(
        default=False, help_text="Commit without a review, unless the preview needs an answer."
    )
    corrections = models.JSONField(default=dict)
    answers = models.JSONField(default=dict)

    # The preview, apart from its rows.
    row_count = models.PositiveIntegerField()
    omitted_row_count = models.PositiveIntegerField(help_text="Heading and total rows.")
    private_columns = models.JSONField(default=list)
    columns = models.JSONField(default=list)
    questions = models.JSONField(default=list)

    commit_requested_at = models.DateTimeField(null=True, blank=True)
    # Advanced by each step of a task, so that one whose worker died can be told apart.
    progressed_at = models.DateTimeField(default=timezone.now)
    resume_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["-created_at", "id"]
        indexes = [
            models.Index(
                name="stock_import_processing",
                fields=["progressed_at"],
                condition=Q(status=StockImportStatus.PROCESSING),
            )
        ]

    def __str__(self) -> str:
        return self.file_name

    @property
    def has_open_required_question(self) -> bool:
        return any(item["is_required"] and item["answer"] is None for item in self.questions)


class StockImportTable(models.Model):
    """The file's cells without its private columns, kept until the commit or for 24 hours."""

    stock_import = models.OneToOneField(
        StockImport, primary_key=True, on_delete=models.CASCADE, related_name="table"
    )
    content = models.JSONField()

    def __str__(self) -> str:
        return str(self.stock_import_id)


class StockImportRow(models.Model):
    """What the import will do with a row or a missing listing and, once applied, what it did."""

    stock_import = models.ForeignKey(
        StockImport, on_delete=models.CASCADE, related_name="rows", db_index=False
    )
    # The index among the imported rows. Missing listings follow them.
    position = models.PositiveIntegerField()
    sheet = models.CharField(max_length=100, blank=True)
    row = models.PositiveIntegerField(null=True, help_text="As numbered in a spreadsheet.")
    action = models.CharField(max_length=10, choices=RowAction)
    # Not a foreign key: the report outlives a deleted draft.
    listing_id = models.UUIDField(null=True)
    identifier = models.CharField(max_length=60, blank=True)
    title = models.CharField(max_length=250, blank=True)
    note = models.CharField(max_length=250, blank=True)
    changes = models.JSONField(default=list)
    errors = models.JSONField(default=list)
    is_draft = models.BooleanField(default=False)
    is_applied = models.BooleanField(default=False)

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(
                name="stock_import_row_unique", fields=["stock_import", "position"]
            )
        ]

    def __str__(self) -> str:
        return f"{self.action} {self.title}"


class RowFingerprint(models.Model):
    """Identifies the row that a listing came from, where the row had no identifier of its own."""

    listing = models.OneToOneField(
        Listing, primary_key=True, on_delete=models.CASCADE, related_name="row_fingerprint"
    )
    value = models.CharField(max_length=80)

    def __str__(self) -> str:
        return self.value


class ImportedPhoto(models.Model):
    """A photo link of a listing. The row stays after the download, so it is fetched only once."""

    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="+", db_index=False)
    stock_import = models.ForeignKey(
        StockImport, null=True, on_delete=models.SET_NULL, related_name="photos"
    )
    url = models.URLField(max_length=MAX_SOURCE_URL_LENGTH)
    # A URL can exceed the size of a btree index entry.
    url_hash = models.CharField(max_length=64, db_index=True)
    state = models.CharField(max_length=10, choices=PhotoState, default=PhotoState.PENDING)
    failure_message = models.CharField(max_length=200, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="imported_photo_unique", fields=["listing", "url_hash"])
        ]
        indexes = [
            models.Index(
                name="imported_photo_pending",
                fields=["stock_import", "id"],
                condition=Q(state=PhotoState.PENDING),
            )
        ]

    def __str__(self) -> str:
        return self.url
