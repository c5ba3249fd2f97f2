"""Schemathesis sends generated requests, valid and not, to every operation in openapi.yaml."""

from pathlib import Path

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.accounts import get_or_create_test_user
from haulyard.enquiries.tests.factories import EnquiryFactory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.tests.factories import MediaFactory

TOKEN = "dev-dealer"
# Schemathesis asks for gzip, but does not decode it when it calls an application in process.
HEADERS = {"Authorization": f"Bearer {TOKEN}", "Accept-Encoding": "identity"}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
schema.app = get_wsgi_application()
# The coverage phase sends thousands of requests for the forty search filters.
schema.config.phases.coverage.enabled = False


@pytest.fixture(autouse=True)
def keep_test_connection():
    """Django's own test client does the same, so that the test's transaction stays open."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture
def existing_ids(db):
    """Random ids would only ever find a 404."""
    seller = get_or_create_test_user(TOKEN)
    listing = ListingFactory(seller=seller)
    ListingFactory(seller=seller, status="draft", subcategory="", country="", lat=None, lng=None)
    EnquiryFactory(listing=listing)
    ids = {
        "listing_id": listing.id,
        "dealer_id": seller.dealer_id,
        "media_id": MediaFactory(listing=listing).id,
    }
    return {name: str(value) for name, value in ids.items()}


@schema.parametrize()
@settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_no_server_error_and_matches_schema(case, existing_ids):
    for name in case.path_parameters.keys() & existing_ids.keys():
        case.path_parameters[name] = existing_ids[name]

    case.call_and_validate(headers=HEADERS, checks=CHECKS)
