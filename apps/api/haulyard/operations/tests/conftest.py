import socket

import pytest


@pytest.fixture
def unreachable_redis(settings):
    """Point the cache and channel layer at a port that this test holds and does not listen on."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}
        layer = {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [url]}}
        settings.CHANNEL_LAYERS = {"default": layer}
        yield
