from io import BytesIO
from pathlib import Path

from PIL import Image
from resvg import render, usvg

ART_DIRECTORY = Path(__file__).parents[3] / "mobile" / "assets" / "art"
IDENTITY_TRANSFORM = (1, 0, 0, 0, 1, 0)


def rasterize_svg(
    content: str, *, view_box: str, size_px: tuple[int, int], style_sheet: str = ""
) -> Image.Image:
    """Render the view_box region of content, which is one or more SVG elements."""
    width_px, height_px = size_px
    document = (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{width_px}" height="{height_px}" '
        f'viewBox="{view_box}"><style>{style_sheet}</style>{content}</svg>'
    )
    tree = usvg.Tree.from_str(document, usvg.Options.default())
    return Image.open(BytesIO(render(tree, IDENTITY_TRANSFORM)))
