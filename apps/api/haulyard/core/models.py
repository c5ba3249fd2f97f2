import uuid

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    """A row with a UUID, which a client may generate so that a repeated create is harmless."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True
