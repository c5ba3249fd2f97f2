import factory

from haulyard.accounts.tests.factories import UserFactory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.watchlist.models import WatchItem


class WatchItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WatchItem

    user = factory.SubFactory(UserFactory)
    listing = factory.SubFactory(ListingFactory)
    price_at_add = factory.SelfAttribute("listing.price")
    currency_at_add = factory.SelfAttribute("listing.currency")
