import factory

from haulyard.accounts.tests.factories import UserFactory
from haulyard.alerts.candidates import build_search_keys
from haulyard.alerts.models import MatchBatch, SavedSearch
from haulyard.listings.tests.factories import ListingFactory


class SavedSearchFactory(factory.django.DjangoModelFactory):
    """A search that a default ListingFactory listing matches."""

    class Meta:
        model = SavedSearch

    user = factory.SubFactory(UserFactory)
    name = "Kenworth prime movers"
    filters = factory.LazyFunction(lambda: {"make": ["Kenworth"], "subcategory": ["prime_mover"]})
    fingerprint = factory.Sequence(str)
    candidate_keys = factory.LazyAttribute(lambda search: build_search_keys(search.filters))


class MatchBatchFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MatchBatch

    saved_search = factory.SubFactory(SavedSearchFactory)
    listing_ids = factory.LazyFunction(lambda: [ListingFactory().id])
    is_alert_pending = False
