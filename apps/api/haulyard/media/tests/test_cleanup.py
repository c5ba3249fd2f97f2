from datetime import timedelta

import pytest
import time_machine
from django.core.files.storage import default_storage, storages
from django.utils import timezone

from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.models import Media, MediaAsset
from haulyard.media.renditions import store_photo
from haulyard.media.services import copy_listing_media
from haulyard.media.tasks import delete_unused_media
from haulyard.media.tests.samples import create_quadrant_image, create_video
from haulyard.media.tests.uploader import get_asset


def run_cleanup(*, elapsed_hours):
    with time_machine.travel(timezone.now() + timedelta(hours=elapsed_hours)):
        delete_unused_media()


def get_existing_keys(asset):
    return [key for key in asset.storage_keys if default_storage.exists(key)]


@pytest.mark.parametrize(("elapsed_hours", "expected_to_exist"), [(23, True), (25, False)])
def test_abandoned_upload_is_deleted_after_a_day(uploader, elapsed_hours, expected_to_exist):
    media = Media.objects.get(id=uploader.stage()["id"])

    run_cleanup(elapsed_hours=elapsed_hours)

    assert Media.objects.exists() is expected_to_exist
    assert storages["staging"].exists(media.staging_key) is expected_to_exist


def test_files_of_a_deleted_item_are_deleted(uploader, seller_client):
    item = uploader.upload(create_video(), media_type="video")
    asset = get_asset(item)
    seller_client.delete(f"/api/v1/media/{item['id']}")

    run_cleanup(elapsed_hours=2)

    assert get_existing_keys(asset) == []
    assert not MediaAsset.objects.exists()


def test_files_of_a_deleted_draft_are_deleted(uploader):
    asset = get_asset(uploader.upload())
    Listing.objects.update(status="removed")

    run_cleanup(elapsed_hours=2)

    assert get_existing_keys(asset) == []


def test_files_of_a_listing_removed_after_publication_are_kept(uploader):
    asset = get_asset(uploader.upload())
    Listing.objects.update(status="removed", published_at=timezone.now())

    run_cleanup(elapsed_hours=48)

    assert get_existing_keys(asset) == asset.storage_keys


def test_files_that_a_duplicate_shares_are_kept(uploader, draft):
    asset = get_asset(uploader.upload())
    copy_listing_media(source=draft, target=ListingFactory(status="draft"))
    draft.delete()

    run_cleanup(elapsed_hours=2)

    assert get_existing_keys(asset) == asset.storage_keys


def test_asset_that_is_about_to_be_attached_is_kept(db):
    asset = store_photo(create_quadrant_image())

    run_cleanup(elapsed_hours=0)

    assert get_existing_keys(asset) == asset.storage_keys
