import uuid

import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_errors, get_result_ids
from haulyard.listings.tests.factories import ListingFactory
from haulyard.moderation.models import ListingReport

BLOCKS_URL = "/api/v1/me/blocked-sellers"


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def buyer_client(create_client):
    return create_client(UserFactory())


def report_listing(client, listing, **values):
    return client.post(f"/api/v1/listings/{listing.id}/reports", {"reason": "scam", **values})


def test_guest_reports_listing(guest_client, listing):
    response = report_listing(guest_client, listing)

    assert (response.status_code, listing.reports.get().reason) == (201, "scam")


def test_repeated_report_is_stored_once(guest_client, listing):
    report_id = uuid.uuid4()
    report_listing(guest_client, listing, id=report_id)
    report_listing(guest_client, listing, id=report_id)

    assert listing.reports.count() == 1


def test_report_needs_known_reason(guest_client, listing):
    assert list(get_errors(report_listing(guest_client, listing, reason="ugly"))) == ["reason"]


def test_draft_cannot_be_reported(guest_client):
    assert report_listing(guest_client, ListingFactory(status="draft")).status_code == 404


def test_account_deletion_keeps_report_without_reporter(buyer_client, listing):
    report_listing(buyer_client, listing)

    buyer_client.delete("/api/v1/me")

    assert ListingReport.objects.get().reporter is None


def test_blocking_hides_sellers_listings(buyer_client, listing):
    other_listing = ListingFactory()

    buyer_client.post(BLOCKS_URL, {"seller_id": listing.seller_id})

    assert get_result_ids(buyer_client.get("/api/v1/listings")) == [str(other_listing.id)]


def test_blocked_sellers_are_listed_once_by_name(buyer_client, listing):
    buyer_client.post(BLOCKS_URL, {"seller_id": listing.seller_id})
    buyer_client.post(BLOCKS_URL, {"seller_id": listing.seller_id})

    [block] = buyer_client.get(BLOCKS_URL).json()["results"]

    assert block["seller_name"] == listing.dealer.business_name


def test_unblocking_shows_listings_again(buyer_client, listing):
    block = buyer_client.post(BLOCKS_URL, {"seller_id": listing.seller_id}).json()

    buyer_client.delete(f"{BLOCKS_URL}/{block['id']}")

    assert get_result_ids(buyer_client.get("/api/v1/listings")) == [str(listing.id)]


def test_another_users_block_cannot_be_lifted(buyer_client, create_client, listing):
    block = buyer_client.post(BLOCKS_URL, {"seller_id": listing.seller_id}).json()

    create_client(listing.seller).delete(f"{BLOCKS_URL}/{block['id']}")

    assert buyer_client.get(BLOCKS_URL).json()["count"] == 1


def test_seller_cannot_block_themselves(create_client, listing):
    response = create_client(listing.seller).post(BLOCKS_URL, {"seller_id": listing.seller_id})

    assert list(get_errors(response)) == ["seller_id"]
