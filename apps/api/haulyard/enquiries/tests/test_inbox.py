import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_result_ids
from haulyard.enquiries.models import Enquiry
from haulyard.enquiries.tests.factories import EnquiryFactory
from haulyard.listings.tests.factories import ListingFactory

URL = "/api/v1/me/enquiries"


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def seller_client(create_client, listing):
    return create_client(listing.seller)


def test_inbox_holds_only_own_enquiries_newest_first(seller_client, listing):
    older, newer = EnquiryFactory.create_batch(2, listing=listing)
    EnquiryFactory()

    assert get_result_ids(seller_client.get(URL)) == [str(newer.id), str(older.id)]


def test_inbox_filters_by_listing(seller_client, listing):
    expected = EnquiryFactory(listing=listing)
    EnquiryFactory(listing__seller=listing.seller)

    response = seller_client.get(URL, {"listing_id": listing.id})

    assert get_result_ids(response) == [str(expected.id)]


def test_group_has_counts_and_latest_enquiry(seller_client, listing):
    EnquiryFactory(listing=listing, read=True)
    EnquiryFactory(listing=listing, message="Latest")

    [group] = seller_client.get(f"{URL}/by-listing").json()["results"]

    assert (group["enquiry_count"], group["unread_count"]) == (2, 1)
    assert group["latest_enquiry"]["message"] == "Latest"


def test_marking_read_lowers_unread_count(seller_client, listing):
    enquiry, _ = EnquiryFactory.create_batch(2, listing=listing)

    seller_client.post(f"{URL}/mark-read", {"ids": [enquiry.id]})

    assert seller_client.get(f"{URL}/unread-count").json() == {"count": 1}


def test_another_sellers_enquiry_cannot_be_marked_read(seller_client):
    enquiry = EnquiryFactory()

    seller_client.post(f"{URL}/mark-read", {"ids": [enquiry.id]})

    assert Enquiry.objects.get().read is False


def test_account_deletion_removes_sent_and_received_enquiries(seller_client, listing):
    EnquiryFactory(listing=listing)
    EnquiryFactory(from_user=listing.seller)
    unrelated = EnquiryFactory(from_user=UserFactory())

    seller_client.delete("/api/v1/me")

    assert list(Enquiry.objects.all()) == [unrelated]
