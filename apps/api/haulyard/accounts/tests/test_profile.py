import pytest

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.accounts.tests.helpers import create_authenticated_client
from haulyard.core.tests.helpers import get_errors
from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


def get_profile(user):
    return create_authenticated_client(user).get("/api/v1/me").json()


def patch_profile(user, **changes):
    return create_authenticated_client(user).patch("/api/v1/me", changes)


def test_role_is_buyer_without_listings():
    assert get_profile(UserFactory())["role"] == "buyer"


def test_role_is_seller_with_a_listing():
    assert get_profile(ListingFactory(seller=UserFactory()).seller)["role"] == "seller"


def test_role_is_dealer_with_a_dealer_profile():
    assert get_profile(DealerUserFactory())["role"] == "dealer"


def test_patch_changes_only_the_given_fields():
    user = UserFactory(name="Sam Taylor")

    patch_profile(user, notify_price_drops=False)

    profile = get_profile(user)
    assert (profile["name"], profile["notify_price_drops"]) == ("Sam Taylor", False)


def test_patch_ignores_fields_that_users_cannot_set():
    user, other_user = UserFactory(email="sam@example.com"), UserFactory()

    patch_profile(user, id=str(other_user.id), email="new@example.com", is_staff=True, name="New")

    user.refresh_from_db()
    assert (user.email, user.is_staff) == ("sam@example.com", False)
    assert get_profile(other_user)["name"] == other_user.name


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("0491 570 006", "+61491570006"),
        ("(02) 5550 1234", "+61255501234"),
        ("+61 (0) 491 570 006", "+61491570006"),
        ("09 309 0123", "+6493090123"),
        ("+1 202-555-0142", "+12025550142"),
        ("", ""),
    ],
)
def test_phone_is_stored_in_international_form(typed_phone, expected_phone):
    assert patch_profile(UserFactory(), phone=typed_phone).json()["phone"] == expected_phone


@pytest.mark.parametrize(
    ("time_zone", "expected_phone"),
    [("Australia/Sydney", "+61275551234"), ("Pacific/Auckland", "+64275551234")],
)
def test_time_zone_decides_a_number_valid_in_both_countries(time_zone, expected_phone):
    response = patch_profile(UserFactory(time_zone=time_zone), phone="027 555 1234")

    assert response.json()["phone"] == expected_phone


@pytest.mark.parametrize(
    ("field_name", "value"), [("phone", "12345"), ("time_zone", "Sydney"), ("name", "x" * 101)]
)
def test_patch_rejects_invalid_value(field_name, value):
    assert list(get_errors(patch_profile(UserFactory(), **{field_name: value}))) == [field_name]


@pytest.mark.parametrize(
    ("time_zone", "expected_currency"), [("Australia/Perth", "AUD"), ("Pacific/Auckland", "NZD")]
)
def test_home_currency_follows_time_zone(time_zone, expected_currency):
    assert UserFactory(time_zone=time_zone).home_currency == expected_currency
