from django.urls import path

from haulyard.accounts.consumers import LiveUpdatesConsumer

websocket_urlpatterns = [path("api/v1/live", LiveUpdatesConsumer.as_asgi())]
