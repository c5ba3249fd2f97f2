import pytest

from haulyard.accounts.models import User

EMAIL = "staff@example.com"
PASSWORD = "tipper-dolly-turntable"


@pytest.fixture(autouse=True)
def staff_user(db):
    return User.objects.create_superuser(EMAIL, PASSWORD)


def sign_in(client, email=EMAIL, password=PASSWORD, address="203.0.113.1"):
    values = {"username": email, "password": password}
    return client.post("/admin/login/?next=/admin/", values, REMOTE_ADDR=address)


def is_admin_open(client):
    return client.get("/admin/").status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "Staff@Example.com"])
def test_password_opens_admin(client, email):
    sign_in(client, email)

    assert is_admin_open(client)


def test_user_who_is_not_staff_is_refused(client):
    User.objects.create_user("buyer@example.com", PASSWORD)

    sign_in(client, "buyer@example.com")

    assert not is_admin_open(client)


def test_attempts_on_one_account_are_limited_across_addresses(client, settings):
    settings.ACCOUNT_RATE_LIMITS = {"staff_login": "2/h/key"}
    for address in ["203.0.113.2", "203.0.113.3"]:
        sign_in(client, password="guess", address=address)

    response = sign_in(client)

    assert "Too many attempts" in response.text
    assert not is_admin_open(client)


def test_sign_in_is_refused_while_attempts_cannot_be_counted(client, unreachable_redis):
    response = sign_in(client)

    assert "unavailable while Redis is down" in response.text
    assert not is_admin_open(client)
