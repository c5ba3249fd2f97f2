import json
from unittest import mock

import pytest
import sentry_sdk
from sentry_sdk.transport import Transport

from haulyard.accounts.tests.factories import UserFactory
from haulyard.enquiries.models import Enquiry
from haulyard.listings.tests.factories import ListingFactory
from haulyard.operations.crash_reports import start_crash_reports

ENQUIRY = {"name": "Pat Quinn", "contact": "pat@example.com", "message": "Ring me at home"}
PRIVATE_VALUES = [*ENQUIRY.values(), "-32.2312", "user@example.com", "cookie-value", "203.0.113.9"]


class RecordingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.events = []

    def capture_envelope(self, envelope):
        if event := envelope.get_event():
            self.events.append(event)


@pytest.fixture
def captured_events():
    transport = RecordingTransport()
    # Source lines are left out because this file's own hold the values.
    with mock.patch("sentry_sdk.utils.get_source_context", return_value=([], "", [])):
        start_crash_reports(dsn="http://key@127.0.0.1/1", transport=transport)
        yield transport.events
    sentry_sdk.get_global_scope().set_client(None)


def test_server_error_is_reported_without_personal_data(create_client, captured_events):
    client = create_client(UserFactory(email="user@example.com"))
    client.raise_request_exception = False
    client.cookies["sessionid"] = "cookie-value"
    url = f"/api/v1/listings/{ListingFactory().id}/enquiries?lat=-32.2312"

    with mock.patch.object(Enquiry, "save", side_effect=ValueError("Bad pat@example.com")):
        client.post(url, ENQUIRY, REMOTE_ADDR="203.0.113.9")

    assert captured_events[0]["exception"]["values"][-1]["value"] == "Bad [redacted]"
    report = json.dumps(captured_events, default=str)
    assert [value for value in PRIVATE_VALUES if value in report] == []
