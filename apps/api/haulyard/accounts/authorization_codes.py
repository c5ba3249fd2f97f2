"""The single-use code that carries a hosted sign-in back to the app (PKCE, RFC 7636)."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.http import urlsafe_base64_encode
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import AuthorizationCode, User
from haulyard.accounts.sessions import start_session
from haulyard.accounts.tokens import TokenPair, sign_token_pair

CODE_LIFETIME = timedelta(seconds=60)


def calculate_code_challenge(code_verifier: str) -> str:
    return urlsafe_base64_encode(hashlib.sha256(code_verifier.encode()).digest())


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def create_authorization_code(*, user: User, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(
        user=user,
        code_hash=hash_code(code),
        code_challenge=code_challenge,
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    return code


def exchange_authorization_code(*, code: str, code_verifier: str) -> TokenPair:
    """Start a device session. The first attempt consumes the code, whatever its outcome."""
    matching_codes = AuthorizationCode.objects.filter(code_hash=hash_code(code))
    stored_code = matching_codes.select_related("user").first()
    # Of several concurrent attempts, only one deletes the row.
    deleted_count, _ = matching_codes.delete()
    if (
        stored_code is None
        or deleted_count == 0
        or stored_code.expires_at <= timezone.now()
        or not stored_code.user.is_active
        or not constant_time_compare(
            stored_code.code_challenge, calculate_code_challenge(code_verifier)
        )
    ):
        raise ValidationError("That sign-in has expired. Try again.", code="invalid_code")
    return sign_token_pair(start_session(user=stored_code.user))
