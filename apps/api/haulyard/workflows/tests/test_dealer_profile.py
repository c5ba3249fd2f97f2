import pytest

from haulyard.accounts.models import User
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db

ORANGE_YARD = {
    "business_name": "Orana Truck Sales",
    "phone": "(02) 5550 1234",
    "categories": ["trucks"],
    "country": "AU",
    "region": "NSW",
    "locality": "Orange",
    "postcode": "2800",
    "street_address": "3 Saleyard Road",
    "lat": -33.28,
    "lng": 149.1,
}


def test_becoming_a_dealer_marks_existing_listings_updated(create_client):
    listing = ListingFactory(seller=UserFactory())
    previous_updated_at = listing.updated_at

    create_client(listing.seller).put("/api/v1/me/dealer", ORANGE_YARD)

    listing.refresh_from_db()
    assert listing.updated_at > previous_updated_at


def test_draft_created_while_becoming_a_dealer_is_dealer_stock(create_client):
    seller = UserFactory()
    stale_client = create_client(User.objects.get(id=seller.id))
    create_client(seller).put("/api/v1/me/dealer", ORANGE_YARD)

    draft = stale_client.post("/api/v1/me/listings", {"make": "Mack"}).json()

    assert draft["seller_type"] == "dealer"


def test_stock_in_the_yard_moves_with_it(create_client):
    seller = DealerUserFactory()
    listing = ListingFactory(seller=seller, street_address=seller.dealer.street_address)

    create_client(seller).put("/api/v1/me/dealer", ORANGE_YARD)

    listing.refresh_from_db()
    assert (listing.street_address, listing.lat, listing.lng) == ("3 Saleyard Road", -33.28, 149.1)


def test_stock_at_another_address_stays_when_the_yard_moves(create_client):
    listing = ListingFactory(street_address="90 Branch Street")

    create_client(listing.seller).put("/api/v1/me/dealer", ORANGE_YARD)

    listing.refresh_from_db()
    assert (listing.street_address, listing.locality) == ("90 Branch Street", "Dubbo")
