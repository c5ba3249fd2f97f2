import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

from haulyard.operations.redaction import redact_text

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# The `extra` keys that are written out. Django's own extras hold the whole request.
EXTRA_FIELDS = ["method", "status", "duration_ms"]


class JsonFormatter(logging.Formatter):
    """One JSON object a line, with the request's id and without personal data."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "request_id": current_request_id.get(),
            "message": redact_text(record.getMessage()),
            **{name: getattr(record, name) for name in EXTRA_FIELDS if hasattr(record, name)},
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["error"] = f"{type(error).__name__}: {redact_text(str(error))}"
            entry["stack"] = "".join(traceback.format_tb(error.__traceback__))
        return json.dumps(entry)
