"""Turns the location that a seller gave into the location that is stored."""

from dataclasses import asdict, dataclass, fields, replace
from functools import cache
from typing import Any

from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import Dealer
from haulyard.catalog.choices import Currency
from haulyard.core.choices import Country
from haulyard.listings.models import Listing
from haulyard.locations.models import Locality
from haulyard.locations.selectors import find_locality, find_nearest_locality

# About 11 km, which hides a private seller's home where there is no postcode table.
PRIVATE_POSITION_DECIMAL_PLACES = 1


@dataclass(frozen=True)
class Location:
    country: str = ""
    region: str = ""
    locality: str = ""
    postcode: str = ""
    street_address: str = ""
    lat: float | None = None
    lng: float | None = None

    @property
    def is_specified(self) -> bool:
        return bool(self.locality or self.postcode or self.lat is not None)

    def is_in_same_locality(self, other: "Location") -> bool:
        return (self.country, self.postcode, self.locality) == (
            other.country,
            other.postcode,
            other.locality,
        )


LOCATION_FIELDS = [field.name for field in fields(Location)]


def get_location(owner: Listing | Dealer) -> Location:
    return Location(**{name: getattr(owner, name) for name in LOCATION_FIELDS})


class LocationResolver:
    """Resolves one seller's locations, looking each distinct place up once."""

    def __init__(self, dealer: Dealer | None) -> None:
        self.yard = get_location(dealer) if dealer else None
        self.find_locality = cache(find_locality)
        self.find_nearest_locality = cache(find_nearest_locality)

    def resolve_values(self, listing: Listing, values: dict[str, Any]) -> dict[str, Any]:
        """Return the location fields to store. A new place replaces the old one as a whole."""
        given_values = {name: values[name] for name in LOCATION_FIELDS if name in values}
        given, current = Location(**given_values), get_location(listing)
        if (given.lat is None) != (given.lng is None):
            raise ValidationError({"lat": "Give latitude and longitude together"})

        is_place_kept = not given_values.keys() & {"locality", "postcode", "lat"}
        if given.is_specified:
            location = self.resolve_place(given, listing)
        elif is_place_kept and current.is_specified:
            location = replace(
                current, street_address=given_values.get("street_address", current.street_address)
            )
        else:
            location = self.yard or Location()
        return asdict(location if self.yard else replace(location, street_address=""))

    def resolve_place(self, given: Location, listing: Listing) -> Location:
        known_locations = [get_location(listing), self.yard] if self.yard else []
        default_country = (
            listing.country
            or (self.yard and self.yard.country)
            or (Country.NZ if listing.currency == Currency.NZD else Country.AU)
        )
        if (given.country or default_country) == Country.OTHER:
            location = self.resolve_overseas_place(given)
        else:
            locality = self.find_given_locality(given, default_country)
            location = Location(
                country=locality.country,
                region=locality.region,
                locality=locality.name,
                postcode=locality.postcode,
                street_address=given.street_address,
                lat=locality.lat,
                lng=locality.lng,
            )

        if self.yard and given.lat is not None:
            return replace(location, lat=given.lat, lng=given.lng)
        for known in known_locations:
            is_same_street = given.street_address in ("", known.street_address)
            if known.is_in_same_locality(location) and is_same_street:
                return known
        if location.lat is None:
            raise ValidationError({"locality": "Use your current location for this country"})
        return location

    def find_given_locality(self, given: Location, default_country: str) -> Locality:
        countries = [given.country] if given.country else [default_country, ""]
        for country in countries:
            if locality := self.find_locality(
                country, given.postcode, given.locality, given.region
            ):
                return locality
        if given.lat is not None and (locality := self.find_nearest_locality(given.lat, given.lng)):
            return locality
        place = " ".join(filter(None, [given.locality, given.region, given.postcode]))
        field_name = "postcode" if given.postcode and not given.locality else "locality"
        raise ValidationError(
            {field_name: f"We couldn't find {place or 'that place'}. Check the town and postcode."}
        )

    def resolve_overseas_place(self, given: Location) -> Location:
        if not given.locality:
            raise ValidationError({"locality": "Enter the town or city"})
        location = replace(given, country=Country.OTHER)
        if given.lat is None or given.lng is None:
            return location
        return replace(
            location,
            lat=round(given.lat, PRIVATE_POSITION_DECIMAL_PLACES),
            lng=round(given.lng, PRIVATE_POSITION_DECIMAL_PLACES),
        )
