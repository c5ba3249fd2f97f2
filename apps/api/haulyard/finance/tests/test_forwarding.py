import hashlib
import hmac
import json
from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone

from haulyard.accounts.tests.factories import UserFactory
from haulyard.finance.forwarding import MAX_ATTEMPT_COUNT
from haulyard.finance.tasks import retry_due_applications
from haulyard.finance.tests.factories import FinanceApplicationFactory

pytestmark = pytest.mark.django_db


def run_next_attempt(application, time_machine):
    time_machine.move_to(application.next_attempt_at + timedelta(seconds=1), tick=False)
    retry_due_applications()
    application.refresh_from_db()


def test_payload_holds_applicant_loan_and_listing(partner):
    application = FinanceApplicationFactory()

    retry_due_applications()

    [(_, body)] = partner.requests
    payload = json.loads(body)
    assert payload["reference"] == application.reference
    assert payload["applicant"] == {
        "name": "Alex Nguyen",
        "phone": "+61491570006",
        "email": "alex@example.com",
        "business_type": "company",
        "business_number": "51824753556",
    }
    assert payload["loan"] == {
        "amount": "100000.00",
        "deposit": "20000.00",
        "currency": "AUD",
        "term_months": 60,
    }
    assert payload["listing"]["title"] == "2019 Kenworth T909"


def test_signature_covers_timestamp_and_body(partner, settings):
    settings.FINANCE_PARTNER_SECRET = "shared-secret"
    FinanceApplicationFactory()

    retry_due_applications()

    [(headers, body)] = partner.requests
    message = f"{headers['Haulyard-Timestamp']}.".encode() + body
    expected_signature = hmac.new(b"shared-secret", message, hashlib.sha256).hexdigest()
    assert headers["Haulyard-Signature"] == expected_signature


@pytest.mark.parametrize("outage_status_code", [None, 429, 503])
def test_partner_down_then_up_receives_application_once(partner, time_machine, outage_status_code):
    application = FinanceApplicationFactory()
    partner.status_code = outage_status_code
    run_next_attempt(application, time_machine)
    assert application.status == "submitted"
    partner.requests.clear()

    partner.status_code = 201
    run_next_attempt(application, time_machine)
    run_next_attempt(application, time_machine)

    assert application.status == "forwarded"
    assert len(partner.requests) == 1


def test_every_attempt_has_same_idempotency_key(partner, time_machine):
    application = FinanceApplicationFactory()
    partner.status_code = None

    run_next_attempt(application, time_machine)
    run_next_attempt(application, time_machine)

    keys = [headers["Idempotency-Key"] for headers, _ in partner.requests]
    assert keys == [str(application.id)] * 2


def test_retry_delay_doubles(partner, time_machine):
    application = FinanceApplicationFactory()
    partner.status_code = 503
    delays = []

    for _ in range(3):
        run_next_attempt(application, time_machine)
        delays.append(application.next_attempt_at - timezone.now())

    assert delays == [timedelta(minutes=1), timedelta(minutes=2), timedelta(minutes=4)]


def test_application_is_not_posted_before_next_attempt(partner):
    FinanceApplicationFactory(next_attempt_at=timezone.now() + timedelta(hours=1))

    retry_due_applications()

    assert partner.requests == []


def test_application_fails_after_last_attempt(partner, time_machine):
    application = FinanceApplicationFactory(attempt_count=MAX_ATTEMPT_COUNT - 1)
    partner.status_code = 503

    run_next_attempt(application, time_machine)

    assert (application.status, application.last_error) == ("failed", "HTTP 503")


@pytest.mark.parametrize("status_code", [307, 401, 422])
def test_refusal_or_redirect_fails_without_second_request(partner, time_machine, status_code):
    application = FinanceApplicationFactory()
    partner.status_code = status_code

    run_next_attempt(application, time_machine)

    assert (application.status, len(partner.requests)) == ("failed", 1)


def test_staff_retry_forwards_only_failed_applications(guest_client, partner):
    failed_application = FinanceApplicationFactory(status="failed", attempt_count=MAX_ATTEMPT_COUNT)
    forwarded_application = FinanceApplicationFactory(status="forwarded")
    guest_client.force_login(UserFactory(is_staff=True, is_superuser=True))

    guest_client.post(
        reverse("admin:finance_financeapplication_changelist"),
        {
            "action": "retry_forwarding",
            "_selected_action": [failed_application.id, forwarded_application.id],
        },
        format="multipart",
    )

    keys = [headers["Idempotency-Key"] for headers, _ in partner.requests]
    assert keys == [str(failed_application.id)]
