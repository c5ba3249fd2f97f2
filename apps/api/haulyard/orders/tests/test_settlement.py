from decimal import Decimal
from functools import partial

import pytest
from django.forms.models import model_to_dict

from dev.payments.gateway import SIGNATURE_HEADER
from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import run_concurrently
from haulyard.listings.models import Listing
from haulyard.notifications.models import Notification
from haulyard.orders.tasks import expire_overdue_orders
from haulyard.orders.tests.factories import OrderFactory, OverdueOrderFactory
from haulyard.orders.tests.helpers import (
    BANK_TRANSFER_GATEWAY,
    create_paid_order,
    get_refusal,
    post_confirmation,
    post_order,
)

pytestmark = pytest.mark.django_db


def create_expired_order(**fields):
    order = OverdueOrderFactory(**fields)
    expire_overdue_orders()
    return order


def test_paid_deposit_keeps_listing_active_with_deposit_paid():
    order = create_paid_order()

    assert order.status == "paid"
    assert (order.listing.status, order.listing.deposit_paid) == ("active", True)


def test_paid_full_order_marks_listing_sold():
    assert create_paid_order(kind="full").listing.status == "sold"


def test_payment_notifies_both_sides():
    order = create_paid_order()

    notifications = Notification.objects.filter(title="Payment received", target_id=order.id)
    assert {notification.user for notification in notifications} == {order.buyer, order.seller}


def test_notification_marks_a_currency_that_is_not_its_readers():
    order = create_paid_order(buyer__time_zone="Pacific/Auckland")

    assert order.buyer.notifications.get().body.startswith("You paid A$5,000")
    assert order.seller.notifications.get().body.startswith("A buyer paid $5,000")


def test_each_side_is_mailed_contact_of_other(mailoutbox):
    order = create_paid_order()

    bodies_by_recipient = {message.to[0]: message.body for message in mailoutbox}
    assert order.seller.dealer.phone in bodies_by_recipient[order.buyer.email]
    assert order.buyer.phone in bodies_by_recipient[order.seller.email]


def test_declined_payment_fails_order():
    order = OrderFactory()

    post_confirmation(order, is_approved=False)

    assert (order.status, order.failure_reason) == ("failed", "declined")


@pytest.mark.parametrize("kind", ["deposit", "full"])
@pytest.mark.parametrize(
    "fields", [{}, {"is_approved": False}, {"transaction_id": "transaction-2"}]
)
def test_later_confirmation_changes_nothing(kind, fields):
    order = create_paid_order(kind=kind)
    expected_state = (model_to_dict(order), order.listing.updated_at, Notification.objects.count())

    response = post_confirmation(order, **fields)

    assert response.status_code == 204
    state = (model_to_dict(order), order.listing.updated_at, Notification.objects.count())
    assert state == expected_state


@pytest.mark.parametrize("fields", [{"amount": Decimal("4999.99")}, {"currency": "NZD"}])
def test_wrong_amount_is_refused(fields):
    order = OrderFactory()

    response = post_confirmation(order, **fields)

    assert get_refusal(response) == (400, "wrong_amount")
    assert (order.status, order.paid_at) == ("pending", None)


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}])
def test_forged_confirmation_is_refused(headers):
    order = OrderFactory()

    response = post_confirmation(order, headers=headers)

    assert (response.status_code, order.status) == (403, "pending")


def test_bank_transfer_gateway_refuses_every_webhook_request(settings):
    settings.PAYMENT_GATEWAY = BANK_TRANSFER_GATEWAY
    order = OrderFactory()

    response = post_confirmation(order)

    assert (response.status_code, order.status) == (403, "pending")


def test_unknown_reference_is_not_found():
    assert post_confirmation(OrderFactory(), payment_ref="HP0").status_code == 404


@pytest.mark.parametrize("create_order", [OverdueOrderFactory, create_expired_order])
def test_late_payment_is_accepted_while_listing_is_free(create_order):
    order = create_order()

    post_confirmation(order)

    assert (order.status, order.failure_reason, order.listing.deposit_paid) == ("paid", "", True)


def test_late_payment_is_accepted_when_next_hold_is_overdue():
    order = create_expired_order()
    OverdueOrderFactory(listing=order.listing)

    post_confirmation(order)

    assert order.status == "paid"


def test_late_payment_is_marked_for_refund_when_another_buyer_holds_listing():
    order = create_expired_order()
    OrderFactory(listing=order.listing)

    post_confirmation(order)

    assert (order.status, order.is_refund_due, order.listing.deposit_paid) == (
        "failed",
        True,
        False,
    )


@pytest.mark.parametrize(
    "listing_changes",
    [{"status": "sold"}, {"price": 120_000}, {"currency": "NZD"}, {"ecommerce_enabled": False}],
)
def test_late_payment_is_marked_for_refund_when_listing_changed(listing_changes):
    order = create_expired_order()
    Listing.objects.filter(id=order.listing_id).update(**listing_changes)

    post_confirmation(order)

    assert (order.status, order.is_refund_due) == ("failed", True)


def test_payment_for_cancelled_order_is_marked_for_refund(create_client):
    order = OrderFactory()
    create_client(order.seller).post(f"/api/v1/orders/{order.id}/cancel")

    post_confirmation(order)

    assert (order.status, order.is_refund_due) == ("failed", True)


def test_payment_is_marked_for_refund_before_sold_event_is_dispatched():
    order = OrderFactory(listing__status="sold")

    post_confirmation(order)

    assert (order.failure_reason, order.is_refund_due) == ("listing_unavailable", True)


@pytest.mark.django_db(transaction=True)
def test_late_payment_racing_new_order_gives_listing_to_one_buyer(create_client):
    late_order = create_expired_order()
    client = create_client(UserFactory())

    _, order_response = run_concurrently(
        [partial(post_confirmation, late_order), partial(post_order, client, late_order.listing)]
    )

    outcome = (late_order.status, late_order.is_refund_due, order_response.status_code)
    assert outcome in [("paid", False, 409), ("failed", True, 201)]
