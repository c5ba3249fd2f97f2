"""Stores each distinct demo image once, and shares it between listings of one body type."""

import tempfile
from collections import defaultdict
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from math import ceil
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from django.db import connection
from PIL import Image

from dev.demo.photos import find_photo_paths, store_photo_file
from dev.demo.scenes import Scene, choose_scene, crop_views, render_scene
from dev.demo.stock import StockItem
from dev.demo.videos import write_pan_video
from haulyard.catalog.choices import Category
from haulyard.media.models import MediaAsset
from haulyard.media.renditions import store_photo, store_video

# The scene count sets the load time: a scene costs about 0.4 s of CPU.
LISTINGS_PER_SCENE = 8
THREAD_COUNT = 4
MAX_PHOTO_FILES_PER_LISTING = 4
# The first scene of each of these drawings has a video.
VIDEO_DRAWINGS = ("prime-mover", "cab-over-prime-mover", "tipper", "curtainsider-trailer", "ute")

Input = TypeVar("Input")
Output = TypeVar("Output")


@dataclass(frozen=True)
class Gallery:
    # Photos in display order, then any video.
    assets: list[MediaAsset]
    # The paint colour that the images show; None for a photograph or a part.
    color: str | None = None


def create_galleries(items: list[StockItem], photo_directory: Path | None) -> dict[UUID, Gallery]:
    """Return a gallery for each item's listing id."""
    listing_ids_by_drawing: dict[str, list[UUID]] = defaultdict(list)
    for item in items:
        listing_ids_by_drawing[item.drawing].append(item.listing.id)
    part_drawings = {item.drawing for item in items if item.listing.category == Category.PARTS}

    def create_drawing_galleries(drawing: str) -> list[Gallery]:
        if photo_directory and (paths := find_photo_paths(photo_directory, drawing)):
            return create_photo_galleries(paths)
        scene_count = ceil(len(listing_ids_by_drawing[drawing]) / LISTINGS_PER_SCENE)
        return create_scene_galleries(drawing, scene_count, is_part=drawing in part_drawings)

    # Largest first, so that no thread starts a long job last.
    drawings = sorted(listing_ids_by_drawing, key=lambda name: -len(listing_ids_by_drawing[name]))
    galleries_per_drawing = map_in_threads(create_drawing_galleries, drawings)
    # Items are in date order, so cycling gives neighbouring search results different covers.
    return {
        listing_id: galleries[index % len(galleries)]
        for drawing, galleries in zip(drawings, galleries_per_drawing, strict=True)
        for index, listing_id in enumerate(listing_ids_by_drawing[drawing])
    }


def create_scene_galleries(drawing: str, scene_count: int, *, is_part: bool) -> list[Gallery]:
    """Return two galleries per scene, whose covers show opposite sides."""
    galleries, mirrored_galleries = [], []
    for index in range(scene_count):
        scene = choose_scene(drawing, index, is_part=is_part)
        has_video = index == 0 and drawing in VIDEO_DRAWINGS
        side, other_side, *other_assets = store_scene(scene, is_part=is_part, has_video=has_video)
        color = None if is_part else scene.color
        galleries.append(Gallery([side, other_side, *other_assets], color))
        mirrored_galleries.append(Gallery([other_side, side, *other_assets], color))
    return galleries + mirrored_galleries


def store_scene(scene: Scene, *, is_part: bool, has_video: bool) -> list[MediaAsset]:
    image = render_scene(scene)
    assets = [store_photo(view) for view in crop_views(image, is_part=is_part)]
    return [*assets, store_pan_video(image)] if has_video else assets


def store_pan_video(image: Image.Image) -> MediaAsset:
    with tempfile.TemporaryDirectory() as directory:
        video_path = Path(directory) / "pan.mp4"
        write_pan_video(image, video_path)
        return store_video(video_path)


def create_photo_galleries(paths: list[Path]) -> list[Gallery]:
    """Return one gallery per file, with that file as its cover."""
    assets = [store_photo_file(path) for path in paths]
    return [
        Gallery((assets[index:] + assets[:index])[:MAX_PHOTO_FILES_PER_LISTING])
        for index in range(len(assets))
    ]


def map_in_threads(function: Callable[[Input], Output], inputs: Sequence[Input]) -> list[Output]:
    def call_and_release_connection(value: Input) -> Output:
        try:
            return function(value)
        finally:
            connection.close()

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(call_and_release_connection, inputs))
