from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from haulyard.accounts.tests.factories import UserFactory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.orders.models import Order


class PayableListingFactory(ListingFactory):
    ecommerce_enabled = True
    deposit_amount = Decimal(5_000)


class OrderFactory(factory.django.DjangoModelFactory):
    """A pending deposit by card."""

    class Meta:
        model = Order

    listing = factory.SubFactory(PayableListingFactory)
    buyer = factory.SubFactory(UserFactory)
    seller = factory.SelfAttribute("listing.seller")
    kind = "deposit"
    amount = factory.LazyAttribute(
        lambda order: order.listing.price if order.kind == "full" else order.listing.deposit_amount
    )
    currency = factory.SelfAttribute("listing.currency")
    listing_price = factory.SelfAttribute("listing.price")
    payment_method = "card"
    checkout_url = "http://testserver/checkout"
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(minutes=15))


class OverdueOrderFactory(OrderFactory):
    expires_at = factory.LazyFunction(lambda: timezone.now() - timedelta(seconds=1))
