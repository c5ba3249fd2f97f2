import uuid
from typing import Any

from rest_framework import serializers

from haulyard.core.storage import build_media_url
from haulyard.media.failures import FailureCode
from haulyard.media.limits import (
    BYTES_PER_MEGABYTE,
    MAX_IMAGE_BYTES,
    MAX_PHOTO_COUNT,
    MAX_VIDEO_BYTES,
)
from haulyard.media.models import Media, MediaType, UploadState

IMAGE_CONTENT_TYPES = ["image/jpeg", "image/png", "image/webp"]
VIDEO_CONTENT_TYPES = ["video/mp4", "video/quicktime"]
MAX_ORDER = 100_000
REPORTED_UPLOAD_STATES = [
    (state.value, state.label) for state in (UploadState.UPLOADED, UploadState.FAILED)
]


class MediaSerializer(serializers.ModelSerializer[Media]):
    """A photo or video. The URLs and dimensions are null until `upload_state` is `uploaded`."""

    url = serializers.SerializerMethodField(help_text="The full-size JPEG, or the MP4 of a video.")
    card_url = serializers.SerializerMethodField(help_text="Up to 800 px. A video's poster.")
    gallery_url = serializers.SerializerMethodField(help_text="Up to 1280 px. A video's poster.")
    placeholder = serializers.CharField(source="asset.placeholder", read_only=True, allow_null=True)
    width = serializers.IntegerField(source="asset.width", read_only=True, allow_null=True)
    height = serializers.IntegerField(source="asset.height", read_only=True, allow_null=True)
    duration_seconds = serializers.FloatField(
        source="asset.duration_seconds", read_only=True, allow_null=True
    )
    failure_code = serializers.ChoiceField(FailureCode.choices, allow_blank=True, read_only=True)
    failure_message = serializers.CharField(read_only=True)

    class Meta:
        model = Media
        fields = [
            "id",
            "type",
            "order",
            "upload_state",
            "url",
            "card_url",
            "gallery_url",
            "placeholder",
            "width",
            "height",
            "duration_seconds",
            "failure_code",
            "failure_message",
        ]
        read_only_fields = fields

    def get_url(self, media: Media) -> str | None:
        asset = media.asset
        if asset is None:
            return None
        return self._build_url(asset.video_key if asset.is_video else asset.full_key)

    def get_card_url(self, media: Media) -> str | None:
        return self._build_url(media.asset.card_key) if media.asset else None

    def get_gallery_url(self, media: Media) -> str | None:
        return self._build_url(media.asset.gallery_key) if media.asset else None

    def _build_url(self, key: str) -> str:
        return build_media_url(key, self.context.get("request"))


class UploadUrlInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(
        source="media_id", default=uuid.uuid4, help_text="Repeat it to get a fresh URL."
    )
    listing_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Required, except for a logo."
    )
    type = serializers.ChoiceField(MediaType.choices, source="media_type")
    content_type = serializers.CharField(max_length=100)
    size_bytes = serializers.IntegerField(min_value=1)
    order = serializers.IntegerField(
        min_value=0, max_value=MAX_ORDER, required=False, help_text="Last by default."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        media_type = attrs["media_type"]
        is_video = media_type == MediaType.VIDEO
        content_types = VIDEO_CONTENT_TYPES if is_video else IMAGE_CONTENT_TYPES
        max_bytes = MAX_VIDEO_BYTES if is_video else MAX_IMAGE_BYTES
        errors = {}
        if (media_type == MediaType.LOGO) != (attrs.get("listing_id") is None):
            errors["listing_id"] = "Required for a photo or video, and not allowed for a logo."
        if attrs["content_type"] not in content_types:
            errors["content_type"] = f"Must be one of {', '.join(content_types)}."
        if attrs["size_bytes"] > max_bytes:
            errors["size_bytes"] = (
                f"A {media_type} can be up to {max_bytes // BYTES_PER_MEGABYTE} MB."
            )
        if errors:
            raise serializers.ValidationError(errors)
        return attrs


class UploadUrlSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    upload_url = serializers.URLField(
        allow_null=True, help_text="Null if the server already has the file."
    )
    headers = serializers.DictField(child=serializers.CharField())


class UploadReportSerializer(serializers.Serializer[Any]):
    upload_state = serializers.ChoiceField(REPORTED_UPLOAD_STATES)


class PhotoOrderSerializer(serializers.Serializer[Any]):
    photo_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT)
