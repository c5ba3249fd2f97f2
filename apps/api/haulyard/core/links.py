from django.conf import settings
from django.http import HttpRequest


def build_public_url(path: str, request: HttpRequest | None = None) -> str:
    """Return path on the request's origin, or on PUBLIC_URL outside a request."""
    origin = f"{request.scheme}://{request.get_host()}" if request else settings.PUBLIC_URL
    return f"{origin}{path}"
