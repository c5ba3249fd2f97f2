"""ASGI middleware. It runs before Django, which reads a whole body before it looks at a request."""

import json
import logging
import time
import uuid
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings

from haulyard.operations.logs import current_request_id

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Any], Awaitable[None]]
Application = Callable[[Any, Any, Any], Awaitable[None]]

logger = logging.getLogger("haulyard.requests")


def log_requests(application: Application) -> Application:
    """Give each request an id, return it as X-Request-ID, and log the request without its query."""

    async def handle_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
        request_id = str(uuid.uuid4())
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        await application(scope, receive, send_with_request_id)
        duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
        fields = {"method": scope["method"], "status": status, "duration_ms": duration_ms}
        logger.info("%s", scope["path"], extra=fields)

    return handle_request


class BodyTooLargeError(Exception):
    pass


def get_body_limit(path: str) -> int:
    for prefix, max_bytes in settings.REQUEST_BODY_LIMITS.items():
        if path.startswith(prefix):
            return int(max_bytes)
    return int(settings.DATA_UPLOAD_MAX_MEMORY_SIZE)


def limit_request_bodies(application: Application) -> Application:
    """Answer 413 as soon as a body is declared, or found, to exceed its path's limit."""

    async def handle_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = get_body_limit(scope["path"])
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError
            return message

        try:
            if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
                raise BodyTooLargeError
            await application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await send_body_too_large(send, max_bytes)

    return handle_request


async def send_body_too_large(send: Send, max_bytes: int) -> None:
    detail = f"That is too large to send. The limit is {max_bytes // 2**20} MB."
    error = {"code": "body_too_large", "detail": detail, "attr": None}
    body = json.dumps({"type": "client_error", "errors": [error]}).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
