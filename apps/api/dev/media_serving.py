"""Stands in for the public media bucket."""

import re
from pathlib import Path

from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.views.static import serve

RANGE_PATTERN = re.compile(r"bytes=(\d{1,12})-(\d{0,12})")


def serve_media(request: HttpRequest, key: str) -> HttpResponseBase:
    """Serve a public file. Like S3 it answers a byte range, without which iOS plays no video."""
    response = serve(request, key, document_root=settings.MEDIA_ROOT)
    range_match = RANGE_PATTERN.fullmatch(request.headers.get("Range", ""))
    if range_match is None or response.status_code != 200:
        return response

    size_bytes = int(response["Content-Length"])
    first_byte = int(range_match[1])
    last_byte = min(int(range_match[2] or size_bytes), size_bytes - 1)
    if first_byte > last_byte:
        return response
    # `serve` has checked that key lies inside MEDIA_ROOT.
    with (Path(settings.MEDIA_ROOT) / key.lstrip("/")).open("rb") as file:
        file.seek(first_byte)
        content = file.read(last_byte - first_byte + 1)
    headers = {
        "Content-Type": response["Content-Type"],
        "Content-Range": f"bytes {first_byte}-{last_byte}/{size_bytes}",
    }
    return HttpResponse(content, status=206, headers=headers)
