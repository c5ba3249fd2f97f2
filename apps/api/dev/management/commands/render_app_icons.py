from dataclasses import dataclass
from typing import Any

from django.core.management.base import BaseCommand
from PIL import Image

from dev.demo.svg import ART_DIRECTORY, rasterize_svg

ACCENT_COLOR = "#FF6B00"
TRANSPARENT = "#00000000"
GLYPH_ONLY = "rect { display: none }"
WHITE_GLYPH_ONLY = GLYPH_ONLY + " path { fill: #fff }"


@dataclass(frozen=True)
class Icon:
    file_name: str
    size_px: int
    logo_scale: float = 1
    style_sheet: str = ""
    background: str = TRANSPARENT


ICONS = [
    Icon("icon.png", 1024, style_sheet=GLYPH_ONLY, background=ACCENT_COLOR),
    # Android masks an adaptive icon to the central 66 of its 108 dp.
    Icon("adaptive-icon.png", 1024, logo_scale=66 / 108, style_sheet=GLYPH_ONLY),
    Icon("splash-icon.png", 1024, logo_scale=0.7),
    # Android reads only the alpha channel of a notification icon.
    Icon("notification-icon.png", 96, logo_scale=1.4, style_sheet=WHITE_GLYPH_ONLY),
    Icon("favicon.png", 48),
]


def render_icon(icon: Icon) -> Image.Image:
    logo_size_px = round(icon.size_px * icon.logo_scale)
    logo = rasterize_svg(
        (ART_DIRECTORY / "logo-mark.svg").read_text(),
        view_box="0 0 30 30",
        size_px=(logo_size_px, logo_size_px),
        style_sheet=icon.style_sheet,
    )
    offset_px = (icon.size_px - logo_size_px) // 2
    canvas = Image.new("RGBA", (icon.size_px, icon.size_px), icon.background)
    canvas.alpha_composite(logo, (offset_px, offset_px))
    # The App Store rejects an icon that has an alpha channel.
    return canvas if icon.background == TRANSPARENT else canvas.convert("RGB")


class Command(BaseCommand):
    help = "Render the app's icon and splash PNG files from logo-mark.svg."

    def handle(self, *args: Any, **options: Any) -> None:
        for icon in ICONS:
            render_icon(icon).save(ART_DIRECTORY.parent / icon.file_name, optimize=True)
