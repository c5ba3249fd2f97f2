from channels.routing import URLRouter
from django.urls import path

from haulyard.accounts.consumers import LiveUpdatesConsumer

websocket_application = URLRouter(
    [path("api/v1/live", LiveUpdatesConsumer.as_asgi())]  # type: ignore[arg-type, list-item]  # path() is typed for HTTP views only.
)
