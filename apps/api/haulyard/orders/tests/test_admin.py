import pytest
from django.contrib.auth.models import Permission
from django.urls import reverse

from haulyard.accounts.models import User
from haulyard.accounts.tests.factories import UserFactory
from haulyard.orders.tasks import expire_overdue_orders
from haulyard.orders.tests.factories import OrderFactory, OverdueOrderFactory
from haulyard.orders.tests.helpers import (
    create_paid_order,
    post_confirmation,
    post_order,
    reload_order,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def staff_client(client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def run_action(client, model_name, action, order, **fields):
    response = client.post(
        reverse(f"admin:orders_{model_name}_changelist"),
        {"action": action, "_selected_action": order.id, **fields},
    )
    reload_order(order)
    return response


def confirm_transfer(client, order, amount):
    fields = {"confirm": "yes", "amount": amount, "transaction_id": "bank-1"}
    return run_action(client, "order", "confirm_bank_transfer", order, **fields)


def refund_order(client, order):
    run_action(client, "order", "queue_refunds", order)
    run_action(client, "duerefund", "record_refunds", order)


def get_queue_ids(client, model_name):
    response = client.get(reverse(f"admin:orders_{model_name}_changelist"))
    return [order.id for order in response.context["cl"].result_list]


def get_users_notified_of_refund():
    return set(User.objects.filter(notifications__title="Payment refunded"))


def test_staff_confirm_bank_transfer(staff_client):
    order = OrderFactory(payment_method="bank_transfer")

    confirm_transfer(staff_client, order, "5000")

    assert (order.status, order.transaction_id) == ("paid", "bank-1")


def test_wrong_transfer_amount_is_refused(staff_client):
    order = OrderFactory(payment_method="bank_transfer")

    response = confirm_transfer(staff_client, order, "500")

    assert "The order is for $5,000." in response.text
    assert order.status == "pending"


def test_card_order_cannot_be_confirmed_by_staff(staff_client):
    order = OrderFactory()

    confirm_transfer(staff_client, order, "5000")

    assert order.status == "pending"


def test_view_only_staff_cannot_confirm(client):
    staff_user = UserFactory(is_staff=True)
    staff_user.user_permissions.add(Permission.objects.get(codename="view_order"))
    client.force_login(staff_user)
    order = OrderFactory(payment_method="bank_transfer")

    confirm_transfer(client, order, "5000")

    assert order.status == "pending"


def test_order_page_shows_both_contacts(staff_client):
    order = create_paid_order()

    page = staff_client.get(reverse("admin:orders_order_change", args=[order.id])).text

    assert order.buyer.phone in page
    assert order.seller.dealer.phone in page


def test_paid_order_is_in_payout_queue_until_recorded(staff_client):
    order = create_paid_order()
    OrderFactory()
    assert get_queue_ids(staff_client, "duepayout") == [order.id]

    run_action(staff_client, "duepayout", "record_payouts", order)

    assert get_queue_ids(staff_client, "duepayout") == []


def test_queued_refund_leaves_payout_queue(staff_client):
    order = create_paid_order()

    run_action(staff_client, "duepayout", "queue_refunds", order)

    assert get_queue_ids(staff_client, "duerefund") == [order.id]
    assert get_queue_ids(staff_client, "duepayout") == []


def test_unpaid_order_cannot_be_refunded(staff_client):
    order = OrderFactory()

    refund_order(staff_client, order)

    assert (order.status, order.is_refund_due) == ("pending", False)


@pytest.mark.parametrize("kind", ["deposit", "full"])
def test_refund_unlocks_listing(staff_client, create_client, kind):
    order = create_paid_order(kind=kind)

    refund_order(staff_client, order)

    assert (order.status, order.listing.deposit_paid) == ("refunded", False)
    assert post_order(create_client(UserFactory()), order.listing).status_code == 201


def test_refunding_late_payment_keeps_other_buyers_lock(staff_client):
    late_order = OverdueOrderFactory()
    expire_overdue_orders()
    create_paid_order(listing=late_order.listing)
    post_confirmation(late_order)

    run_action(staff_client, "duerefund", "record_refunds", late_order)

    assert (late_order.status, late_order.listing.deposit_paid) == ("refunded", True)


def test_refund_notifies_both_sides(staff_client):
    order = create_paid_order()

    refund_order(staff_client, order)

    assert get_users_notified_of_refund() == {order.buyer, order.seller}


def test_refunding_late_payment_notifies_only_its_buyer(staff_client):
    late_order = OverdueOrderFactory(listing__status="sold")
    post_confirmation(late_order)

    run_action(staff_client, "duerefund", "record_refunds", late_order)

    assert get_users_notified_of_refund() == {late_order.buyer}


def test_refund_does_not_put_a_deleted_sellers_listing_back_on_sale(staff_client, create_client):
    order = create_paid_order(kind="full")
    create_client(order.seller).delete("/api/v1/me")

    refund_order(staff_client, order)

    assert (order.status, order.listing.status) == ("refunded", "sold")
