from rest_framework import status
from rest_framework.exceptions import APIException


class ConflictError(APIException):
    """The request is valid, but the object's current state does not allow it."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"
    default_detail = "This has changed since you last saw it."
