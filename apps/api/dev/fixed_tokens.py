"""Accepts each key of TEST_ACCOUNTS as a bearer token that does not expire."""

import uuid

from dev.accounts import TEST_ACCOUNTS, get_or_create_test_user
from haulyard.accounts.models import DeviceSession
from haulyard.accounts.sessions import calculate_session_expiry
from haulyard.accounts.tokens import (
    SessionEndedError,
    VerifiedAccessToken,
    verify_signed_access_token,
)


def verify_fixed_or_signed_token(token: str) -> VerifiedAccessToken:
    if token not in TEST_ACCOUNTS:
        return verify_signed_access_token(token)
    user = get_or_create_test_user(token)
    if not user.is_active:
        raise SessionEndedError
    expires_at = calculate_session_expiry()
    session, _ = DeviceSession.objects.get_or_create(
        id=uuid.uuid5(user.id, token), defaults={"user": user, "expires_at": expires_at}
    )
    return VerifiedAccessToken(session, expires_at)
