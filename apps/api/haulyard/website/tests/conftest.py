import pytest

from haulyard.listings.tests.factories import ListingFactory


@pytest.fixture
def listing(db):
    return ListingFactory()
