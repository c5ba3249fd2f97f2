from decimal import Decimal

import factory

from haulyard.finance.models import FinanceApplication
from haulyard.listings.tests.factories import ListingFactory


class FinanceApplicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FinanceApplication

    listing = factory.SubFactory(ListingFactory)
    name = "Alex Nguyen"
    phone = "+61491570006"
    email = "alex@example.com"
    business_type = "company"
    business_number = "51824753556"
    amount = Decimal(100_000)
    deposit = Decimal(20_000)
    currency = "AUD"
    term_months = 60
    consent = True
