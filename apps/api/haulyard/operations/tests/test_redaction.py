import json
import logging
import uuid

import pytest

from haulyard.operations.logs import JsonFormatter
from haulyard.operations.redaction import redact_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("refused {'pat@example.com': 550}", "refused {'[redacted]': 550}"),
        ("call +61491570156 or 0491 570 156", "call [redacted] or [redacted]"),
        ("GET /listings?lat=-32.2&q=ute failed", "GET /listings?[redacted] failed"),
        ("at -32.2312, 148.6213", "at [redacted], [redacted]"),
        ("violation\nDETAIL: Failing row contains\n(Pat)", "violation\nDETAIL: [redacted]"),
        ("/checkout/A1:q0XhV3mPz8LkT5wYb2NcRj7uFd4Ge9Hs", "/checkout/A1:[redacted]"),
    ],
)
def test_personal_data_is_redacted(text, expected):
    assert redact_text(text) == expected


def test_ids_stay_readable():
    path = f"/api/v1/listings/{uuid.UUID('03123456-0234-4567-8901-012345678901')}"

    assert redact_text(path) == path


def test_log_entry_holds_redacted_exception():
    error = ValueError("pat@example.com")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})

    assert json.loads(JsonFormatter().format(record))["error"] == "ValueError: [redacted]"
