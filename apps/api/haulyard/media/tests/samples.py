"""Generated image and video files."""

import io
import struct
import tempfile
import zlib
from fractions import Fraction
from pathlib import Path

import av
from PIL import ExifTags, Image

RED, GREEN, BLUE, YELLOW = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 0)
# Top left, top right, bottom left, bottom right.
UPRIGHT_QUADRANTS = [RED, GREEN, BLUE, YELLOW]
LOCATION_TAG = "-32.2569+148.6011/"


def create_quadrant_image(size=(320, 240)):
    image = Image.new("RGB", (2, 2))
    image.putdata(UPRIGHT_QUADRANTS)
    return image.resize(size, Image.Resampling.NEAREST)


def read_quadrants(image):
    """Return the colour at the centre of each quadrant, rounded to undo lossy encoding."""
    image = image.convert("RGB")
    centres = [(x * image.width // 4, y * image.height // 4) for y in (1, 3) for x in (1, 3)]
    return [
        tuple(255 if channel > 127 else 0 for channel in image.getpixel(centre))
        for centre in centres
    ]


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or create_quadrant_image()).save(output, image_format, **options)
    return output.getvalue()


def create_geotagged_jpeg():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "S",
        ExifTags.GPS.GPSLatitude: (32.0, 15.0, 25.0),
        ExifTags.GPS.GPSLongitudeRef: "E",
        ExifTags.GPS.GPSLongitude: (148.0, 36.0, 4.0),
    }
    return encode_image(exif=exif, comment=LOCATION_TAG, xmp=LOCATION_TAG.encode())


def create_png_with_declared_size(width, height):
    """Return a small PNG whose header declares `width` by `height` pixels."""
    content = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def create_video(*, duration_seconds=2, rotation=0, codec="libx264", container_format="mp4"):
    """Return a geotagged video with a silent audio track, at one frame a second."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "video"
        with av.open(path, "w", container_format, options={"movflags": "faststart"}) as container:
            container.metadata["location"] = LOCATION_TAG
            video = container.add_stream(codec, rate=1, width=128, height=96, pix_fmt="yuv420p")
            video.metadata["handler_name"] = LOCATION_TAG
            video.set_display_rotation(rotation)
            audio = container.add_stream("aac", rate=8000, layout="mono")
            for index in range(duration_seconds):
                frame = av.VideoFrame.from_image(create_quadrant_image((128, 96)))
                frame.pts = index
                container.mux(video.encode(frame))
            container.mux(video.encode())
            container.mux(audio.encode(_create_silence(sample_rate=8000)))
            container.mux(audio.encode())
        return path.read_bytes()


def _create_silence(*, sample_rate):
    frame = av.AudioFrame(format="fltp", layout="mono", samples=sample_rate)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = sample_rate
    frame.time_base = Fraction(1, sample_rate)
    frame.pts = 0
    return frame
