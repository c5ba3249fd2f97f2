from decimal import Decimal

import factory
from django.utils import timezone

from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.listings.derived_fields import set_derived_fields
from haulyard.listings.models import Listing
from haulyard.listings.selectors import get_exchange_rates


class ListingFactory(factory.django.DjangoModelFactory):
    """An active dealer listing. Pass status="draft" for a publishable draft, poa=True for POA."""

    class Meta:
        model = Listing

    seller = factory.SubFactory(DealerUserFactory)
    dealer = factory.SelfAttribute("seller.dealer")
    status = "active"
    published_at = factory.LazyAttribute(
        lambda listing: None if listing.status == "draft" else timezone.now()
    )
    category = "trucks"
    subcategory = "prime_mover"
    make = "Kenworth"
    model = "T909"
    year = 2019
    odometer_km = 612_400
    poa = False
    price = factory.LazyAttribute(lambda listing: None if listing.poa else Decimal(100_000))
    country = "AU"
    region = "NSW"
    locality = "Dubbo"
    postcode = "2830"
    lat = -32.2312
    lng = 148.6213
    cover_key = "photos/example/card.jpg"
    photo_count = 1

    @classmethod
    def _create(cls, model_class, **fields):
        listing = model_class(**fields)
        set_derived_fields(listing, get_exchange_rates())
        listing.save()
        return listing
