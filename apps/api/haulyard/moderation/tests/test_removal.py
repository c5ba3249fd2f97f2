import pytest

from haulyard.listings.tests.factories import ListingFactory
from haulyard.listings.transitions import publish_listings
from haulyard.media.models import Media
from haulyard.media.tests.factories import MediaFactory
from haulyard.moderation.services import remove_listings_for_reason, suspend_user
from haulyard.orders.tests.factories import OrderFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("status", ["active", "sold", "removed"])
def test_removal_takes_down_the_cover_photo(guest_client, status):
    listing = MediaFactory(listing__status=status).listing

    remove_listings_for_reason(listing_ids=[listing.id], reason="Offensive photo")

    assert guest_client.get(f"/api/v1/listings/{listing.id}").json()["photo_url"] is None


@pytest.mark.parametrize("status", ["active", "sold", "removed"])
def test_suspension_takes_down_the_cover_photo(guest_client, status):
    listing = MediaFactory(listing__status=status).listing

    suspend_user(user=listing.seller)

    assert guest_client.get(f"/api/v1/listings/{listing.id}").json()["photo_url"] is None


def test_removal_deletes_only_that_listings_media():
    media, other_media = MediaFactory.create_batch(2)

    remove_listings_for_reason(listing_ids=[media.listing_id], reason="Offensive photo")

    assert list(Media.objects.all()) == [other_media]


def test_running_import_cannot_publish_a_suspended_dealers_draft():
    draft = ListingFactory(status="draft")
    suspend_user(user=draft.seller)

    publish_listings([draft])

    draft.refresh_from_db()
    assert draft.status == "draft"


def test_suspending_a_buyer_releases_the_listing_that_they_hold():
    order = OrderFactory()

    suspend_user(user=order.buyer)

    order.refresh_from_db()
    assert order.status == "failed"
