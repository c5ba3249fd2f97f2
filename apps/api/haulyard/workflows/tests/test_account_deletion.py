import pytest

from haulyard.accounts.models import Dealer
from haulyard.accounts.services import register_email
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.accounts.tests.helpers import (
    create_authenticated_client,
    create_bearer_client,
    create_tokens,
)
from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.tests.factories import MediaFactory

pytestmark = pytest.mark.django_db


def delete_account(user):
    assert create_authenticated_client(user).delete("/api/v1/me").status_code == 204


def test_deleted_user_tokens_are_401_on_every_device(guest_client):
    user = UserFactory()
    tokens = create_tokens(user)

    delete_account(user)

    assert create_bearer_client(tokens.access_token).get("/api/v1/me").status_code == 401
    response = guest_client.post("/api/v1/auth/refresh", {"refresh_token": tokens.refresh_token})
    assert response.status_code == 401


def test_deletion_erases_personal_fields_and_dealer_profile():
    user = DealerUserFactory()

    delete_account(user)

    user.refresh_from_db()
    assert (user.email, user.name, user.phone) == (f"{user.id}@deleted.invalid", "", "")
    assert not Dealer.objects.exists()


def test_address_can_register_again_as_a_new_user(django_user_model):
    register_email(email="pat@example.com")
    deleted_user = django_user_model.objects.get()
    delete_account(deleted_user)

    register_email(email="pat@example.com")

    assert django_user_model.objects.get(email="pat@example.com") != deleted_user


def test_deletion_deletes_drafts_and_removes_active_listings():
    seller = DealerUserFactory()
    active, sold, _draft = (
        ListingFactory(seller=seller, status=status) for status in ["active", "sold", "draft"]
    )
    other_listing = ListingFactory()

    delete_account(seller)

    assert dict(Listing.objects.values_list("id", "status")) == {
        active.id: "removed",
        sold.id: "sold",
        other_listing.id: "active",
    }


@pytest.mark.parametrize("status", ["active", "sold", "removed"])
def test_deletion_erases_what_the_seller_wrote_on_listings(status):
    listing = ListingFactory(
        status=status,
        description="Ring Patricia",
        specs={"Owner": "Patricia"},
        street_address="12 Depot Road",
    )

    delete_account(listing.seller)

    listing.refresh_from_db()
    assert (listing.description, listing.specs, listing.street_address) == ("", {}, "")
    assert "patricia" not in listing.search_vector


@pytest.mark.parametrize("status", ["active", "sold", "removed"])
def test_deletion_deletes_listing_photos(status):
    listing = MediaFactory(listing__status=status).listing

    delete_account(listing.seller)

    listing.refresh_from_db()
    assert (listing.media.count(), listing.cover_key) == (0, "")


def test_request_authenticated_before_deletion_creates_no_draft(create_client):
    seller = UserFactory()
    stale_client = create_client(seller)
    delete_account(seller)

    response = stale_client.post("/api/v1/me/listings", {"make": "Mack"})

    assert (response.status_code, Listing.objects.count()) == (401, 0)
