"""Creates the demo dealers and private sellers."""

from dataclasses import asdict, dataclass
from typing import Any

from django.utils.text import slugify

from dev.accounts import TEST_ACCOUNTS, get_or_create_test_user
from dev.demo.tables import read_toml
from haulyard.accounts.models import Dealer, User
from haulyard.catalog.choices import Currency
from haulyard.core.choices import Country
from haulyard.listings.location_changes import Location, get_location
from haulyard.locations.selectors import find_locality

CURRENCIES_BY_COUNTRY = {"AU": Currency.AUD, "NZ": Currency.NZD, "US": Currency.USD}


@dataclass(frozen=True)
class Seller:
    user: User
    location: Location
    # An ISO code. `location.country` is "other" outside AU and NZ.
    country_code: str

    @property
    def currency(self) -> Currency:
        return CURRENCIES_BY_COUNTRY[self.country_code]


def create_sellers() -> dict[str, Seller]:
    """Return the sellers by key. A test account's key is its bearer token."""
    test_users = {token: get_or_create_test_user(token) for token in TEST_ACCOUNTS}
    sellers = {
        token: Seller(user, get_location(user.dealer), user.dealer.country)
        for token, user in test_users.items()
        if user.dealer
    }
    location = resolve_location({"country": "AU", "locality": "Bathurst", "postcode": "2795"})
    sellers["dev-seller"] = Seller(test_users["dev-seller"], location, "AU")
    for entry in read_toml("sellers.toml")["sellers"]:
        sellers[slugify(entry["name"])] = create_seller(entry)
    return sellers


def create_seller(entry: dict[str, Any]) -> Seller:
    location = resolve_location(entry)
    dealer = None
    if "categories" in entry:
        dealer = Dealer.objects.create(
            business_name=entry["name"],
            phone=entry["phone"],
            categories=entry["categories"],
            is_verified=entry.get("is_verified", False),
            **asdict(location),
        )
    user = User.objects.create_user(
        f"{slugify(entry['name'])}@haulyard.example",
        name=entry["name"],
        phone=entry["phone"],
        dealer=dealer,
    )
    return Seller(user, location, entry["country"])


def resolve_location(entry: dict[str, Any]) -> Location:
    name, postcode = entry["locality"], entry.get("postcode", "")
    street_address = entry.get("street_address", "")
    if entry["country"] not in Country.values:
        region, lat, lng = entry["region"], entry["lat"], entry["lng"]
        return Location(Country.OTHER, region, name, postcode, street_address, lat, lng)

    match = find_locality(entry["country"], postcode=postcode, name=name)
    if match is None:
        raise LookupError(f"No locality has name={name!r} and postcode={postcode!r}")
    return Location(
        match.country, match.region, name, match.postcode, street_address, match.lat, match.lng
    )
