"""Tells a user's connected devices which of their data changed, so that they fetch it again."""

import asyncio
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

# The channel layer's own socket timeout is as long as the app's timeout for the whole request.
SEND_TIMEOUT_SECONDS = 1


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_change(
    *, user_ids: Iterable[UUID], topic: str, excluded_session_id: UUID | None = None
) -> None:
    """Send topic after commit, to every device session except excluded_session_id.

    A lost message is harmless: the app refetches on reconnect.
    """
    group_names = {get_user_group_name(user_id) for user_id in user_ids}
    message = {"type": "topic.changed", "topic": topic}
    if excluded_session_id:
        message["excluded_session_id"] = str(excluded_session_id)

    async def send_to_groups() -> None:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        for group_name in group_names:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await channel_layer.group_send(group_name, message)

    def send_change() -> None:
        async_to_sync(send_to_groups)()

    if group_names:
        transaction.on_commit(send_change, robust=True)
