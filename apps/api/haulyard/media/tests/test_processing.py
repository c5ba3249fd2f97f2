import io
import random
from datetime import timedelta

import av
import blurhash
import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import storages
from django.utils import timezone
from PIL import ExifTags, Image, ImageCms

from haulyard.media.limits import MAX_IMAGE_BYTES
from haulyard.media.models import Media
from haulyard.media.processing import MAX_PROCESSING_ATTEMPTS
from haulyard.media.tasks import retry_stalled_uploads
from haulyard.media.tests import samples
from haulyard.media.tests.samples import (
    create_quadrant_image,
    create_video,
    encode_image,
    read_quadrants,
)
from haulyard.media.tests.uploader import get_asset, open_public_image, read_public_file

# How a camera stores upright pixels under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}

INVALID_FILES = {
    "text named .jpg": ("photo", lambda: b"Kenworth T909, one owner", "unsupported_image"),
    "GIF": ("photo", lambda: encode_image(image_format="GIF"), "unsupported_image"),
    "truncated JPEG": ("photo", lambda: encode_image()[:-400], "damaged_file"),
    "64 megapixels": (
        "photo",
        lambda: samples.create_png_with_declared_size(8000, 8000),
        "too_many_pixels",
    ),
    "3,600 megapixels": (
        "photo",
        lambda: samples.create_png_with_declared_size(60_000, 60_000),
        "too_many_pixels",
    ),
    "61 s video": ("video", lambda: create_video(duration_seconds=61), "video_too_long"),
    "truncated video": ("video", lambda: create_video(duration_seconds=20)[:-200], "damaged_file"),
    "JPEG named .mp4": ("video", encode_image, "unsupported_video"),
    "MPEG-4 Part 2 video": ("video", lambda: create_video(codec="mpeg4"), "unsupported_video"),
}


@pytest.mark.parametrize(
    ("media_type", "create_content", "expected_code"), INVALID_FILES.values(), ids=INVALID_FILES
)
def test_invalid_file_fails_while_other_items_stay(
    uploader, draft, media_type, create_content, expected_code
):
    valid_item = uploader.upload()

    item = uploader.upload(create_content(), media_type=media_type)

    assert (item["upload_state"], item["failure_code"]) == ("failed", expected_code)
    assert uploader.get_item(valid_item["id"]) == valid_item
    draft.refresh_from_db()
    assert (draft.photo_count, draft.video_count) == (1, 0)


def test_failure_is_explained_to_the_seller(uploader):
    item = uploader.upload(create_video(duration_seconds=61), media_type="video")

    assert item["failure_message"] == "This video is longer than 60 seconds."


def test_stored_size_is_checked_instead_of_declared_size(uploader):
    media = Media.objects.get(id=uploader.request_url(size_bytes=1000).json()["id"])
    oversized_content = encode_image().ljust(MAX_IMAGE_BYTES + 1, b"\0")
    storages["staging"].save(media.staging_key, ContentFile(oversized_content))

    uploader.report(media.id)

    assert uploader.get_item(media.id)["failure_code"] == "file_too_large"


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_exif_orientation_comes_out_upright(uploader, orientation, transposition):
    image = create_quadrant_image()
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = image if transposition is None else image.transpose(transposition)

    asset = get_asset(uploader.upload(encode_image(stored_image, exif=exif)))

    for key in asset.storage_keys:
        rendition = open_public_image(key)
        assert (rendition.size, read_quadrants(rendition)) == (
            image.size,
            samples.UPRIGHT_QUADRANTS,
        )


def test_renditions_are_scaled_on_the_long_edge(uploader):
    item = uploader.upload(encode_image(create_quadrant_image((1800, 2400))))

    sizes = [open_public_image(key).size for key in get_asset(item).storage_keys]
    assert sizes == [(600, 800), (960, 1280), (1536, 2048)]
    assert (item["width"], item["height"]) == (1536, 2048)


def test_card_of_random_noise_is_within_60_kb(uploader):
    noise = Image.frombytes("RGB", (800, 800), random.Random(1).randbytes(800 * 800 * 3))

    asset = get_asset(uploader.upload(encode_image(noise, "PNG")))

    assert len(read_public_file(asset.card_key)) <= 60_000


def test_placeholder_has_the_colour_of_the_photo(uploader):
    item = uploader.upload(encode_image(Image.new("RGB", (64, 48), (200, 100, 20))))

    centre_pixel = blurhash.decode(item["placeholder"], 4, 4)[2][2]
    assert centre_pixel == pytest.approx([200, 100, 20], abs=15)


def test_transparency_becomes_white(uploader):
    asset = get_asset(uploader.upload(encode_image(Image.new("RGBA", (16, 16)), "PNG")))

    assert open_public_image(asset.full_key).getpixel((8, 8)) == (255, 255, 255)


@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"unreadable"],
    ids=["valid", "unreadable"],
)
def test_photo_with_colour_profile_keeps_its_colours(uploader, profile):
    asset = get_asset(uploader.upload(encode_image(icc_profile=profile)))

    assert read_quadrants(open_public_image(asset.full_key)) == samples.UPRIGHT_QUADRANTS


def test_video_of_60_seconds_is_accepted(uploader):
    item = uploader.upload(create_video(duration_seconds=60), media_type="video")

    assert (item["upload_state"], item["duration_seconds"]) == ("uploaded", 60)


def test_video_is_served_without_location(uploader):
    content = create_video()
    assert "location" in av.open(io.BytesIO(content)).metadata

    published_content = read_public_file(
        get_asset(uploader.upload(content, media_type="video")).video_key
    )

    assert "location" not in av.open(io.BytesIO(published_content)).metadata
    assert samples.LOCATION_TAG.encode() not in published_content


def test_iphone_video_keeps_its_tracks_in_a_streamable_mp4(uploader):
    content = create_video(codec="libx265", container_format="mov")

    item = uploader.upload(content, media_type="video", content_type="video/quicktime")

    published_content = read_public_file(get_asset(item).video_key)
    streams = av.open(io.BytesIO(published_content)).streams
    assert [stream.cctx.codec_tag for stream in streams] == ["hvc1", "mp4a"]
    assert published_content.index(b"moov") < published_content.index(b"mdat")


def test_poster_of_a_portrait_video_is_upright(uploader):
    item = uploader.upload(create_video(rotation=-90), media_type="video")

    poster = open_public_image(get_asset(item).gallery_key)
    assert poster.size == (96, 128)
    assert read_quadrants(poster) == [samples.BLUE, samples.RED, samples.YELLOW, samples.GREEN]


def submit_without_task(uploader, **fields):
    """Leave an item as a broker outage does: reported, with no task queued."""
    media_id = uploader.stage()["id"]
    Media.objects.filter(id=media_id).update(submitted_at=timezone.now(), **fields)
    return media_id


@pytest.mark.parametrize(("elapsed_minutes", "expected_state"), [(1, "pending"), (3, "uploaded")])
def test_periodic_task_processes_only_stalled_items(uploader, elapsed_minutes, expected_state):
    media_id = submit_without_task(uploader)

    with time_machine.travel(timezone.now() + timedelta(minutes=elapsed_minutes)):
        retry_stalled_uploads()

    assert uploader.get_item(media_id)["upload_state"] == expected_state


def test_item_fails_after_the_last_attempt(uploader):
    media_id = submit_without_task(uploader, processing_attempt_count=MAX_PROCESSING_ATTEMPTS)

    with time_machine.travel(timezone.now() + timedelta(minutes=3)):
        retry_stalled_uploads()

    assert uploader.get_item(media_id)["failure_code"] == "processing_error"
