import uuid

import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_errors, run_concurrently
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.limits import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES
from haulyard.media.models import Media, MediaAsset
from haulyard.media.tests.factories import MediaFactory
from haulyard.media.tests.samples import create_video
from haulyard.media.tests.uploader import Uploader, get_asset

LIMITS = [("photo", 40), ("video", 3)]


def test_item_is_pending_until_processed(uploader):
    media_id = uploader.stage()["id"]

    item = uploader.report(media_id).json()

    assert (item["upload_state"], item["url"], item["placeholder"]) == ("pending", None, None)


def test_processed_items_set_cover_and_counts(uploader, draft):
    uploader.upload(create_video(), media_type="video")
    cover = get_asset(uploader.upload())
    uploader.upload()
    uploader.stage()

    draft.refresh_from_db()
    assert (draft.cover_key, draft.cover_placeholder) == (cover.card_key, cover.placeholder)
    assert (draft.photo_count, draft.video_count) == (2, 1)


def test_cover_follows_requested_order_not_arrival(uploader, draft):
    uploader.upload(order=1)
    first_photo = uploader.upload(order=0)

    draft.refresh_from_db()
    assert draft.cover_key == get_asset(first_photo).card_key


def test_pending_upload_blocks_publishing(uploader, seller_client, draft):
    uploader.upload()
    uploader.stage()

    response = seller_client.post(f"/api/v1/me/listings/{draft.id}/publish")

    assert get_errors(response) == {"media": "Wait for your uploads to finish"}


def test_guest_sees_only_processed_items(uploader, seller_client, guest_client, draft):
    item = uploader.upload()
    uploader.upload(b"not a photo")
    seller_client.post(f"/api/v1/me/listings/{draft.id}/publish")
    uploader.stage()

    response = guest_client.get(f"/api/v1/listings/{draft.id}")

    assert response.json()["media"] == [item]


def test_repeated_id_of_a_delivered_file_gets_no_url(uploader, draft):
    media_id = uploader.upload()["id"]

    response = uploader.request_url(id=media_id)

    assert response.json() == {"id": media_id, "upload_url": None, "headers": {}}
    assert draft.media.get().upload_state == "uploaded"


def test_repeated_report_processes_once(uploader):
    media_id = uploader.upload()["id"]

    assert uploader.report(media_id).json()["upload_state"] == "uploaded"
    assert MediaAsset.objects.count() == 1


def test_reported_failure_marks_item_failed(uploader):
    media_id = uploader.request_url().json()["id"]

    item = uploader.report(media_id, "failed").json()

    assert (item["upload_state"], item["failure_code"]) == ("failed", "upload_incomplete")


def test_failed_item_can_be_uploaded_again(uploader):
    media_id = uploader.upload(b"not a photo")["id"]

    item = uploader.upload(id=media_id)

    assert (item["upload_state"], item["failure_message"]) == ("uploaded", "")


def test_late_failure_report_leaves_item_uploaded(uploader):
    media_id = uploader.upload()["id"]

    assert uploader.report(media_id, "failed").json()["upload_state"] == "uploaded"


@pytest.mark.parametrize(("media_type", "max_count"), LIMITS)
def test_item_past_the_limit_is_refused(uploader, draft, media_type, max_count):
    MediaFactory.create_batch(max_count, listing=draft, type=media_type)

    response = uploader.request_url(media_type=media_type)

    assert response.status_code == 400
    assert get_errors(response) == {None: f"A listing can have up to {max_count} {media_type}s."}


def test_repeated_id_is_accepted_at_the_limit(uploader, draft):
    MediaFactory.create_batch(39, listing=draft)
    media_id = uploader.request_url().json()["id"]

    assert uploader.request_url(id=media_id).status_code == 201


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("media_type", "max_count"), LIMITS)
def test_concurrent_requests_cannot_pass_the_limit(create_client, draft, media_type, max_count):
    MediaFactory.create_batch(max_count - 1, listing=draft, type=media_type)

    def request_url():
        return Uploader(create_client(draft.seller), draft).request_url(media_type=media_type)

    responses = run_concurrently([request_url] * 4)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]
    assert draft.media.count() == max_count


@pytest.mark.parametrize(
    ("fields", "expected_attr"),
    [
        ({"size_bytes": 0}, "size_bytes"),
        ({"size_bytes": MAX_IMAGE_BYTES + 1}, "size_bytes"),
        ({"media_type": "video", "size_bytes": MAX_VIDEO_BYTES + 1}, "size_bytes"),
        ({"content_type": "image/svg+xml"}, "content_type"),
        ({"content_type": "video/mp4"}, "content_type"),
        ({"listing_id": None}, "listing_id"),
        ({"media_type": "logo"}, "listing_id"),
        ({"order": -1}, "order"),
    ],
)
def test_invalid_request_names_the_field(uploader, fields, expected_attr):
    response = uploader.request_url(**fields)

    assert (response.status_code, list(get_errors(response))) == (400, [expected_attr])


@pytest.mark.parametrize("status", ["sold", "removed"])
def test_closed_listing_refuses_uploads(create_client, status):
    listing = ListingFactory(status=status)

    assert Uploader(create_client(listing.seller), listing).request_url().status_code == 409


def test_guest_cannot_upload(guest_client, draft):
    assert Uploader(guest_client, draft).request_url().status_code == 401


def test_another_user_cannot_attach_media(create_client, draft):
    response = Uploader(create_client(UserFactory()), draft).request_url()

    assert response.status_code == 404
    assert not draft.media.exists()


def test_id_of_another_sellers_item_is_refused(uploader):
    other_media = MediaFactory(upload_state="pending")

    assert uploader.request_url(id=other_media.id).status_code == 409
    assert Media.objects.get().listing == other_media.listing


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_another_sellers_item_looks_absent(seller_client, method):
    send_request = getattr(seller_client, method)
    other_media = MediaFactory(upload_state="pending")

    responses = [
        send_request(f"/api/v1/media/{media_id}", {"upload_state": "failed"})
        for media_id in (other_media.id, uuid.uuid4())
    ]

    assert [response.status_code for response in responses] == [404, 404]
    assert responses[0].json() == responses[1].json()
    assert Media.objects.get().upload_state == "pending"
