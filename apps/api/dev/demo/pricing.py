"""Sets a demo listing's price, and for some listings POA, a price drop or a deposit."""

from datetime import datetime
from decimal import Decimal
from random import Random

from haulyard.listings.choices import ListingKind, ListingStatus
from haulyard.listings.models import Listing
from haulyard.listings.prices import ECOMMERCE_CURRENCIES, GST_RATES

POA_PROBABILITY = 0.08
PRICE_DROP_PROBABILITY = 0.14
DEPOSIT_PROBABILITY = 0.3
MIN_POA_VALUE_AUD = 60_000


def round_price(amount: float) -> Decimal:
    """Round amount as a seller would: 379,512 to 379,500, and 1,694 to 1,690."""
    step = 500 if amount >= 20_000 else 100 if amount >= 3_000 else 10
    return Decimal(round(amount / step) * step)


def set_price(listing: Listing, *, value_aud: float, aud_per_unit: Decimal, random: Random) -> None:
    if value_aud >= MIN_POA_VALUE_AUD and listing.dealer and random.random() < POA_PROBABILITY:
        listing.poa = True
        return
    price = value_aud * random.uniform(0.95, 1.05) / float(aud_per_unit)
    listing.price = round_price(price)
    listing.includes_gst = listing.dealer is not None and listing.currency in GST_RATES

    is_payable = listing.dealer is not None and listing.currency in ECOMMERCE_CURRENCIES
    if is_payable and random.random() < DEPOSIT_PROBABILITY:
        deposit_fraction = 0.2 if listing.kind == ListingKind.PART else 0.05
        listing.ecommerce_enabled = True
        listing.deposit_amount = round_price(price * deposit_fraction)


def add_occasional_price_drop(listing: Listing, *, now: datetime, random: Random) -> None:
    if listing.status != ListingStatus.ACTIVE or not listing.price or not listing.published_at:
        return
    if random.random() < PRICE_DROP_PROBABILITY:
        listing.previous_price = round_price(float(listing.price) * random.uniform(1.04, 1.12))
        listing.price_changed_at = now - (now - listing.published_at) * random.uniform(0.05, 0.4)
        listing.updated_at = listing.price_changed_at
