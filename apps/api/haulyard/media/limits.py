"""Upload limits. The app repeats the ones that it must check offline."""

BYTES_PER_MEGABYTE = 1024 * 1024

MAX_PHOTO_COUNT = 40
MAX_VIDEO_COUNT = 3

# The app sends a 2048 px JPEG of about 1 MB; the allowance is for imported camera originals.
MAX_IMAGE_BYTES = 20 * BYTES_PER_MEGABYTE
# Decoding takes 3 to 4 bytes a pixel, so this bounds one image at about 200 MB of memory.
MAX_PIXEL_COUNT = 52_000_000

MAX_VIDEO_BYTES = 200 * BYTES_PER_MEGABYTE
MAX_VIDEO_DURATION_SECONDS = 60
# A camera that stops recording at 60 seconds writes a few frames more.
VIDEO_DURATION_TOLERANCE_SECONDS = 0.5
