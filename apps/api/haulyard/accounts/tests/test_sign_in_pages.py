import re
from datetime import timedelta
from smtplib import SMTPException
from unittest import mock
from urllib.parse import parse_qs, urlsplit

import pytest
from allauth.socialaccount.providers.google.views import GoogleOAuth2Adapter
from allauth.socialaccount.providers.oauth2.client import OAuth2Client
from django.core import mail
from django.utils import timezone

from haulyard.accounts.models import AuthorizationCode, User
from haulyard.accounts.tasks import delete_expired_sign_in_data
from haulyard.accounts.tests.factories import UserFactory
from haulyard.accounts.tests.helpers import CODE_CHALLENGE, CODE_VERIFIER

pytestmark = pytest.mark.django_db

REDIRECT_URI = "app.haulyard://sign-in"
STATE = "state-0123456789abcdef"


@pytest.fixture
def configure_google(settings):
    settings.SOCIALACCOUNT_PROVIDERS = {"google": {"APP": {"client_id": "id", "secret": "secret"}}}


def start_authorization(client, **overrides):
    query = {"redirect_uri": REDIRECT_URI, "code_challenge": CODE_CHALLENGE, "state": STATE}
    return client.get("/accounts/authorize", query | overrides)


def request_code(client, email):
    start_authorization(client)
    return client.post("/accounts/sign-in", {"email": email}, follow=True)


def get_mailed_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def sign_in_by_email(client, email):
    """Return the redirect to the app."""
    request_code(client, email)
    return client.get(client.post("/accounts/code", {"code": get_mailed_code()}).url)


def sign_in_with_google(client, **claims):
    """Return the callback's response, with Google's token and profile endpoints replaced."""
    start_authorization(client)
    state = parse_qs(urlsplit(client.post("/accounts/google/login/").url).query)["state"][0]
    with (
        mock.patch.object(OAuth2Client, "get_access_token", return_value={"access_token": "a"}),
        mock.patch.object(
            GoogleOAuth2Adapter, "_fetch_user_info", return_value={"sub": "1", **claims}
        ),
    ):
        return client.get("/accounts/google/login/callback/", {"code": "c", "state": state})


def exchange_redirect(client, redirect):
    """Return the user that the redirect's code signs in."""
    body = {
        "code": parse_qs(urlsplit(redirect.url).query)["code"][0],
        "code_verifier": CODE_VERIFIER,
    }
    tokens = client.post("/api/v1/auth/exchange", body, content_type="application/json").json()
    return User.objects.get(id=tokens["user_id"])


def test_emailed_code_registers_new_address(client):
    redirect = sign_in_by_email(client, "Pat@Example.com")

    assert exchange_redirect(client, redirect).email == "pat@example.com"


def test_emailed_code_signs_in_existing_user(client):
    user = UserFactory(email="pat@example.com")

    assert exchange_redirect(client, sign_in_by_email(client, "PAT@example.com")) == user


def test_redirect_holds_only_code_and_state(client):
    address, query = sign_in_by_email(client, "pat@example.com").url.split("?")

    assert address == REDIRECT_URI
    assert parse_qs(query) == {"code": [mock.ANY], "state": [STATE]}


def test_browser_session_ends_with_the_redirect(client):
    sign_in_by_email(client, "pat@example.com")

    assert client.get("/accounts/complete").url == "/accounts/sign-in"


def test_existing_browser_session_does_not_skip_sign_in(client):
    client.force_login(UserFactory())

    start_authorization(client)

    assert client.get("/accounts/complete").url == "/accounts/sign-in"


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "https://other.example/",
        "app.haulyard://other",
        "app.haulyard://sign-in/other",
        "app.haulyard://sign-in?next=other",
        "",
    ],
)
def test_authorize_rejects_redirect_outside_allow_list(client, redirect_uri):
    response = start_authorization(client, redirect_uri=redirect_uri)

    assert response.status_code == 400
    assert "Invalid parameters: redirect_uri" in response.text


@pytest.mark.parametrize("parameter", ["code_challenge", "state"])
def test_authorize_rejects_malformed_parameter(client, parameter):
    assert start_authorization(client, **{parameter: "short"}).status_code == 400


def test_complete_without_authorization_request_issues_no_code(client):
    client.force_login(UserFactory())

    assert client.get("/accounts/complete").status_code == 400
    assert not AuthorizationCode.objects.exists()


