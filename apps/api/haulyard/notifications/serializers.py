from typing import Any

from rest_framework import serializers

from haulyard.notifications.choices import PushPlatform
from haulyard.notifications.models import Notification


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = [
            "id",
            "kind",
            "title",
            "body",
            "target_type",
            "target_id",
            "is_read",
            "created_at",
        ]
        read_only_fields = fields


class UnreadNotificationCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


class MarkNotificationsReadSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=100,
        required=False,
        help_text="Omit to mark every notification as read.",
    )


class PushTokenSerializer(serializers.Serializer[Any]):
    # ASCII only, so that the longest token fits in the unique index.
    token = serializers.RegexField(r"^[!-~]+$", max_length=512)
    platform = serializers.ChoiceField(PushPlatform.choices)
