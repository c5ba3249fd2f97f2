from pathlib import Path

from django.db import transaction
from django.utils import timezone

from dev.demo.activity import create_activity
from dev.demo.galleries import create_galleries
from dev.demo.sellers import create_sellers
from dev.demo.stock import StockGenerator
from haulyard.listings.derived_fields import set_derived_fields
from haulyard.listings.models import Listing
from haulyard.listings.selectors import get_exchange_rates
from haulyard.media.models import Media, MediaType, UploadState
from haulyard.media.summaries import get_summary_fields


@transaction.atomic
def load_demo_data(photo_directory: Path | None = None) -> int:
    """Create the demo sellers and their stock, and return the listing count.

    Rows are inserted in bulk rather than through the listing services, which would date every
    listing now and send an alert for each.
    """
    exchange_rates = get_exchange_rates()
    items = StockGenerator(
        sellers=create_sellers(), exchange_rates=exchange_rates, now=timezone.now()
    ).generate_items()
    galleries = create_galleries(items, photo_directory)

    listings = [item.listing for item in items]
    for listing in listings:
        gallery = galleries[listing.id]
        if gallery.color:
            listing.specs["Colour"] = gallery.color
        for name, value in get_summary_fields(gallery.assets).items():
            setattr(listing, name, value)
        set_derived_fields(listing, exchange_rates)
    Listing.objects.bulk_create(listings)
    Media.objects.bulk_create(
        Media(
            listing=listing,
            asset=asset,
            type=MediaType.VIDEO if asset.is_video else MediaType.PHOTO,
            order=order,
            upload_state=UploadState.UPLOADED,
        )
        for listing in listings
        for order, asset in enumerate(galleries[listing.id].assets)
    )
    create_activity(listings)
    return len(listings)
