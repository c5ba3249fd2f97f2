"""A local directory with the upload contract of a presigned S3 PUT."""

import shutil
import tempfile
from pathlib import Path

from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, HttpResponseForbidden
from django.urls import reverse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from haulyard.media.staging import UPLOAD_URL_LIFETIME_SECONDS, UploadTarget

SIGNING_SALT = "dev.staging"


class LocalStagingStorage(FileSystemStorage):
    def __init__(self) -> None:
        super().__init__(location=settings.VAR_DIRECTORY / "staging")

    def sign_upload(self, *, key: str, content_type: str, size_bytes: int) -> UploadTarget:
        token = signing.dumps([key, content_type, size_bytes], salt=SIGNING_SALT)
        return UploadTarget(
            url=reverse("dev-upload", args=[token]), headers={"Content-Type": content_type}
        )

    def listdir(self, path: str) -> tuple[list[str], list[str]]:
        """Like S3, list nothing under a prefix that was never written to."""
        return super().listdir(path) if self.exists(path) else ([], [])


@csrf_exempt
@require_http_methods(["PUT"])
def receive_upload(request: HttpRequest, token: str) -> HttpResponse:
    try:
        key, content_type, size_bytes = signing.loads(
            token, salt=SIGNING_SALT, max_age=UPLOAD_URL_LIFETIME_SECONDS
        )
    except signing.BadSignature:
        return HttpResponseForbidden("The upload URL is invalid or has expired.")
    headers = request.headers
    if (headers.get("Content-Type"), headers.get("Content-Length")) != (
        content_type,
        str(size_bytes),
    ):
        return HttpResponseForbidden(
            "Content-Type or Content-Length differs from the signed value."
        )

    destination_path = Path(LocalStagingStorage().path(key))
    destination_path.parent.mkdir(parents=True, exist_ok=True)
    # As on S3, the object appears only once it is complete.
    with tempfile.TemporaryDirectory(dir=destination_path.parent) as directory:
        partial_path = Path(directory) / "partial"
        with partial_path.open("wb") as partial_file:
            shutil.copyfileobj(request, partial_file)
        if partial_path.stat().st_size != size_bytes:
            return HttpResponseBadRequest("The body is shorter than Content-Length.")
        partial_path.replace(destination_path)
    return HttpResponse()
