from functools import partial
from smtplib import SMTPRecipientsRefused
from unittest import mock
from uuid import uuid4

import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_errors, run_concurrently
from haulyard.finance.models import FinanceApplication
from haulyard.finance.tasks import retry_confirmation_mails
from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db

VALID_FIELDS = {
    "name": "Alex Nguyen",
    "phone": "0491 570 006",
    "email": "alex@example.com",
    "business_type": "sole_trader",
    "amount": "100000",
    "deposit": "20000",
    "term_months": 60,
    "consent": True,
}


def post_application(client, listing=None, **fields):
    listing = listing or ListingFactory()
    return client.post(
        "/api/v1/finance-applications", {"listing_id": listing.id, **VALID_FIELDS, **fields}
    )


def refuse_mail():
    return mock.patch(
        "django.core.mail.backends.locmem.EmailBackend.send_messages",
        side_effect=SMTPRecipientsRefused({"alex@example.com": (450, b"Try later")}),
    )


def test_guest_receives_reference_and_no_personal_field(guest_client):
    response = post_application(guest_client)

    application = FinanceApplication.objects.get()
    assert response.status_code == 201
    assert response.json() == {
        "id": str(application.id),
        "reference": application.reference,
        "status": "submitted",
    }


def test_application_is_linked_to_listing_and_user(create_client):
    user = UserFactory()
    listing = ListingFactory(currency="NZD")

    post_application(create_client(user), listing)

    application = FinanceApplication.objects.get()
    assert (application.user, application.listing, application.currency) == (user, listing, "NZD")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("amount", "999.99"),
        ("amount", "5000000.01"),
        ("deposit", "100000.01"),
        ("deposit", "-1"),
        ("term_months", 11),
        ("term_months", 85),
        ("consent", False),
        ("business_type", "trust"),
        ("business_number", "99 999 999 999"),
        ("business_number", "9429039098741"),
        ("business_number", "4006381333931"),
        ("phone", "12345"),
        ("email", "alex"),
        ("name", " "),
    ],
)
def test_invalid_field_is_refused(guest_client, field_name, value):
    response = post_application(guest_client, **{field_name: value})

    assert response.status_code == 400
    assert list(get_errors(response)) == [field_name]
    assert not FinanceApplication.objects.exists()


@pytest.mark.parametrize(
    "fields",
    [
        {"amount": "1000", "deposit": "1000", "term_months": 12},
        {"amount": "5000000", "deposit": "0", "term_months": 84},
    ],
)
def test_boundary_values_are_accepted(guest_client, fields):
    assert post_application(guest_client, **fields).status_code == 201


@pytest.mark.parametrize(
    ("text", "expected_digits"),
    [
        ("51 824 753 556", "51824753556"),
        ("9429039098740", "9429039098740"),
        ("94 290 390 98740", "9429039098740"),
        ("", ""),
    ],
)
def test_business_number_is_stored_as_digits(guest_client, text, expected_digits):
    post_application(guest_client, business_number=text)

    assert FinanceApplication.objects.get().business_number == expected_digits


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 404), ("sold", 409)])
def test_listing_must_be_active(guest_client, status, expected_status_code):
    response = post_application(guest_client, ListingFactory(status=status))

    assert response.status_code == expected_status_code


def test_repeated_id_is_stored_mailed_and_forwarded_once(guest_client, partner, mailoutbox):
    listing = ListingFactory()
    application_id = uuid4()

    first_response = post_application(guest_client, listing, id=application_id)
    second_response = post_application(guest_client, listing, id=application_id)

    assert second_response.json()["reference"] == first_response.json()["reference"]
    assert (FinanceApplication.objects.count(), len(mailoutbox), len(partner.requests)) == (1, 1, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_id_store_one_application(create_client):
    listing = ListingFactory()
    application_id = uuid4()

    responses = run_concurrently(
        [partial(post_application, create_client(), listing, id=application_id) for _ in range(5)]
    )

    references = {response.json()["reference"] for response in responses}
    assert references == {FinanceApplication.objects.get().reference}


def test_reference_is_mailed_to_applicant(guest_client, mailoutbox):
    response = post_application(guest_client)

    assert mailoutbox[0].to == ["alex@example.com"]
    assert response.json()["reference"] in mailoutbox[0].body


def test_mail_marks_the_currency(guest_client, mailoutbox):
    post_application(guest_client)

    assert "Loan amount: A$100,000" in mailoutbox[0].body


def test_refused_mail_is_retried_until_sent(guest_client, mailoutbox):
    with refuse_mail():
        post_application(guest_client)

    retry_confirmation_mails()
    retry_confirmation_mails()

    assert len(mailoutbox) == 1


def test_failures_log_no_personal_field(guest_client, partner, caplog):
    caplog.set_level("DEBUG")
    partner.status_code = 422

    with refuse_mail():
        post_application(guest_client, business_number="51824753556")

    assert "was not mailed" in caplog.text
    assert "was not forwarded" in caplog.text
    for personal_value in ["Nguyen", "491570006", "alex@example.com", "51824753556"]:
        assert personal_value not in caplog.text


def test_deleting_account_deletes_its_applications(create_client):
    client = create_client(UserFactory())
    post_application(client)
    guest_application_id = post_application(create_client()).json()["id"]

    client.delete("/api/v1/me")

    assert str(FinanceApplication.objects.get().id) == guest_application_id


def test_id_of_another_listings_application_is_refused(guest_client):
    application_id = post_application(guest_client).json()["id"]

    assert post_application(guest_client, id=application_id).status_code == 409


@pytest.mark.parametrize(("country", "expected"), [("NZ", "+64275550123"), ("AU", "+61275550123")])
def test_national_phone_number_is_read_in_the_listings_country(guest_client, country, expected):
    post_application(guest_client, ListingFactory(country=country), phone="027 555 0123")

    assert FinanceApplication.objects.get().phone == expected
