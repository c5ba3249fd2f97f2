import pytest

from haulyard.accounts.models import User
from haulyard.accounts.tests.factories import UserFactory
from haulyard.listings.models import Listing

pytestmark = pytest.mark.django_db

URL = "/delete-account/confirm"


def confirm_deletion(client, user, **values):
    client.force_login(user)
    return client.post(URL, values)


def test_deletion_needs_sign_in(client):
    assert client.post(URL).url.startswith("/accounts/sign-in?next=")


def test_sign_in_page_names_deletion_as_its_purpose(client):
    assert "Sign in to delete your account" in client.get(URL, follow=True).text


def test_account_is_deleted_on_confirmation(client, listing):
    response = confirm_deletion(client, listing.seller)

    assert "Your account has been deleted" in response.text
    assert Listing.objects.values_list("status", "seller__is_active").get() == ("removed", False)


def test_keeping_the_account_deletes_nothing(client):
    confirm_deletion(client, UserFactory(), keep="")

    assert User.objects.get().is_active


def test_keeping_the_account_ends_the_browser_session(client):
    confirm_deletion(client, UserFactory(), keep="")

    assert client.get(URL).url.startswith("/accounts/sign-in")


def test_sixth_deletion_from_one_address_in_a_minute_is_refused(client):
    responses = [confirm_deletion(client, user) for user in UserFactory.create_batch(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert User.objects.filter(is_active=True).count() == 1


def test_deletion_is_refused_while_attempts_cannot_be_counted(client, unreachable_redis):
    response = confirm_deletion(client, UserFactory())

    assert (response.status_code, User.objects.get().is_active) == (503, True)
