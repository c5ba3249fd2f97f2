import uuid
from decimal import Decimal

import pytest

from haulyard.accounts.models import SellerBlock
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.core.tests.helpers import get_errors, get_result_ids
from haulyard.listings.tests.factories import ListingFactory
from haulyard.want_to_buy.tests.factories import WantToBuyRequestFactory, WantToBuyResponseFactory

URL = "/api/v1/want-to-buy"


@pytest.fixture
def dealer_user(db):
    return DealerUserFactory(dealer__categories=["trucks"])


@pytest.fixture
def dealer_client(create_client, dealer_user):
    return create_client(dealer_user)


def send_response(client, request, **fields):
    return client.post(f"{URL}/{request.id}/responses", {"note": "Ready to work.", **fields})


def test_feed_has_only_open_requests_of_others_in_the_dealers_categories(
    dealer_user, dealer_client
):
    expected_request = WantToBuyRequestFactory()
    WantToBuyRequestFactory(category="trailers")
    WantToBuyRequestFactory(is_closed=True)
    WantToBuyRequestFactory(is_expired=True)
    WantToBuyRequestFactory(user=dealer_user)
    WantToBuyRequestFactory(user__is_active=False)

    assert get_result_ids(dealer_client.get(URL)) == [str(expected_request.id)]


def test_feed_needs_a_dealer_profile(create_client):
    assert create_client(UserFactory()).get(URL).status_code == 403


def test_dealer_sees_nothing_that_identifies_the_buyer(dealer_client):
    request = WantToBuyRequestFactory()
    buyer = request.user

    responses = [
        dealer_client.get(URL),
        dealer_client.get(f"{URL}/{request.id}"),
        send_response(dealer_client, request),
    ]

    assert [response.status_code for response in responses] == [200, 200, 201]
    text = "".join(response.text for response in responses)
    identifiers = [buyer.email, buyer.phone, buyer.name, str(buyer.id)]
    assert [identifier for identifier in identifiers if identifier in text] == []


def test_unanswered_count_ignores_other_dealers_responses(dealer_user, dealer_client):
    WantToBuyRequestFactory()
    WantToBuyResponseFactory()
    WantToBuyResponseFactory(dealer=dealer_user.dealer)

    assert dealer_client.get(f"{URL}/unanswered-count").json() == {"unanswered_count": 2}


def test_buyer_sees_the_response_in_the_request_detail(dealer_user, dealer_client, create_client):
    request = WantToBuyRequestFactory()
    listing = ListingFactory(seller=dealer_user)

    send_response(dealer_client, request, listing_id=listing.id)

    detail = create_client(request.user).get(f"/api/v1/me/want-to-buy/{request.id}").json()
    (response,) = detail["responses"]
    assert response["listing"]["id"] == str(listing.id)
    assert response["note"] == "Ready to work."
    assert response["dealer"]["business_name"] == dealer_user.dealer.business_name


def test_repeated_response_notifies_the_buyer_once(dealer_client):
    request = WantToBuyRequestFactory()
    response_id = uuid.uuid4()

    for _ in range(2):
        send_response(dealer_client, request, id=response_id)

    notification = request.user.notifications.get()
    assert (notification.target_type, notification.target_id) == ("want_to_buy", request.id)


def test_blocked_dealers_response_notifies_nobody(dealer_user, dealer_client):
    request = WantToBuyRequestFactory()
    SellerBlock.objects.create(blocker=request.user, seller=dealer_user)

    assert send_response(dealer_client, request).status_code == 201
    assert not request.user.notifications.exists()


def test_dealer_cannot_attach_anothers_listing(dealer_client):
    response = send_response(
        dealer_client, WantToBuyRequestFactory(), listing_id=ListingFactory().id
    )

    assert get_errors(response) == {"listing_id": "Choose one of your active listings."}


@pytest.mark.parametrize("status", ["draft", "sold", "removed"])
def test_dealer_cannot_attach_an_inactive_listing(dealer_user, dealer_client, status):
    listing = ListingFactory(seller=dealer_user, status=status)

    response = send_response(dealer_client, WantToBuyRequestFactory(), listing_id=listing.id)

    assert list(get_errors(response)) == ["listing_id"]


def test_dealer_cannot_offer_a_listing_twice(dealer_user, dealer_client):
    listing = ListingFactory(seller=dealer_user)
    request = WantToBuyResponseFactory(dealer=dealer_user.dealer, listing=listing).request

    response = send_response(dealer_client, request, listing_id=listing.id)

    assert get_errors(response) == {"listing_id": "You’ve already sent this listing to the buyer."}


@pytest.mark.parametrize("state", ["is_expired", "is_closed"])
def test_dealer_cannot_answer_a_request_that_is_not_open(dealer_client, state):
    request = WantToBuyRequestFactory(**{state: True})

    assert send_response(dealer_client, request).status_code == 409


def test_dealer_cannot_answer_outside_their_categories(dealer_client):
    request = WantToBuyRequestFactory(category="parts")

    assert send_response(dealer_client, request).status_code == 404


def test_response_needs_a_listing_or_a_note(dealer_client):
    response = send_response(dealer_client, WantToBuyRequestFactory(), note=" ")

    assert get_errors(response) == {"note": "Choose a listing or write a note."}


def test_fourth_response_from_one_dealer_is_refused(dealer_user, dealer_client):
    request = WantToBuyRequestFactory()
    WantToBuyResponseFactory.create_batch(3, request=request, dealer=dealer_user.dealer)

    response = send_response(dealer_client, request)

    assert get_errors(response) == {None: "You can send a buyer up to 3 responses."}


def test_listings_are_offered_best_fit_first(dealer_user, dealer_client):
    request = WantToBuyRequestFactory(model="T909", max_price=Decimal(200_000), year_from=2015)
    expected_listings = [
        ListingFactory(seller=dealer_user),
        ListingFactory(seller=dealer_user, year=2010),
        ListingFactory(seller=dealer_user, poa=True),
        ListingFactory(seller=dealer_user, model="K200"),
        ListingFactory(seller=dealer_user, make="Volvo", model="FH"),
    ]
    ListingFactory(seller=dealer_user, status="draft")
    ListingFactory()

    response = dealer_client.get(f"{URL}/{request.id}/listings")

    assert get_result_ids(response) == [str(listing.id) for listing in expected_listings]
    assert [result["is_match"] for result in response.json()["results"]] == [True] + [False] * 4


def test_offered_listings_can_be_searched(dealer_user, dealer_client):
    ListingFactory(seller=dealer_user)
    listing = ListingFactory(seller=dealer_user, stock_number="K1042")

    response = dealer_client.get(f"{URL}/{WantToBuyRequestFactory().id}/listings?q=kenworth k104")

    assert get_result_ids(response) == [str(listing.id)]


def test_offered_listings_are_found_however_the_model_is_spelt(dealer_user, dealer_client):
    listing = ListingFactory(seller=dealer_user)

    response = dealer_client.get(f"{URL}/{WantToBuyRequestFactory().id}/listings?q=2019 t-909")

    assert get_result_ids(response) == [str(listing.id)]
