"""The web process's entry point."""

import gc
import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from haulyard.operations.asgi import limit_request_bodies, log_requests

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "haulyard.settings")
# Only web processes pool connections: a prefork Celery worker rebuilds the pool for every task.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

# A request allocates thousands of short-lived objects, so at the default of 700 the collector runs
# several times in each, and now and then walks every loaded module.
gc.set_threshold(20_000)

http_application = log_requests(limit_request_bodies(get_asgi_application()))

from haulyard.accounts.routing import websocket_application  # noqa: E402 (needs Django set up)

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
