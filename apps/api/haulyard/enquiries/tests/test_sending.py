import uuid
from smtplib import SMTPException
from unittest import mock

import pytest
from django.core.mail import EmailMessage

from haulyard.core.tests.helpers import get_errors
from haulyard.enquiries.models import Enquiry
from haulyard.enquiries.tasks import mail_enquiry, retry_unmailed_enquiries
from haulyard.enquiries.tests.factories import EnquiryFactory
from haulyard.listings.tests.factories import ListingFactory

ENQUIRY_RATE_PER_HOUR = 30


@pytest.fixture
def listing(db):
    return ListingFactory()


def send_enquiry(client, listing, **values):
    body = {"name": "Pat Quinn", "contact": "pat@example.com", "message": "Available?", **values}
    return client.post(f"/api/v1/listings/{listing.id}/enquiries", body)


def test_guest_enquiry_is_stored(guest_client, listing):
    response = send_enquiry(guest_client, listing)

    assert (response.status_code, listing.enquiries.get().message) == (201, "Available?")


def test_enquiry_is_mailed_to_seller_with_reply_address(guest_client, listing, mailoutbox):
    send_enquiry(guest_client, listing)

    [message] = mailoutbox
    assert (message.to, message.reply_to) == ([listing.seller.email], ["pat@example.com"])


def test_enquiry_notifies_seller(guest_client, listing):
    send_enquiry(guest_client, listing)

    assert listing.seller.notifications.get().target_id == listing.id


def test_markup_stays_text_in_mail(guest_client, listing, mailoutbox):
    send_enquiry(guest_client, listing, message="<b>bold</b>")

    assert "<b>bold</b>" in mailoutbox[0].body
    assert "&lt;b&gt;bold&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_repeated_request_stores_and_mails_once(guest_client, listing, mailoutbox):
    enquiry_id = uuid.uuid4()
    send_enquiry(guest_client, listing, id=enquiry_id)

    response = send_enquiry(guest_client, listing, id=enquiry_id)

    assert (response.status_code, Enquiry.objects.count(), len(mailoutbox)) == (201, 1, 1)


def test_repeated_request_does_not_reveal_stored_enquiry(guest_client, listing):
    enquiry_id = uuid.uuid4()
    send_enquiry(guest_client, listing, id=enquiry_id)

    response = send_enquiry(guest_client, listing, id=enquiry_id, contact="other@example.com")

    assert "pat@example.com" not in response.text


def test_task_delivered_twice_mails_once(guest_client, listing, mailoutbox):
    enquiry_id = send_enquiry(guest_client, listing).json()["id"]

    mail_enquiry(enquiry_id)

    assert len(mailoutbox) == 1


def test_failed_mail_is_sent_by_periodic_retry(guest_client, listing, mailoutbox):
    with mock.patch.object(EmailMessage, "send", side_effect=SMTPException):
        send_enquiry(guest_client, listing)

    retry_unmailed_enquiries()

    assert len(mailoutbox) == 1


def test_retry_does_not_mail_a_seller_who_was_suspended(db, mailoutbox):
    EnquiryFactory(listing__seller__is_active=False)

    retry_unmailed_enquiries()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("country", "contact", "expected"),
    [
        ("AU", "0491 570 156", "+61491570156"),
        ("AU", "(02) 5550 1234", "+61255501234"),
        ("NZ", "027 555 0123", "+64275550123"),
        ("AU", "+1 202 555 0143", "+12025550143"),
    ],
)
def test_phone_is_stored_in_international_form(guest_client, country, contact, expected):
    response = send_enquiry(guest_client, ListingFactory(country=country), contact=contact)

    assert response.json()["contact"] == expected


@pytest.mark.parametrize(
    "values",
    [
        {"contact": "call me"},
        {"contact": "pat@example"},
        {"contact": "pat@example.com\nBcc: other@example.com"},
        {"name": " "},
        {"message": "x" * 2001},
    ],
)
def test_invalid_value_is_refused_by_field_name(guest_client, listing, values):
    assert get_errors(send_enquiry(guest_client, listing, **values)).keys() == values.keys()


@pytest.mark.parametrize(("status", "expected"), [("draft", 404), ("sold", 409), ("removed", 409)])
def test_only_active_listing_takes_enquiries(guest_client, status, expected):
    response = send_enquiry(guest_client, ListingFactory(status=status))

    assert (response.status_code, Enquiry.objects.count()) == (expected, 0)


def test_enquiries_are_rate_limited(guest_client, listing):
    for _ in range(ENQUIRY_RATE_PER_HOUR):
        send_enquiry(guest_client, listing)

    assert send_enquiry(guest_client, listing).status_code == 429
