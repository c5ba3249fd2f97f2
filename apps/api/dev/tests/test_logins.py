import pytest

from dev.accounts import TEST_ACCOUNTS
from haulyard import settings as production_settings
from haulyard.accounts.tests.helpers import create_bearer_client

pytestmark = pytest.mark.django_db


@pytest.fixture
def use_production_sign_in(settings):
    """Restore the production value of each setting through which dev/ adds to sign-in."""
    for name in ["ACCESS_TOKEN_VERIFIER", "INSTALLED_APPS", "ROOT_URLCONF", "TEMPLATES"]:
        setattr(settings, name, getattr(production_settings, name))


@pytest.mark.parametrize("token", TEST_ACCOUNTS)
def test_dev_settings_accept_fixed_token(token):
    profile = create_bearer_client(token).get("/api/v1/me").json()

    assert profile["email"] == TEST_ACCOUNTS[token].email


def test_dev_sign_in_page_offers_test_accounts(client):
    assert 'value="dev-buyer"' in client.get("/accounts/sign-in").text


def test_one_tap_login_continues_to_the_app(client):
    assert client.post("/dev/sign-in", {"account": "dev-buyer"}).url == "/accounts/complete"


@pytest.mark.parametrize("token", TEST_ACCOUNTS)
def test_production_settings_refuse_fixed_token(use_production_sign_in, token):
    assert create_bearer_client(token).get("/api/v1/me").status_code == 401


def test_production_settings_have_no_one_tap_login(use_production_sign_in, client):
    assert client.post("/dev/sign-in", {"account": "dev-buyer"}).status_code == 404


def test_production_sign_in_page_has_no_test_accounts(use_production_sign_in, client):
    assert "Test accounts" not in client.get("/accounts/sign-in").text
