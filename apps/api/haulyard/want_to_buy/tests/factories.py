from datetime import timedelta

import factory
from django.utils import timezone

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse


class WantToBuyRequestFactory(factory.django.DjangoModelFactory):
    """An open request. Pass is_expired=True or is_closed=True for the other states."""

    class Meta:
        model = WantToBuyRequest

    class Params:
        is_expired = factory.Trait(expires_at=factory.LazyFunction(timezone.now))
        is_closed = factory.Trait(closed_at=factory.LazyFunction(timezone.now))

    user = factory.SubFactory(UserFactory)
    category = "trucks"
    make = "Kenworth"
    region = "NSW"
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=60))


class WantToBuyResponseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WantToBuyResponse

    request = factory.SubFactory(WantToBuyRequestFactory)
    dealer = factory.LazyFunction(lambda: DealerUserFactory().dealer)
    note = "We have one arriving next week."
