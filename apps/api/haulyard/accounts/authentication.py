from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import TokenAuthentication

from haulyard.accounts.models import DeviceSession, User
from haulyard.accounts.tokens import verify_access_token


class BearerAuthentication(TokenAuthentication):
    """Sets request.user, and request.auth to the DeviceSession."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = verify_access_token(key).session
        return session.user, session


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]  # The base class's __init_subclass__ has no annotations.
    target_class = BearerAuthentication
    name = "bearer"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
