"""Writes the public files of a photo or video. Only pixels are copied, never metadata.

Call these outside a transaction: a rollback would leave files that no asset row accounts for.
"""

import io
import tempfile
from pathlib import Path

import blurhash
from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image, ImageOps

from haulyard.media.models import MediaAsset
from haulyard.media.videos import remux_video

FULL_LONG_EDGE = 2048
FULL_QUALITY = 84
GALLERY_LONG_EDGE = 1280
GALLERY_QUALITY = 78
LOGO_EDGE = 512

MAX_CARD_BYTES = 60_000
# (long edge, WebP quality), tried in order until the card fits. Random noise fits the last.
CARD_ENCODINGS = ((800, 72), (800, 50), (640, 50), (480, 45), (320, 40))

PLACEHOLDER_SAMPLE_SIZE = (16, 12)


def store_photo(image: Image.Image) -> MediaAsset:
    """Write the card, gallery and full-size renditions of `image`, which must be upright."""
    return _store_images(image, duration_seconds=None)


def store_logo(image: Image.Image) -> MediaAsset:
    """Write `image` centred on a white square, so that an avatar does not crop a wide logo."""
    edge = min(max(image.size), LOGO_EDGE)
    return store_photo(ImageOps.pad(image, (edge, edge), color="white"))


def store_video(source_path: Path) -> MediaAsset:
    """Write a streamable copy of the video and its poster, or raise `InvalidMediaError`."""
    with tempfile.TemporaryDirectory() as directory:
        output_path = Path(directory) / "video.mp4"
        video = remux_video(source_path=source_path, output_path=output_path)
        asset = _store_images(video.poster, duration_seconds=round(video.duration_seconds, 2))
        with output_path.open("rb") as output_file:
            default_storage.save(asset.video_key, File(output_file))
    return asset


def _store_images(image: Image.Image, *, duration_seconds: float | None) -> MediaAsset:
    full_image = _downscale(image.convert("RGB"), FULL_LONG_EDGE)
    gallery_image = _downscale(full_image, GALLERY_LONG_EDGE)
    # The row precedes the files, so the cleanup task finds them if this process dies.
    asset = MediaAsset.objects.create(
        placeholder=_calculate_placeholder(gallery_image),
        width=full_image.width,
        height=full_image.height,
        duration_seconds=duration_seconds,
    )
    content_by_key = {
        asset.full_key: _encode_jpeg(full_image, FULL_QUALITY),
        asset.gallery_key: _encode_jpeg(gallery_image, GALLERY_QUALITY),
        asset.card_key: _encode_card(gallery_image),
    }
    for key, content in content_by_key.items():
        default_storage.save(key, ContentFile(content))
    return asset


def _downscale(image: Image.Image, long_edge: int) -> Image.Image:
    """Return a copy within `long_edge`, without `info`, from which Pillow saves comments."""
    scaled_image = image.copy()
    scaled_image.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
    scaled_image.info.clear()
    return scaled_image


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=quality, progressive=True)
    return output.getvalue()


def _encode_card(image: Image.Image) -> bytes:
    for long_edge, quality in CARD_ENCODINGS:
        output = io.BytesIO()
        _downscale(image, long_edge).save(output, "WEBP", quality=quality, method=2)
        if output.tell() <= MAX_CARD_BYTES:
            break
    return output.getvalue()


def _calculate_placeholder(image: Image.Image) -> str:
    sample = image.resize(PLACEHOLDER_SAMPLE_SIZE, Image.Resampling.BOX)
    rows = [[sample.getpixel((x, y)) for x in range(sample.width)] for y in range(sample.height)]
    return str(blurhash.encode(rows, components_x=4, components_y=3))
