"""Composes a listing image from a drawing, a paint colour and a backdrop."""

from dataclasses import dataclass
from pathlib import Path
from zlib import crc32

from PIL import Image, ImageOps

from dev.demo.svg import ART_DIRECTORY, rasterize_svg

BACKDROP_DIRECTORY = Path(__file__).parent / "backdrops"
# Within the gallery rendition's size, which saves a resampling pass per image.
IMAGE_SIZE_PX = (1260, 840)
FRONT_CROP_BOX_PX = (390, 185, 1260, 765)
PART_CROP_BOX_PX = (150, 150, 1110, 790)

OUTDOOR_BACKDROPS = ("sunset", "highway", "paddock", "dusk", "yard", "outback", "ranges")
INDOOR_BACKDROPS = ("workshop", "studio")
PAINT_COLORS = {
    "Red": "#C81E2B",
    "White": "#EEF1F6",
    "Blue": "#2563EB",
    "Green": "#15803D",
    "Orange": "#F97316",
    "Silver": "#A9B3C1",
    "Yellow": "#FBBF24",
    "Maroon": "#861B35",
    "Teal": "#0E8F94",
}


@dataclass(frozen=True)
class Scene:
    drawing: str
    color: str
    backdrop: str


def choose_scene(drawing: str, index: int, *, is_part: bool) -> Scene:
    """Return the drawing's scene number index. Consecutive scenes differ in colour and backdrop."""
    offset = crc32(drawing.encode()) + index
    colors = list(PAINT_COLORS)
    backdrops = INDOOR_BACKDROPS if is_part else OUTDOOR_BACKDROPS
    return Scene(drawing, colors[offset % len(colors)], backdrops[offset % len(backdrops)])


def render_scene(scene: Scene) -> Image.Image:
    backdrop = (BACKDROP_DIRECTORY / f"{scene.backdrop}.svg").read_text()
    drawing = (ART_DIRECTORY / f"{scene.drawing}.svg").read_text()
    image = rasterize_svg(
        f'{backdrop}<g transform="translate(26 61) scale(1.15)">{drawing}</g>',
        view_box="0 0 420 280",
        size_px=IMAGE_SIZE_PX,
        # Each drawing marks its painted panels with class="paint".
        style_sheet=f".paint {{ fill: {PAINT_COLORS[scene.color]} }}",
    )
    return image.convert("RGB")


def crop_views(image: Image.Image, *, is_part: bool) -> list[Image.Image]:
    """Return views of a rendered scene. The first two show the whole subject, one per side."""
    if is_part:
        close_view = image.crop(PART_CROP_BOX_PX)
        return [close_view, ImageOps.mirror(close_view), image]
    return [image, ImageOps.mirror(image), image.crop(FRONT_CROP_BOX_PX)]
