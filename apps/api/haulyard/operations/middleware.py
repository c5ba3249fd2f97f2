from collections.abc import Callable
from urllib.parse import urlsplit

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import sync_only_middleware
from django.utils.deprecation import MiddlewareMixin


def build_content_security_policy() -> str:
    """form-action is left out: browsers apply it to the redirects to the app and to providers."""
    media_url = urlsplit(settings.MEDIA_URL)
    media_source = f"{media_url.scheme}://{media_url.netloc}" if media_url.netloc else ""
    directives = [
        "default-src 'self'",
        f"img-src 'self' data: {media_source}",
        f"media-src 'self' {media_source}",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directive.strip() for directive in directives)


class ContentSecurityPolicyMiddleware(MiddlewareMixin):
    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        # Django's debug error page is made of inline styles.
        if not (settings.DEBUG and response.status_code == 500):
            response.setdefault("Content-Security-Policy", build_content_security_policy())
        return response


@sync_only_middleware
def keep_middleware_synchronous(
    get_response: Callable[[HttpRequest], HttpResponseBase],
) -> Callable[[HttpRequest], HttpResponseBase]:
    """Last in MIDDLEWARE, this makes Django run all the others in one thread.

    Under ASGI, each hook of each middleware otherwise switches to a thread and back.
    """
    return get_response
