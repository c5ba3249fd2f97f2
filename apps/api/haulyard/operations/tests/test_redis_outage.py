import pytest

from haulyard.enquiries.models import Enquiry
from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.usefixtures("unreachable_redis")


def test_write_is_stored(guest_client):
    body = {"name": "Pat", "contact": "pat@example.com", "message": "Available?"}

    response = guest_client.post(f"/api/v1/listings/{ListingFactory().id}/enquiries", body)

    assert (response.status_code, Enquiry.objects.count()) == (201, 1)


def test_email_sign_in_explains_outage(client, db):
    response = client.post("/accounts/sign-in", {"email": "pat@example.com"})

    assert response.status_code == 503
    assert "Email sign-in isn’t working right now" in response.text
