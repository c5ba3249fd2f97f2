from typing import Any

import sentry_sdk
from sentry_sdk.integrations.django import DjangoIntegration
from sentry_sdk.types import Event, Hint

from haulyard.operations.logs import current_request_id
from haulyard.operations.redaction import redact_text


def scrub_event(event: Event, hint: Hint) -> Event:
    """Keep the error's type, redacted message and stack, and the request's method and route."""
    method = event.get("request", {}).get("method")
    event["request"] = {"method": method} if method else {}
    event.pop("extra", None)
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = redact_text(exception.get("value") or "")
    if log_entry := event.pop("logentry", None):
        event["message"] = redact_text(str(log_entry.get("formatted", "")))
    if transaction_name := event.get("transaction"):
        event["transaction"] = redact_text(transaction_name)
    if request_id := current_request_id.get():
        event.setdefault("tags", {})["request_id"] = request_id
    return event


def start_crash_reports(*, dsn: str, **options: Any) -> None:
    # sentry-sdk 3 collects each of these unless it is switched off.
    sentry_sdk.init(
        dsn=dsn,
        data_collection={
            "user_info": False,
            "cookies": {"mode": "off"},
            "http_headers": {"request": {"mode": "off"}},
            "http_bodies": [],
            "url_query_params": {"mode": "off"},
            "database_query_data": False,
            "queues": False,
            "stack_frame_variables": False,
        },
        # Cache keys hold client addresses. sentry-sdk 3.1's cache wrapper also raises TypeError
        # once its client is closed.
        integrations=[DjangoIntegration(cache_spans=False)],
        max_breadcrumbs=0,
        before_send=scrub_event,
        **options,
    )
