import pytest
from PIL import Image

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.media.tests.samples import encode_image
from haulyard.media.tests.uploader import Uploader, get_asset, open_public_image


@pytest.fixture
def dealer(db):
    return DealerUserFactory().dealer


@pytest.fixture
def logo_uploader(create_client, dealer):
    return Uploader(create_client(dealer.user))


def get_logo_key(dealer):
    dealer.refresh_from_db()
    return dealer.logo_key


def test_new_logo_replaces_the_old_one(logo_uploader, dealer):
    logo_uploader.upload(media_type="logo")

    item = logo_uploader.upload(media_type="logo")

    assert get_logo_key(dealer) == get_asset(item).card_key
    assert dealer.logos.count() == 1


def test_wide_logo_is_padded_to_a_square(logo_uploader, dealer):
    logo_uploader.upload(encode_image(Image.new("RGB", (800, 200))), media_type="logo")

    logo = open_public_image(get_logo_key(dealer))
    assert logo.size == (512, 512)
    assert (logo.getpixel((256, 0)), logo.getpixel((0, 256))) == ((255, 255, 255), (0, 0, 0))


def test_invalid_logo_leaves_the_old_one(logo_uploader, dealer):
    old_item = logo_uploader.upload(media_type="logo")

    logo_uploader.upload(b"not an image", media_type="logo")

    assert get_logo_key(dealer) == get_asset(old_item).card_key


def test_slow_upload_cannot_replace_a_newer_logo(logo_uploader, dealer):
    slow_id = logo_uploader.stage(media_type="logo")["id"]
    newer_item = logo_uploader.upload(media_type="logo")

    assert logo_uploader.report(slow_id).status_code == 404
    assert get_logo_key(dealer) == get_asset(newer_item).card_key


@pytest.mark.parametrize("path", ["/api/v1/me/dealer/logo", "/api/v1/media/{id}"])
def test_logo_can_be_removed(logo_uploader, dealer, path):
    item = logo_uploader.upload(media_type="logo")

    assert logo_uploader.client.delete(path.format(id=item["id"])).status_code == 204
    assert get_logo_key(dealer) == ""


def test_user_without_a_dealer_profile_cannot_upload_a_logo(create_client):
    response = Uploader(create_client(UserFactory())).request_url(media_type="logo")

    assert response.status_code == 403
