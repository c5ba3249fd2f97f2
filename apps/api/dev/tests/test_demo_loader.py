import av
import pytest
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command
from PIL import Image

from dev.demo.galleries import create_galleries, store_pan_video
from dev.demo.loader import load_demo_data
from dev.demo.scenes import Scene, render_scene
from dev.demo.stock import StockItem
from dev.demo.videos import DURATION_SECONDS, FRAME_RATE
from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory


@pytest.mark.django_db(transaction=True)
def test_load_creates_illustrated_stock_with_three_isuzu_tippers():
    listing_count = load_demo_data()

    isuzu_tippers = Listing.objects.filter(status="active", make_key="isuzu", subcategory="tipper")
    assert listing_count == Listing.objects.count() == 400
    assert isuzu_tippers.count() == 3
    assert not Listing.objects.filter(photo_count__lt=3).exists()
    assert Listing.objects.filter(status="active", video_count=1).exists()


@pytest.mark.django_db
def test_video_is_playable_h264():
    asset = store_pan_video(render_scene(Scene("tipper", "Red", "sunset")))

    with default_storage.open(asset.video_key) as file, av.open(file, "r") as container:
        assert container.streams.video[0].cctx.codec.name == "h264"
        assert len(list(container.decode(video=0))) == FRAME_RATE * DURATION_SECONDS


def test_scene_is_painted_in_its_color():
    red_image, blue_image = (render_scene(Scene("van", color, "yard")) for color in ("Red", "Blue"))

    side_panel_position = (610, 540)
    red, _, blue = red_image.getpixel(side_panel_position)
    assert red > blue
    red, _, blue = blue_image.getpixel(side_panel_position)
    assert blue > red


@pytest.mark.django_db(transaction=True)
def test_photo_file_replaces_only_the_drawing_of_its_body_type(tmp_path):
    Image.new("RGB", (900, 500)).save(tmp_path / "tipper-01.jpg")
    tipper, trailer = StockItem(Listing(), "tipper"), StockItem(Listing(), "tipper-trailer")

    galleries = create_galleries([tipper, trailer], tmp_path)

    assert [asset.width for asset in galleries[tipper.listing.id].assets] == [900]
    assert len(galleries[trailer.listing.id].assets) == 3


@pytest.mark.django_db
def test_command_refuses_a_database_with_listings():
    ListingFactory()

    with pytest.raises(CommandError, match="already has listings"):
        call_command("load_demo_data")
