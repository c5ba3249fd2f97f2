from pathlib import Path

import av
from PIL import Image

FRAME_SIZE_PX = (720, 480)
FRAME_RATE = 24
DURATION_SECONDS = 3
# The frame shows this fraction of the image's width.
VISIBLE_FRACTION = 0.75


def write_pan_video(image: Image.Image, output_path: Path) -> None:
    """Write an H.264 MP4 that pans along the lower part of image, from right to left."""
    width_px, height_px = FRAME_SIZE_PX
    scaled = image.resize((round(width_px / VISIBLE_FRACTION), round(height_px / VISIBLE_FRACTION)))
    top_px = round((scaled.height - height_px) * 0.7)
    frame_count = FRAME_RATE * DURATION_SECONDS
    with av.open(output_path, "w") as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options={"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = FRAME_SIZE_PX
        stream.cctx.pix_fmt = "yuv420p"
        for frame_index in range(frame_count):
            left_px = round((scaled.width - width_px) * (1 - frame_index / frame_count))
            frame = scaled.crop((left_px, top_px, left_px + width_px, top_px + height_px))
            container.mux(stream.encode(av.VideoFrame.from_image(frame)))
        container.mux(stream.encode())
