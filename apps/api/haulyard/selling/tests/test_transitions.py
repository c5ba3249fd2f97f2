import uuid

import pytest

from haulyard.core.tests.helpers import get_errors
from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.tests.factories import MediaFactory

URL = "/api/v1/me/listings"


def test_publish_makes_draft_active(dealer_client, dealer):
    draft = ListingFactory(seller=dealer, status="draft")

    assert dealer_client.post(f"{URL}/{draft.id}/publish").json()["status"] == "active"


def test_publish_rejects_draft_without_photo(dealer_client, dealer):
    draft = ListingFactory(seller=dealer, status="draft", photo_count=0)

    response = dealer_client.post(f"{URL}/{draft.id}/publish")

    assert get_errors(response) == {"media": "Add at least one photo"}


def test_publish_lists_every_blocker(private_client):
    draft = private_client.post(URL, {}).json()

    response = private_client.post(f"{URL}/{draft['id']}/publish")

    assert get_errors(response).keys() == {"media", "make", "model", "price", "locality"}


def test_repeated_publish_keeps_publication_time(dealer_client, dealer):
    listing = ListingFactory(seller=dealer)

    response = dealer_client.post(f"{URL}/{listing.id}/publish")

    assert response.status_code == 200
    assert Listing.objects.get().published_at == listing.published_at


@pytest.mark.parametrize("status", ["sold", "removed"])
def test_closed_listing_cannot_be_published(dealer_client, dealer, status):
    listing = ListingFactory(seller=dealer, status=status)

    assert dealer_client.post(f"{URL}/{listing.id}/publish").status_code == 409


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("active", "sold"), ("sold", "sold"), ("draft", "draft"), ("removed", "removed")],
)
def test_only_active_listing_becomes_sold(dealer_client, dealer, status, expected_status):
    listing = ListingFactory(seller=dealer, status=status)

    dealer_client.post(f"{URL}/{listing.id}/mark-sold")

    assert Listing.objects.get().status == expected_status


@pytest.mark.parametrize("status", ["draft", "active", "sold", "removed"])
def test_delete_removes_listing_in_any_state(dealer_client, dealer, status):
    listing = ListingFactory(seller=dealer, status=status)

    response = dealer_client.delete(f"{URL}/{listing.id}")

    assert (response.status_code, Listing.objects.get().status) == (204, "removed")


def test_duplicate_is_draft_without_identifiers(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, stock_number="K1", vin="403217")

    copy = dealer_client.post(f"{URL}/{listing.id}/copy", {}).json()

    assert (copy["title"], copy["status"]) == (listing.title, "draft")
    assert (copy["stock_number"], copy["vin"]) == ("", "")


def test_relisting_keeps_identifiers(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, status="sold", stock_number="K1", vin="403217")

    copy = dealer_client.post(f"{URL}/{listing.id}/copy", {}).json()

    assert (copy["status"], copy["stock_number"], copy["vin"]) == ("draft", "K1", "403217")


def test_repeated_copy_creates_one_draft_with_media(dealer_client, dealer):
    listing = ListingFactory(seller=dealer)
    MediaFactory(listing=listing)
    body = {"id": uuid.uuid4()}
    dealer_client.post(f"{URL}/{listing.id}/copy", body)

    copy = dealer_client.post(f"{URL}/{listing.id}/copy", body).json()

    assert (Listing.objects.count(), len(copy["media"])) == (2, 1)


def test_removed_listing_cannot_be_copied(dealer_client, dealer):
    listing = ListingFactory(seller=dealer, status="removed", removal_reason="Misleading")

    assert dealer_client.post(f"{URL}/{listing.id}/copy", {}).status_code == 409
