"""The web process's entry point."""

import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "haulyard.settings")
# Only web processes pool connections: a prefork Celery worker rebuilds the pool for every task.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

application = get_asgi_application()
