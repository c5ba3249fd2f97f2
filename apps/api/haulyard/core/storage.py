from django.conf import settings
from django.http import HttpRequest

from haulyard.core.links import build_public_url


def build_media_url(key: str, request: HttpRequest | None = None) -> str:
    """Return the public URL of a published file. MEDIA_URL may be a path on this server."""
    url = f"{settings.MEDIA_URL}{key}"
    return build_public_url(url, request) if url.startswith("/") else url
