"""The test accounts. Each one's bearer token is its key in TEST_ACCOUNTS."""

from dataclasses import dataclass
from typing import Any

from django.db import transaction

from haulyard.accounts.models import Dealer, User


@dataclass(frozen=True)
class TestAccount:
    email: str
    name: str
    phone: str
    dealer_fields: dict[str, Any] | None = None


# The phone numbers are from the ranges that the ACMA reserves for fiction.
TEST_ACCOUNTS = {
    "dev-buyer": TestAccount("buyer@haulyard.example", "Alex Nguyen", "+61491570006"),
    "dev-buyer-2": TestAccount("buyer2@haulyard.example", "Jordan Walsh", "+61491570156"),
    "dev-seller": TestAccount("seller@haulyard.example", "Casey Doyle", "+61491570157"),
    "dev-dealer": TestAccount(
        "dealer@haulyard.example",
        "Morgan Reid",
        "+61491570158",
        {
            "business_name": "Central West Trucks",
            "phone": "+61255501042",
            "categories": ["trucks", "trailers", "light_commercial", "parts"],
            "is_verified": True,
            "country": "AU",
            "region": "NSW",
            "locality": "Dubbo",
            "postcode": "2830",
            "street_address": "14 Saleyard Road",
            "lat": -32.2168,
            "lng": 148.6246,
        },
    ),
    "dev-dealer-2": TestAccount(
        "dealer2@haulyard.example",
        "Riley Costa",
        "+61491570159",
        {
            "business_name": "Southern Freight Equipment",
            "phone": "+61355502210",
            "categories": ["trucks", "trailers"],
            "country": "AU",
            "region": "VIC",
            "locality": "Dandenong South",
            "postcode": "3175",
            "street_address": "88 Linehaul Drive",
            "lat": -38.0268,
            "lng": 145.2139,
        },
    ),
}


@transaction.atomic
def get_or_create_test_user(token: str) -> User:
    account = TEST_ACCOUNTS[token]
    user, is_new = User.objects.get_or_create(
        email=account.email, defaults={"name": account.name, "phone": account.phone}
    )
    if is_new and account.dealer_fields:
        user.dealer = Dealer.objects.create(**account.dealer_fields)
        user.save(update_fields=["dealer"])
    return user
