from decimal import Decimal

from haulyard.core.text import build_lookup_key
from haulyard.listings.models import Listing
from haulyard.listings.prices import round_to_cents


def set_derived_fields(listing: Listing, exchange_rates: dict[str, Decimal]) -> None:
    """Set the columns that search filters and sorts on."""
    listing.make_key = build_lookup_key(listing.make)
    listing.model_key = build_lookup_key(listing.model)
    listing.part_number_key = build_lookup_key(listing.part_number)
    listing.fits_make_keys = [build_lookup_key(make) for make in listing.fits_makes]
    listing.price_aud = (
        None
        if listing.price is None
        else round_to_cents(listing.price * exchange_rates[listing.currency])
    )
