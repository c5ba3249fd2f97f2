"""Starts, refreshes and ends device sessions."""

import uuid
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from haulyard.accounts.models import DeviceSession, User
from haulyard.accounts.tokens import (
    SessionEndedError,
    TokenPair,
    decode_refresh_token,
    sign_token_pair,
)
from haulyard.core.realtime import publish_change

# Each socket that receives this topic closes if its own session has ended.
SESSIONS_TOPIC = "sessions"


def calculate_session_expiry() -> datetime:
    lifetime: timedelta = RefreshToken.lifetime
    return timezone.now() + lifetime


def start_session(*, user: User) -> DeviceSession:
    return DeviceSession.objects.create(user=user, expires_at=calculate_session_expiry())


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Rotate the session's refresh token.

    The previous token stays valid until its successor is used, and yields that same successor, so
    a retry after a lost response succeeds. An older token has been copied: it ends the session.
    """
    claims = decode_refresh_token(refresh_token)
    sessions = DeviceSession.objects.filter(id=claims.session_id, user__is_active=True)
    with transaction.atomic():
        session = sessions.select_for_update(of=["self"]).first()
        if session is None:
            raise SessionEndedError
        if claims.token_id == session.refresh_token_id:
            session.previous_refresh_token_id = session.refresh_token_id
            session.refresh_token_id = uuid.uuid4()
        if claims.token_id == session.previous_refresh_token_id:
            session.expires_at = calculate_session_expiry()
            session.save()
            return sign_token_pair(session)
    end_sessions(sessions)
    raise SessionEndedError


def sign_out(*, refresh_token: str) -> None:
    try:
        claims = decode_refresh_token(refresh_token)
    except SessionEndedError:
        return
    end_sessions(DeviceSession.objects.filter(id=claims.session_id))


def end_sessions(sessions: QuerySet[DeviceSession]) -> None:
    """Invalidate the sessions' tokens and close their sockets."""
    user_ids = list(sessions.values_list("user_id", flat=True))
    sessions.delete()
    publish_change(user_ids=user_ids, topic=SESSIONS_TOPIC)
