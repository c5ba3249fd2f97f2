import pytest

from haulyard.accounts.models import Dealer, User
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.accounts.tests.helpers import create_authenticated_client
from haulyard.core.tests.helpers import get_errors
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


def put_dealer(user, **overrides):
    return create_authenticated_client(user).put("/api/v1/me/dealer", ORANGE_YARD | overrides)


def create_verified_dealer_user():
    user = UserFactory()
    put_dealer(user)
    Dealer.objects.update(is_verified=True)
    return user


def test_put_dealer_creates_the_profile():
    user = UserFactory()

    put_dealer(user)

    dealer = create_authenticated_client(user).get("/api/v1/me").json()["dealer"]
    assert (dealer["business_name"], dealer["phone"]) == ("Orana Truck Sales", "+61255501234")


def test_repeated_put_dealer_updates_the_same_profile():
    user = UserFactory()
    put_dealer(user)

    put_dealer(user, business_name="Orana Trucks")

    assert Dealer.objects.get().business_name == "Orana Trucks"


def test_new_dealer_profile_takes_over_existing_listings():
    listing = ListingFactory(seller=UserFactory())

    dealer_id = put_dealer(listing.seller).json()["id"]

    listing.refresh_from_db()
    assert str(listing.dealer_id) == dealer_id


def test_put_dealer_cannot_change_another_dealer_or_verify_itself():
    other_dealer = DealerUserFactory().dealer

    dealer = put_dealer(UserFactory(), id=str(other_dealer.id), is_verified=True).json()

    assert dealer["id"] != str(other_dealer.id)
    assert dealer["is_verified"] is False


def test_overseas_dealer_region_is_accepted_as_typed():
    response = put_dealer(UserFactory(), country="other", region="Texas", phone="+1 202 555 0142")

    assert response.json()["region"] == "Texas"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("business_name", ""), ("phone", "123"), ("categories", []), ("region", "Otago"), ("lat", 91)],
)
def test_put_dealer_rejects_invalid_value(field_name, value):
    assert list(get_errors(put_dealer(UserFactory(), **{field_name: value}))) == [field_name]


@pytest.mark.parametrize(
    "changes",
    [
        {"business_name": "Gilbert and Roach"},
        {"phone": "(02) 5550 9876"},
        {"street_address": "8 Quarry Road"},
        {"locality": "Bathurst", "postcode": "2795"},
    ],
)
def test_changing_a_verified_detail_ends_verification(changes):
    assert put_dealer(create_verified_dealer_user(), **changes).json()["is_verified"] is False


@pytest.mark.parametrize(
    "changes", [{"categories": ["parts"]}, {"lat": -33.281}, {"phone": "+61 2 5550 1234"}]
)
def test_other_changes_keep_verification(changes):
    assert put_dealer(create_verified_dealer_user(), **changes).json()["is_verified"] is True


def test_becoming_a_dealer_marks_existing_listings_updated():
    listing = ListingFactory(seller=UserFactory())
    previous_updated_at = listing.updated_at

    put_dealer(listing.seller)

    listing.refresh_from_db()
    assert listing.updated_at > previous_updated_at


def test_draft_created_while_becoming_a_dealer_is_dealer_stock(create_client):
    seller = UserFactory()
    stale_client = create_client(User.objects.get(id=seller.id))
    put_dealer(seller)

    draft = stale_client.post("/api/v1/me/listings", {"make": "Mack"}).json()

    assert draft["seller_type"] == "dealer"


def test_stock_in_the_yard_moves_with_it():
    seller = DealerUserFactory()
    listing = ListingFactory(seller=seller, street_address=seller.dealer.street_address)

    put_dealer(seller)

    listing.refresh_from_db()
    assert (listing.street_address, listing.lat, listing.lng) == ("3 Saleyard Road", -33.28, 149.1)


def test_stock_at_another_address_stays_when_the_yard_moves():
    listing = ListingFactory(street_address="90 Branch Street")

    put_dealer(listing.seller)

    listing.refresh_from_db()
    assert (listing.street_address, listing.locality) == ("90 Branch Street", "Dubbo")
