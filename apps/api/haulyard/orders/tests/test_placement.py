from datetime import timedelta
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import run_concurrently
from haulyard.listings.tests.factories import ListingFactory
from haulyard.orders.models import Order
from haulyard.orders.tasks import expire_overdue_orders
from haulyard.orders.tests.factories import OrderFactory, OverdueOrderFactory, PayableListingFactory
from haulyard.orders.tests.helpers import (
    BANK_TRANSFER_GATEWAY,
    create_paid_order,
    get_refusal,
    post_confirmation,
    post_order,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def buyer_client(create_client):
    return create_client(UserFactory())


@pytest.mark.parametrize(("kind", "amount"), [("deposit", "5000.00"), ("full", "100000.00")])
def test_order_is_pending_for_listing_amount(buyer_client, kind, amount):
    listing = PayableListingFactory(currency="NZD")

    order = post_order(buyer_client, listing, kind=kind, expected_amount=amount).json()

    assert (order["status"], order["amount"], order["currency"]) == ("pending", amount, "NZD")


@pytest.mark.parametrize(
    ("gateway", "expected_duration"),
    [
        ("dev.payments.gateway.TestCardGateway", timedelta(minutes=15)),
        (BANK_TRANSFER_GATEWAY, timedelta(days=2)),
    ],
)
def test_hold_duration_follows_payment_method(
    buyer_client, settings, time_machine, gateway, expected_duration
):
    settings.PAYMENT_GATEWAY = gateway
    time_machine.move_to(timezone.now(), tick=False)

    post_order(buyer_client, PayableListingFactory())

    assert Order.objects.get().expires_at == timezone.now() + expected_duration


def test_guest_cannot_order(guest_client):
    assert post_order(guest_client, PayableListingFactory()).status_code == 401


@pytest.mark.parametrize(
    "changes",
    [{"deposit_amount": Decimal(6_000)}, {"price": Decimal(120_000)}, {"currency": "NZD"}],
)
def test_changed_terms_are_refused(buyer_client, changes):
    listing = PayableListingFactory(**changes)

    response = post_order(buyer_client, listing, expected_price="100000", expected_currency="AUD")

    assert get_refusal(response) == (409, "amount_changed")
    assert not Order.objects.exists()


@pytest.mark.parametrize(
    ("listing_fields", "expected_refusal"),
    [
        ({"currency": "USD"}, (409, "not_payable")),
        ({"poa": True}, (409, "not_payable")),
        ({"ecommerce_enabled": False}, (409, "not_payable")),
        ({"ecommerce_enabled": True, "deposit_amount": None}, (409, "not_payable")),
        ({"ecommerce_enabled": True, "status": "draft"}, (404, "not_found")),
        ({"ecommerce_enabled": True, "status": "sold"}, (409, "listing_unavailable")),
        ({"ecommerce_enabled": True, "status": "removed"}, (409, "listing_unavailable")),
        ({"ecommerce_enabled": True, "seller__is_active": False}, (409, "listing_unavailable")),
    ],
)
def test_unpayable_listing_is_refused(buyer_client, listing_fields, expected_refusal):
    listing = ListingFactory(**{"deposit_amount": Decimal(5_000), **listing_fields})

    assert get_refusal(post_order(buyer_client, listing)) == expected_refusal


def test_own_listing_is_refused(create_client):
    listing = PayableListingFactory()

    assert get_refusal(post_order(create_client(listing.seller), listing)) == (409, "own_listing")


def test_order_is_refused_without_configured_gateway(buyer_client, settings):
    settings.PAYMENT_CURRENCIES = []

    assert get_refusal(post_order(buyer_client, PayableListingFactory())) == (409, "not_payable")


def test_pending_order_holds_listing(buyer_client):
    assert get_refusal(post_order(buyer_client, OrderFactory().listing)) == (409, "listing_held")


def test_paid_order_locks_listing(buyer_client):
    listing = create_paid_order().listing

    assert get_refusal(post_order(buyer_client, listing)) == (409, "listing_locked")


def test_overdue_hold_does_not_block_next_buyer(buyer_client):
    assert post_order(buyer_client, OverdueOrderFactory().listing).status_code == 201


def test_buyer_cannot_hold_listing_with_both_kinds(create_client):
    order = OrderFactory(kind="full")

    response = post_order(create_client(order.buyer), order.listing)

    assert get_refusal(response) == (409, "own_order_exists")


def test_database_refuses_second_exclusive_order():
    listing = create_paid_order().listing

    with pytest.raises(IntegrityError, match="order_exclusive_per_listing"):
        OrderFactory(listing=listing)


def test_repeated_id_returns_order_after_it_was_paid(create_client):
    order = create_paid_order()

    response = post_order(create_client(order.buyer), order.listing, id=order.id)

    assert (response.json()["id"], response.json()["status"]) == (str(order.id), "paid")


def test_another_buyers_order_id_is_refused(buyer_client):
    order = OrderFactory()

    assert post_order(buyer_client, order.listing, id=order.id).status_code == 409


def test_third_pending_order_is_refused(create_client):
    buyer = UserFactory()
    OrderFactory.create_batch(2, buyer=buyer)

    response = post_order(create_client(buyer), PayableListingFactory())

    assert get_refusal(response) == (409, "too_many_pending")


def test_lapsed_order_starts_cooldown(create_client):
    order = OverdueOrderFactory()

    assert get_refusal(post_order(create_client(order.buyer), order.listing)) == (409, "cooldown")


def test_cancellation_by_seller_starts_cooldown(create_client):
    order = OrderFactory()
    create_client(order.seller).post(f"/api/v1/orders/{order.id}/cancel")

    assert get_refusal(post_order(create_client(order.buyer), order.listing)) == (409, "cooldown")


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(6, 409), (7, 201)])
def test_cooldown_lasts_one_week(create_client, time_machine, day_count, expected_status_code):
    order = OverdueOrderFactory()
    expire_overdue_orders()
    time_machine.move_to(timezone.now() + timedelta(days=day_count, seconds=1))

    response = post_order(create_client(order.buyer), order.listing)

    assert response.status_code == expected_status_code


def test_buyer_can_order_again_after_declined_card(create_client):
    order = OrderFactory()
    post_confirmation(order, is_approved=False)

    assert post_order(create_client(order.buyer), order.listing).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_buyers_give_one_order(create_client):
    listing = PayableListingFactory()
    clients = [create_client(buyer) for buyer in UserFactory.create_batch(20)]

    responses = run_concurrently([partial(post_order, client, listing) for client in clients])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert Order.objects.count() == 1


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("fields", [{}, {"id": uuid4()}], ids=["without_id", "with_id"])
def test_double_tap_gives_one_order(create_client, fields):
    listing = PayableListingFactory()
    buyer = UserFactory()

    responses = run_concurrently(
        [partial(post_order, create_client(buyer), listing, **fields) for _ in range(2)]
    )

    assert [response.json()["id"] for response in responses] == [str(Order.objects.get().id)] * 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_orders_respect_pending_limit(create_client):
    buyer = UserFactory()
    listings = PayableListingFactory.create_batch(5)

    run_concurrently([partial(post_order, create_client(buyer), listing) for listing in listings])

    assert Order.objects.count() == 2
