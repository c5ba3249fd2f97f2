from django.db import models

from haulyard.media.limits import MAX_VIDEO_DURATION_SECONDS


class FailureCode(models.TextChoices):
    """Why an item is `failed`. The label is the message that the seller sees."""

    UPLOAD_INCOMPLETE = "upload_incomplete", "The upload didn’t finish."
    FILE_TOO_LARGE = "file_too_large", "This file is too large."
    UNSUPPORTED_IMAGE = "unsupported_image", "This file isn’t a JPEG, PNG or WebP photo."
    UNSUPPORTED_VIDEO = "unsupported_video", "This file isn’t an MP4 or MOV video we can play."
    DAMAGED_FILE = "damaged_file", "This file is damaged or incomplete."
    TOO_MANY_PIXELS = "too_many_pixels", "The resolution of this file is too high."
    VIDEO_TOO_LONG = (
        "video_too_long",
        f"This video is longer than {MAX_VIDEO_DURATION_SECONDS} seconds.",
    )
    PROCESSING_ERROR = "processing_error", "We couldn’t process this file."


class InvalidMediaError(Exception):
    """The file's content is unacceptable, so processing it again cannot succeed."""

    def __init__(self, code: FailureCode) -> None:
        super().__init__(f"media content rejected: {code.value}")
        self.code = code
