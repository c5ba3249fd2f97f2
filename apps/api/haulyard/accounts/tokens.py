"""Signs and verifies the JWTs of a device session."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from haulyard.accounts.models import DeviceSession

SESSION_ID_CLAIM = "sid"


class SessionEndedError(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "Your session has ended. Sign in again."


@dataclass(frozen=True)
class TokenPair:
    user_id: UUID
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class VerifiedAccessToken:
    session: DeviceSession
    expires_at: datetime


@dataclass(frozen=True)
class RefreshTokenClaims:
    session_id: UUID
    token_id: UUID


def sign_token_pair(session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token["jti"] = session.refresh_token_id.hex
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(session.user_id, str(refresh_token.access_token), str(refresh_token))


def decode_refresh_token(encoded_token: str) -> RefreshTokenClaims:
    try:
        token = RefreshToken(encoded_token)  # type: ignore[arg-type]  # simplejwt annotates the encoded string as Token.
    except TokenError:
        raise SessionEndedError from None
    return RefreshTokenClaims(UUID(token[SESSION_ID_CLAIM]), UUID(token["jti"]))


def verify_signed_access_token(encoded_token: str) -> VerifiedAccessToken:
    """Read the session on every call, so that sign-out and deletion take effect at once."""
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]  # simplejwt annotates the encoded string as Token.
        session = DeviceSession.objects.select_related("user__dealer").get(
            id=token[SESSION_ID_CLAIM], user__is_active=True
        )
    except (TokenError, DeviceSession.DoesNotExist):
        raise SessionEndedError from None
    return VerifiedAccessToken(session, datetime.fromtimestamp(token["exp"], UTC))


def verify_access_token(encoded_token: str) -> VerifiedAccessToken:
    """Verify with settings.ACCESS_TOKEN_VERIFIER, which raises SessionEndedError on failure."""
    verifier = import_string(settings.ACCESS_TOKEN_VERIFIER)
    verified_token: VerifiedAccessToken = verifier(encoded_token)
    return verified_token
