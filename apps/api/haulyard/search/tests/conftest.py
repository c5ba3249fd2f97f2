import pytest

from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.catalog.selectors import get_subcategory
from haulyard.listings.tests.factories import ListingFactory


@pytest.fixture
def create_listing(db):
    """Creates an active listing of one dealer. Its category follows from `subcategory`."""
    seller = DealerUserFactory()

    def create(make="Kenworth", model="T909", subcategory="prime_mover", **fields):
        fields = {"seller": seller, "category": get_subcategory(subcategory).category, **fields}
        return ListingFactory(make=make, model=model, subcategory=subcategory, **fields)

    return create


@pytest.fixture
def get_json(guest_client):
    def request_json(path, **parameters):
        response = guest_client.get(f"/api/v1/{path}", parameters)
        assert response.status_code == 200, response.content
        return response.json()

    return request_json


@pytest.fixture
def search_models(get_json):
    """Returns the `model` of each result on the first page, in order."""

    def search(path="listings", **parameters):
        return [result["model"] for result in get_json(path, **parameters)["results"]]

    return search
