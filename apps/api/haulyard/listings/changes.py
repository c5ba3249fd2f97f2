"""Applies a seller's values to a listing in memory, so that one listing or thousands can be
checked first and saved together."""

from copy import copy
from dataclasses import dataclass
from typing import Any

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.catalog.selectors import get_subcategory, resolve_make, resolve_model
from haulyard.core.choices import Country
from haulyard.core.errors import ConflictError
from haulyard.listings.choices import ListingStatus
from haulyard.listings.derived_fields import set_derived_fields
from haulyard.listings.location_changes import LocationResolver
from haulyard.listings.models import OPEN_STATUSES, Listing
from haulyard.listings.prices import GST_RATES, MAX_PRICE, add_gst
from haulyard.listings.rules import find_contradictions, find_missing_fields
from haulyard.listings.selectors import get_exchange_rates

CURRENCIES_BY_COUNTRY: dict[str, str] = {Country.NZ: Currency.NZD, Country.OTHER: Currency.USD}
STORED_FIELDS = [field.attname for field in Listing._meta.fields if not field.generated]


@dataclass(frozen=True)
class ListingChange:
    listing: Listing
    is_new: bool
    changed_fields: frozenset[str]

    @property
    def is_price_changed(self) -> bool:
        return not self.changed_fields.isdisjoint({"price", "currency"})


class ListingChangeBuilder:
    """Takes values from ListingInputSerializer. It raises on a broken rule and saves nothing."""

    def __init__(self, seller: User) -> None:
        self.seller = seller
        self.exchange_rates = get_exchange_rates()
        self.location_resolver = LocationResolver(seller.dealer)

    def build_creation(self, values: dict[str, Any]) -> ListingChange:
        dealer = self.seller.dealer
        country = dealer.country if dealer else values.get("country", "")
        listing = Listing(
            seller=self.seller,
            dealer=dealer,
            currency=CURRENCIES_BY_COUNTRY.get(country, Currency.AUD),
        )
        self.apply_values(listing, values)
        return ListingChange(listing, is_new=True, changed_fields=frozenset(STORED_FIELDS))

    def build_update(self, original: Listing, values: dict[str, Any]) -> ListingChange:
        """Return the change to a copy of original, which stays as it is."""
        ensure_listing_is_open(original)
        listing = copy(original)
        self.apply_values(listing, values)
        if listing.status == ListingStatus.ACTIVE:
            record_price_change(listing, original)
        changed_fields = frozenset(
            name for name in STORED_FIELDS if getattr(listing, name) != getattr(original, name)
        )
        return ListingChange(listing, is_new=False, changed_fields=changed_fields)

    def apply_values(self, listing: Listing, values: dict[str, Any]) -> None:
        resolved_values = {
            **values,
            **resolve_category_values(listing, values),
            **resolve_name_values(listing, values),
            **resolve_price_values(listing, values),
            **self.location_resolver.resolve_values(listing, values),
        }
        resolved_values.pop("price_ex_gst", None)
        for name, value in resolved_values.items():
            setattr(listing, name, value)

        errors = find_contradictions(listing)
        if listing.status == ListingStatus.ACTIVE:
            errors |= find_missing_fields(listing)
        if errors:
            raise ValidationError(errors)
        set_derived_fields(listing, self.exchange_rates)


def ensure_listing_is_open(listing: Listing) -> None:
    if listing.status not in OPEN_STATUSES:
        raise ConflictError(
            f"This listing has been {listing.status}, so it can't be changed.",
            code=f"listing_{listing.status}",
        )


def resolve_category_values(listing: Listing, values: dict[str, Any]) -> dict[str, Any]:
    """A subcategory implies its category, and a new category clears the old subcategory."""
    if subcategory := get_subcategory(values.get("subcategory", "")):
        if values.get("category", subcategory.category) != subcategory.category:
            raise ValidationError({"subcategory": "Choose a type from this category"})
        return {"category": subcategory.category}
    if values.get("category", listing.category) != listing.category:
        return {"subcategory": ""}
    return {}


def resolve_name_values(listing: Listing, values: dict[str, Any]) -> dict[str, Any]:
    """Spell makes and models as the catalog does."""
    resolved_values: dict[str, Any] = {}
    if values.keys() & {"make", "model"}:
        make = resolve_make(values.get("make", listing.make))
        model = resolve_model(make, values.get("model", listing.model))
        resolved_values |= {"make": make, "model": model}
    if "fits_makes" in values:
        resolved_values["fits_makes"] = list(dict.fromkeys(map(resolve_make, values["fits_makes"])))
    return resolved_values


def resolve_price_values(listing: Listing, values: dict[str, Any]) -> dict[str, Any]:
    """POA clears the price, a price clears POA, and an ex-GST price becomes the total."""
    if values.get("poa"):
        return {"price": None}
    if "price_ex_gst" in values:
        currency = values.get("currency", listing.currency)
        if values.get("price") is not None:
            raise ValidationError({"price_ex_gst": "Give the price with or without GST, not both"})
        if currency not in GST_RATES:
            raise ValidationError({"price_ex_gst": "GST applies to AUD and NZD prices only"})
        price = add_gst(values["price_ex_gst"], currency)
        if price > MAX_PRICE:
            raise ValidationError({"price_ex_gst": f"With GST, this is over ${MAX_PRICE:,}"})
        return {"price": price, "includes_gst": True, "poa": False}
    if values.get("price") is not None:
        return {"poa": False}
    return {}


def record_price_change(listing: Listing, original: Listing) -> None:
    if (listing.price, listing.currency) == (original.price, original.currency):
        return
    is_comparable = listing.price is not None and listing.currency == original.currency
    listing.previous_price = original.price if is_comparable else None
    listing.price_changed_at = timezone.now()
