import json
import logging

from asgiref.testing import ApplicationCommunicator
from channels.testing import HttpCommunicator

from haulyard.asgi import application
from haulyard.operations.logs import JsonFormatter

ONE_MEGABYTE = 2**20


async def test_request_is_logged_with_its_id_and_without_its_query(caplog):
    caplog.handler.setFormatter(JsonFormatter())
    communicator = HttpCommunicator(
        application, "GET", "/health/live?lat=-32.2", headers=[(b"host", b"localhost")]
    )

    with caplog.at_level(logging.INFO, "haulyard.requests"):
        response = await communicator.get_response(timeout=30)
        await communicator.wait()

    entry = json.loads(caplog.text)
    assert (entry["message"], entry["status"]) == ("/health/live", 200)
    assert entry["request_id"] == dict(response["headers"])[b"x-request-id"].decode()


async def test_declared_oversized_body_is_refused_unread():
    headers = [(b"content-length", str(ONE_MEGABYTE + 1).encode())]
    communicator = HttpCommunicator(application, "POST", "/api/v1/me/listings", headers=headers)

    response = await communicator.get_response(timeout=30)

    assert response["status"] == 413
    assert "The limit is 1 MB" in response["body"].decode()


async def test_streamed_oversized_body_is_refused_midway():
    scope = {"type": "http", "method": "POST", "path": "/api/v1/me/listings", "headers": []}
    communicator = ApplicationCommunicator(application, scope)

    for chunk in [b"x" * ONE_MEGABYTE, b"x"]:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})

    assert (await communicator.receive_output(timeout=30))["status"] == 413
