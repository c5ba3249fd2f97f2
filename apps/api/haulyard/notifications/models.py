from django.db import models
from django.db.models import Q

from haulyard.accounts.models import DeviceSession, User
from haulyard.core.models import BaseModel
from haulyard.notifications.choices import NotificationKind, NotificationTarget, PushPlatform

TITLE_MAX_LENGTH = 120
BODY_MAX_LENGTH = 600


class Notification(BaseModel):
    """An entry in a user's notification list, and the record of its push until that is sent."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=20, choices=NotificationKind)
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    body = models.CharField(max_length=BODY_MAX_LENGTH, blank=True)
    target_type = models.CharField(max_length=20, choices=NotificationTarget)
    target_id = models.UUIDField()
    # A user gets at most one notification for each non-empty key.
    deduplication_key = models.CharField(max_length=200, blank=True)
    is_read = models.BooleanField(default=False)
    is_push_pending = models.BooleanField(default=True)

    class Meta:
        indexes = [
            models.Index(name="notification_user_newest", fields=["user", "-created_at", "id"]),
            models.Index(
                name="notification_push_pending",
                fields=["created_at"],
                condition=Q(is_push_pending=True),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="notification_key_unique",
                fields=["user", "deduplication_key"],
                condition=~Q(deduplication_key=""),
            ),
        ]

    def __str__(self) -> str:
        return self.title


class PushToken(models.Model):
    """A device's APNs or FCM token. Signing out deletes the session, and so the token."""

    session = models.OneToOneField(
        DeviceSession, on_delete=models.CASCADE, related_name="push_token"
    )
    token = models.CharField(max_length=512, unique=True)
    platform = models.CharField(max_length=10, choices=PushPlatform)

    def __str__(self) -> str:
        return f"{self.platform} token of session {self.session_id}"
