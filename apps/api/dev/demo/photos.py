"""Finds a developer's own photographs, named after their body type: prime-mover-01.jpg."""

from pathlib import Path

from haulyard.media.images import decode_image
from haulyard.media.models import MediaAsset
from haulyard.media.renditions import store_photo

# A file name starts with the drawing's name, or with the more general name given here.
GENERAL_NAMES = {
    "axle": "driveline",
    "cab-over-prime-mover": "prime-mover",
    "drop-deck-trailer": "low-loader",
    "tray-ute": "ute",
    "turbocharger": "engine-part",
    "wheels": "tyre",
}


def find_photo_paths(photo_directory: Path, drawing: str) -> list[Path]:
    for name in (drawing, GENERAL_NAMES.get(drawing, drawing)):
        if paths := sorted(photo_directory.glob(f"{name}-[0-9]*.jpg")):
            return paths
    return []


def store_photo_file(path: Path) -> MediaAsset:
    return store_photo(decode_image(path.read_bytes()))
