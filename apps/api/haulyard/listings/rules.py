"""Rules across a listing's fields. Each function returns messages by field name."""

from haulyard.listings.choices import ListingKind
from haulyard.listings.models import Listing
from haulyard.listings.prices import (
    ECOMMERCE_CURRENCIES,
    GST_RATES,
    MAX_DEPOSIT_FRACTION,
    MIN_DEPOSIT_FRACTION,
)


def find_contradictions(listing: Listing) -> dict[str, str]:
    """Return what no listing may hold, not even a draft."""
    errors = {}
    if listing.gvm_kg and listing.gcm_kg and listing.gcm_kg < listing.gvm_kg:
        errors["gcm_kg"] = "GCM can't be less than GVM"
    if listing.includes_gst and listing.currency not in GST_RATES:
        errors["includes_gst"] = "GST applies to AUD and NZD prices only"
    if listing.ecommerce_enabled:
        errors |= find_ecommerce_contradictions(listing)
    return errors


def find_ecommerce_contradictions(listing: Listing) -> dict[str, str]:
    if listing.currency not in ECOMMERCE_CURRENCIES:
        return {"ecommerce_enabled": "Online payment needs a price in AUD or NZD"}
    if listing.poa:
        return {"ecommerce_enabled": "A POA listing can't take online payment"}
    price, deposit = listing.price, listing.deposit_amount
    if price is None or deposit is None:
        return {}
    if not price * MIN_DEPOSIT_FRACTION <= deposit <= price * MAX_DEPOSIT_FRACTION:
        return {"deposit_amount": "The deposit must be between 1% and 50% of the price"}
    return {}


def find_missing_fields(listing: Listing) -> dict[str, str]:
    """Return what an active listing needs and this one lacks."""
    errors = {}
    if listing.photo_count == 0:
        errors["media"] = "Add at least one photo"
    if not listing.make:
        errors["make"] = "Add the make"
    if not listing.model:
        errors["model"] = "Name the part" if listing.kind == ListingKind.PART else "Add the model"
    if listing.price is None and not listing.poa:
        errors["price"] = "Add a price, or choose POA"
    if listing.lat is None:
        errors["locality"] = "Add a location"
    return errors
