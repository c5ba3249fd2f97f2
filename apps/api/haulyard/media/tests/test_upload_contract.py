"""What a client may rely on, whichever store issues the upload URL."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from PIL import Image

from haulyard.media.staging import STAGING_DIRECTORY, get_staging_storage
from haulyard.media.tasks import delete_unused_media
from haulyard.media.tests.samples import create_geotagged_jpeg, create_video, encode_image
from haulyard.media.tests.uploader import (
    get_asset,
    open_public_image,
    put_object,
    read_public_file,
)

pytestmark = pytest.mark.usefixtures("storage_backend")


def list_staged_files():
    return get_staging_storage().listdir(STAGING_DIRECTORY)[1]


def test_photo_is_published(uploader):
    item = uploader.upload(encode_image())

    assert item["upload_state"] == "uploaded"
    assert open_public_image(get_asset(item).full_key).size == (320, 240)


def test_video_is_published(uploader):
    item = uploader.upload(create_video(), media_type="video")

    assert item["upload_state"] == "uploaded"
    assert read_public_file(get_asset(item).video_key)[4:8] == b"ftyp"


def test_staged_file_is_deleted_after_processing(uploader):
    uploader.upload()

    assert list_staged_files() == []


@pytest.mark.parametrize("actual_size", [999, 1001])
def test_body_of_another_size_is_refused(uploader, actual_size):
    target = uploader.request_url(size_bytes=1000).json()

    assert put_object(target, bytes(actual_size)) == 403


def test_another_content_type_is_refused(uploader):
    target = uploader.request_url(size_bytes=1000).json()

    assert put_object(target | {"headers": {"Content-Type": "text/html"}}, bytes(1000)) == 403


def test_altered_url_is_refused(uploader):
    target = uploader.request_url(size_bytes=1000).json()

    assert put_object(target | {"upload_url": target["upload_url"] + "0"}, bytes(1000)) == 403


def test_expired_url_is_refused(uploader):
    with time_machine.travel(timezone.now() - timedelta(minutes=16)):
        target = uploader.request_url(size_bytes=1000).json()

    assert put_object(target, bytes(1000)) == 403


def test_repeated_id_replaces_an_expired_url(uploader, draft):
    with time_machine.travel(timezone.now() - timedelta(minutes=16)):
        media_id = uploader.request_url().json()["id"]

    item = uploader.upload(id=media_id)

    assert (item["id"], item["upload_state"]) == (media_id, "uploaded")
    assert draft.media.count() == 1


def test_report_before_the_put_is_a_conflict(uploader):
    media_id = uploader.request_url().json()["id"]

    response = uploader.report(media_id)

    assert (response.status_code, response.json()["errors"][0]["code"]) == (409, "upload_missing")


def test_geotagged_jpeg_is_served_without_location(uploader):
    asset = get_asset(uploader.upload(create_geotagged_jpeg()))

    for key in asset.storage_keys:
        image = open_public_image(key)
        assert dict(image.getexif()) == {}
        assert image.info.keys().isdisjoint(["exif", "xmp", "comment"])


def test_reused_url_cannot_change_published_media(uploader):
    content = encode_image()
    target = uploader.stage(content)
    uploader.report(target["id"])
    published_item = uploader.get_item(target["id"])
    published_content = read_public_file(get_asset(published_item).full_key)
    replacement = encode_image(Image.new("RGB", (8, 8))).ljust(len(content), b"\0")

    assert put_object(target, replacement) == 200
    uploader.report(target["id"])

    assert uploader.get_item(target["id"]) == published_item
    assert read_public_file(get_asset(published_item).full_key) == published_content


def test_cleanup_deletes_only_staged_files_without_an_item(uploader, seller_client):
    kept_id = uploader.stage()["id"]
    seller_client.delete(f"/api/v1/media/{uploader.stage()['id']}")

    delete_unused_media()

    assert len(list_staged_files()) == 1
    assert uploader.report(kept_id).status_code == 200
