import pytest

from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "description", ["", "NPR45-155, tyres; it's 3 m³ \\ Ōtaki", "a " * 2500, "x" * 5000]
)
def test_search_vector_is_stored_unchanged(description):
    """Otherwise every edit would look like a change to this column."""
    listing = ListingFactory(description=description)
    computed_vector = listing.search_vector

    listing.refresh_from_db()

    assert listing.search_vector == computed_vector
