"""The files with which iOS and Android verify that the app may open this site's addresses."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

APP_PATHS = ["/listings/*", "/dealers/*"]


@require_safe
def show_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404("APPLE_TEAM_ID is not set")
    detail = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_BUNDLE_ID}"],
        "components": [{"/": path} for path in APP_PATHS],
    }
    return JsonResponse({"applinks": {"details": [detail]}})


@require_safe
def show_android_asset_links(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.APP_BUNDLE_ID,
        "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
    statement = {"relation": ["delegate_permission/common.handle_all_urls"], "target": target}
    return JsonResponse([statement], safe=False)
