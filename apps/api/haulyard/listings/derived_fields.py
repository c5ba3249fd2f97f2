from decimal import Decimal

from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import get_subcategory
from haulyard.core.text import build_lookup_key
from haulyard.listings.models import Listing
from haulyard.listings.prices import round_to_cents
from haulyard.listings.search_text import build_search_vector


def set_derived_fields(listing: Listing, exchange_rates: dict[str, Decimal]) -> None:
    """Set the columns that search filters and sorts on."""
    listing.make_key = build_lookup_key(listing.make)
    listing.model_key = build_lookup_key(listing.model)
    listing.part_number_key = build_lookup_key(listing.part_number)
    # Folding can lengthen text, and an index row with this column is limited to 2,700 bytes.
    listing.fits_make_keys = [build_lookup_key(make)[: len(make)] for make in listing.fits_makes]
    listing.price_aud = (
        None
        if listing.price is None
        else round_to_cents(listing.price * exchange_rates[listing.currency])
    )
    listing.search_vector = build_search_vector(
        list_searchable_texts(listing), lookup_keys=[listing.make_key, listing.model_key]
    )


def list_searchable_texts(listing: Listing) -> list[str]:
    subcategory = get_subcategory(listing.subcategory)
    # A part's label names several kinds of part ("Wheels & Tyres"), so it would match wrongly.
    has_body_label = subcategory and subcategory.category != Category.PARTS
    return [
        listing.title,
        subcategory.label if subcategory and has_body_label else "",
        listing.part_number,
        listing.stock_number,
        listing.locality,
        "POA" if listing.poa else "",
        *listing.fits_makes,
        *list_spec_texts(listing.specs),
        listing.description,
    ]


def list_spec_texts(specs: dict[str, str]) -> list[str]:
    """Leave out "Tail lift: No", which must not match a search for a tail lift."""
    # Sorted, because jsonb does not keep the order of its keys.
    return [f"{value} {name}" for name, value in sorted(specs.items()) if value.lower() != "no"]
