"""The private storage that clients upload to. Nothing in it is ever served.

An upload URL can be reused until it expires, so only the server's processed copy is published.
"""

import uuid
from dataclasses import dataclass
from functools import cached_property
from typing import IO, Any, Protocol, cast

from django.core.files.storage import storages
from storages.backends.s3 import S3Storage

STAGING_DIRECTORY = "uploads"
# The store checks expiry when a request starts, so a slow upload may run past it.
UPLOAD_URL_LIFETIME_SECONDS = 15 * 60


@dataclass(frozen=True)
class UploadTarget:
    """Accepts a PUT that has `headers` and exactly the signed number of bytes."""

    url: str
    headers: dict[str, str]


class StagingStorage(Protocol):
    """A Django storage that also signs uploads: `STORAGES["staging"]`."""

    def sign_upload(self, *, key: str, content_type: str, size_bytes: int) -> UploadTarget: ...
    def exists(self, name: str) -> bool: ...
    def size(self, name: str) -> int: ...
    def open(self, name: str) -> IO[bytes]: ...
    def delete(self, name: str) -> None: ...
    def listdir(self, path: str) -> tuple[list[str], list[str]]: ...


class S3StagingStorage(S3Storage):  # type: ignore[misc] # django-storages has no type information.
    @cached_property
    def connection(self) -> Any:
        """Share one boto3 resource. Requests use only its client, which is thread-safe.

        The base class builds one for each thread, and under ASGI each request has a new thread.
        """
        return super().connection

    def sign_upload(self, *, key: str, content_type: str, size_bytes: int) -> UploadTarget:
        url = self.connection.meta.client.generate_presigned_url(
            "put_object",
            Params={
                "Bucket": self.bucket_name,
                "Key": key,
                "ContentType": content_type,
                "ContentLength": size_bytes,
            },
            ExpiresIn=UPLOAD_URL_LIFETIME_SECONDS,
        )
        return UploadTarget(url=url, headers={"Content-Type": content_type})

    def get_default_settings(self) -> dict[str, object]:
        return {
            **super().get_default_settings(),
            # Version 2 signatures do not cover Content-Length.
            "signature_version": "s3v4",
            # The default keeps a downloaded object in memory, and a video may be 200 MB.
            "max_memory_size": 8 * 1024 * 1024,
        }


def get_staging_storage() -> StagingStorage:
    return cast(StagingStorage, storages["staging"])


def generate_staging_key() -> str:
    return f"{STAGING_DIRECTORY}/{uuid.uuid4()}"
