import asyncio
import json
from datetime import timedelta
from unittest import mock

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from haulyard.accounts import consumers
from haulyard.accounts.models import DeviceSession
from haulyard.accounts.sessions import sign_out
from haulyard.accounts.tests.factories import UserFactory
from haulyard.accounts.tests.helpers import create_tokens
from haulyard.core.realtime import publish_change

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 20
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket(access_token=None):
        socket = WebsocketCommunicator(consumers.LiveUpdatesConsumer.as_asgi(), "/api/v1/live")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        if access_token:
            await socket.send_json_to({"access_token": access_token})
            assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "ready"}
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@database_sync_to_async
def sign_in(user=None):
    return create_tokens(user or UserFactory())


@database_sync_to_async
def publish_topic(user_id, topic, **options):
    publish_change(user_ids=[user_id], topic=topic, **options)


async def receive_topic(socket):
    return (await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS))["topic"]


async def test_each_device_of_the_user_receives_a_change(open_socket):
    user = await database_sync_to_async(UserFactory)()
    sockets = [await open_socket((await sign_in(user)).access_token) for _ in range(2)]

    await publish_topic(user.id, "watchlist")

    assert [await receive_topic(socket) for socket in sockets] == ["watchlist", "watchlist"]


async def test_excluded_session_alone_receives_no_change(open_socket):
    user = await database_sync_to_async(UserFactory)()
    phone_socket = await open_socket((await sign_in(user)).access_token)
    phone_session = await DeviceSession.objects.aget(user=user)
    tablet_socket = await open_socket((await sign_in(user)).access_token)

    await publish_topic(user.id, "first", excluded_session_id=phone_session.id)
    await publish_topic(user.id, "second")

    assert await receive_topic(phone_socket) == "second"
    assert await receive_topic(tablet_socket) == "first"


async def test_socket_receives_no_change_of_another_user(open_socket):
    tokens, other_tokens = await sign_in(), await sign_in()
    socket = await open_socket(tokens.access_token)

    await publish_topic(other_tokens.user_id, "other")
    await publish_topic(tokens.user_id, "own")

    assert await receive_topic(socket) == "own"


async def test_second_token_does_not_add_another_user(open_socket):
    tokens, other_tokens = await sign_in(), await sign_in()
    socket = await open_socket(tokens.access_token)
    await socket.send_json_to({"access_token": other_tokens.access_token})

    await publish_topic(other_tokens.user_id, "other")
    await publish_topic(tokens.user_id, "own")

    assert await receive_topic(socket) == "own"


@pytest.mark.parametrize("message", ['{"access_token": "invalid"}', "{}", "[]", "null", "text"])
async def test_socket_closes_without_a_valid_token(open_socket, message):
    socket = await open_socket()

    await socket.send_to(message)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_when_no_token_arrives(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_at_token_expiry(open_socket, time_machine):
    time_machine.move_to(0x7000_0000, tick=False)
    tokens = await sign_in()
    time_machine.shift(AccessToken.lifetime - timedelta(milliseconds=500))

    socket = await open_socket(tokens.access_token)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_sign_out_closes_only_its_own_socket(open_socket):
    user = await database_sync_to_async(UserFactory)()
    phone_tokens, tablet_tokens = await sign_in(user), await sign_in(user)
    phone_socket = await open_socket(phone_tokens.access_token)
    tablet_socket = await open_socket(tablet_tokens.access_token)

    await database_sync_to_async(sign_out)(refresh_token=phone_tokens.refresh_token)
    await publish_topic(user.id, "watchlist")

    assert await phone_socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE
    assert await receive_topic(tablet_socket) == "watchlist"


async def test_close_timer_ends_when_client_is_gone_before_the_reply():
    tokens, consumer, incoming = await sign_in(), consumers.LiveUpdatesConsumer(), asyncio.Queue()
    incoming.put_nowait({"type": "websocket.connect"})
    text = json.dumps({"access_token": tokens.access_token})
    incoming.put_nowait({"type": "websocket.receive", "text": text})
    # The accept succeeds. An ASGI server raises OSError for a send on a closed connection.
    send = mock.AsyncMock(side_effect=[None, OSError])

    with pytest.raises(OSError):  # noqa: PT011 (the mock raises it without a message)
        await consumer({"type": "websocket"}, incoming.get, send)

    assert consumer.close_task.cancelling()
