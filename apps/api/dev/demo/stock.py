"""Expands the rows of vehicles.csv and parts.csv into unsaved listings."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from dev.accounts import TEST_ACCOUNTS
from dev.demo.descriptions import build_part_description, build_vehicle_description
from dev.demo.pricing import add_occasional_price_drop, set_price
from dev.demo.sellers import Seller
from dev.demo.tables import read_body_types, read_stock_rows
from haulyard.catalog.choices import Category, Condition
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing

RANDOM_SEED = 97
# A unit of this year is new. It is fixed so that prices and kilometres never vary between loads.
CURRENT_MODEL_YEAR = 2026
NZ_PROBABILITY = 0.25
PRIVATE_SALE_PROBABILITY = 0.22
MAX_LISTING_AGE = timedelta(days=75)
FIRST_STOCK_NUMBER = 5001


@dataclass(frozen=True)
class StockItem:
    listing: Listing
    # The name of an SVG file in the art directory, without its extension.
    drawing: str


class StockGenerator:
    """Generates the same stock on every run; only the dates follow `now`."""

    def __init__(
        self, *, sellers: dict[str, Seller], exchange_rates: dict[str, Decimal], now: datetime
    ) -> None:
        self.sellers = sellers
        self.exchange_rates = exchange_rates
        self.now = now
        self.body_types = read_body_types()
        self.random = Random(RANDOM_SEED)

    def generate_items(self) -> list[StockItem]:
        """Return the stock, newest first."""
        items = [
            StockItem(self.build_vehicle(row), row["drawing"])
            for row in read_stock_rows("vehicles.csv")
        ]
        items += [
            StockItem(self.build_part(row), row["drawing"]) for row in read_stock_rows("parts.csv")
        ]
        items.sort(key=lambda item: item.listing.created_at, reverse=True)
        for stock_number, item in enumerate(reversed(items), FIRST_STOCK_NUMBER):
            if item.listing.dealer:
                item.listing.stock_number = f"S{stock_number}"
        return items

    def build_vehicle(self, row: dict[str, str]) -> Listing:
        body_type = self.body_types[row["subcategory"]]
        year = self.random.randint(int(row["first_year"]), int(row["last_year"]))
        age_years = CURRENT_MODEL_YEAR - year
        # 1 is the average use for the unit's age. More use adds kilometres and lowers the price.
        relative_use = self.random.uniform(0.7, 1.25)

        listing = self.build_listing(row, body_type.category, is_new=age_years == 0)
        listing.model = row["model"]
        listing.variant = row["variant"]
        listing.year = year
        listing.axle_configuration = row["axle_configuration"]
        listing.transmission = row["transmission"]
        listing.power_hp = parse_optional_int(row["power_hp"])
        listing.gvm_kg = parse_optional_int(row["gvm_kg"])
        listing.gcm_kg = parse_optional_int(row["gcm_kg"])
        listing.atm_kg = parse_optional_int(row["atm_kg"])
        listing.specs = dict(pair.split("=") for pair in row["specs"].split("|"))
        if row["annual_km"]:
            listing.odometer_km = int(round(int(row["annual_km"]) * age_years * relative_use, -2))
        if age_years:
            remaining_days = self.random.randint(45, 330)
            listing.registration_expires_on = self.now.date() + timedelta(days=remaining_days)
        listing.description = build_vehicle_description(listing, body_type, self.random)

        effective_age_years = age_years * (1 + relative_use) / 2
        retained_fraction = body_type.annual_retention**effective_age_years
        self.set_pricing(listing, int(row["new_price_aud"]) * retained_fraction)
        return listing

    def build_part(self, row: dict[str, str]) -> Listing:
        listing = self.build_listing(row, Category.PARTS, is_new=row["condition"] == Condition.NEW)
        listing.model = row["name"]
        listing.part_number = row["part_number"]
        listing.fits_makes = row["fits_makes"].split("|")
        listing.description = build_part_description(listing, row["description"])
        self.set_pricing(listing, int(row["price_aud"]))
        return listing

    def build_listing(self, row: dict[str, str], category: str, *, is_new: bool) -> Listing:
        seller = self.choose_seller(row, category, is_new=is_new)
        status = row.get("status") or ListingStatus.ACTIVE
        # Squaring favours recent dates.
        created_at = self.now - MAX_LISTING_AGE * self.random.uniform(0.02, 1) ** 2
        return Listing(
            id=UUID(int=self.random.getrandbits(128), version=4),
            seller=seller.user,
            dealer=seller.user.dealer,
            status=status,
            created_at=created_at,
            updated_at=created_at,
            published_at=None if status == ListingStatus.DRAFT else created_at,
            category=category,
            subcategory=row["subcategory"],
            make=row["make"],
            condition=Condition.NEW if is_new else Condition.USED,
            currency=seller.currency,
            **asdict(seller.location),
        )

    def choose_seller(self, row: dict[str, str], category: str, *, is_new: bool) -> Seller:
        if row.get("seller"):
            return self.sellers[row["seller"]]
        country_code = row.get("country") or (
            "NZ" if self.random.random() < NZ_PROBABILITY else "AU"
        )
        dealers, private_sellers = [], []
        for key, seller in self.sellers.items():
            if seller.country_code != country_code:
                continue
            if seller.user.dealer and category in seller.user.dealer.categories:
                dealers.append(seller)
            elif not seller.user.dealer and key not in TEST_ACCOUNTS:
                private_sellers.append(seller)
        if private_sellers and not is_new and self.random.random() < PRIVATE_SALE_PROBABILITY:
            return self.random.choice(private_sellers)
        return self.random.choice(dealers)

    def set_pricing(self, listing: Listing, value_aud: float) -> None:
        aud_per_unit = self.exchange_rates[listing.currency]
        set_price(listing, value_aud=value_aud, aud_per_unit=aud_per_unit, random=self.random)
        add_occasional_price_drop(listing, now=self.now, random=self.random)


def parse_optional_int(text: str) -> int | None:
    return int(text) if text else None