def test_malformed_email_shows_an_error(client):
    assert "Enter an email address like" in request_code(client, "pat@").text


def test_wrong_code_shows_an_error(client):
    request_code(client, "pat@example.com")

    assert "That code isn’t right" in client.post("/accounts/code", {"code": "wrong"}).text


def test_three_wrong_codes_invalidate_the_right_one(client):
    request_code(client, "pat@example.com")
    for _ in range(3):
        client.post("/accounts/code", {"code": "wrong"})

    response = client.post("/accounts/code", {"code": get_mailed_code()}, follow=True)

    assert "Too many attempts" in response.text
    assert not AuthorizationCode.objects.exists()


def test_resent_code_signs_in(client):
    request_code(client, "pat@example.com")
    client.post("/accounts/code", {"action": "resend"})

    response = client.post("/accounts/code", {"code": get_mailed_code()})

    assert len(mail.outbox) == 2
    assert response.url == "/accounts/complete"


def test_resend_is_confirmed(client):
    request_code(client, "pat@example.com")

    response = client.post("/accounts/code", {"action": "resend"}, follow=True)

    assert "We sent a new code." in response.text


def test_another_address_can_be_entered_while_a_code_is_pending(client):
    request_code(client, "mistyped@example.com")

    assert "Email me a code" in client.get("/accounts/sign-in", follow=True).text


def test_fourth_code_request_in_a_minute_is_refused(client):
    responses = [request_code(client, "pat@example.com") for _ in range(4)]

    assert "Too many attempts" in responses[-1].text
    assert len(mail.outbox) == 3


def test_mail_failure_shows_an_error(client):
    with mock.patch.object(mail.EmailMessage, "send", side_effect=SMTPException):
        response = request_code(client, "pat@example.com")

    assert "We couldn’t send the email" in response.text


def test_mail_failure_on_resend_is_explained(client):
    request_code(client, "pat@example.com")

    with mock.patch.object(mail.EmailMessage, "send", side_effect=SMTPException):
        response = client.post("/accounts/code", {"action": "resend"})

    assert response.status_code == 503
    assert "Email sign-in isn’t working right now" in response.text


@pytest.mark.parametrize("fields", [{"is_active": False}, {"is_staff": True}])
def test_suspended_and_staff_accounts_get_no_code(client, fields):
    response = request_code(client, UserFactory(**fields).email)

    assert "Check your email" in response.text
    assert [message.subject for message in mail.outbox] == ["We couldn’t sign you in to Haulyard"]


def test_cleanup_deletes_only_addresses_never_confirmed(client, time_machine):
    UserFactory(email="created-by-staff@example.com")
    request_code(client, "mistyped@example.com")
    sign_in_by_email(client, "pat@example.com")
    time_machine.move_to(timezone.now() + timedelta(days=2))

    delete_expired_sign_in_data()

    remaining_emails = set(User.objects.values_list("email", flat=True))
    assert remaining_emails == {"created-by-staff@example.com", "pat@example.com"}


def test_page_offers_no_provider_without_keys(client):
    assert "Continue with" not in client.get("/accounts/sign-in").text


def test_page_offers_only_configured_providers(client, configure_google):
    page = client.get("/accounts/sign-in").text

    assert "Continue with Google" in page
    assert "Continue with Apple" not in page


def test_google_registers_user_with_name(client, configure_google):
    response = sign_in_with_google(
        client, email="pat@example.com", email_verified=True, given_name="Pat", family_name="Lee"
    )

    assert exchange_redirect(client, client.get(response.url)).name == "Pat Lee"


def test_google_opens_account_with_same_address(client, configure_google):
    user = exchange_redirect(client, sign_in_by_email(client, "pat@example.com"))

    response = sign_in_with_google(client, email="pat@example.com", email_verified=True)

    assert exchange_redirect(client, client.get(response.url)) == user


def test_google_account_with_unverified_address_is_refused(client, configure_google):
    response = sign_in_with_google(client, email="pat@example.com", email_verified=False)

    assert response.url == "/accounts/sign-in"
    assert not User.objects.exists()


def test_google_does_not_open_staff_account(client, configure_google):
    staff_user = UserFactory(is_staff=True)

    response = sign_in_with_google(client, email=staff_user.email, email_verified=True)

    assert response.url == "/accounts/unavailable"
