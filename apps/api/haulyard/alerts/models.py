from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.core.models import BaseModel

NAME_MAX_LENGTH = 60


class SavedSearch(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="saved_searches", db_index=False
    )
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    # The text that the user searched for, with typos corrected. It is never parsed again.
    query = models.TextField(blank=True)
    # The /listings parameters, including those parsed from `query`. They alone define a match.
    filters = models.JSONField()
    # The town nearest to the centre of a radius filter.
    locality_name = models.TextField(blank=True)
    # Equal for two searches that mean the same.
    fingerprint = models.CharField(max_length=64)
    # See candidates.py.
    candidate_keys = ArrayField(models.TextField())

    instant_push = models.BooleanField(default=True)
    weekly_digest = models.BooleanField(default=True)
    last_notified_at = models.DateTimeField(null=True, blank=True)
    # Matches after this time count as new.
    last_viewed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [GinIndex(name="saved_search_candidate_keys", fields=["candidate_keys"])]
        constraints = [
            models.UniqueConstraint(name="saved_search_unique", fields=["user", "fingerprint"]),
        ]

    def __str__(self) -> str:
        return self.name


class MatchBatch(models.Model):
    """The listings that were published together and match one saved search.

    One row holds them all, so that a stock import writes a row per search and not per pair.
    """

    saved_search = models.ForeignKey(
        SavedSearch, on_delete=models.CASCADE, related_name="match_batches"
    )
    listing_ids = ArrayField(models.UUIDField())
    created_at = models.DateTimeField(default=timezone.now)
    is_alert_pending = models.BooleanField()

    class Meta:
        indexes = [
            models.Index(
                name="match_batch_alert_pending",
                fields=["saved_search"],
                condition=Q(is_alert_pending=True),
            ),
        ]

    def __str__(self) -> str:
        return f"{len(self.listing_ids)} matches of {self.saved_search_id}"


class DigestRun(models.Model):
    """Records that a user's digest for one week was sent, or skipped for lack of matches."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="digest_runs", db_index=False
    )
    # The Monday, in the user's time zone.
    local_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="digest_run_unique", fields=["user", "local_date"]),
        ]

    def __str__(self) -> str:
        return f"Digest of {self.local_date} for {self.user_id}"
