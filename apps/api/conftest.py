import socket
from unittest import mock

import pytest
from django.db.backends.postgresql.operations import DatabaseOperations

from dev.redis_keys import delete_redis_keys
from haulyard import celery_app
from haulyard.accounts.sessions import start_session
from haulyard.core.tests.helpers import CommittingClient

REFERENCE_TABLE_PREFIXES = ("catalog_", "locations_", "listings_exchangerate")


@pytest.fixture(autouse=True, scope="session")
def keep_reference_data():
    """Exempt the tables that migrations fill from the flush that ends a transactional test."""
    sql_flush = DatabaseOperations.sql_flush

    def flush_other_tables(operations, style, tables, **options):
        other_tables = [table for table in tables if not table.startswith(REFERENCE_TABLE_PREFIXES)]
        return sql_flush(operations, style, other_tables, **options)

    with mock.patch.object(DatabaseOperations, "sql_flush", flush_other_tables):
        yield


@pytest.fixture(autouse=True, scope="session")
def register_tasks():
    """Import every tasks module as a worker does, so that a task queued by name runs too."""
    celery_app.loader.import_default_modules()


@pytest.fixture(autouse=True)
def isolate_storage_and_redis(settings, tmp_path):
    settings.VAR_DIRECTORY = tmp_path
    settings.MEDIA_ROOT = tmp_path / "media"
    # Assigning this setting discards the storages that were built for the previous directory.
    settings.STORAGES = settings.STORAGES
    yield
    delete_redis_keys()


@pytest.fixture
def create_client(db):
    """Return a function that builds an API client for a user, or for a guest without one."""

    def build_client(user=None):
        client = CommittingClient()
        client.force_authenticate(user, token=user and start_session(user=user))
        return client

    return build_client


@pytest.fixture
def guest_client(db):
    return CommittingClient()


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
