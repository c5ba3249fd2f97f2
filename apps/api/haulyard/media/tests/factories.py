import factory

from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.models import Media, MediaAsset


class MediaAssetFactory(factory.django.DjangoModelFactory):
    """The row alone, without files. Pass duration_seconds for a video."""

    class Meta:
        model = MediaAsset

    placeholder = "LEHV6nWB2yk8pyo0adR*.7kCMdnj"
    width = 2048
    height = 1536


class MediaFactory(factory.django.DjangoModelFactory):
    """An uploaded photo. Unlike attach_assets, it leaves the listing's cover and counts alone."""

    class Meta:
        model = Media

    listing = factory.SubFactory(ListingFactory)
    type = "photo"
    order = factory.Sequence(lambda index: index)
    upload_state = "uploaded"

    @factory.lazy_attribute
    def asset(self):
        if self.upload_state != "uploaded":
            return None
        return MediaAssetFactory(duration_seconds=12.0 if self.type == "video" else None)
