from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.views.static import serve


def serve_media(request: HttpRequest, key: str) -> HttpResponseBase:
    return serve(request, key, document_root=settings.MEDIA_ROOT)
