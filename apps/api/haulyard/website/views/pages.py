from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe


@require_safe
def show_information_page(request: HttpRequest, name: str) -> HttpResponse:
    return render(request, f"website/pages/{name}.html", {"operator": settings.OPERATOR})


@require_safe
def show_robots_rules(request: HttpRequest) -> HttpResponse:
    return render(request, "website/robots.txt", content_type="text/plain")


def show_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith("/api/"):
        error = {"code": "not_found", "detail": "Not found.", "attr": None}
        return JsonResponse({"type": "client_error", "errors": [error]}, status=404)
    return render(request, "404.html", status=404)
