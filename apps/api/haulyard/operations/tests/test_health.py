from unittest import mock

import pytest
from django.db import OperationalError, connection


def test_liveness_needs_no_database(client):
    assert client.get("/health/live").status_code == 200


@pytest.mark.django_db
def test_readiness_reports_both_services(client):
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"postgres": True, "redis": True})


@pytest.mark.django_db
def test_server_is_not_ready_without_postgres(client):
    with mock.patch.object(connection, "cursor", side_effect=OperationalError):
        assert client.get("/health/ready").status_code == 503


@pytest.mark.django_db
def test_server_is_ready_without_redis(client, unreachable_redis):
    response = client.get("/health/ready")

    assert (response.status_code, response.json()["redis"]) == (200, False)
