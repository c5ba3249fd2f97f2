from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException


class ConflictError(APIException):
    """The request is valid, but the object's current state does not allow it."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"
    default_detail = "This has changed since you last saw it."


def get_first_message(detail: Any) -> str:
    """Return the first message of an APIException's detail, however it is nested."""
    while isinstance(detail, dict | list):
        detail = next(iter(detail.values() if isinstance(detail, dict) else detail))
    return str(detail)
