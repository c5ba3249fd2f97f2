"""The socket that tells a signed-in device which topics changed."""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone

from haulyard.accounts.models import DeviceSession
from haulyard.accounts.sessions import SESSIONS_TOPIC
from haulyard.accounts.tokens import SessionEndedError, verify_access_token
from haulyard.core.realtime import get_user_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


def parse_access_token(text: str | None) -> str:
    """Return `access_token` from a JSON message, or "" when the message has none."""
    try:
        return str(json.loads(text or "")["access_token"])
    except (ValueError, KeyError, TypeError, RecursionError):
        return ""


class LiveUpdatesConsumer(AsyncWebsocketConsumer):
    """The client's only message is {"access_token": ...}, which keeps the token out of URLs."""

    session: DeviceSession | None = None
    close_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels skips `disconnect` when a send fails because the client has gone.
        try:
            await super().__call__(scope, receive, send)
        finally:
            await self.release_resources()

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session:
            return
        try:
            token = await database_sync_to_async(verify_access_token)(parse_access_token(text_data))
        except SessionEndedError:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.session = token.session
        self.schedule_close((token.expires_at - timezone.now()).total_seconds())
        group_name = get_user_group_name(token.session.user_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send(json.dumps({"type": "ready"}))

    async def release_resources(self) -> None:
        if self.close_task:
            self.close_task.cancel()
        if self.session:
            group_name = get_user_group_name(self.session.user_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def topic_changed(self, event: dict[str, Any]) -> None:
        if self.session and event.get("excluded_session_id") == str(self.session.id):
            return
        if event["topic"] != SESSIONS_TOPIC:
            await self.send(json.dumps({"type": "changed", "topic": event["topic"]}))
        elif not await self.has_stored_session():
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    @database_sync_to_async
    def has_stored_session(self) -> bool:
        return bool(self.session and DeviceSession.objects.filter(id=self.session.id).exists())

    def schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(UNAUTHORIZED_CLOSE_CODE)

        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(close_after_delay())
