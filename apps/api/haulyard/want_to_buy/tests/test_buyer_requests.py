import uuid
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from haulyard.accounts.models import SellerBlock
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.core.tests.helpers import get_errors, get_result_ids, run_concurrently
from haulyard.want_to_buy.tests.factories import WantToBuyRequestFactory, WantToBuyResponseFactory

URL = "/api/v1/me/want-to-buy"
REQUEST_BODY = {"category": "trucks", "region": "NSW"}


@pytest.fixture
def buyer(db):
    return UserFactory()


@pytest.fixture
def buyer_client(create_client, buyer):
    return create_client(buyer)


def test_create_stores_the_criteria(buyer_client):
    criteria = {
        "category": "trucks",
        "subcategory": "prime_mover",
        "make": "Kenworth",
        "model": "T909",
        "year_from": 2015,
        "year_to": 2020,
        "max_price": "350000.00",
        "currency": "NZD",
        "country": "NZ",
        "region": "Waikato",
        "notes": "Road train rated",
    }

    buyer_client.post(URL, criteria)

    (result,) = buyer_client.get(URL).json()["results"]
    assert result.items() >= {**criteria, "status": "open", "title": "Kenworth T909"}.items()


def test_create_uses_the_catalogs_spelling(buyer_client):
    body = {**REQUEST_BODY, "make": "kenworth", "model": "t 909", "region": "victoria"}

    result = buyer_client.post(URL, body).json()

    assert (result["make"], result["model"], result["region"]) == ("Kenworth", "T909", "VIC")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"category": "boats"}, "category"),
        ({"subcategory": "flat_top_trailer"}, "subcategory"),
        ({"year_from": 2020, "year_to": 2015}, "year_to"),
        ({"year_from": 15}, "year_from"),
        ({"max_price": "0"}, "max_price"),
        ({"country": "NZ", "region": "NSW"}, "region"),
        ({"notes": "a" * 1001}, "notes"),
    ],
)
def test_create_rejects_an_invalid_field(buyer_client, fields, expected_field):
    response = buyer_client.post(URL, {**REQUEST_BODY, **fields})

    assert list(get_errors(response)) == [expected_field]


def test_repeated_create_makes_one_request(buyer, buyer_client):
    body = {**REQUEST_BODY, "id": uuid.uuid4()}

    status_codes = [buyer_client.post(URL, body).status_code for _ in range(2)]

    assert status_codes == [201, 201]
    assert buyer.want_to_buy_requests.count() == 1


def test_create_refuses_the_id_of_another_users_request(buyer_client):
    response = buyer_client.post(URL, {**REQUEST_BODY, "id": WantToBuyRequestFactory().id})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=59, hours=23), "open"), (timedelta(days=60), "expired")],
)
def test_request_expires_after_60_days(buyer_client, time_machine, age, expected_status):
    request_id = buyer_client.post(URL, REQUEST_BODY).json()["id"]

    time_machine.move_to(timezone.now() + age)

    assert buyer_client.get(f"{URL}/{request_id}").json()["status"] == expected_status


def test_eleventh_open_request_is_refused(buyer, buyer_client):
    WantToBuyRequestFactory.create_batch(10, user=buyer)

    response = buyer_client.post(URL, REQUEST_BODY)

    assert get_errors(response) == {None: "You can have up to 10 open requests. Close one first."}


@pytest.mark.parametrize("state", ["is_closed", "is_expired"])
def test_limit_counts_only_open_requests(buyer, buyer_client, state):
    WantToBuyRequestFactory.create_batch(10, user=buyer, **{state: True})

    assert buyer_client.post(URL, REQUEST_BODY).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_stop_at_the_limit(buyer, create_client):
    WantToBuyRequestFactory.create_batch(9, user=buyer)

    responses = run_concurrently(
        [partial(create_client(buyer).post, URL, REQUEST_BODY) for _ in range(6)]
    )

    assert sorted(response.status_code for response in responses) == [201] + [400] * 5


def test_close_ends_the_request(buyer, buyer_client):
    request = WantToBuyRequestFactory(user=buyer)

    assert buyer_client.post(f"{URL}/{request.id}/close").json()["status"] == "closed"


def test_list_has_own_requests_with_open_ones_first(buyer, buyer_client):
    open_request = WantToBuyRequestFactory(user=buyer)
    closed_request = WantToBuyRequestFactory(user=buyer, is_closed=True)
    WantToBuyRequestFactory()

    assert get_result_ids(buyer_client.get(URL)) == [str(open_request.id), str(closed_request.id)]


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("post", "/close")])
def test_another_users_request_is_not_found(buyer_client, method, suffix):
    response = getattr(buyer_client, method)(f"{URL}/{WantToBuyRequestFactory().id}{suffix}")

    assert response.status_code == 404


def test_responses_of_blocked_and_suspended_dealers_are_hidden(buyer, buyer_client):
    request = WantToBuyRequestFactory(user=buyer)
    blocked_user = DealerUserFactory()
    SellerBlock.objects.create(blocker=buyer, seller=blocked_user)
    WantToBuyResponseFactory(request=request, dealer=blocked_user.dealer)
    WantToBuyResponseFactory(request=request, dealer=DealerUserFactory(is_active=False).dealer)
    visible_response = WantToBuyResponseFactory(request=request)

    detail = buyer_client.get(f"{URL}/{request.id}").json()

    assert [response["id"] for response in detail["responses"]] == [str(visible_response.id)]
    assert detail["response_count"] == 1
