"""Decoding and validation of untrusted image files."""

import contextlib
import io

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from haulyard.media.failures import FailureCode, InvalidMediaError
from haulyard.media.limits import MAX_IMAGE_BYTES, MAX_PIXEL_COUNT

# Pillow parses no other format, whatever the file's name or declared content type.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def decode_image(content: bytes) -> Image.Image:
    """Return the upright sRGB pixels of `content`, or raise `InvalidMediaError`."""
    if len(content) > MAX_IMAGE_BYTES:
        raise InvalidMediaError(FailureCode.FILE_TOO_LARGE)
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        # `open` reads only the header, so this check precedes the allocation.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise InvalidMediaError(FailureCode.TOO_MANY_PIXELS)
        upright_image = ImageOps.exif_transpose(image)
    except UnidentifiedImageError as error:
        raise InvalidMediaError(FailureCode.UNSUPPORTED_IMAGE) from error
    except Image.DecompressionBombError as error:
        raise InvalidMediaError(FailureCode.TOO_MANY_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidMediaError(FailureCode.DAMAGED_FILE) from error
    return _convert_to_srgb(_remove_transparency(upright_image))


def _remove_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA"))


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded colour profile (Display P3 on iPhones), which renditions omit."""
    if profile := image.info.get("icc_profile"):
        # With an unreadable profile the pixels are still usable as they are.
        with contextlib.suppress(ImageCms.PyCMSError):
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(profile), ImageCms.createProfile("sRGB"), outputMode="RGB"
            )
            if converted_image is not None:
                return converted_image
    return image.convert("RGB")
