"""Stands in for the finance partner. Each application becomes one file in VAR_DIRECTORY."""

from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.crypto import constant_time_compare
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from haulyard.finance.partner import calculate_signature


def get_inbox_directory() -> Path:
    return Path(settings.VAR_DIRECTORY) / "finance-applications"


@csrf_exempt
@require_POST
def receive_application(request: HttpRequest) -> HttpResponse:
    expected_signature = calculate_signature(
        timestamp=request.headers.get("Haulyard-Timestamp", ""), body=request.body
    )
    if not constant_time_compare(request.headers.get("Haulyard-Signature", ""), expected_signature):
        return HttpResponse(status=HTTPStatus.UNAUTHORIZED)

    application_path = get_inbox_directory() / f"{UUID(request.headers['Idempotency-Key'])}.json"
    if application_path.exists():
        return HttpResponse(status=HTTPStatus.OK)
    application_path.parent.mkdir(parents=True, exist_ok=True)
    application_path.write_bytes(request.body)
    return HttpResponse(status=HTTPStatus.CREATED)
